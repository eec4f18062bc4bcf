import {object, string, type InferType} from 'yup';
import type {BrokerProfile} from './brokerProfile';
import {formatUsPhoneNumber} from './phoneNumber';
import {splitFullName} from './splitFullName';
import {findUsState} from './stateLookup';

const MAXIMUM_TEXT_LENGTH = 100;
const LETTER = /\p{L}/u;
/** Control characters, and lone surrogates, which cannot be percent-encoded. */
const UNPRINTABLE_CHARACTERS = /[\p{Cc}\p{Cs}]/gu;

/** The iOS keyboard types a curly apostrophe, which search pages do not match. */
function normalizeText(text: string): string {
  return text
    .replace(UNPRINTABLE_CHARACTERS, ' ')
    .replace(/[‘’]/g, "'")
    .replace(/\s+/g, ' ')
    .trim();
}

function hasFirstAndLastName(fullName: string): boolean {
  const {first, last} = splitFullName(fullName);
  return LETTER.test(first) && LETTER.test(last);
}

const textSchema = string()
  .defined()
  .transform(normalizeText)
  .max(MAXIMUM_TEXT_LENGTH, `Use ${MAXIMUM_TEXT_LENGTH} characters or fewer.`);

/** Its output is normalized: `region` is a state code and `phone` is formatted or empty. */
export const profileFormSchema = object({
  fullName: textSchema.test(
    'fullName',
    'Enter your first and last name.',
    hasFirstAndLastName,
  ),
  city: textSchema.matches(LETTER, 'Enter your city or town.'),
  region: string()
    .defined()
    .transform((text: string) => findUsState(text)?.code ?? '')
    .required('Enter a US state, like Ohio or OH.'),
  phone: string()
    .defined()
    .transform((text: string) => formatUsPhoneNumber(text) ?? text.trim())
    .test(
      'usPhoneNumber',
      'Enter a 10-digit US number, or leave this empty.',
      text => text === '' || formatUsPhoneNumber(text) !== undefined,
    ),
});
export type ProfileFormValues = InferType<typeof profileFormSchema>;

export function createProfileFormValues(
  profile: BrokerProfile | undefined,
): ProfileFormValues {
  return {
    fullName: profile?.fullName ?? '',
    city: profile?.city ?? '',
    region: findUsState(profile?.region ?? '')?.name ?? '',
    phone: profile?.phone ?? '',
  };
}

/** `values` must be the output of `profileFormSchema`. */
export function createBrokerProfile(
  {phone, ...values}: ProfileFormValues,
  now: Date,
): BrokerProfile {
  return {...values, phone: phone || undefined, updatedAt: now.toISOString()};
}
