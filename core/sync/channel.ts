import {utf8fromString} from '@exodus/bytes/utf8.js';
import {hkdf} from '@noble/hashes/hkdf.js';
import {sha256} from '@noble/hashes/sha2.js';
import {bytesToHex} from '@noble/hashes/utils.js';
import {parsePairingCode} from './pairingCode';
import type {Direction} from './relayClient';

const KEY_BYTE_COUNT = 32;

export type SyncRole = 'phone' | 'desktop';

/** One device's end of a pairing. */
export type Channel = {
  /** Addresses the channel on the relay. `encryptionKey` cannot be derived from it. */
  credential: string;
  encryptionKey: Uint8Array;
  inbound: Direction;
  outbound: Direction;
};

function deriveKey(secret: Uint8Array, purpose: string): Uint8Array {
  const info = utf8fromString(`porchlight sync v1 ${purpose}`);
  return hkdf(sha256, secret, undefined, info, KEY_BYTE_COUNT);
}

export function deriveChannel(pairingCode: string, role: SyncRole): Channel {
  const parsedCode = parsePairingCode(pairingCode);
  if (!parsedCode.isValid) {
    throw new Error(`pairingCode failed the ${parsedCode.problem} check`);
  }
  return {
    credential: bytesToHex(deriveKey(parsedCode.secret, 'credential')),
    encryptionKey: deriveKey(parsedCode.secret, 'encryption'),
    inbound: role === 'phone' ? 'to-phone' : 'to-desktop',
    outbound: role === 'phone' ? 'to-desktop' : 'to-phone',
  };
}
