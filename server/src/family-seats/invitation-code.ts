import {randomBytes} from 'node:crypto';
import {base32crockford} from '@scure/base';

/** 80 bits, which encode as 16 characters. */
const CODE_LENGTH_BYTES = 10;

/** For example `7G2K-0QWD-M4XE-91TB`. */
export function generateInvitationCode(): string {
  return base32crockford
    .encode(randomBytes(CODE_LENGTH_BYTES))
    .replace(/(.{4})(?!$)/g, '$1-');
}

/** Ignores case, spaces and dashes, and reads O as 0 and I or L as 1, as Crockford base32 does. */
export function normalizeInvitationCode(typedCode: string): string {
  return typedCode
    .toUpperCase()
    .replace(/[^A-Z0-9]/g, '')
    .replaceAll('O', '0')
    .replace(/[IL]/g, '1');
}
