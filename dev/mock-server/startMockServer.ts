import {once} from 'node:events';
import {createServer} from 'node:http';
import type {AddressInfo} from 'node:net';
import {createBackendRoutes} from './backendRoutes';
import {CATALOGUE_PATH, createCatalogueRoutes} from './catalogueRoutes';
import {
  createControlRoutes,
  createControls,
  type MockControls,
} from './controls';
import {handleRequest} from './handleRequest';
import {createMockState} from './mockState';
import {createModelRoutes, MODEL_BASE_PATH} from './modelRoutes';
import {createRangeRoutes} from './rangeRoutes';
import {createRelayRoutes} from './relayRoutes';

export const DEFAULT_MOCK_PORT = 4010;

export type MockServerOptions = {
  /** 0 picks a free port. */
  port?: number;
  /** A JSON file in the provider's format, served in place of the sample breaches. */
  cataloguePath?: string;
};

export type MockServer = MockControls & {
  /** The base URL of the backend's routes, and the value for PASSWORD_RANGE_URL. */
  url: string;
  /** The value for BREACH_CATALOGUE_URL. */
  catalogueUrl: string;
  /** The value for MODEL_BASE_URL. */
  modelBaseUrl: string;
  close(): Promise<void>;
};

export async function startMockServer({
  port = DEFAULT_MOCK_PORT,
  cataloguePath,
}: MockServerOptions = {}): Promise<MockServer> {
  const state = createMockState();
  const controls = createControls(state);
  const routes = [
    ...createControlRoutes(controls),
    ...createBackendRoutes(state),
    ...createRelayRoutes(state),
    ...createCatalogueRoutes(state, cataloguePath),
    ...createRangeRoutes(state),
    ...createModelRoutes(state),
  ];
  const server = createServer(
    (message, output) => void handleRequest(state, routes, message, output),
  );
  await once(server.listen(port, '127.0.0.1'), 'listening');

  const url = `http://127.0.0.1:${(server.address() as AddressInfo).port}`;
  return {
    ...controls,
    url,
    catalogueUrl: url + CATALOGUE_PATH,
    modelBaseUrl: url + MODEL_BASE_PATH,
    close: () =>
      new Promise(resolve => {
        server.close(() => resolve());
        server.closeAllConnections();
      }),
  };
}
