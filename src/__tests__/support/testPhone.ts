import {createAdjustableClock} from '../../../dev/fakes/adjustableClock';
import {createFakeBilling} from '../../../dev/fakes/fakeBilling';
import {createFakeNotifications} from '../../../dev/fakes/fakeNotifications';
import {
  createFakePhotoPicker,
  createFakeTextRecognizer,
} from '../../../dev/fakes/fakePhotos';
import {
  createFakeSecretStore,
  createMemoryStorage,
} from '../../../dev/fakes/memoryStorage';
import {createMemoryRelay} from '../../../dev/fakes/memoryRelay';
import {TextDayPicker} from '../../../dev/fakes/TextDayPicker';
import type {AppData} from '../../domain/appData';
import {createApiClient} from '../../services/apiClient';
import {createServerServices, type Services} from '../../services/services';
import {getRuntime} from '../../store/runtime';
import {createFakeBackend} from './fakeBackend';

/** A phone whose storage, keychain and backend outlive the app's process. */
export function createTestPhone(overrides: Partial<Services> = {}) {
  const backend = createFakeBackend();
  const storedEntries = new Map<string, string>();
  const clock = createAdjustableClock();
  const services = {
    ...createServerServices(
      createApiClient('http://server.test', backend.send),
    ),
    relay: createMemoryRelay(),
    backgroundScheduler: {scheduleDaily: jest.fn(async () => {})},
    billing: createFakeBilling(clock),
    clipboard: {getText: jest.fn(async () => ''), setText: jest.fn()},
    clock,
    DayPicker: TextDayPicker,
    linkOpener: {
      openUrl: jest.fn(async () => {}),
      openAppSettings: jest.fn(async () => {}),
    },
    notifications: createFakeNotifications(),
    photoPicker: createFakePhotoPicker(),
    secretStore: createFakeSecretStore(createMemoryStorage()),
    shareSheet: {shareText: jest.fn(async () => {})},
    storage: createMemoryStorage(storedEntries),
    textRecognizer: createFakeTextRecognizer(),
  };
  Object.assign(services, overrides);

  /** Starts a new process without a React tree: a new store, loaded from this phone's storage. */
  async function startRuntime() {
    const runtime = getRuntime({...services});
    await runtime.store.load();
    return runtime;
  }

  /** Stores data as an earlier run of the app would have. */
  async function seed(edit: (draft: AppData, now: Date) => void) {
    const {store} = await startRuntime();
    store.update(edit);
    await store.flush();
  }

  return {services, backend, storedEntries, startRuntime, seed};
}

export type TestPhone = ReturnType<typeof createTestPhone>;
