import {convertHtml, isHtmlDocument} from './convertHtml';
import type {Email} from './email';
import {unwrapForwardedBlock} from './forwarding';
import {parseCopiedEmail} from './parseCopiedEmail';
import {isRawMime, parseMime} from './parseMime';

const MAX_FORWARD_DEPTH = 4;

function normalizeSource(source: string): string {
  return source.replace(/\r\n?/g, '\n').trim();
}

export function isEmailSource(text: string): boolean {
  return isRawMime(normalizeSource(text));
}

/** Accepts copied text, a forwarded block, HTML or raw MIME. Rejects when the source exceeds a parser limit. */
export async function decodeEmail(source: string): Promise<Email> {
  const text = normalizeSource(source);
  let email = isRawMime(text) ? await parseMime(text) : parseCopiedEmail(text);
  if (isHtmlDocument(email.body)) {
    email.body = convertHtml(email.body);
  }
  for (let depth = 0; depth < MAX_FORWARD_DEPTH; depth++) {
    email = unwrapForwardedBlock(email);
  }
  return email;
}
