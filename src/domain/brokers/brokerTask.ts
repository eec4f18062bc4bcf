import type {BrokerGroup} from '../../content/brokers/types';
import type {TaskContent, TaskRef} from '../tasks/taskRecord';

export function getBrokerTaskRef(brokerKey: string): TaskRef {
  return {area: 'broker', refId: brokerKey};
}

/** Tasks are stored unencrypted and can be shared, so they hold nothing from the profile. */
export function createBrokerTaskContent({
  name,
  minutes,
  steps,
  warning,
}: BrokerGroup): TaskContent {
  const summary = `${name} shows your details to anyone who searches for you. Asking them to stop is free.`;
  return {
    title: `Remove your listing from ${name}`,
    summary: warning ? `${summary} ${warning}` : summary,
    minutes,
    priority: 'routine',
    steps: [...steps],
  };
}
