import {createMemoryRelay} from '../../../dev/fakes/memoryRelay';
import {createMemorySyncStore} from '../../../dev/fakes/standInDesktop';
import type {Finding} from '../../records';
import {deriveChannel} from '../channel';
import type {SyncRole} from '../channel';
import {exchangeSyncMessages} from '../exchange';
import type {ExchangeOptions} from '../exchange';
import {generatePairingCode} from '../pairingCode';
import {EMPTY_SYNC_STATE} from '../syncState';
import type {SyncState} from '../syncState';

export const NOW = new Date('2027-01-10T10:00:00.000Z');

export function createFinding(overrides: Partial<Finding> = {}): Finding {
  return {
    id: 'finding-1',
    domain: 'shop.test',
    kind: 'reused',
    reuseCount: 3,
    breachCount: 0,
    fixed: false,
    updatedAt: NOW.toISOString(),
    ...overrides,
  };
}

export function createState(overrides: Partial<SyncState> = {}): SyncState {
  return {...EMPTY_SYNC_STATE, ...overrides};
}

export function createPairedDevices() {
  const pairingCode = generatePairingCode();
  const relay = createMemoryRelay();

  function createDevice(role: SyncRole) {
    const store = createMemorySyncStore();
    const channel = deriveChannel(pairingCode, role);
    return {
      store,
      channel,
      update: (changes: Partial<SyncState>) =>
        store.setState({...store.getState(), ...changes}),
      sync: (overrides: Partial<ExchangeOptions> = {}) =>
        exchangeSyncMessages({
          role,
          pairingCode,
          relay,
          store,
          now: NOW,
          ...overrides,
        }),
      peekInbox: () => relay.getMessage(channel.credential, channel.inbound),
      deliver: (ciphertext: string) =>
        relay.putMessage(channel.credential, channel.inbound, ciphertext),
    };
  }

  return {
    pairingCode,
    relay,
    phone: createDevice('phone'),
    desktop: createDevice('desktop'),
  };
}
