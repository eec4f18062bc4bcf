import {getRegistrableDomain} from '../../../../core/domainNames';
import {UnreadableExportError} from '../../rejections';
import {type Columns, findColumns, isHeader} from './columns';
import {type Dialect, findDialect} from './dialects';
import {DELIMITERS, previewRows} from './rows';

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

/** Lines above the header, such as a title or Excel's `sep=;`, are ignored. */
function findHeaderLayout(preview: string): Layout | undefined {
  const lines = preview.split(/(?<=\n|\r(?![\r\n]))/, MAX_HEADER_LINE_NUMBER);
  let bodyOffset = 0;
  for (const [lineIndex, line] of lines.entries()) {
    // An odd number of quotes means that this line is inside a multi-line note.
    const quoteCount = preview.slice(0, bodyOffset).split('"').length - 1;
    bodyOffset += line.length;
    if (quoteCount % 2 === 1) {
      continue;
    }
    for (const delimiter of DELIMITERS) {
      const [header] = previewRows(line, delimiter, 1);
      if (header && isHeader(header)) {
        return {
          dialect: findDialect(header),
          delimiter,
          columns: findColumns(header),
          header,
          bodyOffset,
          bodyLineNumber: lineIndex + 2,
        };
      }
    }
  }
  return undefined;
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

function isUrl(cell: string): boolean {
  return (
    /^https?:\/\//i.test(cell) ||
    (!/[@\s]/.test(cell) && getRegistrableDomain(cell) !== null)
  );
}
