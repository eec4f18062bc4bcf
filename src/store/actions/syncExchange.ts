import {
  exchangeSyncMessages,
  type ExchangeOptions,
} from '../../../core/sync/exchange';
import {updatePairing} from '../../domain/findings/pairing';
import {getRequestFailure} from '../../services/requestFailure';
import type {Runtime} from '../runtime';
import {getSyncStatusStore, type SyncProblem} from '../syncStatus';
import {createSyncStore} from './syncStore';

type Signal = NonNullable<ExchangeOptions['signal']>;

async function exchangeMessages(
  runtime: Runtime,
  signal: Signal,
): Promise<SyncProblem | undefined> {
  const {services, store} = runtime;
  let pairingCode: string | null;
  try {
    pairingCode = await services.secretStore.getSecret('pairingCode');
  } catch {
    return 'keychain';
  }
  if (pairingCode === null) {
    return 'missingCode';
  }
  // After a failed write, a merge exists only in memory. Its message must not be acknowledged until it is stored.
  await store.flush();
  const {received} = await exchangeSyncMessages({
    role: 'phone',
    pairingCode,
    relay: services.relay,
    store: createSyncStore(runtime),
    now: services.clock.getNow(),
    signal,
  });
  if (received === 'invalid' && !signal.aborted) {
    store.update(draft => updatePairing(draft, {hasDiscardedMessage: true}));
  }
  if (received === 'newerVersion') {
    return 'newerVersion';
  }
  return store.getData().sync.pairing?.hasDiscardedMessage
    ? 'invalidMessage'
    : undefined;
}

/** Runs one exchange and records its outcome in the status store. Never rejects. */
export async function runExchange(runtime: Runtime): Promise<void> {
  const {services, store} = runtime;
  const pairingId = store.getData().sync.pairing?.id;
  if (pairingId === undefined) {
    return;
  }
  const signal: Signal = {
    get aborted() {
      return store.getData().sync.pairing?.id !== pairingId;
    },
  };
  const problem = await exchangeMessages(runtime, signal).catch(
    (error: unknown) => getRequestFailure(error).kind,
  );
  if (!signal.aborted) {
    getSyncStatusStore(runtime).setState(
      problem
        ? {problem}
        : {problem, syncedAt: services.clock.getNow().toISOString()},
    );
  }
}
