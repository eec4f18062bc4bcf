import fc from 'fast-check';
import {decodeEmail} from '../decodeEmail';
import {formatEmail} from '../email';
import {
  createMime,
  DECODED_EMAIL,
  EMAIL_FORMS,
  encodeBase64,
} from './emailForms';

test.each(Object.entries(EMAIL_FORMS))(
  'decodes %s to the same text',
  async (_form, source) => {
    expect(formatEmail(await decodeEmail(source))).toBe(DECODED_EMAIL);
  },
);

test('keeps Reply-To and the first Authentication-Results', async () => {
  const {headers} = await decodeEmail(
    createMime(
      'Reply-To: help@other.example\nAuthentication-Results: mx.test;\n dmarc=fail\nAuthentication-Results: forged; dmarc=pass',
      'Hello',
    ),
  );
  expect(formatEmail({headers, body: ''}).split('\n')).toEqual([
    'From: PayPal <service@paypa1-help.example>',
    'Reply-To: help@other.example',
    'Subject: Your account is limited',
    'Authentication-Results: mx.test; dmarc=fail',
  ]);
});

test('keeps the note above a forwarded block', async () => {
  const {body} = await decodeEmail(
    `Pay this today.\n${EMAIL_FORMS['a Gmail forward']}`,
  );
  expect(body).toMatch(/^Pay this today\.\n\nWe’ve limited/);
});

test('keeps the real sender of an email that only quotes another', async () => {
  const {headers} = await decodeEmail(
    `From: a@scam.example\nSubject: Invoice\n\n${EMAIL_FORMS['a Gmail forward']}`,
  );
  expect(headers.From).toBe('a@scam.example');
});

test('leaves text without headers unchanged', async () => {
  const text = 'USPS: your parcel is on hold.\n\nReply Y';
  expect(formatEmail(await decodeEmail(text))).toBe(text);
});

test('keeps a first line that starts like a header when there is no sender', async () => {
  const {body} = await decodeEmail(
    'Sent: $499 to Lee. Not you? Call 800-555-0134\nThank you',
  );
  expect(body).toContain('Not you? Call 800-555-0134');
});

test('separates table cells', async () => {
  const {body} = await decodeEmail(
    '<table><tr><td>Pay</td><td>now</td></tr></table>',
  );
  expect(body).toBe('Pay\nnow');
});

test('rejects HTML past the tag limit instead of reading part of it', async () => {
  await expect(decodeEmail(`<div>${'<b>'.repeat(20_000)}`)).rejects.toThrow(
    'more than 20000 tags',
  );
});

test('restores any base64 body', async () => {
  await fc.assert(
    fc.asyncProperty(
      fc.string({unit: 'grapheme', maxLength: 200}),
      async text => {
        const expected = `A${text}Z`;
        const source = createMime(
          'Content-Type: text/plain; charset=utf-8\nContent-Transfer-Encoding: base64',
          encodeBase64(expected),
        );
        expect((await decodeEmail(source)).body.trim()).toBe(expected);
      },
    ),
    {seed: 3, numRuns: 50},
  );
});

// Quadratic backtracking on 300,000 characters exceeds the test timeout.
test('keeps the end of a body after long repetitions of pattern fragments', async () => {
  const fragment = fc.constantFrom(
    ' ',
    '\n',
    '> ',
    '-',
    '_',
    'From:',
    'To: a\n',
    '<',
    'Begin forwarded message:\n',
  );
  await fc.assert(
    fc.asyncProperty(
      fc.array(fragment, {minLength: 1, maxLength: 3}),
      async fragments => {
        const {body} = await decodeEmail(
          `${''.padEnd(300_000, fragments.join(''))}\n\nPay now`,
        );
        expect(body.slice(-7)).toBe('Pay now');
      },
    ),
    {seed: 3, numRuns: 25},
  );
});
