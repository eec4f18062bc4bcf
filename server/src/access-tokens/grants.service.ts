import {Inject, Injectable} from '@nestjs/common';
import {Cron, CronExpression} from '@nestjs/schedule';
import {FamilyPlansRepository} from '../family-seats/family-plans.repository.js';
import {
  FamilySeatsRepository,
  type Seat,
} from '../family-seats/family-seats.repository.js';
import {ApiError} from '../http/api-error.js';
import type {AccessTokenRequest} from './access-token.schemas.js';
import {addDays} from './days.js';
import type {AccessClaims, Grant} from './grant.js';
import {GrantRefusal} from './grant-refusal.js';
import {KeyedHasher} from './keyed-hasher.js';
import {ReceiptVerifier, type VerifiedPurchase} from './receipt-verifier.js';
import {TrialsRepository} from './trials.repository.js';

const TRIAL_DAYS = 7;
const TRIAL_RETENTION_DAYS = 365;

/** Decides which tier a request is entitled to. */
@Injectable()
export class GrantsService {
  constructor(
    private readonly hasher: KeyedHasher,
    private readonly trials: TrialsRepository,
    private readonly familyPlans: FamilyPlansRepository,
    private readonly familySeats: FamilySeatsRepository,
    @Inject(ReceiptVerifier)
    private readonly receiptVerifier: ReceiptVerifier | null,
  ) {}

  async resolveGrant({
    grantType,
    installId,
    receipt,
  }: AccessTokenRequest): Promise<Grant> {
    switch (grantType) {
      case 'free':
        return this.resolveFreeGrant(installId);
      case 'trial':
        return this.resolveTrialGrant(installId);
      case 'purchase':
        return this.resolvePurchaseGrant(receipt);
      case 'family':
        return this.resolveFamilyGrant(installId);
    }
  }

  /** True for a member's token whose device has lost that seat, also when it now holds another. */
  async isSeatRevoked({memberHash, subject}: AccessClaims): Promise<boolean> {
    if (!memberHash) {
      return false;
    }
    const seat = await this.familySeats.findSeatByMember(memberHash);
    return (
      !seat ||
      seat.planExpiresAt <= new Date() ||
      this.computeSeatSubject(seat) !== subject
    );
  }

  @Cron(CronExpression.EVERY_HOUR)
  purgeExpiredTrials(): Promise<void> {
    return this.trials.deleteTrialsEndedBefore(
      addDays(new Date(), TRIAL_DAYS - TRIAL_RETENTION_DAYS),
    );
  }

  private resolveFreeGrant(installId: string): Grant {
    const subject = this.hasher.computeHash('free', installId);
    return {claims: {subject, tier: 'free', grantType: 'free'}};
  }

  private async resolveTrialGrant(installId: string): Promise<Grant> {
    const now = new Date();
    const subject = this.hasher.computeHash('trial', installId);
    const endsAt = await this.trials.insertTrialIfMissing(
      subject,
      addDays(now, TRIAL_DAYS),
    );
    if (endsAt <= now) {
      throw new GrantRefusal(
        'trial_ended',
        'The trial of this installId has ended.',
        endsAt,
      );
    }
    return {claims: {subject, tier: 'premium', grantType: 'trial'}, endsAt};
  }

  private async resolvePurchaseGrant(
    receipt: string | undefined,
  ): Promise<Grant> {
    const now = new Date();
    const {purchaseId, tier, expiresAt} = await this.verifyPurchase(receipt);
    const subject = this.hasher.computeHash('purchase', purchaseId);

    // The owner's receipt is the only way that seats learn of a renewal or a downgrade.
    if (tier === 'family') {
      await this.familyPlans.upsertPlan(subject, expiresAt);
    } else {
      await this.familyPlans.endPlan(subject, now);
    }

    if (expiresAt <= now) {
      throw new GrantRefusal(
        'purchase_expired',
        'The purchase has expired.',
        expiresAt,
      );
    }
    return {claims: {subject, tier, grantType: 'purchase'}, endsAt: expiresAt};
  }

  private async verifyPurchase(
    receipt: string | undefined,
  ): Promise<VerifiedPurchase> {
    if (receipt === undefined) {
      throw new ApiError(
        400,
        'invalid_request',
        'receipt: is required when grantType is "purchase"',
      );
    }
    if (!this.receiptVerifier) {
      throw new GrantRefusal(
        'purchases_unavailable',
        'This server has no receipt verifier.',
      );
    }
    const purchase = await this.receiptVerifier
      .verifyReceipt(receipt)
      .catch(() => {
        throw new ApiError(
          503,
          'store_unavailable',
          'The receipt could not be verified. Retry later.',
        );
      });
    if (!purchase) {
      throw new GrantRefusal(
        'receipt_invalid',
        'The store does not recognize the receipt.',
      );
    }
    return purchase;
  }

  private async resolveFamilyGrant(installId: string): Promise<Grant> {
    const memberHash = this.hasher.computeHash('member', installId);
    const seat = await this.familySeats.findSeatByMember(memberHash);
    if (!seat) {
      throw new GrantRefusal(
        'seat_not_found',
        'This installId holds no family seat.',
      );
    }
    if (seat.planExpiresAt <= new Date()) {
      throw new GrantRefusal(
        'family_plan_ended',
        "The owner's Family plan has ended.",
        seat.planExpiresAt,
      );
    }
    const subject = this.computeSeatSubject(seat);
    return {
      claims: {subject, tier: 'family', grantType: 'family', memberHash},
      endsAt: seat.planExpiresAt,
    };
  }

  /** The subject belongs to the seat, not the device, so re-inviting resets no quota. */
  private computeSeatSubject({ownerSubject, seatIndex}: Seat): string {
    return this.hasher.computeHash('seat', `${ownerSubject}:${seatIndex}`);
  }
}
