import {utf8fromString, utf8toString} from '@exodus/bytes/utf8.js';
import {xchacha20poly1305} from '@noble/ciphers/chacha.js';
import {
  bytesToHex,
  hexToBytes,
  managedNonce,
  randomBytes,
} from '@noble/ciphers/utils.js';
import {parse} from 'valibot';
import {brokerProfileSchema, type BrokerProfile} from './brokerProfile';

// Keys and ciphertexts are hexadecimal strings.

const KEY_BYTE_COUNT = 32;

/** Prepends a random nonce to each ciphertext. */
const createCipher = managedNonce(xchacha20poly1305);

export function createProfileKey(): string {
  return bytesToHex(randomBytes(KEY_BYTE_COUNT));
}

export function encryptProfile(profile: BrokerProfile, key: string): string {
  const plaintext = utf8fromString(JSON.stringify(profile));
  return bytesToHex(createCipher(hexToBytes(key)).encrypt(plaintext));
}

/** Returns undefined when `ciphertext` is corrupt or was encrypted with another key. */
export function decryptProfile(
  ciphertext: string,
  key: string,
): BrokerProfile | undefined {
  try {
    const plaintext = createCipher(hexToBytes(key)).decrypt(
      hexToBytes(ciphertext),
    );
    return parse(brokerProfileSchema, JSON.parse(utf8toString(plaintext)));
  } catch {
    return undefined;
  }
}
