import fastifyStatic from '@fastify/static';
import axios from 'axios';
import fastify from 'fastify';
import {createHttpRelayClient} from '../../core/sync/httpRelayClient';
import type {RelayClient} from '../../core/sync/relayClient';
import {openDataStore} from './dataStore';
import {restrictAccess} from './http/accessControl';
import {registerRoutes} from './http/routes';
import {sendError} from './http/sendError';
import {PhoneSync} from './phoneSync';
import type {SecretStore} from './secretStore';

const RELAY_TIMEOUT_MS = 20_000;
/** Well inside the server's default of 60 requests a minute, also for a household. */
const DEFAULT_SYNC_INTERVAL_MS = 10_000;

export type LauncherOptions = {
  /** The output directory of `buildPage`. */
  pageDirectory: string;
  dataDirectory: string;
  secretStore: SecretStore;
  /** Without it the companion scans but cannot pair. */
  serverUrl: string | undefined;
  rangeUrl: string;
  /** True when `rangeUrl` serves sample data. */
  isSample: boolean;
  /** Opens a page in the user's own browser, where they are signed in. */
  openLink: (url: string) => Promise<unknown>;
  syncIntervalMs?: number;
};

export type Launcher = {
  /** Admits the first window that opens it. */
  launchUrl: string;
  /** Resolves after the exchanges in progress have finished. */
  close(): Promise<void>;
};

function createRelay(serverUrl: string): RelayClient {
  return createHttpRelayClient(
    axios.create({baseURL: serverUrl, timeout: RELAY_TIMEOUT_MS}),
  );
}

/** Serves the page and its API on a free loopback port, and syncs until closed. */
export async function startLauncher(
  options: LauncherOptions,
): Promise<Launcher> {
  const {serverUrl, syncIntervalMs = DEFAULT_SYNC_INTERVAL_MS} = options;
  const dataStore = await openDataStore(options.dataDirectory);
  const phoneSync = new PhoneSync(
    dataStore,
    options.secretStore,
    serverUrl ? createRelay(serverUrl) : null,
  );

  const server = fastify({forceCloseConnections: true});
  server.setErrorHandler(sendError);
  const launchPath = await restrictAccess(server, options.rangeUrl);
  await server.register(fastifyStatic, {
    root: options.pageDirectory,
    cacheControl: false,
  });
  registerRoutes(server, {...options, dataStore, phoneSync});
  const origin = await server.listen({host: '127.0.0.1', port: 0});

  void phoneSync.syncNow();
  const timer = setInterval(() => void phoneSync.pollRelay(), syncIntervalMs);

  return {
    launchUrl: origin + launchPath,
    async close() {
      clearInterval(timer);
      await server.close();
      await phoneSync.waitUntilIdle();
    },
  };
}
