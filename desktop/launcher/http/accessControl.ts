import {randomBytes} from 'node:crypto';
import fastifyCookie from '@fastify/cookie';
import type {FastifyInstance, FastifyRequest} from 'fastify';
import {LauncherError} from '../launcherError';

const SESSION_COOKIE = 'porchlight_session';
const LAUNCH_ROUTE = '/launch/:token';

function createToken(): string {
  return randomBytes(32).toString('base64url');
}

/** It is a header on every response, because a `<meta>` policy does not cover a Worker. */
function createContentSecurityPolicy(rangeUrl: string): string {
  return [
    "default-src 'self'",
    `connect-src 'self' ${new URL(rangeUrl).origin}`,
    "img-src 'self' data:",
    "base-uri 'none'",
    "form-action 'none'",
    "frame-ancestors 'none'",
  ].join('; ');
}

/** `Host` stops DNS rebinding. `Origin` stops pages on other local ports, which share the cookie. */
function isFromOwnOrigin({headers, method, socket}: FastifyRequest): boolean {
  const host = `127.0.0.1:${socket.localPort}`;
  const isOriginAllowed =
    headers.origin === `http://${host}` ||
    (headers.origin === undefined && method === 'GET');
  return headers.host === host && isOriginAllowed;
}

/**
 * Admits only the window that opens the returned path. The path works once,
 * because other local users can read it in the browser's command line.
 */
export async function restrictAccess(
  server: FastifyInstance,
  rangeUrl: string,
): Promise<string> {
  const launchToken = createToken();
  const sessionToken = createToken();
  const securityHeaders = {
    'Content-Security-Policy': createContentSecurityPolicy(rangeUrl),
    'Cache-Control': 'no-store',
    'Cross-Origin-Resource-Policy': 'same-origin',
    'Referrer-Policy': 'same-origin',
    'X-Content-Type-Options': 'nosniff',
  };
  let isLaunchTokenUsed = false;

  await server.register(fastifyCookie);

  server.addHook('onRequest', async (request, reply) => {
    reply.headers(securityHeaders);
    const isAdmitted =
      request.routeOptions.url === LAUNCH_ROUTE ||
      request.cookies[SESSION_COOKIE] === sessionToken;
    if (!isFromOwnOrigin(request) || !isAdmitted) {
      throw new LauncherError(
        'forbidden',
        'The Host, Origin or session cookie is not that of the companion window.',
      );
    }
  });

  server.get<{Params: {token: string}}>(LAUNCH_ROUTE, (request, reply) => {
    if (isLaunchTokenUsed || request.params.token !== launchToken) {
      throw new LauncherError('forbidden', 'token is unknown or already used.');
    }
    isLaunchTokenUsed = true;
    return reply
      .setCookie(SESSION_COOKIE, sessionToken, {
        path: '/',
        httpOnly: true,
        sameSite: 'strict',
      })
      .redirect('/');
  });

  return `/launch/${launchToken}`;
}
