import {type ChildProcess, spawn} from 'node:child_process';
import {once} from 'node:events';
import {type AddressInfo, createServer} from 'node:net';
import supertest from 'supertest';
import {afterAll, beforeAll, expect, test, vi} from 'vitest';
import {createTestHarness} from '../support/test-harness.js';
import {createReceipt, requestToken} from './token-requests.js';

const STARTUP_TIMEOUT_MS = 55_000;

const harness = createTestHarness();
let serverProcess: ChildProcess;
let http: supertest.Agent;

async function findFreePort(): Promise<number> {
  const server = createServer();
  await once(server.listen(0, '127.0.0.1'), 'listening');
  const {port} = server.address() as AddressInfo;
  await once(server.close(), 'close');
  return port;
}

beforeAll(async () => {
  const port = await findFreePort();
  serverProcess = spawn('node_modules/.bin/vite-node', ['src/main.ts'], {
    cwd: new URL('../..', import.meta.url),
    stdio: 'ignore',
    env: {
      ...process.env,
      DATABASE_URL: harness.database.url,
      HOST: '127.0.0.1',
      PORT: String(port),
      TOKEN_SECRET: 'production-entry-secret-32-characters',
      BREACH_REFRESH_INTERVAL_MS: '0',
    },
  });
  http = supertest(`http://127.0.0.1:${port}`);
  await vi.waitFor(() => http.get('/health').expect(200), {
    timeout: STARTUP_TIMEOUT_MS,
    interval: 250,
  });
});
afterAll(async () => {
  if (serverProcess.kill('SIGKILL')) {
    await once(serverProcess, 'exit');
  }
});

test.each([
  ['an invented receipt', 'invented'],
  ['a development receipt', createReceipt({tier: 'family'})],
])('the production entry grants no tier for %s', async (_title, receipt) => {
  const response = await requestToken(http, {grantType: 'purchase', receipt});

  expect([response.status, response.body.code]).toEqual([
    403,
    'purchases_unavailable',
  ]);
});

test('the production entry grants no Family tier without a seat', async () => {
  const response = await requestToken(http, {grantType: 'family'});

  expect([response.status, response.body.code]).toEqual([
    403,
    'seat_not_found',
  ]);
});
