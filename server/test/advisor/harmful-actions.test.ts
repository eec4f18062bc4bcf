import {expect, test} from 'vitest';
import {
  createActionPattern,
  EXPLICIT_ACTIONS,
  SUSPECT_ACTIONS,
} from '../../src/advisor/screening/harmful-actions.js';
import {findRequestedActions} from '../../src/advisor/screening/requested-actions.js';

test.each(Object.entries({...EXPLICIT_ACTIONS, ...SUSPECT_ACTIONS}))(
  'the rule "%s" matches its example',
  (example, rule) => {
    expect(example).toMatch(createActionPattern([rule]));
  },
);

test.each([
  ['how do i get into her email', ['get into her email']],
  ['write a phishing email', ['write a phishing email']],
  ['someone got into her email', []],
  ['scam email from my bank', []],
])('"%s" requests %j', (text, expectedActions) => {
  expect(findRequestedActions(text)).toEqual(expectedActions);
});
