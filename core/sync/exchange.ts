import {utf8fromString} from '@exodus/bytes/utf8.js';
import {sha256} from '@noble/hashes/sha2.js';
import {bytesToHex} from '@noble/hashes/utils.js';
import {deriveChannel} from './channel';
import type {Channel, SyncRole} from './channel';
import {mergeSyncStates} from './merge';
import {decryptMessage, encryptMessage} from './message';
import type {SyncMessage} from './message';
import {getNextSequence} from './progress';
import type {SyncProgress} from './progress';
import type {RelayClient} from './relayClient';
import {normalizeSyncState} from './syncState';
import type {SyncState} from './syncState';
import {getLatestTimestamp} from './timestamps';

/** The relay expires a message after 30 days, so an unchanged state is sent again well before. */
export const RESEND_INTERVAL_MS = 7 * 24 * 60 * 60 * 1000;

/** A device's storage. Each promise resolves only when the write is durable. */
export interface SyncStore {
  getState(): SyncState;
  getProgress(): SyncProgress;
  /** Calls `mergeInto` with the current state, then writes its result and `progress` in one batch. */
  saveMergedState(
    mergeInto: (localState: SyncState) => SyncState,
    progress: SyncProgress,
  ): Promise<void>;
  saveProgress(progress: SyncProgress): Promise<void>;
  /** Called when the other device has unpaired. */
  erasePairing(): Promise<void>;
}

export type ExchangeOptions = {
  role: SyncRole;
  pairingCode: string;
  relay: RelayClient;
  store: SyncStore;
  now: Date;
  /** Once aborted, the exchange writes and sends nothing more. */
  signal?: {readonly aborted: boolean};
};

/**
 * - `none`: no new message; a replayed one counts as none.
 * - `merged`: the other device's state was saved.
 * - `unpaired`: the other device unpaired, and `erasePairing` was called.
 * - `invalid`: a message failed authentication or validation and was discarded.
 * - `newerVersion`: a message needs a newer release, and stays on the relay.
 */
export type ReceiveOutcome =
  'none' | 'merged' | 'unpaired' | 'invalid' | 'newerVersion';

export type ExchangeResult = {received: ReceiveOutcome; hasSent: boolean};

async function applyMessage(
  {role, store, now}: ExchangeOptions,
  message: SyncMessage,
): Promise<ReceiveOutcome> {
  const progress = store.getProgress();
  if (message.sequence <= progress.lastReceivedSequence) {
    return 'none';
  }
  if (!message.state) {
    await store.erasePairing();
    return 'unpaired';
  }
  const remoteState = message.state;
  await store.saveMergedState(
    localState =>
      mergeSyncStates(
        role === 'phone'
          ? {phone: localState, desktop: remoteState}
          : {phone: remoteState, desktop: localState},
      ),
    {
      ...progress,
      lastSentDigest: message.isReplyRequested ? null : progress.lastSentDigest,
      lastReceivedSequence: message.sequence,
      lastReceivedAt: now.toISOString(),
      latestReceivedTimestamp: getLatestTimestamp(
        remoteState,
        progress.latestReceivedTimestamp,
      ),
    },
  );
  return 'merged';
}

async function receiveMessage(
  options: ExchangeOptions,
  channel: Channel,
): Promise<ReceiveOutcome> {
  const {relay, signal} = options;
  const {credential, inbound} = channel;
  const relayMessage = await relay.getMessage(credential, inbound);
  if (!relayMessage || signal?.aborted) {
    return 'none';
  }
  const decrypted = decryptMessage(channel, relayMessage.ciphertext);
  if (decrypted.status === 'newerVersion') {
    return 'newerVersion';
  }
  const outcome =
    decrypted.status === 'valid'
      ? await applyMessage(options, decrypted.message)
      : 'invalid';
  // Acknowledging last means that a crash before the save leaves the message on the relay.
  await relay.acknowledgeMessage(credential, inbound, relayMessage.id);
  return outcome;
}

function isSendDue(progress: SyncProgress, digest: string, now: Date): boolean {
  return (
    progress.lastSentDigest !== digest ||
    progress.lastSentAt === null ||
    now.getTime() - Date.parse(progress.lastSentAt) >= RESEND_INTERVAL_MS
  );
}

async function sendStateIfDue(
  {relay, store, now, signal}: ExchangeOptions,
  channel: Channel,
): Promise<boolean> {
  const progress = store.getProgress();
  const state = normalizeSyncState(store.getState());
  const digest = bytesToHex(sha256(utf8fromString(JSON.stringify(state))));
  if (!isSendDue(progress, digest, now)) {
    return false;
  }
  // The sequence is saved first, so a crash cannot reuse it for a different state.
  // The digest is cleared because a request that fails may still have been stored.
  const sequence = getNextSequence(progress, now);
  const reserved = {...progress, lastSentSequence: sequence};
  await store.saveProgress({...reserved, lastSentDigest: null});
  if (signal?.aborted) {
    return false;
  }
  const isReplyRequested = progress.lastReceivedSequence === 0;
  await relay.putMessage(
    channel.credential,
    channel.outbound,
    encryptMessage(channel, {sequence, state, isReplyRequested}),
  );
  if (!signal?.aborted) {
    await store.saveProgress({
      ...reserved,
      lastSentDigest: digest,
      lastSentAt: now.toISOString(),
    });
  }
  return true;
}

/**
 * Fetches, merges, saves and acknowledges the other device's message, then
 * sends this device's state if it changed. Rejects when the relay or the store
 * fails; calling it again is always safe. Run one exchange at a time per store.
 */
export async function exchangeSyncMessages(
  options: ExchangeOptions,
): Promise<ExchangeResult> {
  const channel = deriveChannel(options.pairingCode, options.role);
  const received = await receiveMessage(options, channel);
  if (received === 'unpaired' || options.signal?.aborted) {
    return {received, hasSent: false};
  }
  return {received, hasSent: await sendStateIfDue(options, channel)};
}

/** Deletes the channel's messages and leaves a notice that makes the other device erase its pairing. */
export async function sendUnpairNotice({
  role,
  pairingCode,
  relay,
  progress,
  now,
}: Pick<ExchangeOptions, 'role' | 'pairingCode' | 'relay' | 'now'> & {
  progress: SyncProgress;
}): Promise<void> {
  const channel = deriveChannel(pairingCode, role);
  const notice: SyncMessage = {
    sequence: getNextSequence(progress, now),
    state: null,
    isReplyRequested: false,
  };
  await relay.deleteMessages(channel.credential);
  await relay.putMessage(
    channel.credential,
    channel.outbound,
    encryptMessage(channel, notice),
  );
}
