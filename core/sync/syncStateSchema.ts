import {array, boolean, mixed, number, object, string} from 'yup';
import type {ObjectSchema} from 'yup';
import {
  BUREAUS,
  FINDING_KINDS,
  FREEZE_STATES,
  TASK_AREAS,
  TASK_STATES,
} from '../records';
import type {CreditFreeze, Finding} from '../records';
import {MAX_SYNCED_FINDING_COUNT} from './syncState';
import type {ScanSummary, SyncedTask, SyncState} from './syncState';

const MAX_TEXT_LENGTH = 512;
const DAY_PATTERN = /^\d{4}-\d{2}-\d{2}$/;
const TIMESTAMP_PATTERN = /^\d{4}-\d{2}-\d{2}T[\d:.]+Z$/;

function isText(value: unknown): boolean {
  return typeof value === 'string' && value.length <= MAX_TEXT_LENGTH;
}

function isCount(value: unknown): boolean {
  return typeof value === 'number' && Number.isInteger(value) && value >= 0;
}

function isTimestamp(value: unknown): boolean {
  return (
    typeof value === 'string' &&
    TIMESTAMP_PATTERN.test(value) &&
    !Number.isNaN(Date.parse(value))
  );
}

// Findings and tasks number in the thousands. A yup object schema per element
// would block the phone's JavaScript thread, so they use plain predicates.

export function isFinding(value: Partial<Finding> | null): value is Finding {
  return (
    isText(value?.id) &&
    isText(value?.domain) &&
    FINDING_KINDS.some(kind => kind === value?.kind) &&
    isCount(value?.reuseCount) &&
    isCount(value?.breachCount) &&
    (value?.reuseGroupId === undefined || isText(value.reuseGroupId)) &&
    typeof value?.fixed === 'boolean' &&
    isTimestamp(value.updatedAt)
  );
}

function isTask(value: Partial<SyncedTask> | null): value is SyncedTask {
  return (
    isText(value?.id) &&
    TASK_AREAS.some(area => area === value?.area) &&
    TASK_STATES.some(state => state === value?.state) &&
    isTimestamp(value?.updatedAt)
  );
}

function isFindingList(value: unknown): value is Finding[] {
  return (
    Array.isArray(value) &&
    value.length <= MAX_SYNCED_FINDING_COUNT &&
    value.every(isFinding)
  );
}

function isTaskList(value: unknown): value is SyncedTask[] {
  return Array.isArray(value) && value.every(isTask);
}

const countSchema = number().integer().min(0).required();
const timestampSchema = string().required().test('timestamp', isTimestamp);

export const freezeSchema: ObjectSchema<CreditFreeze> = object({
  bureau: string().oneOf(BUREAUS).required(),
  state: string().oneOf(FREEZE_STATES).required(),
  frozenAt: string().matches(DAY_PATTERN),
  liftUntil: string().matches(DAY_PATTERN),
  updatedAt: timestampSchema,
});

export const scanSummarySchema: ObjectSchema<ScanSummary> = object({
  scannedAt: timestampSchema,
  loginCount: countSchema,
  uncheckedCount: countSchema,
  isSample: boolean().required(),
});

export const taskListSchema = mixed(isTaskList).required();

export const syncStateSchema: ObjectSchema<SyncState> = object({
  findings: mixed(isFindingList).required(),
  omittedFindingCount: countSchema,
  lastScan: scanSummarySchema.nullable().defined(),
  freezes: array(freezeSchema.required()).max(BUREAUS.length).required(),
  tasks: taskListSchema,
  planName: string().max(MAX_TEXT_LENGTH).nullable().defined(),
});
