import {BROKER_GROUPS} from '../brokers/brokerGroups';
import {
  CALIFORNIA_DROP,
  GOOGLE_RESULTS_REMOVAL,
} from '../brokers/removalPrograms';
import {BUREAU_GUIDES} from '../bureaus';
import {OFFICIAL_CONTACTS} from '../officialContacts';
import {RECOVERY_STEPS} from '../scam/recoverySteps';
import {SCAM_GUIDES} from '../scam/scamGuides';
import {SIGN_IN_SITES} from '../sign-in/signInSites';

const ALL_CONTENT = [
  BROKER_GROUPS,
  BUREAU_GUIDES,
  CALIFORNIA_DROP,
  GOOGLE_RESULTS_REMOVAL,
  OFFICIAL_CONTACTS,
  RECOVERY_STEPS,
  SCAM_GUIDES,
  SIGN_IN_SITES,
];

/** Returns the strings in `value`, at any depth, whose property name matches `keyPattern`. */
function collectStrings(value: object, keyPattern: RegExp): string[] {
  return Object.entries(value).flatMap(([key, child]) => {
    if (typeof child === 'string') {
      return keyPattern.test(key) ? [child] : [];
    }
    return child && typeof child === 'object'
      ? collectStrings(child, keyPattern)
      : [];
  });
}

describe('contact details in the guides', () => {
  it.each([
    [
      'links use https',
      /url$|^template$|Help$|^securitySettings$|^changePassword$/i,
      /^https:\/\/[a-z0-9.-]+\.[a-z]+(\/\S*)?$/,
    ],
    ['phone numbers are in display format', /^phone$/, /^\d{3}-\d{3}-\d{4}$/],
    [
      'privacy emails are addresses',
      /^privacyEmail$/,
      /^[a-z-]+@[a-z.-]+\.[a-z]+$/,
    ],
  ])('%s', (_title, keyPattern, expectedPattern) => {
    const values = collectStrings(ALL_CONTENT, keyPattern);
    expect(values.length).toBeGreaterThan(0);
    expect(values.filter(value => !expectedPattern.test(value))).toEqual([]);
  });
});
