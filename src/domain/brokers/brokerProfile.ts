import * as v from 'valibot';
import {timestampSchema} from '../../../core/records';

/** Stored only encrypted; see `profileCipher`. */
export const brokerProfileSchema = v.object({
  fullName: v.string(),
  city: v.string(),
  /** A two-letter state code. */
  region: v.string(),
  phone: v.optional(v.string()),
  updatedAt: timestampSchema,
});
export type BrokerProfile = v.InferOutput<typeof brokerProfileSchema>;
