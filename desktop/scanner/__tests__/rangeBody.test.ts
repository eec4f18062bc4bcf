import fc from 'fast-check';
import {expect, test} from 'vitest';
import {decodeRange} from '../rangeBody';

const RANGE_PATTERN = /^(?:[0-9A-F]{35}:\d+(?:[\r\n]+|$))+$/;
const VALID_RANGE = `${'A1'.repeat(17)}F:3\r\n${'09'.repeat(17)}B:120\r\n`;

function isAccepted(text: string): boolean {
  try {
    return decodeRange(Buffer.from(text)) === text;
  } catch {
    return false;
  }
}

test('an edited range is accepted exactly when it is still SUFFIX:COUNT rows', () => {
  fc.assert(
    fc.property(
      fc.nat(VALID_RANGE.length),
      fc.constantFrom(0, 1, 2, VALID_RANGE.length),
      fc.constantFrom('', ...'09AFGaf:/@ <é\0\r\n'),
      (offset, deletedCount, insertedText) => {
        const text =
          VALID_RANGE.slice(0, offset) +
          insertedText +
          VALID_RANGE.slice(offset + deletedCount);
        expect(isAccepted(text)).toBe(RANGE_PATTERN.test(text));
      },
    ),
    {seed: 1, numRuns: 5000},
  );
});

test('rows without a line break between them are rejected', () => {
  expect(isAccepted(VALID_RANGE.replace('\r\n', ''))).toBe(false);
});
