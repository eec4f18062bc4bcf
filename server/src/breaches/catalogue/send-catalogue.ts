import type {FastifyReply, FastifyRequest} from 'fastify';
import fresh from 'fresh';
import Negotiator from 'negotiator';
import {REFRESHED_AT_HEADER} from '../breach.schemas.js';
import type {SerializedCatalogue} from './catalogue.service.js';

export function sendCatalogue(
  request: FastifyRequest,
  reply: FastifyReply,
  catalogue: SerializedCatalogue & {refreshedAt: Date | null},
): FastifyReply {
  reply.headers({
    ETag: catalogue.entityTag,
    'Cache-Control': 'no-cache',
    Vary: 'Accept-Encoding',
  });
  if (catalogue.refreshedAt) {
    reply.header(REFRESHED_AT_HEADER, catalogue.refreshedAt.toISOString());
  }

  // Only this header is passed: fetch adds Cache-Control: no-cache to a conditional
  // request, which `fresh` treats as a demand for the full body.
  if (
    fresh(
      {'if-none-match': request.headers['if-none-match']},
      {etag: catalogue.entityTag},
    )
  ) {
    return reply.status(304).send();
  }

  reply.type('application/json; charset=utf-8');
  return new Negotiator(request).encoding(['gzip']) === 'gzip'
    ? reply.header('Content-Encoding', 'gzip').send(catalogue.gzippedJson)
    : reply.send(catalogue.json);
}
