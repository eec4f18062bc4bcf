import {mkdtemp, rm, writeFile} from 'node:fs/promises';
import {tmpdir} from 'node:os';
import {join} from 'node:path';
import {
  afterEach,
  beforeEach,
  describe,
  expect,
  onTestFinished,
  test,
} from 'vitest';
import {hashSha1} from '../hashSha1';
import {type MockServer, startMockServer} from '../startMockServer';

let mock: MockServer;

beforeEach(async () => {
  mock = await startMockServer({port: 0});
});
afterEach(() => mock.close());

function postJson(path: string, body: object): Promise<Response> {
  return fetch(mock.url + path, {method: 'POST', body: JSON.stringify(body)});
}

async function getRangeRows(prefix: string, headers = {}): Promise<string[]> {
  const response = await fetch(`${mock.url}/range/${prefix}`, {headers});
  return (await response.text()).split('\r\n');
}

describe('backend routes', () => {
  test.each([
    ['sample@example.test', 3],
    ['many@example.test', 25],
    ['other@example.test', 0],
  ])('%s is in %i breaches, marked as samples', async (address, count) => {
    const response = await postJson('/breaches/lookup', {
      emailHash: hashSha1(address),
    });

    const {breaches, coverage} = await response.json();
    expect(breaches).toHaveLength(count);
    expect(coverage.isSample).toBe(true);
  });

  test('the relay returns a message until it is acknowledged', async () => {
    const url = `${mock.url}/sync-messages/to-phone`;
    const headers = {Authorization: 'Bearer credential'};
    const getMessage = async () =>
      (await (await fetch(url, {headers})).json()).message;
    await fetch(url, {method: 'PUT', headers, body: '{"ciphertext": "AAAA"}'});

    const message = await getMessage();
    await fetch(`${url}/${message.id}`, {method: 'DELETE', headers});

    expect(message.ciphertext).toBe('AAAA');
    expect(await getMessage()).toBeNull();
  });
});

describe('provider catalogue', () => {
  test("a published breach appears in the provider's format", async () => {
    await postJson('/control/breaches', {id: 'New', domain: 'new.test'});

    const records = await (await fetch(mock.catalogueUrl)).json();

    expect(records.at(-1)).toMatchObject({
      Name: 'New',
      Domain: 'new.test',
      IsSensitive: false,
    });
  });

  test('cataloguePath replaces the samples', async () => {
    const directory = await mkdtemp(join(tmpdir(), 'mock-catalogue-'));
    const cataloguePath = join(directory, 'catalogue.json');
    await writeFile(cataloguePath, '[{"Name": "FromFile"}]');
    const fileMock = await startMockServer({port: 0, cataloguePath});
    onTestFinished(() => fileMock.close());
    onTestFinished(() => rm(directory, {recursive: true}));

    const records = await (await fetch(fileMock.catalogueUrl)).json();

    expect(records).toEqual([{Name: 'FromFile'}]);
  });
});

describe('password ranges', () => {
  test('a weak password is in its range, for a prefix in lower case', async () => {
    expect(await getRangeRows('5baa6')).toContain(
      '1E4C9B93F3F0682250B6CF8331B7EE68FD8:21000000',
    );
  });

  test('Add-Padding appends rows with count 0', async () => {
    const rows = await getRangeRows('00000');

    const paddedRows = await getRangeRows('00000', {'Add-Padding': 'true'});

    expect(paddedRows.slice(0, rows.length)).toEqual(rows);
    expect(paddedRows.slice(rows.length).join('\n')).toMatch(
      /^([0-9A-F]{35}:0\n?){10,199}$/,
    );
  });

  test('an invalid prefix gives 400 without a CORS header', async () => {
    const response = await fetch(`${mock.url}/range/5BAA6/`);

    expect(response.status).toBe(400);
    expect(response.headers.has('Access-Control-Allow-Origin')).toBe(false);
  });
});

describe('chat completions', () => {
  test.each([
    ['text', 'Hello', 'stop'],
    ['truncated', 'Hello', 'length'],
    ['empty', null, 'stop'],
  ])(
    'a %s reply has content %s and ends with %s',
    async (kind, content, finishReason) => {
      await postJson('/control/model-reply', {kind, text: 'Hello'});

      const response = await postJson('/v1/chat/completions', {model: 'm'});

      expect((await response.json()).choices).toMatchObject([
        {message: {content}, finish_reason: finishReason},
      ]);
    },
  );

  test('requests are recorded', async () => {
    await postJson('/v1/chat/completions', {model: 'm'});

    expect(mock.getRequests('/v1/')).toMatchObject([{body: {model: 'm'}}]);
  });
});

describe('faults', () => {
  test('rate_limit gives 429 for requestCount requests', async () => {
    await postJson('/control/fault', {kind: 'rate_limit', requestCount: 1});

    expect((await postJson('/scam', {text: 'a'})).status).toBe(429);
    expect((await postJson('/scam', {text: 'a'})).status).toBe(200);
  });

  test('drop closes the connection, on pathPrefix only', async () => {
    mock.setFault({kind: 'drop', pathPrefix: '/advisor'});

    await expect(postJson('/advisor', {})).rejects.toThrow('fetch failed');
    expect((await fetch(`${mock.url}/health`)).status).toBe(200);
  });

  test('delay withholds the response', async () => {
    mock.setFault({kind: 'delay', delayMs: 60_000});

    const response = fetch(`${mock.url}/health`, {
      signal: AbortSignal.timeout(50),
    });

    await expect(response).rejects.toMatchObject({name: 'TimeoutError'});
  });

  test('an unknown kind is refused', async () => {
    expect((await postJson('/control/fault', {kind: 'slow'})).status).toBe(400);
  });
});
