import * as v from 'valibot';
import {timestampSchema} from '../../../core/records';

export const scamCheckSchema = v.object({
  id: v.string(),
  inputType: v.picklist(['text', 'image', 'email']),
  excerpt: v.pipe(v.string(), v.maxLength(500)),
  verdict: v.picklist(['scam', 'suspicious', 'safe']),
  reasons: v.array(v.string()),
  createdAt: timestampSchema,
});
export type ScamCheck = v.InferOutput<typeof scamCheckSchema>;
