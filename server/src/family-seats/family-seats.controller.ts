import {
  Body,
  Controller,
  Delete,
  Get,
  HttpCode,
  Param,
  Post,
} from '@nestjs/common';
import {
  ApiCreatedResponse,
  ApiNoContentResponse,
  ApiOkResponse,
  ApiOperation,
} from '@nestjs/swagger';
import {
  Claims,
  RequireAccessToken,
} from '../access-tokens/access-token.guard.js';
import {
  type AccessTokenResponse,
  accessTokenResponseSchema,
} from '../access-tokens/access-token.schemas.js';
import type {AccessClaims} from '../access-tokens/grant.js';
import {ApiErrorResponse} from '../http/api-error.js';
import {
  type FamilyInvitation,
  familyInvitationSchema,
  type FamilySeatList,
  familySeatListSchema,
  type LeaveFamilyRequest,
  leaveFamilyRequestSchema,
  type RedeemInvitationRequest,
  redeemInvitationRequestSchema,
  seatIndexParameterSchema,
} from './family-seat.schemas.js';
import {FamilySeatsService} from './family-seats.service.js';

@Controller('family-seats')
@RequireAccessToken()
@ApiErrorResponse(
  403,
  '`not_family_owner`: the token is not from a Family purchase.',
)
@ApiErrorResponse(429, '`rate_limited`')
export class FamilyOwnerController {
  constructor(private readonly familySeats: FamilySeatsService) {}

  @Get()
  @ApiOperation({summary: "Lists the owner's seats in use."})
  @ApiOkResponse({standardSchema: familySeatListSchema})
  listFamilySeats(@Claims() claims: AccessClaims): Promise<FamilySeatList> {
    return this.familySeats.listSeats(claims);
  }

  @Post()
  @ApiOperation({
    summary:
      'Creates an invitation code for the first free seat. Takes no body.',
  })
  @ApiCreatedResponse({standardSchema: familyInvitationSchema})
  @ApiErrorResponse(409, '`seats_full`')
  createFamilyInvitation(
    @Claims() claims: AccessClaims,
  ): Promise<FamilyInvitation> {
    return this.familySeats.createInvitation(claims);
  }

  @Delete(':seatIndex')
  @HttpCode(204)
  @ApiOperation({summary: 'Revokes an invitation or removes a member.'})
  @ApiNoContentResponse({description: 'The seat is free, or already was.'})
  @ApiErrorResponse(400, '`invalid_request`')
  revokeFamilySeat(
    @Claims() claims: AccessClaims,
    @Param('seatIndex', {schema: seatIndexParameterSchema}) seatIndex: number,
  ): Promise<void> {
    return this.familySeats.revokeSeat(claims, seatIndex);
  }
}

@Controller('family-seats')
@ApiErrorResponse(400, '`invalid_request`')
@ApiErrorResponse(429, '`rate_limited`')
export class FamilyMemberController {
  constructor(private readonly familySeats: FamilySeatsService) {}

  @Post('redeem')
  @HttpCode(200)
  @ApiOperation({
    summary: 'Joins a family and returns its first token.',
    description:
      'Later tokens come from POST /access-tokens with `grantType: "family"`. The same device can repeat this request.',
  })
  @ApiOkResponse({standardSchema: accessTokenResponseSchema})
  @ApiErrorResponse(403, '`family_plan_ended`')
  @ApiErrorResponse(404, '`invitation_not_found`: mistyped or revoked.')
  @ApiErrorResponse(
    409,
    '`invitation_used` (by another device), or `already_member` (this device holds another seat).',
  )
  redeemFamilyInvitation(
    @Body({schema: redeemInvitationRequestSchema})
    body: RedeemInvitationRequest,
  ): Promise<AccessTokenResponse> {
    return this.familySeats.redeemInvitation(body);
  }

  @Post('leave')
  @HttpCode(204)
  @ApiOperation({summary: "Frees this device's seat. Its code stops working."})
  @ApiNoContentResponse({description: 'The device holds no seat now.'})
  leaveFamily(
    @Body({schema: leaveFamilyRequestSchema}) body: LeaveFamilyRequest,
  ): Promise<void> {
    return this.familySeats.leaveFamily(body.installId);
  }
}
