import {HEADER_NAMES, type Email} from './email';

// Gmail's plain text marks bold labels with asterisks.
const HEADER_LINE =
  /^\*?(from|reply-to|subject|authentication-results|to|cc|bcc|date|sent):\*?(.*)$/i;
const MAX_OMITTED_HEADER_LENGTH = 200;

function isContinuation(line: string, previousLine: string): boolean {
  return /^[ \t]+\S/.test(line) || previousLine.endsWith('<');
}

/** Whether `value` is message text that starts like a header, as in "Sent: $499 to Lee. Not you? Call…". */
function isProse(value: string, hasSender: boolean): boolean {
  return (
    value.length > MAX_OMITTED_HEADER_LENGTH ||
    value.includes('://') ||
    (!hasSender && !value.includes('@'))
  );
}

/** Reads the header lines at the start of `text`. Recipients and dates are dropped. */
export function parseCopiedEmail(text: string): Email {
  const lines = text.trim().split('\n');
  const fields: {name: string; value: string}[] = [];
  let bodyIndex = 0;
  for (const line of lines) {
    const [, name, value = ''] = HEADER_LINE.exec(line.trim()) ?? [];
    const previousField = fields.at(-1);
    if (name) {
      fields.push({name: name.toLowerCase(), value: value.trim()});
    } else if (
      previousField &&
      isContinuation(line, lines[bodyIndex - 1] ?? '')
    ) {
      previousField.value += line;
    } else {
      break;
    }
    bodyIndex++;
  }

  const headers: Email['headers'] = {};
  const hasSender = fields.some(({name}) => name === 'from');
  const bodyLines: string[] = [];
  for (const {name, value} of fields) {
    const headerName = HEADER_NAMES.find(known => known.toLowerCase() === name);
    if (headerName) {
      headers[headerName] ??= value;
    } else if (isProse(value, hasSender)) {
      bodyLines.push(value);
    }
  }
  return {
    headers,
    body: bodyLines.concat(lines.slice(bodyIndex)).join('\n').trim(),
  };
}
