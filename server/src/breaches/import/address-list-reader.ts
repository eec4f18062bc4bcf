import {parseAddresses, splitCells} from './address-line.js';

const BLANK_LINE = /^[\s,;|"]*$/;
const ADDRESS_COLUMN_NAME = /e[- _]?mail|^\W*mail\W*$/i;
const MAX_REPORTED_LINE_COUNT = 20;
const BATCH_SIZE = 2000;

export interface ListHeader {
  lineNumber: number;
  cellCount: number;
  addressColumnIndexes: number[];
}

/** Holds no text from the list, which can contain passwords. */
export interface ListReport {
  lineCount: number;
  /** Duplicates included. */
  addressCount: number;
  /** Lines without an address, other than blank lines and the header. */
  skippedLineCount: number;
  firstSkippedLineNumbers: number[];
  header?: ListHeader;
}

/**
 * Reads one list. Under a header, the columns named like "email" are read. Without one,
 * or in a line whose cells do not line up with it, every cell that is an address is read.
 */
export class AddressListReader {
  readonly report: ListReport = {
    lineCount: 0,
    addressCount: 0,
    skippedLineCount: 0,
    firstSkippedLineNumbers: [],
  };

  async *readBatches(
    lines: AsyncIterable<string> | Iterable<string>,
  ): AsyncGenerator<string[]> {
    let batch: string[] = [];
    for await (const line of lines) {
      for (const address of this.readLine(line)) {
        batch.push(address);
      }
      if (batch.length >= BATCH_SIZE) {
        yield batch;
        batch = [];
      }
    }
    yield batch;
  }

  private readLine(line: string): string[] {
    this.report.lineCount += 1;
    if (BLANK_LINE.test(line)) {
      return [];
    }
    const cells = splitCells(line);
    const addresses = parseAddresses(this.selectAddressCells(cells));
    this.report.addressCount += addresses.length;
    if (addresses.length === 0 && !this.readHeader(cells)) {
      this.recordSkippedLine(this.report.lineCount);
    }
    return addresses;
  }

  private selectAddressCells(cells: string[]): string[] {
    const {header} = this.report;
    return header?.cellCount === cells.length
      ? cells.filter((_, index) => header.addressColumnIndexes.includes(index))
      : cells;
  }

  /** Returns whether `cells` is a header, which can only precede the first address. */
  private readHeader(cells: string[]): boolean {
    if (
      this.report.addressCount > 0 ||
      cells.some(cell => cell.includes('@'))
    ) {
      return false;
    }
    const addressColumnIndexes = [...cells.keys()].filter(index =>
      ADDRESS_COLUMN_NAME.test(cells[index]!),
    );
    // A spreadsheet pads a title with empty cells to the width of its table.
    const isPaddedTitle =
      cells.length > 1 && cells.slice(1).every(cell => BLANK_LINE.test(cell));
    if (addressColumnIndexes.length === 0 || isPaddedTitle) {
      return false;
    }
    if (this.report.header) {
      // The earlier line was a title such as "Email export".
      this.recordSkippedLine(this.report.header.lineNumber);
    }
    this.report.header = {
      lineNumber: this.report.lineCount,
      cellCount: cells.length,
      addressColumnIndexes,
    };
    return true;
  }

  private recordSkippedLine(lineNumber: number): void {
    this.report.skippedLineCount += 1;
    if (this.report.firstSkippedLineNumbers.length < MAX_REPORTED_LINE_COUNT) {
      this.report.firstSkippedLineNumbers.push(lineNumber);
    }
  }
}
