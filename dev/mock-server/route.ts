import type {IncomingHttpHeaders} from 'node:http';

export type MockRequest = {
  method: string;
  path: string;
  headers: IncomingHttpHeaders;
  /** Parsed JSON; undefined when the request has no body. */
  body: unknown;
};

export type MockResponse = {
  status: number;
  headers?: Record<string, string>;
  body?: string;
};

export type Route = {
  /** An HTTP method, or `*` for all of them. */
  method: string;
  /** Capture groups become the handler's `parameters`. */
  path: RegExp;
  handle(
    request: MockRequest,
    parameters: string[],
  ): MockResponse | Promise<MockResponse>;
};

export const NO_CONTENT: MockResponse = {status: 204};

export function createJsonResponse(body: unknown, status = 200): MockResponse {
  return {
    status,
    headers: {
      'Content-Type': 'application/json; charset=utf-8',
      'Access-Control-Allow-Origin': '*',
    },
    body: JSON.stringify(body),
  };
}

export function createErrorResponse(
  status: number,
  code: string,
  message: string,
): MockResponse {
  return createJsonResponse({code, message}, status);
}

/** Throws, which gives a 400 response, when the body has no such string. */
export function getStringField(body: unknown, fieldName: string): string {
  const value = (body as Record<string, unknown> | undefined)?.[fieldName];
  if (typeof value !== 'string') {
    throw new TypeError(`${fieldName} must be a string`);
  }
  return value;
}

export async function dispatchRequest(
  routes: Route[],
  request: MockRequest,
): Promise<MockResponse> {
  for (const route of routes) {
    const match = route.path.exec(request.path);
    if (match && [request.method, '*'].includes(route.method)) {
      return route.handle(request, match.slice(1));
    }
  }
  return createErrorResponse(
    404,
    'not_found',
    `No route for ${request.method} ${request.path}`,
  );
}
