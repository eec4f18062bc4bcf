import axios from 'axios';
import {
  exchangeSyncMessages,
  sendUnpairNotice,
} from '../../../core/sync/exchange';
import {createHttpRelayClient} from '../../../core/sync/httpRelayClient';
import {generatePairingCode} from '../../../core/sync/pairingCode';
import type {SyncState} from '../../../core/sync/syncState';
import {createEditTimestamp} from '../../../core/sync/timestamps';
import {createMemorySyncStore} from '../../../dev/fakes/standInDesktop';

export type StandInPhone = ReturnType<typeof createStandInPhone>;

/** The phone's end of a new pairing, without the app. */
export function createStandInPhone(serverUrl: string) {
  const store = createMemorySyncStore();
  const pairing = {
    role: 'phone',
    pairingCode: generatePairingCode(),
    relay: createHttpRelayClient(axios.create({baseURL: serverUrl})),
  } as const;

  async function sync(): Promise<SyncState> {
    await exchangeSyncMessages({...pairing, store, now: new Date()});
    return store.getState();
  }

  function update(changes: Partial<SyncState>): Promise<SyncState> {
    store.setState({...store.getState(), ...changes});
    return sync();
  }

  return {
    pairingCode: pairing.pairingCode,
    sync,
    update,
    markFixed(domain: string): Promise<SyncState> {
      const {latestReceivedTimestamp} = store.getProgress();
      const updatedAt = createEditTimestamp(
        new Date(),
        latestReceivedTimestamp,
      );
      return update({
        findings: store
          .getState()
          .findings.map(finding =>
            finding.domain === domain
              ? {...finding, fixed: true, updatedAt}
              : finding,
          ),
      });
    },
    unpair: () =>
      sendUnpairNotice({
        ...pairing,
        progress: store.getProgress(),
        now: new Date(),
      }),
  };
}
