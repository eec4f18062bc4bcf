import type {AppData} from '../appData';
import {getTaskId} from '../tasks/taskRecord';
import {startTask, toggleTaskStep} from '../tasks/taskTransitions';
import {
  getBrokerStatus,
  setBrokerStatus,
  wasListingFound,
} from './brokerStatus';
import {getBrokerTaskRef} from './brokerTask';

/** Starting the opt-out implies a listing, so the first checked step marks the broker `listed`. */
export function toggleBrokerStep(
  draft: AppData,
  brokerKey: string,
  stepIndex: number,
  now: Date,
): void {
  if (!wasListingFound(getBrokerStatus(draft, brokerKey))) {
    setBrokerStatus(draft, brokerKey, 'listed', now);
  }
  const ref = getBrokerTaskRef(brokerKey);
  startTask(draft, ref, now);
  toggleTaskStep(draft, getTaskId(ref), stepIndex, now);
}
