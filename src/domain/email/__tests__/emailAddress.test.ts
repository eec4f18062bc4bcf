import {emailAddressSchema, suggestAddressCorrection} from '../emailAddress';

test.each([
  ' Ann.Lee@Example.com ',
  'Ann Lee <ann.lee@example.com>',
  'mailto:ann.lee@example.com',
  'ann.lee@example.com\u200b\n',
])('%j is read as the plain address', text => {
  expect(emailAddressSchema.validateSync(text)).toBe('ann.lee@example.com');
});

test.each([
  '',
  'abc@',
  'a@b',
  'a b@example.com',
  'a@example,com',
  'a@example.com, b@example.com',
  `${'a'.repeat(250)}@example.com`,
])('%j is rejected', text => {
  expect(emailAddressSchema.isValidSync(text)).toBe(false);
});

test.each([
  ['a@gmial.com', 'a@gmail.com'],
  ['a@gmail.con', 'a@gmail.com'],
  ['a@yaho.com', 'a@yahoo.com'],
  ['a@comcast.nt', 'a@comcast.net'],
])('%s is corrected to %s', (email, expected) => {
  expect(suggestAddressCorrection(email)).toBe(expected);
});

test.each(['a@gmail.com', 'a@ymail.com', 'a@example.test', 'a@ibm.com'])(
  '%s gets no correction',
  email => {
    expect(suggestAddressCorrection(email)).toBeUndefined();
  },
);
