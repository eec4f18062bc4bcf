import {execFile} from 'node:child_process';
import {mkdtempSync, rmSync, writeFileSync} from 'node:fs';
import {tmpdir} from 'node:os';
import {join} from 'node:path';
import {promisify} from 'node:util';
import {expect, onTestFinished, test} from 'vitest';
import {type RangeServer, startRangeServer} from './support/rangeServer';

const CSV = 'name,url,username,password\nShop,https://www.shop.test,ana,s3cret';

function writeExport(content: string): string {
  const directory = mkdtempSync(join(tmpdir(), 'porchlight-scan-'));
  onTestFinished(() => rmSync(directory, {recursive: true}));
  const path = join(directory, 'export.csv');
  writeFileSync(path, content);
  return path;
}

function runScan(
  server: RangeServer,
  path: string,
): Promise<{stdout: string; stderr: string}> {
  return promisify(execFile)(
    process.execPath,
    ['--import', 'tsx', 'desktop/scanner/cli.ts', path],
    {env: {...process.env, PASSWORD_RANGE_URL: server.url}},
  );
}

test('prints the counts and findings as JSON', async () => {
  const {stdout} = await runScan(
    await startRangeServer({s3cret: 7}),
    writeExport(CSV),
  );
  expect(JSON.parse(stdout)).toEqual({
    loginCount: 1,
    uncheckedCount: 0,
    findings: [
      {domain: 'shop.test', kind: 'breached', reuseCount: 0, breachCount: 7},
    ],
  });
});

test('makes five attempts by default, then warns about the unchecked login', async () => {
  const server = await startRangeServer();
  server.getFault = () => response => response.writeHead(503).end();
  const {stderr} = await runScan(server, writeExport(CSV));
  expect(server.requests).toHaveLength(5);
  expect(stderr).toContain('1 of 1 logins were not checked');
});

test('warns that an export without logins was not checked', async () => {
  const {stderr} = await runScan(
    await startRangeServer(),
    writeExport('type,name,password\nnote,Safe,'),
  );
  expect(stderr).toContain('nothing was checked');
});

test('a rejected file gives its cause on stderr and exit code 1', async () => {
  const scan = runScan(
    await startRangeServer(),
    writeExport('title,note\na,b'),
  );
  await expect(scan).rejects.toMatchObject({
    code: 1,
    stdout: '',
    stderr: expect.stringContaining('no password column'),
  });
});

test('a missing file gives a message and exit code 1', async () => {
  const scan = runScan(await startRangeServer(), 'missing.csv');
  await expect(scan).rejects.toMatchObject({
    code: 1,
    stderr: expect.stringContaining('missing.csv: This file can’t be opened'),
  });
});
