const FROM = 'PayPal <service@paypa1-help.example>';
const SUBJECT = 'Your account is limited';
const BODY =
  'We’ve limited your account. Confirm your password within 24 hours.\n\nRestore access [https://paypa1-help.example/login]';
const HTML =
  '<html><head><title>Mail</title><style>p {color: red}</style></head><body><table><tr><td><img src="https://t.example/pixel.gif"><p>We&rsquo;ve limited your account. Confirm your <b>password</b> within 24 hours.</p><p><a href="https://paypa1-help.example/login">Restore access</a></p></td></tr></table></body></html>';

export const DECODED_EMAIL = `From: ${FROM}\nSubject: ${SUBJECT}\n\n${BODY}`;

const COPIED = `From: ${FROM}\nDate: Sun, Jan 10, 2027 at 9:12 AM\nSubject: ${SUBJECT}\nTo: <pat@example.test>\n\n${BODY}`;

export function encodeBase64(text: string) {
  return Buffer.from(text).toString('base64').replace(/.{76}/g, '$&\n');
}

export function createMime(contentHeaders: string, body: string) {
  return `Delivered-To: pat@example.test\nFrom: ${FROM}\nTo: pat@example.test\nSubject: =?UTF-8?B?${encodeBase64(SUBJECT)}?=\nMIME-Version: 1.0\n${contentHeaders}\n\n${body}\n`.replace(
    /\n/g,
    '\r\n',
  );
}

const BASE64_HTML = createMime(
  'Content-Type: text/html; charset=utf-8\nContent-Transfer-Encoding: base64',
  encodeBase64(HTML),
);

/** One email in each form that a person can paste. */
export const EMAIL_FORMS = {
  'copied text': COPIED,
  'a Gmail forward': `---------- Forwarded message ---------\n${COPIED}`,
  'an Apple Mail forward': `Begin forwarded message:\n\n${COPIED.replace(/^/gm, '> ')}`,
  'an Outlook forward': `From: Pat <pat@example.test>\nSubject: FW: ${SUBJECT}\n\n${'_'.repeat(32)}\n${COPIED}`,
  'plain MIME': createMime('Content-Type: text/plain; charset=utf-8', BODY),
  'quoted-printable MIME': createMime(
    'Content-Type: text/plain; charset=windows-1252\nContent-Transfer-Encoding: quoted-printable',
    BODY.replace('’', '=92').replace('-help', '-he=\nlp'),
  ),
  'base64 HTML': BASE64_HTML,
  'multipart MIME with an attachment': createMime(
    'Content-Type: multipart/mixed; boundary=outer',
    `--outer\nContent-Type: multipart/alternative; boundary=inner\n\n--inner\nContent-Type: text/plain\n\nSee the HTML version.\n--inner\nContent-Type: text/html\n\n${HTML}\n--inner--\n--outer\nContent-Type: application/pdf\nContent-Transfer-Encoding: base64\n\n${encodeBase64('%PDF')}\n--outer--`,
  ),
  'an attached email': `From: pat@example.test\nSubject: Fwd: look\nContent-Type: multipart/mixed; boundary=b\n\n--b\nContent-Type: message/rfc822\nContent-Disposition: attachment\n\n${BASE64_HTML}\n--b--`,
};
