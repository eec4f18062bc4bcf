import {describe, expect, it} from 'vitest';
import {parseMessage} from '../../src/scam/engine/message/parse-message.js';
import type {SignalCode} from '../../src/scam/engine/scam-analysis.js';
import {
  detectReassurances,
  detectRisks,
} from '../../src/scam/engine/signals/detect-signals.js';

function detectCodes(text: string): SignalCode[] {
  const message = parseMessage(text);
  return [...detectRisks(message), ...detectReassurances(message)].map(
    ({code}) => code,
  );
}

function createEmail(...headerLines: string[]): string {
  return `${headerLines.join('\n')}\nSubject: Notice\n\nPlease read this notice.`;
}

describe('link signals', () => {
  it.each<[SignalCode, string]>([
    ['link_brand_mismatch', 'FedEx: see https://boxes.example/a'],
    ['link_lookalike', 'See https://paypa1.example'],
    ['link_lookalike', 'See https://wellsfarg.example'],
    ['link_lookalike', 'See https://usps.com.boxes.example'],
    ['link_lookalike', 'See https://pаypal.example'],
    ['link_punycode', 'See https://xn--bcher-kva.example'],
    ['link_userinfo', 'See https://chase.com@boxes.example/a'],
    ['link_ip_address', 'See http://203.0.113.9/a'],
    ['link_ip_address', 'See http://3405803785/a'],
    ['link_throwaway_domain', 'See boxes.top'],
    ['link_random_domain', 'See xkq7vz.example'],
    ['link_official_sounding', 'See secure-login.example'],
    ['link_shortener', 'See bit.ly/abc'],
    ['link_shared_host', 'See https://sites.google.com/view/a'],
    ['link_label_mismatch', 'See www.chase.com/help [https://boxes.example/a]'],
    ['link_filter_bypass', 'Reply Y, then exit and reopen this text.'],
    ['reassurance_official_link', 'See https://tools.usps.com/go'],
    ['reassurance_official_link', 'See https://www.amazon.co.uk/orders'],
    ['reassurance_official_link', 'See dmv.ca.gov'],
    ['reassurance_consistent_sender', 'Casper: see cspr.co/sale'],
  ])('detects %s in "%s"', (code, text) => {
    expect(detectCodes(text)).toContain(code);
  });

  it.each<[SignalCode, string]>([
    ['link_lookalike', 'See applebees.com'],
    ['link_shortener', 'See https://photos.app.goo.gl/a'],
    [
      'link_shared_host',
      'From: a@firm.example\n\nhttps://s3.amazonaws.com/firm/logo.png',
    ],
    [
      'link_unverified',
      'From: Support <a@firm.example>\n\nSee https://firm.example/a',
    ],
    [
      'link_unverified',
      'From: Tiny Kiln <a@shopifyemail.com>\n\nSee https://tinykiln.example/a',
    ],
    [
      'link_unverified',
      'From: Town Water <a@billfern.example>\n\nPay with Billfern: https://billfern.example/a',
    ],
    ['reassurance_official_link', 'Pay me at https://paypal.me/ann'],
    [
      'reassurance_official_sender',
      'From: Ann <a@college.edu>\n\nSee https://www.chase.com',
    ],
    ['link_lookalike', 'See startups.example'],
    [
      'link_brand_mismatch',
      'We shipped your lamp with FedEx. See lamps.example/a',
    ],
    ['link_unverified', 'I got home.It was late.call me'],
    ['reassurance_official_link', 'See https://sites.google.com/view/a'],
    ['reassurance_official_link', 'See https://www.google.com/url?q=•••'],
    ['reassurance_official_link', 'See https://irs.gov.refunds.example'],
  ])('does not detect %s in "%s"', (code, text) => {
    expect(detectCodes(text)).not.toContain(code);
  });
});

describe('sender signals', () => {
  it.each<[SignalCode, string[]]>([
    ['sender_brand_mismatch', ['From: PayPal <a@boxes.example>']],
    ['sender_brand_mismatch', ['From: Apple Support <a@icloud.com>']],
    ['sender_brand_mismatch', ['From: "service@paypal.com" <a@boxes.example>']],
    ['sender_brand_mismatch', ['From: Navy Federal <a@college.edu>']],
    ['sender_brand_mismatch', ['From: Costco Wholesale <a@wholesale.example>']],
    ['sender_brand_mismatch', ['From: PayPal', '<a@boxes.example>']],
    ['sender_brand_mismatch', ['From: PayPal <a••••@boxes.example>']],
    ['sender_unusual_address', ['From: News <xkq7vz@boxes.example>']],
    ['sender_unusual_address', ['From: News <@boxes.example>']],
    ['wording_obfuscated', ['From: 𝐍𝐞𝐰𝐬 <a@boxes.example>']],
    ['sender_lookalike', ['From: Billing <a@netfliix.example>']],
    ['sender_free_mailbox', ['From: Billing Department <a@gmail.com>']],
    ['sender_unusual_address', ['From: News <a@xkq7vz.example>']],
    [
      'sender_reply_to_mismatch',
      ['From: Ann <ann@firm.example>', 'Reply-To: ann@gmail.com'],
    ],
    [
      'sender_authentication_failed',
      ['From: a@chase.com', 'Authentication-Results: mx; dmarc=fail'],
    ],
    ['reassurance_official_sender', ['From: Chase <a@alerts.chase.com>']],
  ])('detects %s for %j', (code, headerLines) => {
    expect(detectCodes(createEmail(...headerLines))).toContain(code);
  });

  it.each<[SignalCode, string[]]>([
    ['sender_brand_mismatch', ['From: Chase Miller <chase@firm.example>']],
    [
      'sender_authentication_failed',
      ['From: a@chase.com', 'Authentication-Results: mx; spf=fail; dkim=pass'],
    ],
    ['reassurance_official_sender', ['From: Ann <ann@yahoo.it>']],
    ['sender_brand_mismatch', ['From: Medicare <a@cms.hhs.gov>']],
    ['sender_unusual_address', ['From: Jo Schmidt <jschmidt@firm.example>']],
    [
      'reassurance_consistent_sender',
      ['From: firm.example Admin <a@firm.example>'],
    ],
  ])('does not detect %s for %j', (code, headerLines) => {
    expect(detectCodes(createEmail(...headerLines))).not.toContain(code);
  });

  it('reports a bill with a phone number from a personal mailbox', () => {
    expect(
      detectCodes(
        'From: Ann <ann@gmail.com>\n\nYour plan auto-renews. Help: (8O5) 555-O144',
      ),
    ).toContain('sender_free_mailbox');
  });
});

describe('request signals', () => {
  it.each<[SignalCode, string]>([
    ['request_code', 'Please send me the verification code.'],
    ['request_gift_card', 'Can you buy some gift cards today?'],
    ['request_crypto', 'Enter your recovery phrase to continue.'],
    ['request_money', 'Move your savings to a safe account.'],
    ['request_credentials', "If you don't verify your account, it will close."],
    ['request_personal_details', 'Reply with your card number.'],
    ['request_remote_access', 'Install TeamViewer now.'],
    ['request_callback', 'Not you? Call 888-555-0100.'],
    ['request_callback', 'If you did not request this, call 888-555-0100.'],
    ['request_chat_app', 'Add me on Telegram.'],
  ])('detects %s in "%s"', (code, text) => {
    expect(detectCodes(text)).toContain(code);
  });

  it.each([
    'We will never ask you to send us your verification code.',
    'Do not enter your recovery phrase on any website.',
    'Scammers may tell you to move your money to a safe account.',
  ])('does not read the warning "%s" as a request', text => {
    expect(
      detectCodes(text).filter(code => code.startsWith('request_')),
    ).toEqual([]);
  });
});

describe('disguised spelling', () => {
  it.each([
    'Your acc0unt is l0cked',
    'Your аccount is lоcked',
    'Your 𝐚𝐜𝐜𝐨𝐮𝐧𝐭 is locked',
  ])('reads and reports "%s"', text => {
    expect(detectCodes(text)).toEqual(
      expect.arrayContaining(['pretext_account_problem', 'wording_obfuscated']),
    );
  });

  it('reads through invisible characters', () => {
    expect(detectCodes('Your acc\u200bount is lo\u00adcked')).toContain(
      'pretext_account_problem',
    );
  });

  it('does not report accents or camel case', () => {
    expect(detectCodes('José found the café on LinkedIn')).not.toContain(
      'wording_obfuscated',
    );
  });
});
