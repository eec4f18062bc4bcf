import {z} from 'zod';

export const MONTH_KEY_HEADER = 'X-Month-Key';

const advisorTabSchema = z
  .enum([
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
  ])
  .describe('The tab or section that the user came from.')
  .meta({id: 'AdvisorTab'});

export const advisorRequestSchema = z
  .strictObject({
    question: z.string().max(2000).trim().min(1),
    tab: advisorTabSchema,
    pasted: z
      .string()
      .max(50_000)
      .trim()
      .optional()
      .describe('A decoded and masked message that the question is about.'),
  })
  .meta({id: 'AdvisorRequest'});

const remainingQuestionCountSchema = z
  .int()
  .nonnegative()
  .describe('For the month in X-Month-Key. For a free token, in total.');

const refusalReasonSchema = z
  .enum(['off_topic', 'harmful', 'no_match'])
  .describe('`no_match`: a security question that no guide fits.')
  .meta({id: 'AdvisorRefusalReason'});

export const advisorResponseSchema = z
  .object({
    answer: z
      .string()
      .describe(
        'Plain text of at most 300 words: a short opening, then numbered steps on lines that start with "1. ". A refusal has no steps.',
      ),
    answerSource: z.enum(['model', 'knowledge_base']),
    guideTitle: z
      .string()
      .optional()
      .describe(
        'The title of the guide, when the answer is one from the knowledge base.',
      ),
    isRefusal: z
      .boolean()
      .describe(
        'True when the question was not answered, for any `refusalReason`. It was then not counted.',
      ),
    refusalReason: refusalReasonSchema.optional(),
    remainingQuestionCount: remainingQuestionCountSchema,
  })
  .meta({id: 'AdvisorResponse'});

export const advisorQuotaSchema = z
  .object({
    questionLimit: z
      .int()
      .positive()
      .describe(
        'Per month. A free token has 1 in total, usable only with `pasted`.',
      ),
    remainingQuestionCount: remainingQuestionCountSchema,
  })
  .meta({id: 'AdvisorQuota'});

export type AdvisorTab = z.infer<typeof advisorTabSchema>;
export type RefusalReason = z.infer<typeof refusalReasonSchema>;
export type AdvisorRequest = z.infer<typeof advisorRequestSchema>;
export type AdvisorResponse = z.infer<typeof advisorResponseSchema>;
export type AdvisorQuota = z.infer<typeof advisorQuotaSchema>;
export type AdvisorReply = Omit<AdvisorResponse, 'remainingQuestionCount'>;
