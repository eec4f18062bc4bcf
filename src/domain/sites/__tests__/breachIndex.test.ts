import {createBreach} from '../../../__tests__/support/sites';
import type {Breach} from '../../records';
import {extendBreachIndex, getBreachIndex} from '../breachIndex';

const OLD_BREACH = createBreach({
  id: 'Old',
  domain: 'shop.test',
  breachDate: '2020-01-01',
});
const NEW_BREACH = {...OLD_BREACH, id: 'New', breachDate: '2026-01-01'};

function applyChange(changedBreach: Breach) {
  const previousBreaches = {[OLD_BREACH.id]: OLD_BREACH};
  const nextBreaches = {...previousBreaches, [changedBreach.id]: changedBreach};
  const previousIndex = getBreachIndex(previousBreaches);
  extendBreachIndex(previousBreaches, nextBreaches, [changedBreach]);
  return {previousIndex, nextIndex: getBreachIndex(nextBreaches)};
}

test('an added breach joins its domain, newest first', () => {
  const {nextIndex} = applyChange(NEW_BREACH);
  expect(nextIndex.get('shop.test')).toEqual([NEW_BREACH, OLD_BREACH]);
});

test('an added breach leaves the previous index unchanged', () => {
  const {previousIndex} = applyChange(NEW_BREACH);
  expect(previousIndex.get('shop.test')).toEqual([OLD_BREACH]);
});

test('a retired breach leaves the index', () => {
  const {nextIndex} = applyChange({...OLD_BREACH, isRetired: true});
  expect(nextIndex.size).toBe(0);
});
