import {isAxiosError} from 'axios';
import pLimit from 'p-limit';
import {exchangeSyncMessages, sendUnpairNotice} from '../../core/sync/exchange';
import type {ReceiveOutcome} from '../../core/sync/exchange';
import {parsePairingCode} from '../../core/sync/pairingCode';
import {INITIAL_SYNC_PROGRESS} from '../../core/sync/progress';
import type {RelayClient} from '../../core/sync/relayClient';
import type {SyncProblem, UnpairResponse} from '../launcherApi';
import type {DataStore} from './dataStore';
import {LauncherError} from './launcherError';
import type {SecretStore} from './secretStore';
import {createSyncStore} from './syncStore';

function classifyError(error: unknown): SyncProblem {
  if (error instanceof LauncherError && error.code === 'no_credential_store') {
    return 'credentialStore';
  }
  if (!isAxiosError(error)) {
    return 'failed';
  }
  if (!error.response) {
    return 'offline';
  }
  return [429, 503].includes(error.response.status) ? 'busy' : 'failed';
}

/** Owns the pairing, and runs pairing changes and exchanges one at a time. */
export class PhoneSync {
  lastSyncedAt: string | null = null;
  problem: SyncProblem | null = null;
  wasUnpairedByPhone = false;

  private readonly runExclusively = pLimit(1);
  private queuedSync: Promise<void> | null = null;
  /** Cached, because reading the credential store can prompt the user. */
  private pairingCode: string | null = null;

  /** `relay` is null when no server address is configured. */
  constructor(
    private readonly dataStore: DataStore,
    private readonly secretStore: SecretStore,
    private readonly relay: RelayClient | null,
  ) {}

  /** Never rejects: a failure is recorded in `problem`. Calls made while one is queued share it. */
  syncNow(): Promise<void> {
    this.queuedSync ??= this.runExclusively(async () => {
      this.queuedSync = null;
      try {
        await this.exchangeMessages();
      } catch (error) {
        this.problem = classifyError(error);
      }
    });
    return this.queuedSync;
  }

  /** The periodic sync. It skips a locked credential store, which would prompt each time. */
  async pollRelay(): Promise<void> {
    if (this.problem !== 'credentialStore') {
      await this.syncNow();
    }
  }

  async pairPhone(input: string): Promise<void> {
    const parsedCode = parsePairingCode(input);
    if (!parsedCode.isValid) {
      throw new LauncherError(
        'invalid_code',
        `code failed the ${parsedCode.problem} check.`,
      );
    }
    // Throws before anything is stored when there is no server to pair through.
    this.getRelay();
    if (this.dataStore.getData().pairing) {
      await this.unpairPhone();
    }
    await this.runExclusively(async () => {
      await this.secretStore.writeSecret(parsedCode.code);
      await this.dataStore.updateData(data => ({
        ...data,
        pairing: {
          progress: INITIAL_SYNC_PROGRESS,
          isSharingFindings: data.lastScan === null,
          freezes: [],
          tasks: [],
          planName: null,
        },
      }));
      this.pairingCode = parsedCode.code;
      this.wasUnpairedByPhone = false;
      this.problem = null;
    });
    await this.syncNow();
  }

  /** Erases the pairing even when the notice cannot be sent. */
  unpairPhone(): Promise<UnpairResponse> {
    return this.runExclusively(async () => {
      const wasPhoneNotified = await this.notifyPhone().catch(() => false);
      await this.erasePairing();
      return {wasPhoneNotified};
    });
  }

  waitUntilIdle(): Promise<void> {
    return this.runExclusively(() => {});
  }

  private getRelay(): RelayClient {
    if (!this.relay) {
      throw new LauncherError('no_server', 'PORCHLIGHT_SERVER_URL is not set.');
    }
    return this.relay;
  }

  private async readPairingCode(): Promise<string | null> {
    this.pairingCode ??= await this.secretStore.readSecret();
    return this.pairingCode;
  }

  private async exchangeMessages(): Promise<void> {
    if (!this.dataStore.getData().pairing) {
      return;
    }
    const pairingCode = await this.readPairingCode();
    if (!pairingCode) {
      this.problem = 'missingCode';
      return;
    }
    const {received} = await exchangeSyncMessages({
      role: 'desktop',
      pairingCode,
      relay: this.getRelay(),
      store: createSyncStore(this.dataStore, () => {
        this.wasUnpairedByPhone = true;
        return this.erasePairing();
      }),
      now: new Date(),
    });
    if (received !== 'unpaired') {
      this.lastSyncedAt = new Date().toISOString();
      this.problem = this.getProblemAfter(received);
    }
  }

  /** A discarded message stays reported until a valid one arrives. */
  private getProblemAfter(received: ReceiveOutcome): SyncProblem | null {
    const isStillInvalid =
      received === 'none' && this.problem === 'invalidMessage';
    if (received === 'invalid' || isStillInvalid) {
      return 'invalidMessage';
    }
    return received === 'newerVersion' ? 'newerVersion' : null;
  }

  private async notifyPhone(): Promise<boolean> {
    const {pairing} = this.dataStore.getData();
    const pairingCode = pairing && (await this.readPairingCode());
    if (!pairing || !pairingCode) {
      return false;
    }
    await sendUnpairNotice({
      role: 'desktop',
      pairingCode,
      relay: this.getRelay(),
      progress: pairing.progress,
      now: new Date(),
    });
    return true;
  }

  private async erasePairing(): Promise<void> {
    await this.dataStore.updateData(data => ({...data, pairing: null}));
    this.pairingCode = null;
    this.lastSyncedAt = null;
    this.problem = null;
    await this.secretStore.deleteSecret();
  }
}
