import * as v from 'valibot';
import {timestampSchema} from '../../../core/records';

export const ADVISOR_TABS = [
  'Home',
  'Checks',
  'Fixes',
  'Advisor',
  'Settings',
  'Email',
  'Scam',
  'Sites',
  'Passwords',
  'Brokers',
  'Freeze',
  'Sign-in',
] as const;
export type AdvisorTab = (typeof ADVISOR_TABS)[number];

/** The whole body of a request. */
export type AdvisorRequest = {
  question: string;
  tab: AdvisorTab;
  pasted?: string;
};

const answerSourceSchema = v.picklist(['model', 'knowledge_base']);

export const advisorAnswerSchema = v.object({
  answer: v.pipe(v.string(), v.trim(), v.nonEmpty()),
  answerSource: answerSourceSchema,
  guideTitle: v.optional(v.string()),
  isRefusal: v.boolean(),
});
export type AdvisorAnswer = v.InferOutput<typeof advisorAnswerSchema>;

export const advisorMessageSchema = v.object({
  id: v.string(),
  role: v.picklist(['user', 'assistant']),
  text: v.string(),
  tab: v.picklist(ADVISOR_TABS),
  createdAt: timestampSchema,
  /** On a question: the start of the masked item that was sent with it. */
  pastedExcerpt: v.optional(v.string()),
  answerSource: v.optional(answerSourceSchema),
  guideTitle: v.optional(v.string()),
  isRefusal: v.optional(v.boolean()),
});
export type AdvisorMessage = v.InferOutput<typeof advisorMessageSchema>;
