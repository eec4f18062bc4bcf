export const PREFIX_LENGTH = 5;
const SUFFIX_LENGTH = 35;

const COLON = ':'.charCodeAt(0);
const HEX_DIGITS = createByteTable('0123456789ABCDEF');
const DECIMAL_DIGITS = createByteTable('0123456789');
const LINE_BREAKS = createByteTable('\r\n');

const decoder = new TextDecoder();

/** Maps the byte of each of `characters` to 1, and every other byte to 0. */
function createByteTable(characters: string): Uint8Array {
  return Uint8Array.from({length: 256}, (_, byte) =>
    Number(characters.includes(String.fromCharCode(byte))),
  );
}

/** Returns the offset of the first byte from `startOffset` on that is not in `table`. */
function skipBytes(
  body: Uint8Array,
  startOffset: number,
  table: Uint8Array,
): number {
  let offset = startOffset;
  while (offset < body.length && table[body[offset]!] === 1) {
    offset += 1;
  }
  return offset;
}

/**
 * True for one or more complete `SUFFIX:COUNT` rows and nothing else. The regular
 * expression for this needs about three times the CPU time on random hashes.
 */
function isValidRange(body: Uint8Array): boolean {
  let rowOffset = 0;
  do {
    const colonOffset = skipBytes(body, rowOffset, HEX_DIGITS);
    const countEndOffset = skipBytes(body, colonOffset + 1, DECIMAL_DIGITS);
    const nextRowOffset = skipBytes(body, countEndOffset, LINE_BREAKS);
    const isValidRow =
      colonOffset - rowOffset === SUFFIX_LENGTH &&
      body[colonOffset] === COLON &&
      countEndOffset > colonOffset + 1 &&
      (nextRowOffset > countEndOffset || countEndOffset === body.length);
    if (!isValidRow) {
      return false;
    }
    rowOffset = nextRowOffset;
  } while (rowOffset < body.length);
  return true;
}

/** Returns the text of a range response, or throws if `body` is not valid. */
export function decodeRange(body: Uint8Array): string {
  if (!isValidRange(body)) {
    throw new Error('body is not a list of SUFFIX:COUNT rows.');
  }
  return decoder.decode(body);
}

/** Returns 0 when `passwordHash` is absent from `range` or is a padding row. */
export function findBreachCount(range: string, passwordHash: string): number {
  const rowStart = `${passwordHash.slice(PREFIX_LENGTH)}:`;
  const rowOffset = range.indexOf(rowStart);
  return rowOffset === -1
    ? 0
    : Number.parseInt(range.slice(rowOffset + rowStart.length), 10);
}
