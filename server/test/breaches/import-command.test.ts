import {spawnSync, type SpawnSyncReturns} from 'node:child_process';
import {mkdtempSync, rmSync, writeFileSync} from 'node:fs';
import {tmpdir} from 'node:os';
import {join} from 'node:path';
import {afterAll, expect, test} from 'vitest';
import {createTestHarness} from '../support/test-harness.js';
import {getBreachIds, lookUpAddress} from './breach-fixtures.js';

const SERVER_DIRECTORY = join(import.meta.dirname, '../..');

const harness = createTestHarness();
const inputDirectory = mkdtempSync(join(tmpdir(), 'porchlight-import-'));

afterAll(() => rmSync(inputDirectory, {recursive: true}));

function runImport(...commandArguments: string[]): SpawnSyncReturns<string> {
  return spawnSync(
    'npm',
    [
      'run',
      '--silent',
      '--prefix',
      SERVER_DIRECTORY,
      'index:import',
      '--',
      ...commandArguments,
    ],
    {
      cwd: inputDirectory,
      env: {...process.env, DATABASE_URL: harness.database.url},
      encoding: 'utf8',
    },
  );
}

test('a spreadsheet export is imported before the server has ever started', async () => {
  const lines = [
    '\uFEFFCustomers',
    '',
    'id,Email,password',
    '1,Ann@Example.test,secret',
    '2,invalid,secret',
    '3,ann@example.test,x',
  ];
  writeFileSync(join(inputDirectory, 'list.csv'), lines.join('\r\n'));

  const {status, stdout, stderr} = runImport('Adobe', 'list.csv');

  expect(status).toBe(0);
  expect(stderr).toContain('Read 2 addresses (100%)');
  expect(stdout.trimEnd().split('\n')).toEqual([
    'Adobe: added 1 of 2 addresses; 1 duplicate or already indexed.',
    'Header on line 3; address columns: 2.',
    'Skipped lines without a valid address: 2 (line numbers: 1, 5).',
  ]);
  const application = await harness.startApplication();
  expect(
    getBreachIds(await lookUpAddress(application, 'ann@example.test')),
  ).toEqual(['Adobe']);
});

test.each([
  ['a missing argument', ['Adobe'], 'Usage:'],
  ['a missing file', ['Adobe', 'missing.txt'], 'missing.txt'],
  ['a directory', ['Adobe', '.'], 'EISDIR'],
])(
  '%s gives one line and status 1',
  (_name, commandArguments, expectedText) => {
    const {status, stderr} = runImport(...commandArguments);

    expect(status).toBe(1);
    expect(stderr.trimEnd().split('\n')).toEqual([
      expect.stringContaining(expectedText),
    ]);
  },
);
