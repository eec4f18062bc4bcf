import type {Tier} from './planRecords';

export const TIER_NAMES: Record<Tier, string> = {
  free: 'Free',
  patch: 'Plus',
  premium: 'Premium',
  family: 'Family',
};

export const ADVISOR_LIMITS: Record<Tier, number> = {
  free: 0,
  patch: 30,
  premium: 150,
  family: 150,
};

export const FREE_EMAIL_CHECKS_PER_MONTH = 1;
export const FREE_SCAM_CHECKS_PER_INSTALL = 1;
export const FREE_QUESTIONS_PER_INSTALL = 1;
export const TRIAL_DAY_COUNT = 7;
/** Includes the owner. */
export const FAMILY_SIZE = 5;
