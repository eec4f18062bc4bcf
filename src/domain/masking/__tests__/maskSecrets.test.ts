import fc from 'fast-check';
import {maskSecrets} from '../maskSecrets';

const PROPERTY_OPTIONS = {seed: 3, numRuns: 200};

function createDigits(length: number): fc.Arbitrary<string> {
  return fc.stringMatching(new RegExp(`^[0-9]{${length}}$`));
}

test.each([
  ['Card 4111 1111 1111 1111 12/29', 'Card •••• •••• •••• •••• 12/29'],
  ['Use 4111111111111111.', 'Use ••••••••••••••••.'],
  ['Amex 3782-822463-10005', 'Amex ••••-••••••-•••••'],
  ['4111 1111\n1111 1112', '•••• ••••\n•••• ••••'],
  ['card number: 1234567812345678', 'card number: ••••••••••••••••'],
  ['CVV 123', 'CVV •••'],
  ['It is 123-45-6789.', 'It is •••-••-••••.'],
  ['My SSN is 123456789', 'My SSN is •••••••••'],
  ['Your code is 482913.', 'Your code is ••••••.'],
  [
    'Your code for amazon.com is: 482 913',
    'Your code for amazon.com is: ••• •••',
  ],
  [
    'Enter this code to sign in:\n\n7KQ2ZD',
    'Enter this code to sign in:\n\n••••••',
  ],
  [
    'G-482913 is your Google verification code',
    'G-•••••• is your Google verification code',
  ],
  ['Use 4829 to verify your number', 'Use •••• to verify your number'],
  ['To approve it, use 582270.', 'To approve it, use ••••••.'],
  ['SSN 123–45–6789', 'SSN •••–••–••••'],
  ['I told them the code was 482913', 'I told them the code was ••••••'],
  ['Your verification number is 482913', 'Your verification number is ••••••'],
  ['Your code is 482913.Do not share', 'Your code is ••••••.Do not share'],
  [
    'Your code is 482913\n\n@chase.com #482913',
    'Your code is ••••••\n\n@chase.com #••••••',
  ],
  ['I know Tr0ub4dor is your password', 'I know ••••••••• is your password'],
  ['One of your passwords is Tr0ub4dor', 'One of your passwords is •••••••••'],
  ['I gave them my password fluffy123.', 'I gave them my password •••••••••.'],
  ['PIN 4829', 'PIN ••••'],
  ['Password: sunshine and more', 'Password: •••••••• and more'],
  [
    'I know your password is Tr0ub4dor&3. Pay me',
    'I know your password is •••••••••••. Pay me',
  ],
  ['My password for Chase is sunshine', 'My password for Chase is ••••••••'],
  ['The password is "red fox" now', 'The password is ••••••••• now'],
  [
    'See https://a.example/p/1?token=abc&id=7#top.',
    'See https://a.example/p/1?token=•••&id=•••#•••.',
  ],
  ['Pay [bit.ly/x?dG9rZW4=]', 'Pay [bit.ly/x?•••]'],
])('masks %j idempotently', (text, expected) => {
  expect(maskSecrets(text)).toBe(expected);
  expect(maskSecrets(expected)).toBe(expected);
});

test.each([
  'For your code, call 800-555-0134 or (800) 555 0134',
  'Your code is ready: +44 7700 900123',
  'Tracking 9400 1118 9922 3456 7890 12',
  'https://shop.example/orders/4111111111111111/123-45-6789',
  'Reset your password: paypal-secure.top/login',
  'Reset your password: [https://a.example/reset]',
  'Your password is expiring.',
  'Your password is out-of-date.',
  'Change your password immediately',
  'Write to billing@shop.example about order #482913',
  'Your password was changed on May 4, 2026',
  'Use promo code SAVE20 in zip code 94103',
  'Never share this code. Text STOP to 72975',
  'Text YES to 85069 to verify',
  'The code is worth $2500',
  'Did you order from amazon.com?',
])('keeps %j', text => {
  expect(maskSecrets(text)).toBe(text);
});

test('masks every labelled six-digit code', () => {
  fc.assert(
    fc.property(createDigits(6), code => {
      expect(maskSecrets(`Your code is ${code}.`)).toBe('Your code is ••••••.');
    }),
    PROPERTY_OPTIONS,
  );
});

test('keeps every phone number that follows a code', () => {
  fc.assert(
    fc.property(
      fc.tuple(createDigits(3), createDigits(3), createDigits(4)),
      fc.constantFrom('-', ' ', '.', ''),
      (groups, separator) => {
        const phoneNumber = groups.join(separator);
        expect(maskSecrets(`For a code call: ${phoneNumber}`)).toContain(
          phoneNumber,
        );
      },
    ),
    PROPERTY_OPTIONS,
  );
});

test('keeps the host and path of every link and masks its token', () => {
  fc.assert(
    fc.property(fc.domain(), fc.uuid(), (host, token) => {
      expect(maskSecrets(`https://${host}/a/b?t=${token}`)).toBe(
        `https://${host}/a/b?t=•••`,
      );
    }),
    PROPERTY_OPTIONS,
  );
});

// Quadratic backtracking on 200,000 characters exceeds the test timeout.
test('preserves the length of long repetitions of pattern fragments', () => {
  const fragment = fc.constantFrom(
    '4',
    '4111 ',
    '-',
    '.',
    'a',
    'a.',
    ' ',
    '\n',
    'code ',
    'password is ',
    'password for ',
    'ssn ',
    'card ',
    '"',
    'http://',
    '/',
  );
  fc.assert(
    fc.property(fc.array(fragment, {minLength: 1, maxLength: 3}), fragments => {
      const text = ''.padEnd(200_000, fragments.join(''));
      expect(maskSecrets(text)).toHaveLength(text.length);
    }),
    {...PROPERTY_OPTIONS, numRuns: 40},
  );
});
