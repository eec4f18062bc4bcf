import {parseHost, type Host} from '../domains/parse-host.js';
import {
  getMatchSpan,
  getSourceSubstring,
  type MappedText,
  type Replacement,
} from './mapped-text.js';

export interface Mailbox {
  displayName: string;
  /** Undefined when the header has no parsable address. */
  host?: Host;
  localPart: string;
  sourceText: string;
}

export interface Headers {
  from?: Mailbox;
  replyTo?: Mailbox;
  authenticationResults?: {value: string; sourceText: string};
}

interface HeaderLine {
  name: string;
  value: string;
  sourceText: string;
}

const HEADER_LINE =
  /^\*?(from|reply-to|subject|authentication-results|to|cc|date|sent):\*? ?(.*)$/gim;
const FORWARD_MARKER =
  /^(?:-{2,20} ?(?:forwarded|original) message ?-{2,20}|begin forwarded message:)$/gim;
const ADDRESS = /(?<![\w.+=•-])([\w.+=•-]{1,64})@([\p{L}\p{N}.-]{1,253})/gu;
const FORWARD_SUBJECT = /^fwd?:/i;
const MAILBOX_ENDING = /@[\w.-]{1,253}[>\]]?(?: \([^)]{0,80}\))?$/;
const MAX_MAILBOX_LENGTH = 400;
const MAX_PLAIN_VALUE_LENGTH = 45;

function parseMailbox(line: HeaderLine | undefined): Mailbox | undefined {
  if (!line?.value) {
    return undefined;
  }
  const value = line.value.slice(0, MAX_MAILBOX_LENGTH);
  // A display name can itself look like an address; the real one comes last.
  const address = [...value.matchAll(ADDRESS)].at(-1);
  return {
    displayName: value
      .slice(0, address?.index)
      .replace(/["<>[]|mailto:/g, '')
      .trim(),
    localPart: address?.[1] ?? '',
    host: address && parseHost(address[2] ?? ''),
    sourceText: line.sourceText,
  };
}

/** Splits header lines into blocks of adjacent lines. */
function findHeaderBlocks(cleaned: MappedText): HeaderLine[][] {
  const blocks: HeaderLine[][] = [];
  let previousEnd = -Infinity;
  for (const match of cleaned.text.matchAll(HEADER_LINE)) {
    const {start, end} = getMatchSpan(match);
    const [, name = '', value = ''] = match;
    if (start > previousEnd + 1) {
      blocks.push([]);
    }
    previousEnd = end;
    const sourceText =
      value && getSourceSubstring(cleaned, {start: end - value.length, end});
    blocks.at(-1)?.push({name: name.toLowerCase(), value, sourceText});
  }
  return blocks;
}

/** Reads the first header block that names a sender and is not the forwarder's own. */
export function parseHeaders(cleaned: MappedText): Headers {
  const blocks = findHeaderBlocks(cleaned).filter(lines =>
    lines.some(({name}) => name === 'from'),
  );
  const originalBlock = blocks.find(
    lines =>
      !lines.some(
        ({name, value}) => name === 'subject' && FORWARD_SUBJECT.test(value),
      ),
  );
  const block = originalBlock ?? blocks.at(0) ?? [];
  const findLine = (name: string): HeaderLine | undefined =>
    block.find(line => line.name === name);
  return {
    from: parseMailbox(findLine('from')),
    replyTo: parseMailbox(findLine('reply-to')),
    authenticationResults: findLine('authentication-results'),
  };
}

/** False for body text that merely starts with "From:" or "To:", which must stay visible to the signals. */
function isMetadataValue(value: string): boolean {
  return value.includes('@')
    ? MAILBOX_ENDING.test(value)
    : value.length <= MAX_PLAIN_VALUE_LENGTH && !/\w\.\w/.test(value);
}

/** Returns replacements that delete header lines and forward markers but keep the subject's text. */
export function findHeaderReplacements(text: string): Replacement[] {
  const replacements: Replacement[] = [];
  for (const match of text.matchAll(HEADER_LINE)) {
    const {start, end} = getMatchSpan(match);
    const name = match[1]?.toLowerCase();
    const value = match[2] ?? '';
    const isMetadata =
      name === 'authentication-results' ||
      (name !== 'subject' && isMetadataValue(value));
    replacements.push({
      start,
      end: isMetadata ? end : end - value.length,
      text: '',
    });
  }
  for (const match of text.matchAll(FORWARD_MARKER)) {
    replacements.push({...getMatchSpan(match), text: ''});
  }
  return replacements.sort((first, second) => first.start - second.start);
}
