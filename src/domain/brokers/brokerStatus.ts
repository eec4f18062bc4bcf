import {addDays} from 'date-fns/addDays';
import {v4 as createUuid} from 'uuid';
import {findBrokerGroup} from '../../content/brokers/brokerGroups';
import type {AppData} from '../appData';
import {toDay} from '../dates';
import type {BrokerRecord, BrokerStatus} from '../records';
import {addTask, removeTask, setTaskCompletion} from '../tasks/taskRecord';
import {createBrokerTaskContent, getBrokerTaskRef} from './brokerTask';

export const RECHECK_DAY_COUNT = 45;

export function getBrokerStatus(
  data: Pick<AppData, 'brokerRecords'>,
  brokerKey: string,
): BrokerStatus {
  return data.brokerRecords[brokerKey]?.status ?? 'unchecked';
}

export function isRemovalRequested(status: BrokerStatus): boolean {
  return status === 'requested' || status === 'removed';
}

/** Whether the user found a listing at some point. Exactly these statuses have a task. */
export function wasListingFound(status: BrokerStatus): boolean {
  return status === 'listed' || isRemovalRequested(status);
}

function getRequestDates(
  previousRecord: BrokerRecord | undefined,
  status: BrokerStatus,
  now: Date,
): Pick<BrokerRecord, 'requestedAt' | 'recheckAt'> {
  if (status === 'requested') {
    return {
      requestedAt: now.toISOString(),
      recheckAt: toDay(addDays(now, RECHECK_DAY_COUNT)),
    };
  }
  return status === 'removed' ? {requestedAt: previousRecord?.requestedAt} : {};
}

/** Changes the record and its task. Repeating the current status keeps the dates. */
export function setBrokerStatus(
  draft: AppData,
  brokerKey: string,
  status: BrokerStatus,
  now: Date,
): void {
  const group = findBrokerGroup(brokerKey);
  if (!group || status === getBrokerStatus(draft, brokerKey)) {
    return;
  }
  const previousRecord = draft.brokerRecords[brokerKey];
  draft.brokerRecords[brokerKey] = {
    id: previousRecord?.id ?? createUuid(),
    brokerKey,
    status,
    ...getRequestDates(previousRecord, status, now),
  };
  const ref = getBrokerTaskRef(brokerKey);
  if (wasListingFound(status)) {
    addTask(draft, ref, createBrokerTaskContent(group), now);
    setTaskCompletion(draft, ref, isRemovalRequested(status), now);
  } else {
    removeTask(draft, ref);
  }
}
