import {fromBase64, toBase64} from '@exodus/bytes/base64.js';
import {utf8fromString, utf8toString} from '@exodus/bytes/utf8.js';
import {xchacha20poly1305} from '@noble/ciphers/chacha.js';
import {managedNonce} from '@noble/ciphers/utils.js';
import type {Cipher} from '@noble/ciphers/utils.js';
import * as v from 'valibot';
import type {Channel} from './channel';
import type {Direction} from './relayClient';
import {syncStateSchema} from './syncState';
import type {SyncState} from './syncState';

const FORMAT_VERSION = 1;

export type SyncMessage = {
  sequence: number;
  /** Null is the unpair notice. */
  state: SyncState | null;
  /** The sender holds no state from the receiver, which should send its own even if unchanged. */
  isReplyRequested: boolean;
};

export type DecryptedMessage =
  | {status: 'valid'; message: SyncMessage}
  | {status: 'invalid' | 'newerVersion'};

const newerVersionSchema = v.object({
  formatVersion: v.pipe(v.number(), v.gtValue(FORMAT_VERSION)),
});

const messageSchema = v.object({
  formatVersion: v.literal(FORMAT_VERSION),
  sequence: v.pipe(v.number(), v.safeInteger(), v.minValue(1)),
  state: v.nullable(syncStateSchema),
  isReplyRequested: v.boolean(),
});

/** The direction is associated data, so a message reflected to its sender fails authentication. */
export function createCipher(channel: Channel, direction: Direction): Cipher {
  return managedNonce(xchacha20poly1305)(
    channel.encryptionKey,
    utf8fromString(direction),
  );
}

/** Returns the base64 of a random nonce followed by the ciphertext. */
export function encryptMessage(channel: Channel, message: SyncMessage): string {
  const json = JSON.stringify({formatVersion: FORMAT_VERSION, ...message});
  const cipher = createCipher(channel, channel.outbound);
  return toBase64(cipher.encrypt(utf8fromString(json)));
}

export function decryptMessage(
  channel: Channel,
  ciphertext: string,
): DecryptedMessage {
  let payload: unknown;
  try {
    const cipher = createCipher(channel, channel.inbound);
    payload = JSON.parse(utf8toString(cipher.decrypt(fromBase64(ciphertext))));
  } catch {
    return {status: 'invalid'};
  }
  if (v.is(newerVersionSchema, payload)) {
    return {status: 'newerVersion'};
  }
  const result = v.safeParse(messageSchema, payload, {abortEarly: true});
  return result.success
    ? {status: 'valid', message: result.output}
    : {status: 'invalid'};
}
