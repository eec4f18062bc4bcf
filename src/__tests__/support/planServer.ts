import {addDays} from 'date-fns/addDays';
import {addMinutes} from 'date-fns/addMinutes';
import {ADVISOR_LIMITS} from '../../domain/plans/planLimits';
import type {Tier} from '../../domain/plans/planRecords';
import type {FakeReply, FakeRequest} from './fakeBackend';
import {createTestPhone} from './testPhone';

export const TOKEN_ROUTE = 'POST /access-tokens';
export const ADVISOR_ROUTE = 'POST /advisor';

export const GUIDE_ANSWER = {
  answer: 'Act today.\n\n1. Change the password.\n2. Sign out everywhere.',
  answerSource: 'knowledge_base',
  guideTitle: 'Someone got into your account',
  isRefusal: false,
};

export function createErrorReply(status: number, code: string): FakeReply {
  return {status, body: {code, message: code}};
}

function getGrantedTier({grantType, receipt}: FakeRequest['body']): Tier {
  return {
    free: 'free',
    trial: 'premium',
    family: 'family',
    purchase: receipt?.split(':')[1],
  }[grantType as string];
}

/** A phone whose store account holds `tier`, with a backend that issues tokens and counts questions. */
export function createPlanPhone(tier: Tier = 'free', usedQuestionCount = 0) {
  const phone = createTestPhone();
  const {backend, services} = phone;
  const usedCounts = new Map([
    [services.clock.getNow().getMonth(), usedQuestionCount],
  ]);
  let tokenCount = 0;
  services.billing.setTier(tier, 'yearly');

  function issueToken(body: FakeRequest['body']): FakeReply {
    const now = services.clock.getNow();
    const endsAt = addDays(now, 7).toISOString();
    tokenCount += 1;
    return {
      body: {
        accessToken: `${getGrantedTier(body)}.${tokenCount}`,
        tier: getGrantedTier(body),
        expiresAt: addMinutes(now, 15).toISOString(),
        entitlementExpiresAt: endsAt,
        trialEndsAt: body.grantType === 'trial' ? endsAt : undefined,
      },
    };
  }

  function countQuestions({headers}: FakeRequest, addedCount: number) {
    const month = services.clock.getNow().getMonth();
    const usedCount = (usedCounts.get(month) ?? 0) + addedCount;
    const tokenTier: Tier = headers.Authorization.match(/ (\w+)\./)[1];
    const questionLimit = ADVISOR_LIMITS[tokenTier] || 1;
    usedCounts.set(month, usedCount);
    return {questionLimit, remainingQuestionCount: questionLimit - usedCount};
  }

  function answerQuestion(request: FakeRequest): FakeReply {
    return {body: {...GUIDE_ANSWER, ...countQuestions(request, 1)}};
  }

  backend.setRoute(TOKEN_ROUTE, ({body}) => issueToken(body));
  backend.setRoute('GET /advisor/quota', request => ({
    body: countQuestions(request, 0),
  }));
  backend.setRoute(ADVISOR_ROUTE, answerQuestion);
  return {...phone, issueToken, answerQuestion};
}

export type PlanPhone = ReturnType<typeof createPlanPhone>;
