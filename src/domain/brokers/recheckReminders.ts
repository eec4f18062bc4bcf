import {parseISO} from 'date-fns/parseISO';
import {BROKER_GROUPS} from '../../content/brokers/brokerGroups';
import type {AppData} from '../appData';

/** Local time. */
const REMINDER_TIME = '10:00';

export type RecheckReminder = {
  brokerKey: string;
  brokerName: string;
  date: Date;
};

/** Returns one reminder per pending removal request, overdue ones included. */
export function getRecheckReminders(
  brokerRecords: AppData['brokerRecords'],
): RecheckReminder[] {
  return BROKER_GROUPS.flatMap(({key, name}) => {
    const record = brokerRecords[key];
    return record?.status === 'requested' && record.recheckAt
      ? {
          brokerKey: key,
          brokerName: name,
          date: parseISO(`${record.recheckAt}T${REMINDER_TIME}`),
        }
      : [];
  });
}
