/** @jest-environment ./src/domain/freezes/__tests__/timeZoneEnvironment.js */
import {createEmptyData} from '../../appData';
import {setBrokerStatus} from '../../brokers/brokerStatus';
import {getRecheckReminders} from '../../brokers/recheckReminders';
import {toDay} from '../../dates';
import {liftFreeze, markFrozen} from '../freezeChanges';
import {getFreezeStates} from '../freezeStates';
import {getDefaultLiftDay, getLiftDayProblem} from '../liftDay';

declare function setTimeZone(timeZone: string): void;

test.each([
  ['America/Los_Angeles', '2027-01-10'],
  ['Pacific/Guam', '2027-01-11'],
])('frozenAt in %s is the local day %s', (timeZone, expectedDay) => {
  setTimeZone(timeZone);
  const data = createEmptyData();

  markFrozen(data, 'equifax', new Date('2027-01-11T05:00:00Z'));

  expect(data.freezes.equifax?.frozenAt).toBe(expectedDay);
});

test('the current local day is a valid liftUntil after midnight UTC', () => {
  setTimeZone('Pacific/Honolulu');

  expect(
    getLiftDayProblem('2027-01-10', new Date('2027-01-10T23:30:00-10:00')),
  ).toBeUndefined();
});

test.each([
  ['2027-11-07T23:59:00-05:00', 'lifted'],
  ['2027-11-08T00:00:00-05:00', 'frozen'],
])('a lift through a 25-hour day at %s is %s', (timestamp, expectedState) => {
  setTimeZone('America/New_York');
  const data = createEmptyData();
  const liftTime = new Date('2027-11-01T12:00:00-04:00');
  markFrozen(data, 'equifax', liftTime);
  liftFreeze(data, 'equifax', '2027-11-07', liftTime);

  const states = getFreezeStates(data, toDay(new Date(timestamp)));

  expect(states.equifax).toBe(expectedState);
});

test('the default lift is 7 calendar days across the end of daylight saving', () => {
  setTimeZone('America/New_York');

  expect(getDefaultLiftDay('2027-11-03')).toBe('2027-11-10');
});

test.each([
  ['America/New_York', '2027-02-10T23:30:00-05:00', '2027-03-27'],
  ['America/New_York', '2027-10-01T00:30:00-04:00', '2027-11-15'],
  ['Pacific/Pago_Pago', '2027-12-31T23:59:00-11:00', '2028-02-14'],
  ['Pacific/Guam', '2028-02-01T00:01:00+10:00', '2028-03-17'],
])('a request in %s at %s has recheckAt %s', (timeZone, time, expectedDay) => {
  setTimeZone(timeZone);
  const data = createEmptyData();

  setBrokerStatus(data, 'spokeo', 'requested', new Date(time));

  expect(data.brokerRecords.spokeo?.recheckAt).toBe(expectedDay);
});

test('the reminder is at 10:00 on recheckAt in the current time zone', () => {
  setTimeZone('America/New_York');
  const data = createEmptyData();
  setBrokerStatus(data, 'spokeo', 'requested', new Date('2027-02-10T17:00Z'));

  setTimeZone('America/Los_Angeles');

  expect(getRecheckReminders(data.brokerRecords)[0]?.date).toEqual(
    new Date('2027-03-27T10:00:00-07:00'),
  );
});
