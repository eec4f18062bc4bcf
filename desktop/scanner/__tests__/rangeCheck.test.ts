import type {ServerResponse} from 'node:http';
import {describe, expect, onTestFinished, test, vi} from 'vitest';
import {ExportsRejectedError} from '../rejections';
import {MAX_CONCURRENT_REQUESTS} from '../requestQueue';
import type {ExportFile, ScanProgress} from '../types';
import {createChromeFile, createFile} from './support/exports';
import {
  type Fault,
  FILLER_ROW,
  hashSha1,
  scanFiles,
  startRangeServer,
} from './support/rangeServer';

const sendUnavailable: Fault = response => response.writeHead(503).end();

function createFileOf(...passwords: string[]): ExportFile {
  return createChromeFile(
    passwords.map((password, index) => [
      `https://site-${index}.test`,
      'ana',
      password,
    ]),
  );
}

function createDistinctFile(loginCount: number): ExportFile {
  return createFileOf(
    ...Array.from({length: loginCount}, (_, index) => `secret-${index}`),
  );
}

test('a request holds the five-character prefix and asks for padding', async () => {
  const server = await startRangeServer();
  await scanFiles(server, [createFileOf('Pw,"10";\'\\ €ü')]);
  expect(server.requests).toMatchObject([
    {method: 'GET', url: '/range/285B5', headers: {'add-padding': 'true'}},
  ]);
});

test('no request or report holds a password or its hash suffix', async () => {
  const server = await startRangeServer({s3cret: 7});
  const {report} = await scanFiles(server, [createFileOf('s3cret', 's3cret')]);
  const output = JSON.stringify([
    report,
    server.requests.map(({url, headers}) => [url, headers]),
  ]);
  expect(output).not.toMatch(
    new RegExp(`s3cret|${hashSha1('s3cret').slice(5)}`, 'i'),
  );
});

test('passwords with one prefix share a request and keep their own counts', async () => {
  // Both hashes start with 85961.
  const [breached, clean] = ['secret-191', 'secret-1884'];
  const server = await startRangeServer({[breached]: 7});
  const {report} = await scanFiles(server, [createFileOf(breached, clean)]);
  expect(server.requests).toHaveLength(1);
  expect(report.accounts.map(account => account.breachCount)).toEqual([7, 0]);
});

test('a padding row is not a breach', async () => {
  const server = await startRangeServer({s3cret: 0});
  const {report} = await scanFiles(server, [createFileOf('s3cret')]);
  expect(report.accounts).toMatchObject([{status: 'clean'}]);
});

test('both readings of a LastPass password with &amp; are checked', async () => {
  const server = await startRangeServer({'this&that': 7});
  const csv =
    'url,username,password,extra,name,grouping,fav\n,ana,this&amp;that,,Shop,,0';
  const {report} = await scanFiles(server, [createFile(csv)]);
  expect(report.accounts).toMatchObject([{status: 'breached', breachCount: 7}]);
});

describe('the password is unchecked after five attempts that get', () => {
  test.each<[string, Fault]>([
    ['status 503', sendUnavailable],
    [
      'status 404 with valid rows',
      response => response.writeHead(404).end(FILLER_ROW),
    ],
    [
      'a redirect',
      response => response.writeHead(302, {Location: '/portal'}).end(),
    ],
    ['an HTML page', response => response.end('<html>Sign in</html>')],
    ['an empty body', response => response.end()],
    ['a truncated row', response => response.end(`${FILLER_ROW}\r\nABC`)],
    ['a reset connection', response => response.destroy()],
    [
      'fewer bytes than Content-Length',
      response => {
        response.writeHead(200, {'Content-Length': 1000});
        response.write(FILLER_ROW, () => response.destroy());
      },
    ],
  ])('%s', async (_description, fault) => {
    const server = await startRangeServer();
    server.getFault = () => fault;
    const {report} = await scanFiles(server, [createFileOf('s3cret')]);
    expect(report).toMatchObject({
      uncheckedCount: 1,
      accounts: [{status: 'unchecked'}],
    });
    expect(server.requests).toHaveLength(5);
  });
});

test('a reply that never ends times out as unchecked', async () => {
  const server = await startRangeServer();
  server.getFault = () => response => response.write(FILLER_ROW);
  const {report} = await scanFiles(server, [createFileOf('s3cret')], {
    retryPolicy: {attemptCount: 2, timeoutStepMs: 20, initialDelayMs: 0},
  });
  expect(report.uncheckedCount).toBe(1);
});

test('no attempt starts after the outage timeout', async () => {
  const server = await startRangeServer();
  const clock = vi.spyOn(performance, 'now').mockReturnValue(0);
  onTestFinished(() => clock.mockRestore());
  server.getFault = () => {
    clock.mockReturnValue(1001);
    return sendUnavailable;
  };
  const {report} = await scanFiles(server, [createFileOf('s3cret')], {
    retryPolicy: {outageTimeoutMs: 1000},
  });
  expect(report.uncheckedCount).toBe(1);
  expect(server.requests).toHaveLength(1);
});

test('a later attempt completes the check', async () => {
  const server = await startRangeServer({s3cret: 7});
  server.getFault = () =>
    server.requests.length < 5 ? sendUnavailable : undefined;
  const {report} = await scanFiles(server, [createFileOf('s3cret')]);
  expect(report).toMatchObject({
    uncheckedCount: 0,
    accounts: [{status: 'breached'}],
  });
});

test('retryUnchecked requests only the failed prefixes', async () => {
  const failingPrefix = hashSha1('s3cret').slice(0, 5);
  const server = await startRangeServer({s3cret: 7});
  server.getFault = prefix =>
    prefix === failingPrefix ? sendUnavailable : undefined;
  const scan = await scanFiles(server, [createFileOf('s3cret', 'other')]);

  server.getFault = () => undefined;
  server.requests = [];
  const report = await scan.retryUnchecked();

  expect(server.requests).toMatchObject([{url: `/range/${failingPrefix}`}]);
  expect(report.accounts).toMatchObject([
    {status: 'breached'},
    {status: 'clean'},
  ]);
});

test('an unreachable provider ends the scan early, with every login unchecked', async () => {
  const server = await startRangeServer();
  server.getFault = () => sendUnavailable;
  const {report} = await scanFiles(server, [createDistinctFile(400)], {
    retryPolicy: {attemptCount: 1, timeoutStepMs: 10_000, initialDelayMs: 0},
  });
  expect(report.uncheckedCount).toBe(400);
  expect(server.requests.length).toBeLessThan(200);
});

test('aborting rejects the scan and sends none of the queued requests', async () => {
  const controller = new AbortController();
  const pendingResponses: ServerResponse[] = [];
  const server = await startRangeServer();
  server.getFault = () => response => pendingResponses.push(response);
  const scan = scanFiles(server, [createDistinctFile(150)], {
    signal: controller.signal,
  });
  await vi.waitUntil(() => pendingResponses.length >= MAX_CONCURRENT_REQUESTS, {
    timeout: 10_000,
  });

  controller.abort();

  await expect(scan).rejects.toBe(controller.signal.reason);
  expect(server.requests).toHaveLength(MAX_CONCURRENT_REQUESTS);
});

test('progress ends at the number of distinct passwords', async () => {
  const updates: ScanProgress[] = [];
  await scanFiles(await startRangeServer(), [createFileOf('a', 'a', 'b')], {
    onProgress: progress => updates.push(progress),
  });
  expect(updates.at(-1)).toEqual({
    phase: 'checking',
    completedCount: 2,
    totalCount: 2,
  });
});

test('no request is sent when one of the files is rejected', async () => {
  const server = await startRangeServer();
  const scan = scanFiles(server, [createFileOf('s3cret'), createFile('')]);
  await expect(scan).rejects.toBeInstanceOf(ExportsRejectedError);
  expect(server.requests).toEqual([]);
});
