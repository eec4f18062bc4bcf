import {AxiosError, getAdapter} from 'axios';
import {createApiClient} from '../src/services/apiClient';
import type {DeviceServices} from '../src/services/device';
import {createServerServices} from '../src/services/services';
import {getRuntime, type Runtime} from '../src/store/runtime';
import {
  createAdjustableClock,
  type AdjustableClock,
} from './fakes/adjustableClock';
import {createFakeBilling, type FakeBilling} from './fakes/fakeBilling';

/** The app's runtime, with the stand-ins that the developer panel controls. */
export type DevEnvironment = {
  runtime: Runtime;
  billing: FakeBilling;
  clock: AdjustableClock;
  network: {isOffline: boolean};
  mockServerUrl: string;
};

type Options = {
  deviceServices: DeviceServices;
  serverUrl: string;
  mockServerUrl: string;
};

export function createDevEnvironment({
  deviceServices,
  serverUrl,
  mockServerUrl,
}: Options): DevEnvironment {
  const clock = createAdjustableClock();
  const billing = createFakeBilling(clock);
  const network = {isOffline: false};
  const client = createApiClient(serverUrl, config =>
    network.isOffline
      ? Promise.reject(new AxiosError('Network Error', AxiosError.ERR_NETWORK))
      : getAdapter('xhr')(config),
  );
  const runtime = getRuntime({
    ...deviceServices,
    ...createServerServices(client),
    billing,
    clock,
  });
  // The fake store keeps nothing, so it resumes from the last entitlement that it reported.
  void runtime.store.load().then(() => {
    billing.entitlement = runtime.store.getData().plan.billing;
  });
  return {runtime, billing, clock, network, mockServerUrl};
}
