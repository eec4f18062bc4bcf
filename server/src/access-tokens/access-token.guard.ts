import {
  applyDecorators,
  type CanActivate,
  createParamDecorator,
  type ExecutionContext,
  Injectable,
  UseGuards,
} from '@nestjs/common';
import {ApiBearerAuth} from '@nestjs/swagger';
import type {FastifyRequest} from 'fastify';
import {ApiError, ApiErrorResponse} from '../http/api-error.js';
import {AccessTokensService} from './access-tokens.service.js';
import type {AccessClaims} from './grant.js';

type AuthorizedRequest = FastifyRequest & {accessClaims?: AccessClaims};

@Injectable()
class AccessTokenGuard implements CanActivate {
  constructor(private readonly accessTokens: AccessTokensService) {}

  async canActivate(context: ExecutionContext): Promise<boolean> {
    const request = context.switchToHttp().getRequest<AuthorizedRequest>();
    const accessToken =
      request.headers.authorization?.match(/^Bearer +(\S+)$/i)?.[1];
    if (!accessToken) {
      throw new ApiError(
        401,
        'token_missing',
        'Authorization must be "Bearer <accessToken>".',
      );
    }
    request.accessClaims = await this.accessTokens.verifyToken(accessToken);
    return true;
  }
}

export function RequireAccessToken(): MethodDecorator & ClassDecorator {
  return applyDecorators(
    UseGuards(AccessTokenGuard),
    ApiBearerAuth(),
    ApiErrorResponse(
      401,
      '`token_missing`, `token_invalid`, `token_expired`, or `token_revoked` (the family seat has ended). Request a new token and retry once.',
    ),
  );
}

/** The verified claims, on a route that has `@RequireAccessToken()`. */
export const Claims = createParamDecorator(
  (_data: unknown, context: ExecutionContext) =>
    context.switchToHttp().getRequest<AuthorizedRequest>().accessClaims,
);
