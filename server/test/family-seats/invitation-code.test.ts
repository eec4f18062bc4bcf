import {expect, test} from 'vitest';
import {
  generateInvitationCode,
  normalizeInvitationCode,
} from '../../src/family-seats/invitation-code.js';

test('a code has 16 Crockford base32 characters in groups of four', () => {
  expect(generateInvitationCode()).toMatch(
    /^[0-9A-HJKMNP-TV-Z]{4}(-[0-9A-HJKMNP-TV-Z]{4}){3}$/,
  );
});

test('codes do not repeat', () => {
  expect(new Set(Array.from({length: 1000}, generateInvitationCode)).size).toBe(
    1000,
  );
});

test('look-alike letters and typographic dashes are tolerated', () => {
  expect(normalizeInvitationCode('oOiI – lL7g')).toBe('0011117G');
});
