import type {ImportProgress, ImportResult} from './import-address-list.js';

const PROGRESS_INTERVAL_MS = 1000;

function formatCount(count: number): string {
  return count.toLocaleString('en-US');
}

/** Prints to stderr, at most one line a second while reading. */
export function createProgressPrinter(
  getReadFraction: () => number,
): (progress: ImportProgress) => void {
  let printedAt = 0;
  return ({phase, addressCount}) => {
    if (phase === 'indexing') {
      console.error(`Indexing ${formatCount(addressCount)} addresses`);
    } else if (Date.now() - printedAt >= PROGRESS_INTERVAL_MS) {
      printedAt = Date.now();
      const fraction = getReadFraction();
      // A pipe has no size.
      const percentage = Number.isFinite(fraction)
        ? ` (${Math.floor(fraction * 100)}%)`
        : '';
      console.error(`Read ${formatCount(addressCount)} addresses${percentage}`);
    }
  };
}

export function formatImportResult(
  breachId: string,
  result: ImportResult,
): string {
  const {
    addedCount,
    addressCount,
    header,
    skippedLineCount,
    firstSkippedLineNumbers,
  } = result;
  const lines = [
    `${breachId}: added ${formatCount(addedCount)} of ${formatCount(addressCount)} addresses; ${formatCount(addressCount - addedCount)} duplicate or already indexed.`,
  ];
  if (header) {
    const columnNumbers = header.addressColumnIndexes.map(index => index + 1);
    lines.push(
      `Header on line ${header.lineNumber}; address columns: ${columnNumbers.join(', ')}.`,
    );
  }
  if (skippedLineCount > 0) {
    const lineNumbers = firstSkippedLineNumbers
      .toSorted((a, b) => a - b)
      .join(', ');
    const ellipsis =
      skippedLineCount > firstSkippedLineNumbers.length ? ', ...' : '';
    lines.push(
      `Skipped lines without a valid address: ${formatCount(skippedLineCount)} (line numbers: ${lineNumbers}${ellipsis}).`,
    );
  }
  if (!result.isSearchable) {
    lines.push(
      'This breach is sensitive or retired: lookups omit it and coverage does not count it.',
    );
  }
  if (result.isSample) {
    lines.push('This breach has sample addresses: coverage does not count it.');
  }
  return lines.join('\n');
}
