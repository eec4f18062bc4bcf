import {hkdfSync} from 'node:crypto';

const KEY_LENGTH_BYTES = 32;

/** Derives independent keys from TOKEN_SECRET, so that no hash can serve as a signature. */
export function deriveKey(
  tokenSecret: string,
  purpose: 'token-signature' | 'keyed-hash',
): Buffer {
  return Buffer.from(
    hkdfSync('sha256', tokenSecret, '', purpose, KEY_LENGTH_BYTES),
  );
}
