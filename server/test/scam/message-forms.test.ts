import {describe, expect, it} from 'vitest';
import {analyzeMessage} from '../../src/scam/engine/analyze-message.js';
import {parseMessage} from '../../src/scam/engine/message/parse-message.js';

const PHISHING_EMAIL =
  'From: PayPal <help@boxes.example>\nSubject: Account limited\n\nYour account is locked. Verify your identity [https://boxes.example/a]';
const GENUINE_EMAIL =
  'From: PayPal <service@paypal.com>\nSubject: Account limited\n\nYour account is locked. Verify your identity [https://www.paypal.com/a]';
const FORWARD_MARKER = '---------- Forwarded message ---------';

const FORMS: [string, (email: string) => string][] = [
  [
    'a forwarded block',
    email =>
      `${FORWARD_MARKER}\n${email.replace('\n', '\nDate: Mon, Mar 2, 2026\nTo: <ann@example.com>\n')}`,
  ],
  [
    "a forward with the forwarder's headers",
    email =>
      `From: Ann <ann@gmail.com>\nSubject: Fwd: Account limited\n\n${FORWARD_MARKER}\n${email}`,
  ],
  ['quoted text', email => email.replace(/^/gm, '> ')],
  ['text with CRLF line endings', email => email.replaceAll('\n', '\r\n')],
];

describe.each(FORMS)('an email sent as %s', (_, convert) => {
  it('is a scam when it is phishing', () => {
    const {verdict, signals} = analyzeMessage(convert(PHISHING_EMAIL));
    expect(verdict).toBe('scam');
    expect(signals.map(({code}) => code)).toContain('sender_brand_mismatch');
  });

  it('is safe when it is genuine', () => {
    expect(analyzeMessage(convert(GENUINE_EMAIL)).verdict).toBe('safe');
  });
});

describe('recognized text', () => {
  it.each([
    'https://\nusps.com-help.top/a',
    'https://usps.com-\nhelp.top/a',
    'https://usps.com\n-help.top/a',
    'https://usps.\ncom-help.top/a',
    'https://usps.com-help.\ntop/a',
    'https://usps.com-help\n.top/a',
    'https://usps.com-he\nlp.top/a',
    'https://us\nps.com-help.top/a',
    'hxxps://usps.com-help[.]top/a',
  ])('rejoins the link %j', link => {
    const {links} = parseMessage(`Pay at ${link} today`);
    expect(links).toMatchObject([
      {host: {hostname: 'usps.com-help.top'}, sourceText: link},
    ]);
  });

  it('does not join a complete link to the next line', () => {
    const {links} = parseMessage(
      'Track at https://usps.com\nThanks for your order',
    );
    expect(links).toMatchObject([{host: {hostname: 'usps.com'}}]);
  });

  it('quotes a phrase that spans lines exactly', () => {
    const {signals} = analyzeMessage(
      'Please send me\nthe verification\ncode now',
    );
    expect(signals[0]?.matchedSubstrings).toEqual([
      'send me\nthe verification\ncode',
    ]);
  });
});

it('reads a text whose first line only looks like a header', () => {
  const {verdict} = analyzeMessage(
    'From: USPS. Your package is on hold, pay the delivery fee at usps-fee.top\nThank you for your patience today.',
  );
  expect(verdict).toBe('scam');
});
