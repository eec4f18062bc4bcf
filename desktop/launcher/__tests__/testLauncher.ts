import {mkdtemp, rm} from 'node:fs/promises';
import {tmpdir} from 'node:os';
import {join} from 'node:path';
import axios from 'axios';
import {onTestFinished} from 'vitest';
import type {CompanionStatus, ScanRequest} from '../../launcherApi';
import {startLauncher} from '../startLauncher';
import type {LauncherOptions} from '../startLauncher';
import {createMemorySecretStore} from './secretStores';

export const SCAN: ScanRequest = {
  loginCount: 5,
  uncheckedCount: 2,
  accounts: [
    {
      id: 'shop',
      findingIds: {breached: 'shop-breached', reused: 'shop-reused'},
      isChecked: true,
      changePasswordUrl: null,
    },
  ],
  findings: [
    {
      id: 'shop-breached',
      domain: 'shop.test',
      kind: 'breached',
      breachCount: 7,
      reuseCount: 0,
    },
  ],
};

export async function createTestDirectory(): Promise<string> {
  const directory = await mkdtemp(join(tmpdir(), 'porchlight-test-'));
  onTestFinished(() => rm(directory, {recursive: true, force: true}));
  return directory;
}

/** Starts a launcher that syncs only on request, and returns a client with the window's session. */
export async function startTestLauncher(
  overrides: Partial<LauncherOptions> = {},
) {
  const options: LauncherOptions = {
    pageDirectory: await createTestDirectory(),
    dataDirectory: await createTestDirectory(),
    secretStore: createMemorySecretStore(),
    serverUrl: undefined,
    rangeUrl: 'http://range.invalid/base',
    isSample: false,
    openLink: async () => {},
    syncIntervalMs: 3_600_000,
    ...overrides,
  };
  const launcher = await startLauncher(options);
  onTestFinished(() => launcher.close());

  const {origin} = new URL(launcher.launchUrl);
  const {headers} = await fetch(launcher.launchUrl, {redirect: 'manual'});
  const http = axios.create({
    baseURL: `${origin}/api`,
    headers: {Origin: origin, Cookie: headers.get('set-cookie')!.split(';')[0]},
    validateStatus: null,
  });
  return {
    ...launcher,
    options,
    http,
    getStatus: async () => (await http.get<CompanionStatus>('/status')).data,
    syncNow: () => http.post('/sync', {}),
  };
}
