import {Injectable} from '@nestjs/common';
import {Cron, CronExpression} from '@nestjs/schedule';
import type {Tier} from '../../access-tokens/access-token.schemas.js';
import {addDays} from '../../access-tokens/days.js';
import type {AccessClaims} from '../../access-tokens/grant.js';
import {Configuration} from '../../configuration/configuration.js';
import {ApiError} from '../../http/api-error.js';
import type {AdvisorQuota} from '../advisor.schemas.js';
import {getMonthEnd} from './month-key.js';
import {
  type UsageCounter,
  UsageCountersRepository,
} from './usage-counters.repository.js';

/** Per month, except `free`, which is a total. */
const QUESTION_LIMITS: Record<Tier, number> = {
  free: 1,
  patch: 30,
  premium: 150,
  family: 150,
};
const FREE_COUNTER_RETENTION_DAYS = 365;
const ALL_UNPAID_SUBJECT = 'all_unpaid';

export interface Reservation {
  remainingCount: number;
  /** Gives the question back and returns the new remaining count. */
  release(): Promise<number>;
}

function getQuestionCounter(
  {subject, tier}: AccessClaims,
  monthKey: string,
): UsageCounter {
  const limit = QUESTION_LIMITS[tier];
  return tier === 'free'
    ? {
        subject,
        limit,
        name: 'questions:total',
        expiresAt: addDays(new Date(), FREE_COUNTER_RETENTION_DAYS),
      }
    : {
        subject,
        limit,
        name: `questions:${monthKey}`,
        expiresAt: getMonthEnd(monthKey),
      };
}

/** After a downgrade, `usedCount` can exceed the limit. */
function getRemainingCount({limit}: UsageCounter, usedCount: number): number {
  return Math.max(0, limit - usedCount);
}

@Injectable()
export class QuotaService {
  constructor(
    private readonly counters: UsageCountersRepository,
    private readonly configuration: Configuration,
  ) {}

  async getQuota(
    claims: AccessClaims,
    monthKey: string,
  ): Promise<AdvisorQuota> {
    const counter = getQuestionCounter(claims, monthKey);
    const usedCount = await this.counters.getUsedCount(counter);
    return {
      questionLimit: counter.limit,
      remainingQuestionCount: getRemainingCount(counter, usedCount),
    };
  }

  async reserveQuestion(
    claims: AccessClaims,
    monthKey: string,
  ): Promise<Reservation> {
    const counter = getQuestionCounter(claims, monthKey);
    const usedCount = await this.counters.incrementCounter(counter);
    if (usedCount === undefined) {
      throw new ApiError(
        402,
        'quota_exhausted',
        `The question limit of ${counter.limit} has been reached.`,
      );
    }
    return {
      remainingCount: getRemainingCount(counter, usedCount),
      release: async () =>
        getRemainingCount(
          counter,
          await this.counters.decrementCounter(counter),
        ),
    };
  }

  /** Returns false past a daily cap. Attempts are never released, because failed ones cost too. */
  async reserveModelAttempt({
    subject,
    grantType,
  }: AccessClaims): Promise<boolean> {
    const {modelDailyLimitPerSubject, modelDailyLimitUnpaid} =
      this.configuration;
    if (
      !(await this.incrementModelAttempts(subject, modelDailyLimitPerSubject))
    ) {
      return false;
    }
    const isPaid = grantType === 'purchase' || grantType === 'family';
    return (
      isPaid ||
      this.incrementModelAttempts(ALL_UNPAID_SUBJECT, modelDailyLimitUnpaid)
    );
  }

  @Cron(CronExpression.EVERY_HOUR)
  purgeExpiredCounters(): Promise<void> {
    return this.counters.deleteExpiredCounters(new Date());
  }

  private async incrementModelAttempts(
    subject: string,
    limit: number,
  ): Promise<boolean> {
    const utcDay = new Date().toISOString().slice(0, 10);
    const usedCount = await this.counters.incrementCounter({
      subject,
      limit,
      name: `model_attempts:${utcDay}`,
      expiresAt: addDays(new Date(utcDay), 1),
    });
    return usedCount !== undefined;
  }
}
