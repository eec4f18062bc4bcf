const CELL_SEPARATOR = /[,;\t|]| {2,}/g;
const QUOTED_TEXT = /"[^"]*"/g;

/** Separates an address from the rest of `address:password` or `Name <address>`. */
const SEGMENT_SEPARATOR = /[:<>]/;

const MAX_ADDRESS_LENGTH = 254;

/** Captures an address without the quotes around it. U+FFFD marks a byte that was not UTF-8. */
const ADDRESS =
  /^['" ]*([^\s\p{C}\uFFFD@'"()[\]\\][^\s\p{C}\uFFFD@"()[\]\\]*@[\p{L}\p{M}\p{N}_-]+(?:\.[\p{L}\p{M}\p{N}_-]+)+)['" ]*$/u;

/**
 * Quotes protect separators within one line only. Breach dumps contain unbalanced quotes,
 * after which a CSV parser would read the following addresses as part of one cell.
 */
export function splitCells(line: string): string[] {
  return line
    .replace(QUOTED_TEXT, text => text.replace(CELL_SEPARATOR, ' '))
    .split(CELL_SEPARATOR);
}

/** Returns the cell's address as the phone hashes it: trimmed and in lower case. */
export function parseAddress(cell: string): string | undefined {
  if (!cell.includes('@')) {
    return undefined;
  }
  for (const segment of cell.split(SEGMENT_SEPARATOR)) {
    const address = ADDRESS.exec(segment.trim())?.[1];
    if (address && address.length <= MAX_ADDRESS_LENGTH) {
      return address.toLowerCase();
    }
  }
  return undefined;
}
