import type {Finding} from '../../core/records';
import {exchangeSyncMessages, sendUnpairNotice} from '../../core/sync/exchange';
import type {ExchangeResult, SyncStore} from '../../core/sync/exchange';
import {INITIAL_SYNC_PROGRESS} from '../../core/sync/progress';
import type {RelayClient} from '../../core/sync/relayClient';
import {EMPTY_SYNC_STATE} from '../../core/sync/syncState';
import type {ScanSummary, SyncState} from '../../core/sync/syncState';
import {createEditTimestamp} from '../../core/sync/timestamps';

export type BareFinding = Pick<Finding, 'domain' | 'kind' | 'reuseCount'> &
  Partial<Finding>;

export type MemorySyncStore = SyncStore & {
  setState(state: SyncState): void;
};

export type StandInDesktop = {
  getState(): SyncState;
  /** Adds or replaces findings, records a scan and syncs. */
  pushFindings(
    findings: BareFinding[],
    scan?: Partial<ScanSummary>,
  ): Promise<ExchangeResult>;
  sync(): Promise<ExchangeResult>;
  unpair(): Promise<void>;
};

export function createMemorySyncStore(
  initialState: SyncState = EMPTY_SYNC_STATE,
): MemorySyncStore {
  let state = initialState;
  let progress = INITIAL_SYNC_PROGRESS;
  return {
    getState: () => state,
    getProgress: () => progress,
    setState(nextState) {
      state = nextState;
    },
    saveMergedState(mergeInto, nextProgress) {
      state = mergeInto(state);
      progress = nextProgress;
      return Promise.resolve();
    },
    saveProgress(nextProgress) {
      progress = nextProgress;
      return Promise.resolve();
    },
    erasePairing() {
      state = EMPTY_SYNC_STATE;
      progress = INITIAL_SYNC_PROGRESS;
      return Promise.resolve();
    },
  };
}

function completeFinding(finding: BareFinding, updatedAt: string): Finding {
  return {
    id: `stand-in:${finding.kind}:${finding.domain}`,
    breachCount: finding.kind === 'breached' ? 1 : 0,
    fixed: false,
    updatedAt,
    ...finding,
  };
}

/** A companion without a window or a scanner. It encrypts and uses the relay protocol like the real one. */
export function createStandInDesktop({
  pairingCode,
  relay,
  getNow = () => new Date(),
}: {
  pairingCode: string;
  relay: RelayClient;
  getNow?: () => Date;
}): StandInDesktop {
  const store = createMemorySyncStore();
  const pairing = {role: 'desktop', pairingCode, relay} as const;

  function sync(): Promise<ExchangeResult> {
    return exchangeSyncMessages({...pairing, store, now: getNow()});
  }

  return {
    getState: () => store.getState(),
    sync,
    pushFindings(bareFindings, scan) {
      const state = store.getState();
      const updatedAt = createEditTimestamp(
        getNow(),
        store.getProgress().latestReceivedTimestamp,
      );
      const findingsById = new Map(
        [
          ...state.findings,
          ...bareFindings.map(finding => completeFinding(finding, updatedAt)),
        ].map(finding => [finding.id, finding]),
      );
      store.setState({
        ...state,
        findings: [...findingsById.values()],
        lastScan: {
          scannedAt: updatedAt,
          loginCount: findingsById.size,
          uncheckedCount: 0,
          isSample: true,
          ...scan,
        },
      });
      return sync();
    },
    async unpair() {
      const progress = store.getProgress();
      await sendUnpairNotice({...pairing, progress, now: getNow()});
      await store.erasePairing();
    },
  };
}
