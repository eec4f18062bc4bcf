import fc from 'fast-check';
import {expect, test} from 'vitest';
import {getMonthEnd, parseMonthKey} from '../../src/advisor/quota/month-key.js';

const HOUR_MS = 60 * 60 * 1000;

test.each([
  ['2027-04', '2027-03-31T09:59:59Z'],
  ['2027-03', '2027-04-01T12:00:00Z'],
  ['2027-3', '2027-03-15T00:00:00Z'],
  [undefined, '2027-03-15T00:00:00Z'],
])('the month key %s is refused at %s', (header, time) => {
  expect(() => parseMonthKey(header, new Date(time))).toThrow('X-Month-Key');
});

test("every time zone's month is accepted near a month boundary, and has not ended", () => {
  fc.assert(
    fc.property(
      fc.integer({min: 0, max: 47}),
      fc.integer({min: -24 * HOUR_MS, max: 24 * HOUR_MS}),
      fc.constantFrom(...Intl.supportedValuesOf('timeZone')),
      (monthIndex, offsetMs, timeZone) => {
        const now = new Date(Date.UTC(2027, monthIndex) + offsetMs);
        const monthKey = now.toLocaleDateString('sv', {timeZone}).slice(0, 7);

        expect(parseMonthKey(monthKey, now)).toBe(monthKey);
        expect(getMonthEnd(monthKey).getTime()).toBeGreaterThan(now.getTime());
      },
    ),
    {seed: 1},
  );
});
