import * as v from 'valibot';
import {timestampSchema} from '../../../core/records';

export const MAX_EXCERPT_LENGTH = 500;

export const SCAM_INPUT_TYPES = ['text', 'image', 'email'] as const;
export type ScamInputType = (typeof SCAM_INPUT_TYPES)[number];

const scamSignalSchema = v.object({
  code: v.string(),
  kind: v.picklist(['risk', 'reassurance', 'limitation']),
  title: v.string(),
  detail: v.string(),
  matchedSubstrings: v.array(v.string()),
});
export type ScamSignal = v.InferOutput<typeof scamSignalSchema>;

/** `category` and a signal's `code` are open strings, because a newer server may add values. */
export const scamAnalysisSchema = v.object({
  verdict: v.picklist(['scam', 'suspicious', 'safe']),
  isConclusive: v.boolean(),
  category: v.string(),
  reasons: v.array(v.string()),
  signals: v.array(scamSignalSchema),
});
export type ScamAnalysis = v.InferOutput<typeof scamAnalysisSchema>;

export const scamCheckSchema = v.object({
  ...scamAnalysisSchema.entries,
  id: v.string(),
  inputType: v.picklist(SCAM_INPUT_TYPES),
  /** The start of the masked text. */
  excerpt: v.pipe(v.string(), v.maxLength(MAX_EXCERPT_LENGTH)),
  isExcerptTruncated: v.boolean(),
  createdAt: timestampSchema,
});
export type ScamCheck = v.InferOutput<typeof scamCheckSchema>;
