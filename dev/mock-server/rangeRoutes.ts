import {randomBytes, randomInt} from 'node:crypto';
import {hashSha1} from './hashSha1';
import type {MockState} from './mockState';
import type {MockResponse, Route} from './route';

const PREFIX_LENGTH = 5;
const SUFFIX_LENGTH = 35;

/** Invented counts for well-known weak passwords. */
const WEAK_PASSWORD_COUNTS: Record<string, number> = {
  '123456': 130_000_000,
  password: 21_000_000,
  qwerty: 11_000_000,
  abc123: 4_900_000,
  iloveyou: 2_400_000,
  password123: 1_200_000,
  letmein: 650_000,
  'P@ssw0rd': 420_000,
  hunter2: 26_000,
};

const WEAK_HASH_COUNTS = Object.entries(WEAK_PASSWORD_COUNTS).map(
  ([password, count]) => [hashSha1(password), count] as const,
);

/** Every range has these rows, so that a response is as large as the provider's. */
const FILLER_ROWS = Array.from(
  {length: 2000},
  (_, index) =>
    `${hashSha1(`filler ${index}`).slice(PREFIX_LENGTH)}:${(index % 40) + 1}`,
).sort();

const CORS_HEADERS = {'Access-Control-Allow-Origin': '*'};

function createPaddingRows(): string[] {
  return Array.from({length: randomInt(10, 200)}, () => {
    const suffix = randomBytes(18).toString('hex').slice(0, SUFFIX_LENGTH);
    return `${suffix.toUpperCase()}:0`;
  });
}

function createRangeResponse(
  state: MockState,
  prefix: string,
  isPadded: boolean,
): MockResponse {
  const rows = [...new Map([...WEAK_HASH_COUNTS, ...state.addedHashCounts])]
    .filter(([hash]) => hash.startsWith(prefix))
    .map(([hash, count]) => `${hash.slice(PREFIX_LENGTH)}:${count}`)
    .concat(FILLER_ROWS)
    .sort();
  return {
    status: 200,
    headers: {
      ...CORS_HEADERS,
      'Content-Type': 'text/plain; charset=utf-8',
      'Cache-Control': isPadded ? 'no-store' : 'public, max-age=2678400',
      Vary: 'Add-Padding',
    },
    body: rows.concat(isPadded ? createPaddingRows() : []).join('\r\n'),
  };
}

/** The password range endpoint. As at the provider, 400 and 405 have no CORS header. */
export function createRangeRoutes(state: MockState): Route[] {
  return [
    {
      method: 'OPTIONS',
      path: /^\/range\//,
      handle: () => ({
        status: 204,
        headers: {
          ...CORS_HEADERS,
          'Access-Control-Allow-Methods': 'GET',
          'Access-Control-Allow-Headers': 'Add-Padding',
        },
      }),
    },
    {
      method: 'GET',
      path: /^\/range\/([0-9a-fA-F]{5})$/,
      handle: ({headers}, [prefix = '']) =>
        createRangeResponse(
          state,
          prefix.toUpperCase(),
          headers['add-padding'] === 'true',
        ),
    },
    {
      method: 'GET',
      path: /^\/range\//,
      handle: () => ({
        status: 400,
        body: 'The hash prefix was not in a valid format',
      }),
    },
    {method: '*', path: /^\/range\//, handle: () => ({status: 405})},
  ];
}
