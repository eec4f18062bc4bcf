import type {ScamSignal} from './scamRecords';

export type TextSegment = {start: number; text: string; isEvidence: boolean};

const WORD_CHARACTER = /\w/;

function splitsWord(text: string, index: number): boolean {
  return (
    WORD_CHARACTER.test(text.charAt(index - 1)) &&
    WORD_CHARACTER.test(text.charAt(index))
  );
}

/** Prefers the first occurrence that is not the tail of a word, such as "fee" in "coffee". */
function findOccurrence(text: string, substring: string): number {
  const firstIndex = text.indexOf(substring);
  let index = firstIndex;
  while (index > 0 && splitsWord(text, index)) {
    index = text.indexOf(substring, index + 1);
  }
  return index === -1 ? firstIndex : index;
}

/** Splits `text` into plain segments and the evidence of risk signals. Overlapping evidence is merged. */
export function splitByEvidence(
  text: string,
  signals: ScamSignal[],
): TextSegment[] {
  const spans = signals
    .filter(({kind}) => kind === 'risk')
    .flatMap(({matchedSubstrings}) => matchedSubstrings)
    .map(substring => ({
      start: findOccurrence(text, substring),
      length: substring.length,
    }))
    .filter(({start}) => start !== -1)
    .sort((a, b) => a.start - b.start);

  const segments: TextSegment[] = [];
  let offset = 0;
  function appendSegment(end: number, isEvidence: boolean): void {
    if (end > offset) {
      segments.push({start: offset, text: text.slice(offset, end), isEvidence});
      offset = end;
    }
  }
  for (const {start, length} of spans) {
    appendSegment(start, false);
    appendSegment(start + length, true);
  }
  appendSegment(text.length, false);
  return segments;
}
