import {findBrokerGroup} from '../../content/brokers/brokerGroups';
import type {AreaRules} from '../tasks/areaRules';
import {
  getBrokerStatus,
  isRemovalRequested,
  setBrokerStatus,
  wasListingFound,
} from './brokerStatus';
import {createBrokerTaskContent} from './brokerTask';

export const BROKER_TASK_RULES: AreaRules = {
  getContent(data, brokerKey) {
    const group = findBrokerGroup(brokerKey);
    return group && wasListingFound(getBrokerStatus(data, brokerKey))
      ? createBrokerTaskContent(group)
      : undefined;
  },
  isRecordDone: (data, brokerKey) =>
    isRemovalRequested(getBrokerStatus(data, brokerKey)),
  writeRecord: (draft, brokerKey, isDone, now) =>
    setBrokerStatus(draft, brokerKey, isDone ? 'requested' : 'listed', now),
};
