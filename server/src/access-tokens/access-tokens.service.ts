import {Injectable} from '@nestjs/common';
import {JwtService, TokenExpiredError} from '@nestjs/jwt';
import {ApiError} from '../http/api-error.js';
import type {
  AccessTokenRequest,
  AccessTokenResponse,
} from './access-token.schemas.js';
import type {AccessClaims} from './grant.js';
import {GrantsService} from './grants.service.js';

const TOKEN_LIFETIME_MS = 15 * 60 * 1000;

@Injectable()
export class AccessTokensService {
  constructor(
    private readonly grants: GrantsService,
    private readonly jwt: JwtService,
  ) {}

  async issueToken(request: AccessTokenRequest): Promise<AccessTokenResponse> {
    const {claims, endsAt} = await this.grants.resolveGrant(request);
    // A token never outlives its entitlement.
    const expiryMs = Math.min(
      Date.now() + TOKEN_LIFETIME_MS,
      endsAt?.getTime() ?? Infinity,
    );
    const expirySeconds = Math.floor(expiryMs / 1000);
    return {
      accessToken: this.jwt.sign({...claims, exp: expirySeconds}),
      tier: claims.tier,
      expiresAt: new Date(expirySeconds * 1000).toISOString(),
      entitlementExpiresAt: endsAt?.toISOString(),
      trialEndsAt:
        claims.grantType === 'trial' ? endsAt?.toISOString() : undefined,
    };
  }

  async verifyToken(accessToken: string): Promise<AccessClaims> {
    const claims = this.readSignedClaims(accessToken);
    if (await this.grants.isSeatRevoked(claims)) {
      throw new ApiError(
        401,
        'token_revoked',
        "The access token's family seat has ended.",
      );
    }
    return claims;
  }

  private readSignedClaims(accessToken: string): AccessClaims {
    try {
      return this.jwt.verify<AccessClaims>(accessToken);
    } catch (error) {
      throw error instanceof TokenExpiredError
        ? new ApiError(401, 'token_expired', 'The access token has expired.')
        : new ApiError(
            401,
            'token_invalid',
            'The access token was not issued by this server.',
          );
    }
  }
}
