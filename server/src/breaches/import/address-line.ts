const CELL_SEPARATOR = /[,;\t|]/g;
const QUOTED_TEXT = /"[^"]*"/g;

/** Between the values of one cell: a separator that was quoted, or aligned columns. */
const VALUE_SEPARATOR = /\n| {2,}/;

/** Separates an address from the rest of `address:password` or `Name <address>`. */
const SEGMENT_SEPARATOR = /[:<>]/;

const MAX_ADDRESS_LENGTH = 254;

/** Captures an address without the quotes around it. U+FFFD marks a byte that was not UTF-8. */
const ADDRESS =
  /^['" ]*(?!')([^\s\p{C}\uFFFD@"()[\]\\]+@[\p{L}\p{M}\p{N}_-]+(?:\.[\p{L}\p{M}\p{N}_-]+)+)['" ]*$/u;

/**
 * Quotes protect separators within one line only. Breach dumps contain unbalanced quotes,
 * after which a CSV parser would read the following addresses as part of one cell.
 * A quoted separator becomes a line feed, which a line cannot otherwise contain.
 */
export function splitCells(line: string): string[] {
  return line
    .replace(QUOTED_TEXT, text => text.replace(CELL_SEPARATOR, '\n'))
    .split(CELL_SEPARATOR);
}

/** Takes the first segment that is an address, because a later one can be a password. */
function parseAddress(value: string): string | undefined {
  for (const segment of value.split(SEGMENT_SEPARATOR)) {
    const address = ADDRESS.exec(segment.trim())?.[1];
    if (address && address.length <= MAX_ADDRESS_LENGTH) {
      return address.toLowerCase();
    }
  }
  return undefined;
}

/** Returns the addresses as the phone hashes them: trimmed and in lower case. */
export function parseAddresses(cells: string[]): string[] {
  const addresses: string[] = [];
  for (const cell of cells.filter(text => text.includes('@'))) {
    for (const value of cell.split(VALUE_SEPARATOR)) {
      const address = parseAddress(value);
      if (address) {
        addresses.push(address);
      }
    }
  }
  return addresses;
}
