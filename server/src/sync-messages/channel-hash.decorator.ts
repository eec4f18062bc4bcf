import {createHash} from 'node:crypto';
import {createParamDecorator, type ExecutionContext} from '@nestjs/common';
import type {FastifyRequest} from 'fastify';
import {ApiError} from '../http/api-error.js';

const AUTHORIZATION_PATTERN = /^Bearer ([0-9a-f]{64})$/;

/** Injects the SHA-256 of the channel credential, so that the credential itself goes no further. */
export const ChannelHash = createParamDecorator(
  (_data: unknown, context: ExecutionContext): Buffer => {
    const {headers} = context.switchToHttp().getRequest<FastifyRequest>();
    const credential = headers.authorization?.match(AUTHORIZATION_PATTERN)?.[1];
    if (!credential) {
      throw new ApiError(
        401,
        'invalid_credential',
        'Authorization must be "Bearer" and 64 lower-case hexadecimal characters.',
      );
    }
    return createHash('sha256').update(credential).digest();
  },
);
