import {createBreach} from '../../../__tests__/support/sites';
import {breachSchema} from '../../records';
import {getChangedBreaches} from '../catalogueCache';

const BREACH = createBreach({id: 'Shop', domain: 'shop.test'});
const CACHED_BREACHES = {[BREACH.id]: BREACH};

test.each(Object.keys(breachSchema.entries))(
  'a breach with another %s is changed',
  field => {
    const received = [{...BREACH, [field]: 'other'}];
    expect(getChangedBreaches(CACHED_BREACHES, received)).toEqual(received);
  },
);

test('an equal copy of a breach is unchanged', () => {
  const copy = {...BREACH, dataClasses: [...BREACH.dataClasses]};
  expect(getChangedBreaches(CACHED_BREACHES, [copy])).toEqual([]);
});
