import type {AppData} from '../../domain/appData';
import {addEmailCheck} from '../../domain/email/emailChecks';
import {getEmailTaskRef} from '../../domain/email/emailTaskRules';
import type {Breach, Coverage} from '../../domain/records';
import {getTaskId} from '../../domain/tasks/taskRecord';
import {startTask} from '../../domain/tasks/taskTransitions';
import sampleData from '../../../dev/mock-server/sampleData.json';

export const SAMPLE_EMAIL = 'sample@example.test';
export const REAL_COVERAGE: Coverage = {
  breachCount: 120,
  updatedAt: '2027-01-02T00:00:00.000Z',
  isSample: false,
};
export const SAMPLE_COVERAGE: Coverage = {
  ...REAL_COVERAGE,
  breachCount: 0,
  isSample: true,
};

/** The first three are Example Shop, Trailmap and Recipe Club. */
export function getSampleBreaches(count: number): Breach[] {
  return sampleData.breaches.slice(0, count);
}

export function addSampleCheck(
  draft: AppData,
  now: Date,
  breachCount = 3,
  id = 'check-1',
) {
  addEmailCheck(
    draft,
    id,
    SAMPLE_EMAIL,
    {breaches: getSampleBreaches(breachCount), coverage: REAL_COVERAGE},
    now,
  );
}

/** Returns the task's id. */
export function startSampleTask(
  draft: AppData,
  now: Date,
  breachId = 'ExampleShop',
) {
  const ref = getEmailTaskRef(SAMPLE_EMAIL, breachId);
  startTask(draft, ref, now);
  return getTaskId(ref);
}
