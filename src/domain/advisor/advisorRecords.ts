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

export const advisorMessageSchema = v.object({
  id: v.string(),
  role: v.picklist(['user', 'assistant']),
  text: v.string(),
  tab: v.picklist(ADVISOR_TABS),
  createdAt: timestampSchema,
});
export type AdvisorMessage = v.InferOutput<typeof advisorMessageSchema>;
