import {fromBase64, toBase64} from '@exodus/bytes/base64.js';
import {utf8fromString, utf8toString} from '@exodus/bytes/utf8.js';
import {xchacha20poly1305} from '@noble/ciphers/chacha.js';
import {managedNonce} from '@noble/ciphers/utils.js';
import type {Cipher} from '@noble/ciphers/utils.js';
import {boolean, number, object} from 'yup';
import type {ObjectSchema} from 'yup';
import type {Channel} from './channel';
import type {Direction} from './relayClient';
import type {SyncState} from './syncState';
import {syncStateSchema} from './syncStateSchema';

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

const newerVersionSchema = object({
  formatVersion: number().moreThan(FORMAT_VERSION).required(),
}).required();

const messageSchema: ObjectSchema<SyncMessage & {formatVersion: number}> =
  object({
    formatVersion: number().oneOf([FORMAT_VERSION]).required(),
    sequence: number().integer().positive().required(),
    state: syncStateSchema.nullable().defined(),
    isReplyRequested: boolean().required(),
  }).required();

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
  if (newerVersionSchema.isValidSync(payload, {strict: true})) {
    return {status: 'newerVersion'};
  }
  return messageSchema.isValidSync(payload, {strict: true})
    ? {status: 'valid', message: payload}
    : {status: 'invalid'};
}
