import * as v from 'valibot';
import {creditFreezeSchema} from '../../core/records';
import {advisorMessageSchema} from './advisor/advisorRecords';
import {INITIAL_SYNC_RECORD, syncRecordSchema} from './findings/syncRecord';
import {
  INITIAL_PLAN,
  INITIAL_USAGE,
  planSchema,
  usageSchema,
} from './plans/planRecords';
import {
  alertSchema,
  breachSchema,
  brokerRecordSchema,
  emailCheckSchema,
  fixTaskSchema,
  passwordFindingSchema,
  preferencesSchema,
  watchedSiteSchema,
} from './records';
import {scamCheckSchema} from './scam/scamRecords';
import {
  catalogueStatusSchema,
  INITIAL_CATALOGUE_STATUS,
} from './sites/catalogueStatus';

/** Keyed by `id`, except `freezes` (by bureau) and `brokerRecords` (by broker key). */
export const COLLECTION_SCHEMAS = {
  advisorMessages: advisorMessageSchema,
  alerts: alertSchema,
  breaches: breachSchema,
  brokerRecords: brokerRecordSchema,
  emailChecks: emailCheckSchema,
  findings: passwordFindingSchema,
  freezes: creditFreezeSchema,
  scamChecks: scamCheckSchema,
  sites: watchedSiteSchema,
  tasks: fixTaskSchema,
};

export const SINGLETON_SCHEMAS = {
  brokerProfile: v.object({ciphertext: v.optional(v.string())}),
  catalogue: catalogueStatusSchema,
  plan: planSchema,
  preferences: preferencesSchema,
  sync: syncRecordSchema,
  /** Stored values that failed validation and were kept aside, until the user acknowledges them. */
  unreadable: v.object({count: v.number()}),
  usage: usageSchema,
};

export type CollectionName = keyof typeof COLLECTION_SCHEMAS;
export type SingletonName = keyof typeof SINGLETON_SCHEMAS;

/**
 * Everything that the phone stores. A domain function whose first parameter is
 * `draft` edits it in place and runs inside `store.update`; one whose first
 * parameter is `data` only reads.
 */
export type AppData = {
  [Name in CollectionName]: Record<
    string,
    v.InferOutput<(typeof COLLECTION_SCHEMAS)[Name]>
  >;
} & {
  [Name in SingletonName]: v.InferOutput<(typeof SINGLETON_SCHEMAS)[Name]>;
};

export function createEmptyData(): AppData {
  return {
    advisorMessages: {},
    alerts: {},
    breaches: {},
    brokerRecords: {},
    emailChecks: {},
    findings: {},
    freezes: {},
    scamChecks: {},
    sites: {},
    tasks: {},
    brokerProfile: {},
    catalogue: INITIAL_CATALOGUE_STATUS,
    plan: INITIAL_PLAN,
    preferences: {
      hasSeenOnboarding: false,
      notificationsRequested: false,
      notificationsAllowed: false,
      isNotificationBannerDismissed: false,
      theme: 'system',
    },
    sync: INITIAL_SYNC_RECORD,
    unreadable: {count: 0},
    usage: INITIAL_USAGE,
  };
}

/** Returns what remains after "Delete all data". */
export function removePersonalData(data: AppData): AppData {
  const {plan, usage, preferences} = data;
  return {...createEmptyData(), plan, usage, preferences};
}
