import type {Services} from '../services/services';
import {createAppStore, type AppStore} from './appStore';

/** The first argument of every action. */
export type Runtime = {services: Services; store: AppStore};

const runtimes = new WeakMap<Services, Runtime>();

/** The screens and the background task of one process share one store. */
export function getRuntime(services: Services): Runtime {
  const runtime = runtimes.get(services) ?? {
    services,
    store: createAppStore(services.storage, services.clock),
  };
  runtimes.set(services, runtime);
  return runtime;
}
