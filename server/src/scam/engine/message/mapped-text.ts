export interface Span {
  start: number;
  end: number;
}

export interface Replacement extends Span {
  text: string;
}

/**
 * Text derived from `source` by replacements. Code unit `i` of `text` came from
 * `source.slice(starts[i], ends[i])`, so a match in normalized text can be quoted exactly.
 */
export interface MappedText {
  source: string;
  text: string;
  starts: Int32Array;
  ends: Int32Array;
}

export function createMappedText(source: string): MappedText {
  const boundaries = new Int32Array(source.length + 1).map((_, index) => index);
  return {
    source,
    text: source,
    starts: boundaries.subarray(0, -1),
    ends: boundaries.subarray(1),
  };
}

/** `replacements` must be non-empty spans of `mapped.text`, sorted and disjoint. */
export function applyReplacements(
  mapped: MappedText,
  replacements: Replacement[],
): MappedText {
  if (replacements.length === 0) {
    return mapped;
  }
  const length = replacements.reduce(
    (total, {start, end, text}) => total + text.length - (end - start),
    mapped.text.length,
  );
  const starts = new Int32Array(length);
  const ends = new Int32Array(length);
  let text = '';
  let readIndex = 0;

  function copyUntil(end: number): void {
    starts.set(mapped.starts.subarray(readIndex, end), text.length);
    ends.set(mapped.ends.subarray(readIndex, end), text.length);
    text += mapped.text.slice(readIndex, end);
  }

  for (const replacement of replacements) {
    copyUntil(replacement.start);
    const writeEnd = text.length + replacement.text.length;
    starts.fill(mapped.starts[replacement.start] ?? 0, text.length, writeEnd);
    ends.fill(mapped.ends[replacement.end - 1] ?? 0, text.length, writeEnd);
    text += replacement.text;
    readIndex = replacement.end;
  }
  copyUntil(mapped.text.length);
  return {source: mapped.source, text, starts, ends};
}

/** Like `String.replaceAll`. `pattern` must be global and must not match the empty string. */
export function replaceMatches(
  mapped: MappedText,
  pattern: RegExp,
  replacer: string | ((matchedText: string) => string),
): MappedText {
  const replacements: Replacement[] = [];
  for (const match of mapped.text.matchAll(pattern)) {
    const text = typeof replacer === 'string' ? replacer : replacer(match[0]);
    if (text !== match[0]) {
      replacements.push({...getMatchSpan(match), text});
    }
  }
  return applyReplacements(mapped, replacements);
}

export function getMatchSpan(match: RegExpExecArray): Span {
  return {start: match.index, end: match.index + match[0].length};
}

/** Returns the substring of the submitted text that produced the non-empty `span`. */
export function getSourceSubstring(mapped: MappedText, span: Span): string {
  return mapped.source
    .slice(mapped.starts[span.start], mapped.ends[span.end - 1])
    .trim();
}
