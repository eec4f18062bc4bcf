import './mimeParserPolyfills';
import PostalMime, {type Address, type RawEmail} from 'postal-mime';
import {convertHtml} from './convertHtml';
import type {Email} from './email';
import {mergeEmails} from './forwarding';

const FIRST_LINE = /^(?:[a-z][\w-]{0,76}:|From \S)/i;
const TRANSPORT_HEADER =
  /^(?:(?:content-type|content-transfer-encoding|mime-version|message-id|return-path|delivered-to|dkim-signature):|received: (?:from|by) |(?:from|subject): "?=\?)/im;
const MAX_ATTACHMENT_DEPTH = 3;

/** Whether `text`, trimmed and with "\n" line endings, is an email's source. */
export function isRawMime(text: string): boolean {
  const [headerBlock = ''] = text.split('\n\n', 1);
  return FIRST_LINE.test(headerBlock) && TRANSPORT_HEADER.test(headerBlock);
}

function formatAddress(mailbox: Address | undefined): string | undefined {
  if (!mailbox?.address) {
    return mailbox?.name;
  }
  return mailbox.name
    ? `${mailbox.name} <${mailbox.address}>`
    : mailbox.address;
}

/** Prefers the HTML part, which is what the reader saw. Of the attachments, only an attached email is read. */
export async function parseMime(
  source: RawEmail,
  depth: number = 0,
): Promise<Email> {
  if (depth > MAX_ATTACHMENT_DEPTH) {
    throw new RangeError(
      `Attached emails are nested more than ${MAX_ATTACHMENT_DEPTH} deep`,
    );
  }
  const {from, replyTo, subject, headers, html, text, attachments} =
    await PostalMime.parse(source, {forceRfc822Attachments: true});
  const email: Email = {
    headers: {
      From: formatAddress(from),
      'Reply-To': formatAddress(replyTo?.[0]),
      Subject: subject,
      // The first one is the recipient's own mail server's; later ones may be forged.
      'Authentication-Results': headers.find(
        ({key}) => key === 'authentication-results',
      )?.value,
    },
    body: convertHtml(html ?? '') || (text ?? ''),
  };
  const attachedEmail = attachments.find(
    ({mimeType}) => mimeType === 'message/rfc822',
  );
  return attachedEmail
    ? mergeEmails(email, await parseMime(attachedEmail.content, depth + 1))
    : email;
}
