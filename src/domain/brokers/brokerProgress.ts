import {BROKER_GROUPS} from '../../content/brokers/brokerGroups';
import type {BrokerGroup} from '../../content/brokers/types';
import type {AppData} from '../appData';
import type {BrokerRecord, BrokerStatus} from '../records';
import {getBrokerStatus} from './brokerStatus';

type BrokerData = Pick<AppData, 'brokerRecords'>;

export function isRecheckDue(
  record: BrokerRecord | undefined,
  today: string,
): boolean {
  return (
    record?.status === 'requested' &&
    record.recheckAt !== undefined &&
    record.recheckAt <= today
  );
}

/** In priority order. */
export function getDueBrokers(data: BrokerData, today: string): BrokerGroup[] {
  return BROKER_GROUPS.filter(({key}) =>
    isRecheckDue(data.brokerRecords[key], today),
  );
}

/** In priority order. */
export function getBrokersWithStatus(
  data: BrokerData,
  status: BrokerStatus,
): BrokerGroup[] {
  return BROKER_GROUPS.filter(({key}) => getBrokerStatus(data, key) === status);
}

export function countCheckedBrokers(data: BrokerData): number {
  return BROKER_GROUPS.length - getBrokersWithStatus(data, 'unchecked').length;
}

/** Returns a due re-check, else an unchecked broker, else one that is still listed. */
export function findNextBroker(
  data: BrokerData,
  today: string,
): BrokerGroup | undefined {
  return (
    getDueBrokers(data, today)[0] ??
    getBrokersWithStatus(data, 'unchecked')[0] ??
    getBrokersWithStatus(data, 'listed')[0]
  );
}
