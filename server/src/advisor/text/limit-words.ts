export const MAX_ANSWER_WORD_COUNT = 300;

const SHORTENED_NOTICE =
  'This answer was shortened. Ask about one part for more detail.';

export function countWords(text: string): number {
  return text.match(/\S+/g)?.length ?? 0;
}

/** Cuts a long answer after a whole line, or else a whole sentence, and says that it did. */
export function limitWords(answer: string): string {
  const words = [...answer.matchAll(/\S+/g)];
  if (words.length <= MAX_ANSWER_WORD_COUNT) {
    return answer;
  }
  const firstOmittedWord =
    words[MAX_ANSWER_WORD_COUNT - countWords(SHORTENED_NOTICE)];
  const prefix = answer.slice(0, firstOmittedWord?.index);
  const boundaries = [prefix.lastIndexOf('\n'), prefix.lastIndexOf('. ') + 1];
  const endIndex = boundaries.find(index => index > prefix.length / 2);
  return `${prefix.slice(0, endIndex).trimEnd()}\n\n${SHORTENED_NOTICE}`;
}
