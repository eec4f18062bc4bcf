import type {IncomingMessage, ServerResponse} from 'node:http';
import {text} from 'node:stream/consumers';
import {setTimeout as sleep} from 'node:timers/promises';
import {CONTROL_PATH_PREFIX} from './controls';
import {consumeFault} from './faults';
import type {MockState} from './mockState';
import {
  createErrorResponse,
  dispatchRequest,
  type MockRequest,
  type MockResponse,
  type Route,
} from './route';

const MAX_RECORDED_REQUEST_COUNT = 20_000;

const RATE_LIMITED = createErrorResponse(
  429,
  'rate_limited',
  'Too many requests. Retry in a minute.',
);

async function readRequest(message: IncomingMessage): Promise<MockRequest> {
  const body = await text(message);
  return {
    method: message.method ?? 'GET',
    path: new URL(message.url ?? '/', 'http://127.0.0.1').pathname,
    headers: message.headers,
    body: body ? (JSON.parse(body) as unknown) : undefined,
  };
}

/** Resolves to null when the connection is to be dropped. */
async function createResponse(
  state: MockState,
  routes: Route[],
  request: MockRequest,
): Promise<MockResponse | null> {
  if (request.path.startsWith(CONTROL_PATH_PREFIX)) {
    return dispatchRequest(routes, request);
  }
  if (state.requests.push(request) > MAX_RECORDED_REQUEST_COUNT) {
    state.requests.shift();
  }

  // A failed preflight would hide the fault's status from a browser.
  const fault =
    request.method === 'OPTIONS' ? null : consumeFault(state, request.path);
  switch (fault?.kind) {
    case 'drop':
      return null;
    case 'rate_limit':
      return {
        ...RATE_LIMITED,
        headers: {...RATE_LIMITED.headers, 'Retry-After': '1'},
      };
    case 'response':
      return {
        status: fault.status,
        headers: {'Access-Control-Allow-Origin': '*'},
        body: fault.body,
      };
    case 'delay':
      await sleep(fault.delayMs, undefined, {ref: false});
  }
  return dispatchRequest(routes, request);
}

export async function handleRequest(
  state: MockState,
  routes: Route[],
  message: IncomingMessage,
  output: ServerResponse,
): Promise<void> {
  const response = await readRequest(message)
    .then(request => createResponse(state, routes, request))
    .catch((error: Error) =>
      createErrorResponse(400, 'invalid_request', error.message),
    );
  if (response) {
    output.writeHead(response.status, response.headers).end(response.body);
  } else {
    output.destroy();
  }
}
