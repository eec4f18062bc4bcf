import {stemmer} from 'stemmer';
import {createWordPattern, splitWords} from './normalize-text.js';
import {findSituationTerms} from './situations.js';
import {STOP_WORDS} from './stop-words.js';
import {BROADER_TERMS, SYNONYMS} from './synonyms.js';

function createRewriter(
  table: Readonly<Record<string, string>>,
  formatReplacement: (term: string, phrase: string) => string,
): (text: string) => string {
  const replacements = new Map(
    Object.entries(table).flatMap(([term, phrases]) =>
      phrases
        .split(', ')
        .map(phrase => [phrase, formatReplacement(term, phrase)] as const),
    ),
  );
  const longestFirst = [...replacements.keys()].sort(
    (left, right) => right.length - left.length,
  );
  const pattern = createWordPattern(longestFirst, 'g');
  return text =>
    text.replace(pattern, phrase => replacements.get(phrase) ?? phrase);
}

const replaceSynonyms = createRewriter(SYNONYMS, term => term);
const addBroaderTerms = createRewriter(
  BROADER_TERMS,
  (term, phrase) => `${phrase} ${term}`,
);

/** The search terms of `normalizedText`, stemmed and without stop words, followed by its situations. */
export function extractTerms(normalizedText: string): string[] {
  const mergedText = replaceSynonyms(normalizedText);
  return [
    ...splitWords(addBroaderTerms(mergedText)),
    ...findSituationTerms(mergedText),
  ]
    .filter(word => !STOP_WORDS.has(word))
    .map(word => stemmer(word));
}
