import {SEVERITIES} from '../../content/data-classes/types';
import type {AppData} from '../appData';
import {createBreachFix} from '../breachFix';
import {TASK_PRIORITIES, type Breach, type EmailCheck} from '../records';
import {findTask} from '../tasks/taskRecord';
import {getEmailTaskRef} from './emailTaskRules';

function getSeriousnessRank(breach: Breach): number {
  const {priority, severity} = createBreachFix(breach);
  return (
    TASK_PRIORITIES.indexOf(priority) * SEVERITIES.length +
    SEVERITIES.indexOf(severity)
  );
}

/** Most serious first, then newest first. */
export function getCheckBreaches(data: AppData, check: EmailCheck): Breach[] {
  return check.breachIds
    .flatMap(breachId => data.breaches[breachId] ?? [])
    .map(breach => ({breach, rank: getSeriousnessRank(breach)}))
    .sort(
      (a, b) =>
        a.rank - b.rank ||
        b.breach.breachDate.localeCompare(a.breach.breachDate),
    )
    .map(({breach}) => breach);
}

export function getUnfixedBreaches(data: AppData, check: EmailCheck): Breach[] {
  return getCheckBreaches(data, check).filter(
    breach =>
      findTask(data, getEmailTaskRef(check.email, breach.id))?.state !== 'done',
  );
}
