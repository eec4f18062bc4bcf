import {describe, expect, it} from 'vitest';
import {analyzeMessage} from '../../src/scam/engine/analyze-message.js';
import type {Category} from '../../src/scam/engine/scam-analysis.js';

const PARCEL_SCAM =
  'USPS: Your parcel is on hold. Pay a $1.99 fee within 12 hours or it will be returned: usps-redeliver.example';

describe('an urgent parcel fee with a link', () => {
  it('is a scam', () => {
    expect(analyzeMessage(PARCEL_SCAM)).toMatchObject({
      verdict: 'scam',
      category: 'parcel',
      isConclusive: true,
    });
  });

  it('is explained by the link, the fee and the deadline', () => {
    const evidence = analyzeMessage(PARCEL_SCAM).signals.flatMap(
      ({matchedSubstrings}) => matchedSubstrings,
    );
    expect(evidence).toEqual(
      expect.arrayContaining([
        'usps-redeliver.example',
        'Pay a $1.99 fee',
        'within 12 hours',
      ]),
    );
  });

  it('names the real address in the first reason', () => {
    expect(analyzeMessage(PARCEL_SCAM).reasons[0]).toMatch(
      /^The link isn't USPS\. .*usps\.com\.$/,
    );
  });
});

describe('scams', () => {
  it.each<[Category, string]>([
    [
      'toll',
      'You have an unpaid toll of $4.20. Settle it today to avoid penalties: tollpay-now.example',
    ],
    [
      'bank_alert',
      'Your debit card has been locked. Verify your identity at card-review.example',
    ],
    [
      'account_suspension',
      'Your Netflix account is suspended. Update your billing details at tv-renew.example',
    ],
    [
      'tax_benefits',
      'Your Social Security number has been suspended. Call 202-555-0100 immediately.',
    ],
    [
      'prize_survey',
      "Congratulations, you've won a new TV! Claim your prize at tv-draw.example",
    ],
    [
      'job_task',
      'We are hiring for a remote part-time job. Earn $400 per day. Interested?',
    ],
    [
      'wrong_number_romance',
      'Hello, is this Margaret? We met at the gala last spring',
    ],
    [
      'family_emergency',
      'Hi Mom, I broke my phone. This is my new number, can you text me?',
    ],
    [
      'investment',
      'Join our crypto trading group for guaranteed profits every week.',
    ],
    [
      'invoice_callback',
      'Your Norton plan renewed for $349.99. To cancel, call 888-555-0100.',
    ],
    [
      'tech_support',
      'Your computer has been infected. Call 888-555-0100 and install AnyDesk.',
    ],
    [
      'sextortion',
      'I have a video of you from your webcam. Pay $900 in bitcoin or I will send it to your contacts.',
    ],
    [
      'advance_fee',
      'I am a barrister. My late client left $9,000,000 and you can stand as next of kin.',
    ],
  ])('flags and categorizes %s', (category, text) => {
    const analysis = analyzeMessage(text);
    expect(analysis.verdict).not.toBe('safe');
    expect(analysis.category).toBe(category);
  });

  it('does not let an official link excuse a request for gift cards', () => {
    const text =
      'I need you to buy three gift cards at target.com and text me the codes.';
    expect(analyzeMessage(text).verdict).not.toBe('safe');
  });

  it('does not let an official link excuse an unverified one', () => {
    const text =
      'Your account is locked. Verify your identity at id-check.example or read chase.com/help';
    expect(analyzeMessage(text).verdict).not.toBe('safe');
  });

  it('finds a scam after a long ordinary text', () => {
    const text = `${'We had a lovely time at the lake. '.repeat(500)}${PARCEL_SCAM}`;
    expect(analyzeMessage(text).verdict).toBe('scam');
  });
});

describe('legitimate messages', () => {
  it.each([
    [
      'a failed delivery',
      'UPS: We were unable to deliver your package. Reschedule at ups.com/track',
    ],
    [
      'a fraud alert',
      'Chase: Did you make a $52.10 purchase with card ending 1234? Reply YES or NO.',
    ],
    [
      'a one-time code',
      'Your verification code is ••••••. Never share this code with anyone.',
    ],
    [
      'an appointment',
      'Elm Dental: See you Tuesday at 3 PM. Forms: elmdental.com/forms Reply STOP to opt out',
    ],
    ['family chat', "Mom, I'm at the store. Do we need eggs?"],
    [
      'a password reset',
      'From: Pinecone <help@pinecone.example>\nSubject: Reset your password\n\nChoose a new password [https://pinecone.example/reset?t=•••]. If you did not ask for this, ignore this email.',
    ],
  ])('does not flag %s', (_, text) => {
    expect(analyzeMessage(text)).toMatchObject({
      verdict: 'safe',
      category: 'none',
      isConclusive: true,
    });
  });
});

describe('text that cannot be judged', () => {
  it.each([
    ['limitation_too_short', 'ok'],
    ['limitation_too_short', '•••• 1234 5678'],
    ['limitation_too_short', 'https://www.usps.com'],
    [
      'limitation_language',
      'Su paquete no pudo ser entregado por una dirección incorrecta.',
    ],
    [
      'limitation_language',
      'Ваша посылка задержана, оплатите доставку сегодня.',
    ],
    ['limitation_language', '您的包裹无法投递，请更新您的地址信息。'],
    [
      'limitation_language',
      'Twoja paczka została wstrzymana, prosimy uregulować należność.',
    ],
  ])('is suspicious and inconclusive, with %s, for "%s"', (code, text) => {
    const analysis = analyzeMessage(text);
    expect(analysis).toMatchObject({
      verdict: 'suspicious',
      isConclusive: false,
    });
    expect(analysis.signals[0]).toMatchObject({code, kind: 'limitation'});
  });

  it('still reports a fake link in another language', () => {
    const {signals} = analyzeMessage(
      'Su paquete está retenido por la aduana: https://usps-entrega.top/a',
    );
    expect(signals.map(({code}) => code)).toEqual(
      expect.arrayContaining(['link_lookalike', 'limitation_language']),
    );
  });
});
