import type {BreachStepId} from './breachSteps';

/** Most serious first. */
export const SEVERITIES = ['critical', 'high', 'medium', 'low'] as const;
export type Severity = (typeof SEVERITIES)[number];

/** The order breaks ties between data classes of equal severity. */
export const DATA_CLASS_GROUPS = [
  'governmentId',
  'financial',
  'credentials',
  'health',
  'location',
  'sensitive',
  'communications',
  'contact',
  'profile',
] as const;
export type DataClassGroup = (typeof DATA_CLASS_GROUPS)[number];

/** Each data class in these groups has an action of its own and always yields a step. */
export const SERIOUS_GROUPS: readonly DataClassGroup[] = [
  'governmentId',
  'financial',
  'credentials',
  'health',
  'location',
];

export type DataClassGuide = {
  /** Unique among the guides, and able to start a sentence. */
  label: string;
  severity: Severity;
  group: DataClassGroup;
  /** One short sentence for the result screen. */
  action: string;
  /** Replaces `action` for a breach that has no site to sign in to. */
  actionWithoutSite?: string;
  /** Most important first. */
  stepIds: readonly BreachStepId[];
};

/** The guides of one group, keyed by the provider's spelling of the data class. */
export type DataClassTable = Record<string, Omit<DataClassGuide, 'group'>>;

/** The part of a guide that similar data classes share. */
export type SharedAdvice = Pick<
  DataClassGuide,
  'severity' | 'action' | 'stepIds'
>;
