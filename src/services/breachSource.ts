import {sha1} from '@noble/hashes/legacy.js';
import {bytesToHex, utf8ToBytes} from '@noble/hashes/utils.js';
import type {AxiosInstance} from 'axios';
import * as v from 'valibot';
import type {components} from '../../core/api.generated';
import {breachSchema, coverageSchema} from '../domain/records';

type LookupResponse = components['schemas']['BreachLookupResponse'];
type CatalogueResponse = components['schemas']['BreachCatalogue'];

export type CatalogueReply = {
  /** Absent when the catalogue still matches the `etag` that was sent. */
  content?: CatalogueResponse;
  etag?: string;
  /** When the server last refreshed from the provider. */
  refreshedAt?: string;
};

export interface BreachSource {
  /** `email` is trimmed and lower-cased. Only its hash leaves the phone. */
  lookup(email: string): Promise<LookupResponse>;
  catalogue(etag?: string): Promise<CatalogueReply>;
}

const lookupResponseSchema: v.GenericSchema<LookupResponse> = v.object({
  breaches: v.array(breachSchema),
  coverage: coverageSchema,
});

const catalogueResponseSchema: v.GenericSchema<CatalogueResponse> = v.object({
  breaches: v.pipe(v.array(breachSchema), v.nonEmpty()),
  isComplete: v.boolean(),
  isSample: v.optional(v.boolean()),
  updatedAt: v.string(),
});

const optionalHeaderSchema = v.optional(v.string());

export function createBreachSource(client: AxiosInstance): BreachSource {
  return {
    async lookup(email) {
      const emailHash = bytesToHex(sha1(utf8ToBytes(email)));
      const response = await client.post<unknown>('/breaches/lookup', {
        emailHash,
      });
      return v.parse(lookupResponseSchema, response.data);
    },
    async catalogue(etag) {
      const {status, data, headers} = await client.get<unknown>('/breaches', {
        headers: {'If-None-Match': etag},
        validateStatus: code =>
          code === 200 || (code === 304 && etag !== undefined),
      });
      return {
        content:
          status === 304 ? undefined : v.parse(catalogueResponseSchema, data),
        etag: v.parse(optionalHeaderSchema, headers.etag) ?? etag,
        refreshedAt: v.parse(
          optionalHeaderSchema,
          headers['x-catalogue-refreshed-at'],
        ),
      };
    },
  };
}
