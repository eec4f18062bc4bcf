import {Injectable} from '@nestjs/common';
import {Cron, CronExpression} from '@nestjs/schedule';
import type {AccessTokenResponse} from '../access-tokens/access-token.schemas.js';
import {AccessTokensService} from '../access-tokens/access-tokens.service.js';
import {addDays} from '../access-tokens/days.js';
import type {AccessClaims} from '../access-tokens/grant.js';
import {KeyedHasher} from '../access-tokens/keyed-hasher.js';
import {ApiError} from '../http/api-error.js';
import {FamilyPlansRepository} from './family-plans.repository.js';
import {
  type FamilyInvitation,
  type FamilySeatList,
  MEMBER_SEAT_COUNT,
  type RedeemInvitationRequest,
} from './family-seat.schemas.js';
import {FamilySeatsRepository} from './family-seats.repository.js';
import {
  generateInvitationCode,
  normalizeInvitationCode,
} from './invitation-code.js';

/** A renewal is known only once the owner's phone sends its receipt, so seats outlast the plan. */
const ENDED_PLAN_RETENTION_DAYS = 30;

function getOwnerSubject({grantType, tier, subject}: AccessClaims): string {
  if (grantType !== 'purchase' || tier !== 'family') {
    throw new ApiError(
      403,
      'not_family_owner',
      'The access token must come from a Family purchase.',
    );
  }
  return subject;
}

@Injectable()
export class FamilySeatsService {
  constructor(
    private readonly seats: FamilySeatsRepository,
    private readonly plans: FamilyPlansRepository,
    private readonly hasher: KeyedHasher,
    private readonly accessTokens: AccessTokensService,
  ) {}

  async listSeats(claims: AccessClaims): Promise<FamilySeatList> {
    const seats = await this.seats.listSeats(getOwnerSubject(claims));
    return {
      seats: seats.map(({seatIndex, memberHash}) => ({
        seatIndex,
        state: memberHash ? 'joined' : 'invited',
      })),
      memberSeatCount: MEMBER_SEAT_COUNT,
    };
  }

  async createInvitation(claims: AccessClaims): Promise<FamilyInvitation> {
    const ownerSubject = getOwnerSubject(claims);
    const invitationCode = generateInvitationCode();
    const invitationHash = this.hashInvitationCode(invitationCode);
    for (let seatIndex = 1; seatIndex <= MEMBER_SEAT_COUNT; seatIndex++) {
      if (
        await this.seats.insertSeat(ownerSubject, seatIndex, invitationHash)
      ) {
        return {seatIndex, invitationCode};
      }
    }
    throw new ApiError(
      409,
      'seats_full',
      `All ${MEMBER_SEAT_COUNT} seats are invited or joined.`,
    );
  }

  revokeSeat(claims: AccessClaims, seatIndex: number): Promise<void> {
    return this.seats.deleteSeat(getOwnerSubject(claims), seatIndex);
  }

  async redeemInvitation({
    installId,
    invitationCode,
  }: RedeemInvitationRequest): Promise<AccessTokenResponse> {
    const invitationHash = this.hashInvitationCode(invitationCode);
    const seat = await this.seats.findSeatByInvitation(invitationHash);
    if (!seat) {
      throw new ApiError(
        404,
        'invitation_not_found',
        'invitationCode is unknown or was revoked.',
      );
    }
    if (seat.planExpiresAt <= new Date()) {
      throw new ApiError(
        403,
        'family_plan_ended',
        "The owner's Family plan has ended.",
      );
    }

    const memberHash = this.hasher.computeHash('member', installId);
    await this.releaseEndedSeat(memberHash);
    const claimResult = await this.seats.claimSeat(invitationHash, memberHash);
    if (claimResult === 'invitation_unavailable') {
      throw new ApiError(
        409,
        'invitation_used',
        'Another device has redeemed invitationCode.',
      );
    }
    if (claimResult === 'member_has_seat') {
      throw new ApiError(
        409,
        'already_member',
        'This installId already holds a family seat.',
      );
    }
    return this.accessTokens.issueToken({installId, grantType: 'family'});
  }

  leaveFamily(installId: string): Promise<void> {
    return this.seats.deleteSeatOfMember(
      this.hasher.computeHash('member', installId),
    );
  }

  @Cron(CronExpression.EVERY_HOUR)
  purgeEndedPlans(): Promise<void> {
    return this.plans.deletePlansEndedBefore(
      addDays(new Date(), -ENDED_PLAN_RETENTION_DAYS),
    );
  }

  /** A seat in an ended plan must not keep a device from joining another. */
  private async releaseEndedSeat(memberHash: string): Promise<void> {
    const seat = await this.seats.findSeatByMember(memberHash);
    if (seat && seat.planExpiresAt <= new Date()) {
      await this.seats.deleteSeatOfMember(memberHash);
    }
  }

  private hashInvitationCode(invitationCode: string): string {
    return this.hasher.computeHash(
      'invitation',
      normalizeInvitationCode(invitationCode),
    );
  }
}
