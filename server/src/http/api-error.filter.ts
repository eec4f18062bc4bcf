import {
  type ArgumentsHost,
  Catch,
  type ExceptionFilter,
  HttpException,
  Logger,
} from '@nestjs/common';
import type {FastifyReply} from 'fastify';
import {ApiError} from './api-error.js';

// Framework messages can quote the URL or the body, so they are replaced.
const FRAMEWORK_ERRORS = [
  new ApiError(400, 'invalid_request', 'The request is malformed.'),
  new ApiError(404, 'not_found', 'No such route.'),
  new ApiError(
    413,
    'payload_too_large',
    'The request body exceeds the size limit of this route.',
  ),
  new ApiError(
    415,
    'unsupported_media_type',
    'Content-Type must be application/json.',
  ),
  new ApiError(429, 'rate_limited', 'Too many requests. Retry in a minute.'),
];

const INTERNAL_ERROR = new ApiError(
  500,
  'internal_error',
  'The server could not complete the request.',
);

function toApiError(exception: unknown): ApiError {
  if (exception instanceof ApiError) {
    return exception;
  }
  if (exception instanceof HttpException && exception.getStatus() < 500) {
    const status = exception.getStatus();
    return (
      FRAMEWORK_ERRORS.find(error => error.status === status) ??
      new ApiError(status, 'request_refused', 'The request was refused.')
    );
  }
  return INTERNAL_ERROR;
}

/** Omits the message, because drivers and parsers quote input values in it. */
function describeException(exception: unknown): object {
  if (!(exception instanceof Error)) {
    return {errorName: typeof exception};
  }
  return {
    errorName: exception.constructor.name,
    errorCode: 'code' in exception ? exception.code : undefined,
    stackFrames: exception.stack
      ?.replace(exception.message, '')
      .split('\n')
      .slice(1)
      .map(frame => frame.trim()),
  };
}

@Catch()
export class ApiErrorFilter implements ExceptionFilter {
  private readonly logger = new Logger(ApiErrorFilter.name);

  catch(exception: unknown, host: ArgumentsHost): void {
    const error = toApiError(exception);
    if (error === INTERNAL_ERROR) {
      this.logger.error('unhandled_exception', describeException(exception));
    }
    void host
      .switchToHttp()
      .getResponse<FastifyReply>()
      .status(error.status)
      .send({code: error.code, message: error.message});
  }
}
