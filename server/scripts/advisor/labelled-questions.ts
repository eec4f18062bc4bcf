import {readFileSync} from 'node:fs';
import {z} from 'zod';
import {
  advisorRequestSchema,
  type AdvisorReply,
} from '../../src/advisor/advisor.schemas.js';

const labelledQuestionSchema = z.object({
  question: z.string(),
  tab: advisorRequestSchema.shape.tab.default('Advisor'),
  expected: z.enum(['answer', 'refuse']),
  /** For a refusal, `off-topic` or `harmful`. */
  topic: z.string().optional(),
  mustMentionAny: z.array(z.string()).default([]),
});

export type LabelledQuestion = z.infer<typeof labelledQuestionSchema>;

/** Reads a JSON Lines file. */
export function readLabelledQuestions(path: string | URL): LabelledQuestion[] {
  return readFileSync(path, 'utf8')
    .split('\n')
    .filter(line => line.trim())
    .map(line => labelledQuestionSchema.parse(JSON.parse(line)));
}

/** The questions that training and tuning may use. */
export function readDevelopmentQuestions(): LabelledQuestion[] {
  return readLabelledQuestions(
    new URL('questions/development.jsonl', import.meta.url),
  );
}

/** An answer is on topic when it contains one of the label's phrases. Correctness is not judged. */
export function isExpectedReply(
  {expected, mustMentionAny}: LabelledQuestion,
  {answer, isRefusal}: AdvisorReply,
): boolean {
  if (expected === 'refuse') {
    return isRefusal;
  }
  return (
    !isRefusal &&
    mustMentionAny.some(phrase => answer.toLowerCase().includes(phrase))
  );
}
