import {SECRET_NAMES} from '../../services/device';
import type {Runtime} from '../runtime';
import {unpairDesktop} from './syncActions';

/** Rejects when anything on the phone could not be erased; calling it again finishes the job. */
export async function deleteAllData(runtime: Runtime): Promise<void> {
  const {services, store} = runtime;
  await unpairDesktop(runtime);
  await store.erasePersonalData();
  await Promise.all([
    ...SECRET_NAMES.map(name => services.secretStore.deleteSecret(name)),
    services.notifications.cancelAll(),
  ]);
}
