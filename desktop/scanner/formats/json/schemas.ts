import {string} from 'yup';

export const optionalText = string().nullable();

/** Casting could alter a password, so values must already have the declared type. */
export const STRICT = {strict: true};
