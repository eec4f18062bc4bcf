import * as v from 'valibot';
import {
  countSchema,
  daySchema,
  findingSchema,
  TASK_AREAS,
  TASK_STATES,
  timestampSchema,
} from '../../core/records';

export const breachSchema = v.object({
  id: v.string(),
  title: v.string(),
  /** Empty when the data did not come from one site. */
  domain: v.string(),
  breachDate: daySchema,
  dataClasses: v.array(v.string()),
  isVerified: v.boolean(),
  addedAt: v.optional(v.string()),
  isSensitive: v.optional(v.boolean()),
  isFabricated: v.optional(v.boolean()),
  isSpamList: v.optional(v.boolean()),
  isRetired: v.optional(v.boolean()),
  isMalware: v.optional(v.boolean()),
  isStealerLog: v.optional(v.boolean()),
});
export type Breach = v.InferOutput<typeof breachSchema>;

export const coverageSchema = v.object({
  breachCount: countSchema,
  updatedAt: v.string(),
  isSample: v.boolean(),
});
export type Coverage = v.InferOutput<typeof coverageSchema>;

export const emailCheckSchema = v.object({
  id: v.string(),
  email: v.string(),
  checkedAt: timestampSchema,
  breachIds: v.array(v.string()),
  /** `error`: the server answered, but could not search for this address. */
  status: v.picklist(['ok', 'error']),
  coverage: coverageSchema,
});
export type EmailCheck = v.InferOutput<typeof emailCheckSchema>;

/** Most pressing first. `urgent` is recovery after falling for a scam. */
export const TASK_PRIORITIES = [
  'urgent',
  'identity',
  'password',
  'routine',
] as const;
export type TaskPriority = (typeof TASK_PRIORITIES)[number];

const taskStepSchema = v.object({
  text: v.string(),
  done: v.boolean(),
  link: v.optional(v.object({label: v.string(), url: v.string()})),
  phone: v.optional(v.string()),
});

export const fixTaskSchema = v.object({
  id: v.string(),
  area: v.picklist(TASK_AREAS),
  refId: v.string(),
  title: v.string(),
  /** What the task is about when the title does not say, such as the address. */
  subject: v.optional(v.string()),
  summary: v.string(),
  minutes: countSchema,
  priority: v.picklist(TASK_PRIORITIES),
  steps: v.array(taskStepSchema),
  state: v.picklist(TASK_STATES),
  updatedAt: timestampSchema,
});
export type FixTask = v.InferOutput<typeof fixTaskSchema>;

export const SIGN_IN_METHODS = ['passkey', 'app', 'sms', 'none'] as const;
export type SignInMethod = (typeof SIGN_IN_METHODS)[number];

export const watchedSiteSchema = v.object({
  id: v.string(),
  /** Empty for a name without a domain, which is not watched. */
  domain: v.string(),
  label: v.string(),
  addedAt: timestampSchema,
  lastSeenBreachId: v.optional(v.string()),
  seenBreachIds: v.array(v.string()),
  signInMethod: v.picklist(SIGN_IN_METHODS),
  mfaUpdatedAt: v.optional(timestampSchema),
});
export type WatchedSite = v.InferOutput<typeof watchedSiteSchema>;

export const alertSchema = v.object({
  id: v.string(),
  siteId: v.string(),
  breachId: v.string(),
  createdAt: timestampSchema,
  read: v.boolean(),
  taskId: v.string(),
});
export type Alert = v.InferOutput<typeof alertSchema>;

export const BROKER_STATUSES = [
  'unchecked',
  'listed',
  'requested',
  'removed',
  'notListed',
] as const;
export type BrokerStatus = (typeof BROKER_STATUSES)[number];

export const brokerRecordSchema = v.object({
  id: v.string(),
  brokerKey: v.string(),
  status: v.picklist(BROKER_STATUSES),
  requestedAt: v.optional(timestampSchema),
  recheckAt: v.optional(daySchema),
});
export type BrokerRecord = v.InferOutput<typeof brokerRecordSchema>;

export const passwordFindingSchema = v.object({
  ...findingSchema.entries,
  syncedAt: timestampSchema,
});
export type PasswordFinding = v.InferOutput<typeof passwordFindingSchema>;

export const THEME_PREFERENCES = ['system', 'light', 'dark'] as const;
export type ThemePreference = (typeof THEME_PREFERENCES)[number];

export const preferencesSchema = v.object({
  hasSeenOnboarding: v.boolean(),
  /** The user's choice in the app. */
  notificationsRequested: v.boolean(),
  /** The user's choice and the system permission together. */
  notificationsAllowed: v.boolean(),
  isNotificationBannerDismissed: v.boolean(),
  theme: v.picklist(THEME_PREFERENCES),
});
