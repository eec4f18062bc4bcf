import type {DeviceServices, KeyValueStorage} from '../../src/services/device';
import {createFakeNotifications} from '../fakes/fakeNotifications';
import {
  createFakePhotoPicker,
  createFakeTextRecognizer,
} from '../fakes/fakePhotos';
import {createFakeSecretStore} from '../fakes/memoryStorage';
import {TextDayPicker} from '../fakes/TextDayPicker';

function createLocalStorage(prefix: string): KeyValueStorage {
  return {
    getAllKeys: () =>
      Promise.resolve(
        Object.keys(localStorage)
          .filter(key => key.startsWith(prefix))
          .map(key => key.slice(prefix.length)),
      ),
    getMany: keys =>
      Promise.resolve(
        Object.fromEntries(
          keys.map(key => [key, localStorage.getItem(prefix + key)]),
        ),
      ),
    setMany(entries) {
      Object.entries(entries).forEach(([key, value]) =>
        localStorage.setItem(prefix + key, value),
      );
      return Promise.resolve();
    },
    removeMany(keys) {
      keys.forEach(key => localStorage.removeItem(prefix + key));
      return Promise.resolve();
    },
  };
}

/** Stand-ins for the device libraries, which do not run in a browser. */
export function createBrowserServices(): DeviceServices {
  return {
    backgroundScheduler: {scheduleDaily: () => Promise.resolve()},
    clipboard: {
      getText: () => navigator.clipboard.readText(),
      setText: text => void navigator.clipboard.writeText(text),
    },
    clock: {getNow: () => new Date()},
    DayPicker: TextDayPicker,
    linkOpener: {
      openUrl(url) {
        window.open(url, '_blank', 'noopener');
        return Promise.resolve();
      },
      openAppSettings: () => Promise.resolve(),
    },
    notifications: createFakeNotifications(),
    photoPicker: createFakePhotoPicker(),
    secretStore: createFakeSecretStore(createLocalStorage('secret:')),
    shareSheet: {
      shareText: ({message}) => navigator.clipboard.writeText(message),
    },
    storage: createLocalStorage('data:'),
    textRecognizer: createFakeTextRecognizer(),
  };
}
