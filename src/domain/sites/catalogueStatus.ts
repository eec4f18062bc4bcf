import * as v from 'valibot';
import {countSchema, timestampSchema} from '../../../core/records';

/** Describes the cached catalogue, whose records are in `AppData.breaches`. */
export const catalogueStatusSchema = v.object({
  isComplete: v.boolean(),
  isSample: v.optional(v.boolean()),
  /** The number of records in the catalogue that `etag` identifies. */
  breachCount: v.optional(countSchema),
  etag: v.optional(v.string()),
  /** When this phone last received a valid reply. */
  fetchedAt: v.optional(timestampSchema),
  /** When the server last refreshed from the provider. */
  refreshedAt: v.optional(v.string()),
});
export type CatalogueStatus = v.InferOutput<typeof catalogueStatusSchema>;

export const INITIAL_CATALOGUE_STATUS: CatalogueStatus = {isComplete: false};
