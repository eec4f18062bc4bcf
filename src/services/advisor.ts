import type {AxiosInstance} from 'axios';
import * as v from 'valibot';
import type {components} from '../../core/api.generated';
import {countSchema} from '../../core/records';
import {advisorAnswerSchema} from '../domain/advisor/advisorRecords';
import {createBearerHeader} from './planApi';

type AdvisorRequest = components['schemas']['AdvisorRequest'];
type AdvisorResponse = components['schemas']['AdvisorResponse'];
type QuotaResponse = components['schemas']['AdvisorQuota'];

/** What the server counts a question against. */
type Credentials = {accessToken: string; monthKey: string};

export interface Advisor {
  askQuestion(
    request: AdvisorRequest,
    credentials: Credentials,
  ): Promise<AdvisorResponse>;
  getQuota(credentials: Credentials): Promise<QuotaResponse>;
}

const advisorResponseSchema: v.GenericSchema<AdvisorResponse> = v.object({
  ...advisorAnswerSchema.entries,
  remainingQuestionCount: countSchema,
});

const quotaResponseSchema: v.GenericSchema<QuotaResponse> = v.object({
  questionLimit: countSchema,
  remainingQuestionCount: countSchema,
});

function createHeaders({
  accessToken,
  monthKey,
}: Credentials): Record<string, string> {
  return {...createBearerHeader(accessToken), 'X-Month-Key': monthKey};
}

export function createAdvisor(client: AxiosInstance): Advisor {
  return {
    async askQuestion({question, tab, pasted}, credentials) {
      const {data} = await client.post<unknown>(
        '/advisor',
        {question, tab, pasted},
        {headers: createHeaders(credentials)},
      );
      return v.parse(advisorResponseSchema, data);
    },
    async getQuota(credentials) {
      const {data} = await client.get<unknown>('/advisor/quota', {
        headers: createHeaders(credentials),
      });
      return v.parse(quotaResponseSchema, data);
    },
  };
}
