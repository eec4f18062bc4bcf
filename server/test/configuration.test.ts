import {expect, test} from 'vitest';
import {parseConfiguration} from '../src/configuration/parse-configuration.js';

const REQUIRED_VARIABLES = {
  DATABASE_URL: 'postgres://database.invalid/porchlight',
  TOKEN_SECRET: 's'.repeat(32),
};

test('by default requests are rate-limited, no proxy is trusted and no model is set', () => {
  expect(parseConfiguration(REQUIRED_VARIABLES)).toMatchObject({
    port: 3000,
    rateLimitPerMinute: 60,
    trustedProxies: [],
    modelBaseUrl: undefined,
  });
});

test('every missing required variable is named', () => {
  expect(() => parseConfiguration({})).toThrow(
    'DATABASE_URL: is required; TOKEN_SECRET: is required',
  );
});

test('an empty RATE_LIMIT_PER_MINUTE does not turn the rate limiter off', () => {
  expect(
    parseConfiguration({...REQUIRED_VARIABLES, RATE_LIMIT_PER_MINUTE: ''})
      .rateLimitPerMinute,
  ).toBe(60);
});

test('TRUST_PROXY is a list of addresses and ranges', () => {
  const {trustedProxies} = parseConfiguration({
    ...REQUIRED_VARIABLES,
    TRUST_PROXY: '127.0.0.1, 10.0.0.0/8',
  });

  expect(trustedProxies).toEqual(['127.0.0.1', '10.0.0.0/8']);
});

test('MODEL_BASE_URL requires MODEL_NAME', () => {
  expect(() =>
    parseConfiguration({
      ...REQUIRED_VARIABLES,
      MODEL_BASE_URL: 'https://model.invalid/v1',
    }),
  ).toThrow('MODEL_NAME');
});

test.each([
  ['DATABASE_URL', 'mysql://user:password@database.invalid'],
  ['TOKEN_SECRET', 'short-value'],
  ['PORT', 'eighty'],
  ['RATE_LIMIT_PER_MINUTE', '-1'],
  ['TRUST_PROXY', 'true'],
  ['BREACH_CATALOGUE_URL', 'file:///catalogue.json'],
  ['MODEL_TIMEOUT_MS', '25000'],
])('an invalid %s is named without its value', (name, value) => {
  const parse = () =>
    parseConfiguration({...REQUIRED_VARIABLES, [name]: value});

  expect(parse).toThrow(name);
  expect(parse).not.toThrow(value);
});
