import {concatBytes, randomBytes} from '@noble/hashes/utils.js';
import {base32crockford} from '@scure/base';

/** 104 random bits and a 16-bit checksum fill 24 base32 characters exactly. */
const SECRET_BYTE_COUNT = 13;
export const PAIRING_CODE_LENGTH = 24;

/** The largest 16-bit prime. A remainder modulo a prime changes with any one character. */
const CHECKSUM_MODULUS = 65521;
const SEPARATOR_PATTERN = /[\s\u2010-\u2015-]/g;
/** Crockford base32 has no U, and reads O as 0, and I and L as 1. */
const CODE_PATTERN = /^[0-9A-TV-Z]*$/;

export type PairingCodeProblem = 'character' | 'length' | 'checksum';

export type ParsedPairingCode =
  | {isValid: true; code: string; secret: Uint8Array}
  | {isValid: false; problem: PairingCodeProblem};

function encodeSecret(secret: Uint8Array): string {
  const checksum = secret.reduce(
    (remainder, byte) => (remainder * 256 + byte) % CHECKSUM_MODULUS,
    0,
  );
  const checksumBytes = Uint8Array.of(
    Math.floor(checksum / 256),
    checksum % 256,
  );
  return base32crockford.encode(concatBytes(secret, checksumBytes));
}

function normalizeCode(input: string): string {
  return input.replace(SEPARATOR_PATTERN, '').toUpperCase();
}

/** Returns `input` in upper case, in hyphenated groups of four characters. */
export function formatPairingCode(input: string): string {
  return (normalizeCode(input).match(/.{1,4}/g) ?? []).join('-');
}

/** Returns a formatted code. It is the pairing's only secret: keep it in the credential store. */
export function generatePairingCode(): string {
  return formatPairingCode(encodeSecret(randomBytes(SECRET_BYTE_COUNT)));
}

/** Accepts any case and spacing. */
export function parsePairingCode(input: string): ParsedPairingCode {
  const characters = normalizeCode(input);
  if (!CODE_PATTERN.test(characters)) {
    return {isValid: false, problem: 'character'};
  }
  if (characters.length !== PAIRING_CODE_LENGTH) {
    return {isValid: false, problem: 'length'};
  }
  const bytes = base32crockford.decode(characters);
  const secret = bytes.slice(0, SECRET_BYTE_COUNT);
  const expectedCharacters = encodeSecret(secret);
  if (base32crockford.encode(bytes) !== expectedCharacters) {
    return {isValid: false, problem: 'checksum'};
  }
  return {isValid: true, code: formatPairingCode(expectedCharacters), secret};
}
