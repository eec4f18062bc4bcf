import {z} from 'zod';
import {
  CATEGORIES,
  SIGNAL_CODES,
  SIGNAL_KINDS,
  VERDICTS,
} from './engine/scam-analysis.js';

export const MAX_TEXT_LENGTH = 50_000;

export const scamRequestSchema = z
  .strictObject({
    text: z
      .string()
      .max(MAX_TEXT_LENGTH, `must be at most ${MAX_TEXT_LENGTH} characters`)
      .regex(/\S/, 'must not be empty')
      .describe('The message, already decoded and masked.'),
  })
  .meta({id: 'ScamRequest'});

const scamSignalSchema = z
  .object({
    code: z.enum(SIGNAL_CODES),
    kind: z.enum(SIGNAL_KINDS),
    title: z.string(),
    detail: z.string(),
    matchedSubstrings: z
      .array(z.string())
      .describe('Exact substrings of the submitted text.'),
  })
  .meta({id: 'ScamSignal'});

export const scamResponseSchema = z
  .object({
    verdict: z.enum(VERDICTS),
    isConclusive: z
      .boolean()
      .describe(
        'False when the text is too short or not in English. The verdict is then `suspicious`, and a `limitation` signal says why.',
      ),
    category: z.enum(CATEGORIES),
    reasons: z.array(z.string()).describe('`signals` in sentence form.'),
    signals: z.array(scamSignalSchema),
  })
  .meta({id: 'ScamResponse'});

export type ScamRequest = z.infer<typeof scamRequestSchema>;
export type ScamResponse = z.infer<typeof scamResponseSchema>;
