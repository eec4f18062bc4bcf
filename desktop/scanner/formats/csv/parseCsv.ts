import {UnreadableExportError} from '../../rejections';
import {createEntry, type Entry, isLogin, type ParsedExport} from '../entries';
import {dropBodyHeaders} from './bodyHeaders';
import {getCell, normalizeName} from './columns';
import {detectLayout, type Layout} from './layout';
import {isInRecycleBin} from './recycleBin';
import {DELIMITERS, parseRows} from './rows';
import {isUrl} from './urlCell';

/** A row of an unknown type is checked, so a new login type is never missed. */
const NON_LOGIN_TYPES = new Set([
  'alias',
  'card',
  'creditcard',
  'custom',
  'folder',
  'identity',
  'note',
  'securenote',
  'sshkey',
  'wifi',
]);

/** LastPass's marker for notes, and Firefox's row of sync keys. */
const NON_LOGIN_URLS = new Set(['http://sn', 'chrome://firefoxaccounts']);

/** What a spreadsheet writes in place of a password that it took for a formula or a long number. */
const SPREADSHEET_ARTIFACT_PATTERN =
  /^(?:#(?:NAME\?|VALUE!|REF!|ERROR!|DIV\/0!|N\/A|NUM!|NULL!|SPILL!)|Err:5\d\d|\d(?:[.,]\d+)?E\+\d\d)$/;

export function parseCsv(text: string): ParsedExport {
  const layout = detectLayout(text);
  const {dialect, delimiter, header, bodyOffset, bodyLineNumber} = layout;
  const body = text.slice(bodyOffset);
  const rows = parseRows(
    dialect.repairText?.(body) ?? body,
    delimiter,
    bodyLineNumber,
  );
  const dataRows = dropBodyHeaders(
    dialect.repairRows?.(rows, header) ?? rows,
    layout,
  );
  if (isTruncated(body, dataRows.at(-1) ?? [], layout)) {
    throw new UnreadableExportError(
      'malformed',
      'This file ends in the middle of a login, so some passwords are missing. Export it again.',
    );
  }
  const entries = dataRows.map((row, rowIndex) =>
    readRow(row, rowIndex + 1, layout),
  );
  return {format: `${dialect.product} (CSV)`, entries};
}

/** The last row has a URL, and stops before its password column without a line break. */
function isTruncated(
  body: string,
  lastRow: string[],
  {columns}: Layout,
): boolean {
  const [passwordIndex = 0] = columns.password;
  return (
    !body.endsWith('\n') &&
    lastRow.length <= passwordIndex &&
    isUrl(getCell(lastRow, columns.url))
  );
}

function readRow(row: string[], rowNumber: number, layout: Layout): Entry {
  const {columns} = layout;
  if (hasOtherDelimiter(row, layout)) {
    throw new UnreadableExportError(
      'malformed',
      `Entry ${rowNumber} doesn’t separate its columns as the header does, so its password can’t be read. Export the file again and don’t edit it.`,
    );
  }
  if (
    NON_LOGIN_TYPES.has(normalizeName(getCell(row, columns.type))) ||
    NON_LOGIN_URLS.has(getCell(row, columns.url).toLowerCase())
  ) {
    return 'notLogin';
  }
  if (isInRecycleBin(getCell(row, columns.group))) {
    return 'deleted';
  }
  const entry = createEntry({
    title: getCell(row, columns.title),
    username: getCell(row, columns.username),
    password: getCell(row, columns.password),
    urls: getCell(row, columns.url).split(/[,\n]/),
  });
  if (!isLogin(entry)) {
    return entry;
  }
  if (SPREADSHEET_ARTIFACT_PATTERN.test(entry.password)) {
    throw new UnreadableExportError(
      'undecodablePassword',
      `A spreadsheet replaced the password in entry ${rowNumber} with a number or a formula error. Export the file again and don’t open it in a spreadsheet.`,
    );
  }
  if (isPasswordSplit(row, layout)) {
    throw new UnreadableExportError(
      'malformed',
      `Entry ${rowNumber} has more columns than the header, so its password may be cut short. Export the file again and don’t edit it.`,
    );
  }
  return layout.dialect.repairLogin?.(entry) ?? entry;
}

/** When the password is the last column, a further value can only be the rest of it. */
function isPasswordSplit(row: string[], {columns, header}: Layout): boolean {
  return (
    columns.password[0] === header.length - 1 &&
    row.slice(header.length).some(Boolean)
  );
}

/** Such a row ends before the password column, and would pass for a row without a password. */
function hasOtherDelimiter(row: string[], {columns}: Layout): boolean {
  const [passwordIndex = 0] = columns.password;
  return (
    row.length <= passwordIndex &&
    DELIMITERS.some(
      delimiter => (row[0] ?? '').split(delimiter).length > passwordIndex,
    )
  );
}
