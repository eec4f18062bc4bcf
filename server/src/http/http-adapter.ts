import {Logger} from '@nestjs/common';
import {FastifyAdapter} from '@nestjs/platform-fastify';
import type {FastifyReply} from 'fastify';
import type {Configuration} from '../configuration/configuration.js';

const KIBIBYTE = 1024;

/** 52,000 characters (pasted item and question) at 12 bytes, the JSON escape of a surrogate pair. */
const DEFAULT_BODY_LIMIT_BYTES = 640 * KIBIBYTE;

/** 4 MiB of ciphertext as base64, and the JSON around it. */
const SYNC_BODY_LIMIT_BYTES = 5632 * KIBIBYTE;

/** The time that a client has to send its whole request. */
const REQUEST_TIMEOUT_MS = 60_000;

export function createHttpAdapter({
  trustedProxies,
  isRequestLogEnabled,
}: Configuration): FastifyAdapter {
  const adapter = new FastifyAdapter({
    bodyLimit: DEFAULT_BODY_LIMIT_BYTES,
    requestTimeout: REQUEST_TIMEOUT_MS,
    // The router rejects a malformed URL before Nest's exception filter can see it.
    frameworkErrors: (
      _error: unknown,
      _request: unknown,
      reply: FastifyReply,
    ) => {
      void reply
        .status(400)
        .send({code: 'invalid_request', message: 'The URL is malformed.'});
    },
    trustProxy: trustedProxies.length > 0 && trustedProxies,
  });
  const fastify = adapter.getInstance();

  fastify.addHook('onRoute', route => {
    if (route.url.startsWith('/sync-messages')) {
      route.bodyLimit = SYNC_BODY_LIMIT_BYTES;
    }
  });

  // iOS keeps a GET response without this header, and its request, in the app's URL cache.
  // A route may replace the value.
  fastify.addHook('onRequest', (request, reply, done) => {
    if (request.method === 'GET') {
      reply.header('Cache-Control', 'no-store');
    }
    done();
  });

  if (isRequestLogEnabled) {
    const logger = new Logger('Request');
    fastify.addHook('onResponse', async (request, reply) => {
      // The route's pattern, not the URL, which can hold identifiers.
      logger.log('request', {
        route: `${request.method} ${request.routeOptions.url ?? '(unmatched)'}`,
        status: reply.statusCode,
        durationMs: Math.round(reply.elapsedTime),
      });
    });
  }
  return adapter;
}
