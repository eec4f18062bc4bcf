import {Body, Controller, HttpCode, Post, UseFilters} from '@nestjs/common';
import {
  ApiForbiddenResponse,
  ApiOkResponse,
  ApiOperation,
} from '@nestjs/swagger';
import {ApiErrorResponse} from '../http/api-error.js';
import {
  accessTokenRefusalSchema,
  type AccessTokenRequest,
  accessTokenRequestSchema,
  type AccessTokenResponse,
  accessTokenResponseSchema,
} from './access-token.schemas.js';
import {AccessTokensService} from './access-tokens.service.js';
import {GrantRefusalFilter} from './grant-refusal.js';

@Controller('access-tokens')
@UseFilters(GrantRefusalFilter)
export class AccessTokensController {
  constructor(private readonly accessTokens: AccessTokensService) {}

  @Post()
  @HttpCode(200)
  @ApiOperation({
    summary: 'Issues an anonymous token that lasts at most 15 minutes.',
    description:
      "The owner of a Family plan should call this after each renewal, because it also extends the members' seats.",
  })
  @ApiOkResponse({standardSchema: accessTokenResponseSchema})
  @ApiErrorResponse(400, '`invalid_request`')
  @ApiForbiddenResponse({
    standardSchema: accessTokenRefusalSchema,
    description:
      'Trial: `trial_ended`. Purchase: `purchases_unavailable` (the server has no verifier), `receipt_invalid`, `purchase_expired`. Family: `seat_not_found` (revoked, left or never joined), `family_plan_ended` (the seat works again if the owner renews within 30 days).',
  })
  @ApiErrorResponse(429, '`rate_limited`')
  @ApiErrorResponse(
    503,
    '`store_unavailable`: keep the current entitlement and retry later.',
  )
  createAccessToken(
    @Body({schema: accessTokenRequestSchema}) body: AccessTokenRequest,
  ): Promise<AccessTokenResponse> {
    return this.accessTokens.issueToken(body);
  }
}
