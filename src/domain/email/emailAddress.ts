import {closest, distance} from 'fastest-levenshtein';
import {string} from 'yup';

const MAXIMUM_ADDRESS_LENGTH = 254;
const INVALID_ADDRESS_MESSAGE =
  'Enter a full email address, like name@example.com';

/** Also lists real domains that resemble a larger one, so that they are not "corrected". */
const COMMON_DOMAINS = [
  'gmail.com',
  'yahoo.com',
  'hotmail.com',
  'outlook.com',
  'icloud.com',
  'aol.com',
  'comcast.net',
  'verizon.net',
  'att.net',
  'sbcglobal.net',
  'bellsouth.net',
  'charter.net',
  'cox.net',
  'earthlink.net',
  'live.com',
  'msn.com',
  'me.com',
  'mac.com',
  'protonmail.com',
  'proton.me',
  'ymail.com',
  'mail.com',
  'email.com',
  'aim.com',
  'yahoo.ca',
  'hotmail.ca',
  'live.ca',
  'protonmail.ch',
];

/** Below this length, two edits turn one real domain into another. */
const LONG_DOMAIN_LENGTH = 9;

/** Accepts an address as it is copied from a mail app: "Name <address>", "mailto:" and invisible characters. */
function normalizeAddress(text: string): string {
  const visibleText = text
    .replace(/[\u200b-\u200f\u202a-\u202e\u2060\ufeff]/g, '')
    .trim();
  const address = /^[^<>@]*<([^<>]+)>$/.exec(visibleText)?.[1] ?? visibleText;
  return address
    .trim()
    .toLowerCase()
    .replace(/^mailto:/, '');
}

export const emailAddressSchema = string()
  .transform(normalizeAddress)
  .required('Enter your email address')
  .max(
    MAXIMUM_ADDRESS_LENGTH,
    `An email address has at most ${MAXIMUM_ADDRESS_LENGTH} characters`,
  )
  .email(INVALID_ADDRESS_MESSAGE)
  // yup alone accepts "a@b".
  .matches(/\.[a-z][a-z0-9-]+$/, {
    message: INVALID_ADDRESS_MESSAGE,
    excludeEmptyString: true,
  });

/** Returns `email` with a mistyped common domain corrected, or undefined when it looks intended. */
export function suggestAddressCorrection(email: string): string | undefined {
  const [localPart = '', domain = ''] = email.split('@');
  const closestDomain = closest(domain, COMMON_DOMAINS);
  const editCount = distance(domain, closestDomain);
  const maximumEditCount = closestDomain.length >= LONG_DOMAIN_LENGTH ? 2 : 1;
  return editCount > 0 && editCount <= maximumEditCount
    ? `${localPart}@${closestDomain}`
    : undefined;
}
