import {UnreadableExportError} from '../../rejections';
import {type Columns, findColumns, getCell, isHeader} from './columns';
import {type Dialect, findDialect} from './dialects';
import {DELIMITERS, previewRows} from './rows';
import {isUrl} from './urlCell';

export type Layout = {
  dialect: Dialect;
  delimiter: string;
  columns: Columns;
  /** Empty for a headerless export. */
  header: string[];
  /** The offset in the text, and the line number, of the first data row. */
  bodyOffset: number;
  bodyLineNumber: number;
};

const MAX_HEADER_LINE_NUMBER = 30;
const PREVIEW_LENGTH = 256 * 1024;
const PREVIEW_ROW_COUNT = 500;

const KEEPER_HEADER = ['folder', 'title', 'login', 'password', 'url', 'notes'];
const OLD_DASHLANE_HEADER = ['title', 'url', 'login', 'password', 'note'];

export function detectLayout(text: string): Layout {
  const preview = text.slice(0, PREVIEW_LENGTH);
  const layout = findHeaderLayout(preview) ?? findHeaderlessLayout(preview);
  if (!layout || layout.columns.password.length === 0) {
    throw new UnreadableExportError(
      'noPasswordColumn',
      'This file has no password column. Choose the file that your password manager exported. From Dashlane, that is the ZIP or credentials.csv.',
    );
  }
  if (layout.columns.password.length > 1) {
    throw new UnreadableExportError(
      'malformed',
      'This file has more than one password column. Export it again and don’t edit it.',
    );
  }
  return layout;
}

/**
 * Lines above the header, such as a title or Excel's `sep=;`, are ignored, unless
 * they hold logins: sorting in a spreadsheet can move the header down.
 */
function findHeaderLayout(preview: string): Layout | undefined {
  const lines = preview.split(/(?<=\n|\r(?![\r\n]))/, MAX_HEADER_LINE_NUMBER);
  for (const [lineIndex, line] of lines.entries()) {
    const precedingText = lines.slice(0, lineIndex).join('');
    // An odd number of quotes means that this line is inside a multi-line note.
    const quoteCount = precedingText.split('"').length - 1;
    if (quoteCount % 2 === 1) {
      continue;
    }
    for (const delimiter of DELIMITERS) {
      const [header] = previewRows(line, delimiter, 1);
      if (!header || !isHeader(header)) {
        continue;
      }
      const layout: Layout = {
        dialect: findDialect(header),
        delimiter,
        columns: findColumns(header),
        header,
        bodyOffset: precedingText.length + line.length,
        bodyLineNumber: lineIndex + 2,
      };
      const precedingRows = previewRows(
        precedingText,
        delimiter,
        MAX_HEADER_LINE_NUMBER,
      );
      if (!precedingRows.some(row => isLoginRow(row, layout))) {
        return layout;
      }
      // Without a URL column, this is a login whose values happen to be column names.
      if (layout.columns.url.length > 0) {
        return {...layout, bodyOffset: 0, bodyLineNumber: 1};
      }
    }
  }
  return undefined;
}

function isLoginRow(row: string[], {columns, header}: Layout): boolean {
  return (
    getCell(row, columns.password) !== '' &&
    (row.length === header.length || isUrl(getCell(row, columns.url)))
  );
}

/** Keeper and old Dashlane files have no header; the position of their URL column identifies them. */
function findHeaderlessLayout(preview: string): Layout | undefined {
  for (const delimiter of DELIMITERS) {
    const allRows = previewRows(preview, delimiter, PREVIEW_ROW_COUNT);
    const rows = allRows.filter(row => row.length > 1);
    if (rows.length < allRows.length / 2) {
      continue;
    }
    const createLayout = (product: string, header: string[]): Layout => ({
      dialect: {product, signature: []},
      delimiter,
      columns: findColumns(header),
      header: [],
      bodyOffset: 0,
      bodyLineNumber: 1,
    });
    if (isUrlColumn(rows, KEEPER_HEADER.indexOf('url'))) {
      return rows.some(row => row.length >= KEEPER_HEADER.length)
        ? createLayout('Keeper', KEEPER_HEADER)
        : undefined;
    }
    if (
      isUrlColumn(rows, OLD_DASHLANE_HEADER.indexOf('url')) &&
      rows.every(isOldDashlaneRow)
    ) {
      return createLayout('Dashlane', OLD_DASHLANE_HEADER);
    }
  }
  return undefined;
}

/** The password's position is known only in a five-column row; other rows must not be logins. */
function isOldDashlaneRow(row: string[]): boolean {
  const [, url, , password] = row;
  return row.length === OLD_DASHLANE_HEADER.length || (!url && !password);
}

/** The first row must be data too: an unknown header has a label in this column. */
function isUrlColumn(rows: string[][], columnIndex: number): boolean {
  const firstCell = rows[0]?.[columnIndex];
  const cells = rows.map(row => row[columnIndex] ?? '').filter(Boolean);
  return (
    (!firstCell || isUrl(firstCell)) &&
    cells.filter(isUrl).length > cells.length / 2
  );
}
