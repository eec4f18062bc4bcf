import {afterEach, describe, expect, test, vi} from 'vitest';
import {LookupService} from '../src/breaches/lookup/lookup.service.js';
import type {TestApplication} from './support/test-application.js';
import {createTestHarness} from './support/test-harness.js';

const LOOKUP_BODY = {emailHash: 'ab'.repeat(20)};

const harness = createTestHarness();

afterEach(() => harness.closeApplications());

describe('responses', () => {
  test('a response has security headers', async () => {
    const {http} = await harness.startApplication();

    const {headers} = await http.get('/health');

    expect(headers).toMatchObject({
      'x-content-type-options': 'nosniff',
      'strict-transport-security': expect.stringContaining('max-age='),
      'content-security-policy': expect.stringContaining('default-src'),
    });
  });

  test.each([
    ['/family-seats', 'no-store'],
    ['/advisor/quota', 'no-store'],
    ['/breaches', 'no-cache'],
  ])('GET %s has Cache-Control: %s', async (path, expected) => {
    const {http} = await harness.startApplication();

    const {headers} = await http.get(path);

    expect(headers['cache-control']).toBe(expected);
  });

  test('an unknown route gives 404 not_found', async () => {
    const {http} = await harness.startApplication();

    const response = await http.get('/unknown');

    expect([response.status, response.body]).toEqual([
      404,
      {code: 'not_found', message: 'No such route.'},
    ]);
  });

  test('a malformed URL gives 400 without being quoted', async () => {
    const {http} = await harness.startApplication();

    const response = await http.get('/%zz');

    expect([response.status, response.body]).toEqual([
      400,
      {code: 'invalid_request', message: 'The URL is malformed.'},
    ]);
  });

  test.each([
    [
      'malformed JSON',
      'application/json',
      '{"emailHash": secret',
      400,
      'invalid_request',
    ],
    ['an empty body', 'application/json', '', 400, 'invalid_request'],
    ['XML', 'application/xml', '<secret/>', 415, 'unsupported_media_type'],
    [
      'a body above the limit',
      'application/json',
      JSON.stringify('secret'.repeat(110_000)),
      413,
      'payload_too_large',
    ],
  ])(
    '%s is refused without being quoted',
    async (_name, contentType, body, status, code) => {
      const {http} = await harness.startApplication();

      const response = await http
        .post('/breaches/lookup')
        .type(contentType)
        .send(body);

      expect(response.status).toBe(status);
      expect(response.body).toEqual({
        code,
        message: expect.not.stringContaining('secret'),
      });
    },
  );

  test('52,000 escaped surrogate pairs pass the body limit and reach validation', async () => {
    const {http} = await harness.startApplication();
    const body = `{"emailHash": "${'\\ud83d\\ude00'.repeat(52_000)}"}`;

    const response = await http
      .post('/breaches/lookup')
      .type('json')
      .send(body);

    expect(response.body.message).toContain('emailHash');
  });
});

describe('rate limit', () => {
  async function getStatusAs(
    {http}: TestApplication,
    clientAddress: string,
  ): Promise<number> {
    return (await http.get('/breaches').set('X-Forwarded-For', clientAddress))
      .status;
  }

  test('a request above the limit gives 429 with Retry-After', async () => {
    const {http} = await harness.startApplication({
      configuration: {rateLimitPerMinute: 1},
    });
    await http.get('/breaches');

    const response = await http.get('/breaches');

    expect([response.status, response.body.code]).toEqual([
      429,
      'rate_limited',
    ]);
    expect(Number(response.get('Retry-After'))).toBeGreaterThan(0);
  });

  test('each route has its own count', async () => {
    const {http} = await harness.startApplication({
      configuration: {rateLimitPerMinute: 1},
    });
    await http.get('/breaches');

    const response = await http.post('/breaches/lookup').send(LOOKUP_BODY);

    expect(response.body.code).toBe('index_empty');
  });

  test('X-Forwarded-For is ignored without a trusted proxy', async () => {
    const application = await harness.startApplication({
      configuration: {rateLimitPerMinute: 1},
    });
    await getStatusAs(application, '192.0.2.1');

    expect(await getStatusAs(application, '192.0.2.2')).toBe(429);
  });

  test('behind a trusted proxy each client address has its own count', async () => {
    const application = await harness.startApplication({
      configuration: {rateLimitPerMinute: 1, trustedProxies: ['127.0.0.1']},
    });
    await getStatusAs(application, '192.0.2.1');

    expect(await getStatusAs(application, '192.0.2.2')).toBe(200);
    expect(await getStatusAs(application, '192.0.2.1')).toBe(429);
  });
});

describe('log', () => {
  const createLogger = () => ({log: vi.fn(), warn: vi.fn(), error: vi.fn()});

  test('a request is logged with its route, status and duration only', async () => {
    const logger = createLogger();
    const {http} = await harness.startApplication({
      logger,
      configuration: {isRequestLogEnabled: true},
    });
    logger.log.mockClear();

    await http.post('/breaches/lookup?token=secret').send(LOOKUP_BODY);

    await expect
      .poll(() => logger.log.mock.calls)
      .toEqual([
        [
          'request',
          {
            route: 'POST /breaches/lookup',
            status: 503,
            durationMs: expect.any(Number),
          },
          'Request',
        ],
      ]);
  });

  test('an unexpected error gives 500, and its message reaches neither the client nor the log', async () => {
    const logger = createLogger();
    const {http, nest} = await harness.startApplication({logger});
    vi.spyOn(nest.get(LookupService), 'lookUpAddress').mockRejectedValue(
      new Error('value\nsecret'),
    );

    const response = await http.post('/breaches/lookup').send(LOOKUP_BODY);

    expect([response.status, response.body.code]).toEqual([
      500,
      'internal_error',
    ]);
    expect(logger.error).toHaveBeenCalledOnce();
    expect(
      response.text + JSON.stringify(logger.error.mock.calls),
    ).not.toContain('secret');
  });
});
