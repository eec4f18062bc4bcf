// The browser build has its own Buffer, so it runs in a Worker and in Node.
import {CsvError, parse} from 'csv-parse/browser/esm/sync';
import {assertLoginCount} from '../../limits';
import {UnreadableExportError} from '../../rejections';

/** A comma and a space is one delimiter, so that the space is not read into the password. */
export const DELIMITERS = [', ', ',', '; ', ';', '\t', '|'];

/** Stops an oversized file early, and leaves room for rows that are not logins. */
const MAX_ROWS_PER_LOGIN = 2;

const ROW_OPTIONS = {
  record_delimiter: ['\r\n', '\n', '\r'],
  relax_column_count: true,
  skip_empty_lines: true,
  skip_records_with_empty_values: true,
};

/** Reads the first rows for format detection, and ignores errors. */
export function previewRows(
  text: string,
  delimiter: string,
  rowCount: number,
): string[][] {
  return parse(text, {
    ...ROW_OPTIONS,
    delimiter,
    relax_quotes: true,
    skip_records_with_error: true,
    to: rowCount,
  });
}

/** `firstLineNumber` is the line of the file at which `text` starts. */
export function parseRows(
  text: string,
  delimiter: string,
  firstLineNumber: number,
): string[][] {
  let lastRowLineCount = 0;
  try {
    // The browser build's own string conversion needs about 20 bytes per character.
    return parse(new TextEncoder().encode(text), {
      ...ROW_OPTIONS,
      // A file with spaces after its delimiters can omit them before a quote.
      delimiter: delimiter.endsWith(' ')
        ? [delimiter, delimiter.trim()]
        : delimiter,
      // A quote inside an unquoted value is literal. LastPass writes these.
      relax_quotes: true,
      raw: true,
      on_record: (result, {lines, records}) => {
        assertLoginCount(records / MAX_ROWS_PER_LOGIN);
        const {record, raw} = result as unknown as RawRecord;
        if (hasBrokenQuotedValue(record, raw)) {
          throw createQuoteError(firstLineNumber + lastRowLineCount);
        }
        lastRowLineCount = lines;
        return record;
      },
    });
  } catch (error) {
    if (error instanceof CsvError) {
      throw createQuoteError(firstLineNumber + lastRowLineCount);
    }
    throw error;
  }
}

type RawRecord = {record: string[]; raw: string};

/**
 * With `relax_quotes`, a quoted value that closes in the wrong position keeps its
 * opening quote and can absorb whole rows. A value that really starts with a
 * quote appears in `raw` with that quote escaped.
 */
function hasBrokenQuotedValue(row: string[], raw: string): boolean {
  return row.some(
    cell =>
      cell.startsWith('"') && !raw.includes(`"${cell.replaceAll('"', '""')}"`),
  );
}

function createQuoteError(lineNumber: number): UnreadableExportError {
  return new UnreadableExportError(
    'malformed',
    `The row near line ${lineNumber} has an unmatched quotation mark, so its passwords can’t be read reliably. Export the file again and don’t edit it.`,
  );
}
