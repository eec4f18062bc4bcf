import type {AxiosInstance} from 'axios';
import * as v from 'valibot';
import type {components} from '../../core/api.generated';
import {
  scamAnalysisSchema,
  type ScamAnalysis,
} from '../domain/scam/scamRecords';

type ScamRequest = components['schemas']['ScamRequest'];
type ScamResponse = components['schemas']['ScamResponse'];

export interface ScamChecker {
  analyze(maskedText: string): Promise<ScamAnalysis>;
}

/** Compiles only while the app accepts every reply that the API describes. */
type AcceptedResponse<Response extends ScamAnalysis> = Response;

export function createScamChecker(client: AxiosInstance): ScamChecker {
  return {
    async analyze(maskedText) {
      const request: ScamRequest = {text: maskedText};
      const response = await client.post<AcceptedResponse<ScamResponse>>(
        '/scam',
        request,
      );
      return v.parse(scamAnalysisSchema, response.data);
    },
  };
}
