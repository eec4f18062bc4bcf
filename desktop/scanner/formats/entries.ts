import type {SkipReason} from '../types';

export type Login = {
  title: string;
  username: string;
  /** Exactly as exported: one altered character changes the hash. */
  password: string;
  /** A second reading of `password`, where the format's escaping is ambiguous. */
  alternatePassword?: string;
  urls: string[];
};

/** One row or item of an export: a login, or the reason to skip it. */
export type Entry = Login | SkipReason;

export type ParsedExport = {format: string; entries: Entry[]};

type OptionalText = string | null | undefined;

/** KeePass exports a link to another entry's field without resolving it. */
const FIELD_REFERENCE_PATTERN = /^\{REF:[A-Z]@[A-Z]:[^}]+\}$/i;

export function createEntry(fields: {
  title: OptionalText;
  username: OptionalText;
  password: OptionalText;
  urls: OptionalText[];
}): Entry {
  if (!fields.password || FIELD_REFERENCE_PATTERN.test(fields.password)) {
    return 'noPassword';
  }
  return {
    title: fields.title?.trim() ?? '',
    username: fields.username?.trim() ?? '',
    password: fields.password,
    urls: fields.urls.map(url => url?.trim() ?? '').filter(Boolean),
  };
}

export function isLogin(entry: Entry): entry is Login {
  return typeof entry !== 'string';
}
