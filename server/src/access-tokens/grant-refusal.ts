import {type ArgumentsHost, Catch, type ExceptionFilter} from '@nestjs/common';
import type {FastifyReply} from 'fastify';
import {ApiError} from '../http/api-error.js';
import type {AccessTokenRefusal} from './access-token.schemas.js';

/** The entitlement does not exist or has ended. Retrying the request does not help. */
export class GrantRefusal extends ApiError {
  constructor(
    code: AccessTokenRefusal['code'],
    message: string,
    readonly endedAt?: Date,
  ) {
    super(403, code, message);
  }
}

/** Adds `endedAt` to the usual `{code, message}`. */
@Catch(GrantRefusal)
export class GrantRefusalFilter implements ExceptionFilter {
  catch(
    {status, code, message, endedAt}: GrantRefusal,
    host: ArgumentsHost,
  ): void {
    void host
      .switchToHttp()
      .getResponse<FastifyReply>()
      .status(status)
      .send({code, message, endedAt: endedAt?.toISOString()});
  }
}
