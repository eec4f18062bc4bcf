import {expect, it} from 'vitest';
import {formatBreachedCount, getVerdict} from '../results/verdict';

const COMPLETE_SCAN = {
  scannedAt: '2027-01-10T10:00:00.000Z',
  loginCount: 8,
  uncheckedCount: 0,
  isSample: false,
};
const ALL_FIXED = {openCount: 0, fixedCount: 3};

it('is clean when a complete scan has nothing open', () => {
  expect(getVerdict(ALL_FIXED, COMPLETE_SCAN).isClean).toBe(true);
});

it.each([
  ['partial', {uncheckedCount: 1}],
  ['sample', {isSample: true}],
])('is not clean after a %s scan', (_kind, changes) => {
  expect(getVerdict(ALL_FIXED, {...COMPLETE_SCAN, ...changes}).isClean).toBe(
    false,
  );
});

it.each([
  ['0', 0, {}],
  ['Unknown', 0, {uncheckedCount: 1}],
  ['Unknown', 0, {isSample: true}],
  ['3+', 3, {uncheckedCount: 1}],
])('shows "%s" for %i breached accounts and %o', (expected, count, changes) => {
  expect(formatBreachedCount(count, {...COMPLETE_SCAN, ...changes})).toBe(
    expected,
  );
});
