import type {AppData} from '../appData';
import {isUnstartedBreach, type FixItem} from './fixItems';

export type ScoreStanding =
  | 'urgent'
  | 'notChecked'
  | 'needsAttention'
  | 'improving'
  | 'notFullyChecked'
  | 'good';

type StandingSources = Pick<AppData, 'emailChecks' | 'breaches' | 'unreadable'>;

function hasRealEmailCheck(data: StandingSources): boolean {
  return Object.values(data.emailChecks).some(
    ({status, coverage}) => status === 'ok' && !coverage.isSample,
  );
}

/** A found breach whose record was lost has no fix item until the catalogue is downloaded again. */
function hasUnreadableData(data: StandingSources): boolean {
  return (
    data.unreadable.count > 0 ||
    Object.values(data.emailChecks).some(({breachIds}) =>
      breachIds.some(breachId => !data.breaches[breachId]),
    )
  );
}

/** Chooses the words beside the score. Only `improving` and `good` are praise. */
export function getScoreStanding(
  data: StandingSources,
  items: FixItem[],
): ScoreStanding {
  const openItems = items.filter(item => !item.isDone);
  if (openItems.some(item => item.priority === 'urgent')) {
    return 'urgent';
  }
  if (hasUnreadableData(data) || openItems.some(isUnstartedBreach)) {
    return 'needsAttention';
  }
  const hasProgress = openItems.length < items.length;
  if (openItems.some(item => item.area !== 'freeze')) {
    return hasProgress ? 'improving' : 'needsAttention';
  }
  const isChecked = hasRealEmailCheck(data);
  if (openItems.length === 0) {
    return isChecked ? 'good' : 'notFullyChecked';
  }
  if (hasProgress) {
    return 'improving';
  }
  return isChecked ? 'needsAttention' : 'notChecked';
}
