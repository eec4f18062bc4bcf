import type {FastifyError, FastifyReply, FastifyRequest} from 'fastify';
import {isValiError} from 'valibot';
import type {LauncherErrorCode} from '../../launcherApi';
import {LauncherError} from '../launcherError';

const HTTP_STATUSES: Record<LauncherErrorCode, number> = {
  invalid_request: 400,
  invalid_code: 400,
  forbidden: 403,
  internal_error: 500,
  no_server: 503,
  no_credential_store: 503,
};

function toLauncherError(error: FastifyError): LauncherError {
  if (error instanceof LauncherError) {
    return error;
  }
  const isClientError = (error.statusCode ?? 500) < 500;
  return isClientError || isValiError(error)
    ? new LauncherError('invalid_request', 'The request is malformed.')
    : new LauncherError('internal_error', error.message);
}

export function sendError(
  error: FastifyError,
  request: FastifyRequest,
  reply: FastifyReply,
): FastifyReply {
  const {code, message} = toLauncherError(error);
  if (code === 'internal_error') {
    console.error(`${request.method} ${request.routeOptions.url}: ${message}`);
  }
  return reply.status(HTTP_STATUSES[code]).send({code, message});
}
