import type {components} from '../../core/api.generated';
import {hashSha1} from './hashSha1';
import type {MockState} from './mockState';
import {createJsonResponse, getStringField, type Route} from './route';
import sampleData from './sampleData.json';

type Schemas = components['schemas'];

const HOUR_MS = 60 * 60 * 1000;
const WEEK_MS = 7 * 24 * HOUR_MS;
const SAMPLES_UPDATED_AT = '2026-01-01T00:00:00.000Z';

const BREACH_IDS_BY_HASH = new Map(
  Object.entries(sampleData.breachIdsByAddress).map(([address, breachIds]) => [
    hashSha1(address),
    breachIds,
  ]),
);

function lookUpSamples(emailHash: string): Schemas['BreachLookupResponse'] {
  const breachIds = BREACH_IDS_BY_HASH.get(emailHash.toUpperCase()) ?? [];
  return {
    breaches: sampleData.breaches.filter(({id}) => breachIds.includes(id)),
    coverage: {breachCount: 0, updatedAt: SAMPLES_UPDATED_AT, isSample: true},
  };
}

function getCatalogue({
  publishedBreaches,
}: MockState): Schemas['BreachCatalogue'] {
  return {
    breaches: [...sampleData.breaches, ...publishedBreaches],
    isComplete: false,
    updatedAt: publishedBreaches.at(-1)?.addedAt ?? SAMPLES_UPDATED_AT,
  };
}

/** Never "safe", because the text is not analysed. */
const SCAM_RESPONSE: Schemas['ScamResponse'] = {
  verdict: 'suspicious',
  isConclusive: false,
  reasons: ['This is a sample verdict. The message was not analysed.'],
  category: 'other',
  signals: [],
};

const ADVISOR_QUOTA: Schemas['AdvisorQuota'] = {
  questionLimit: 150,
  remainingQuestionCount: 149,
};

const ADVISOR_RESPONSE: Schemas['AdvisorResponse'] = {
  answer:
    'This is a sample answer. Change the password on that site first, then turn on two-factor sign-in.',
  answerSource: 'knowledge_base',
  isRefusal: false,
  remainingQuestionCount: ADVISOR_QUOTA.remainingQuestionCount,
};

function createAccessToken(grantType: string): Schemas['AccessTokenResponse'] {
  const planEndsAt = new Date(Date.now() + WEEK_MS).toISOString();
  return {
    accessToken: 'mock-access-token',
    tier: grantType === 'free' ? 'free' : 'premium',
    expiresAt: new Date(Date.now() + HOUR_MS).toISOString(),
    entitlementExpiresAt: grantType === 'free' ? undefined : planEndsAt,
    trialEndsAt: grantType === 'trial' ? planEndsAt : undefined,
  };
}

/** Canned answers for the routes of Porchlight's own server. */
export function createBackendRoutes(state: MockState): Route[] {
  return [
    {
      method: 'GET',
      path: /^\/health$/,
      handle: () => createJsonResponse({status: 'ok'}),
    },
    {
      method: 'GET',
      path: /^\/breaches$/,
      handle: () => createJsonResponse(getCatalogue(state)),
    },
    {
      method: 'POST',
      path: /^\/breaches\/lookup$/,
      handle: ({body}) =>
        createJsonResponse(lookUpSamples(getStringField(body, 'emailHash'))),
    },
    {
      method: 'POST',
      path: /^\/scam$/,
      handle: () => createJsonResponse(SCAM_RESPONSE),
    },
    {
      method: 'POST',
      path: /^\/advisor$/,
      handle: () => createJsonResponse(ADVISOR_RESPONSE),
    },
    {
      method: 'GET',
      path: /^\/advisor\/quota$/,
      handle: () => createJsonResponse(ADVISOR_QUOTA),
    },
    {
      method: 'POST',
      path: /^\/access-tokens$/,
      handle: ({body}) =>
        createJsonResponse(
          createAccessToken(getStringField(body, 'grantType')),
        ),
    },
  ];
}
