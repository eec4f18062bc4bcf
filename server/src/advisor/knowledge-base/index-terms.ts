import {extractTerms} from '../text/extract-terms.js';
import {normalizeText} from '../text/normalize-text.js';

/** Two adjacent terms count for this fraction of a single term. */
const PAIR_WEIGHT = 0.2;

/** Terms, followed by their adjacent pairs, which carry some word order into the ranking. */
export function addTermPairs(terms: readonly string[]): string[] {
  const pairs = terms.slice(1).map((term, index) => `${terms[index]}_${term}`);
  return [...terms, ...pairs];
}

function isTermPair(term: string): boolean {
  return term.includes('_');
}

export function extractIndexTerms(texts: readonly string[]): string[] {
  return texts.flatMap(text => addTermPairs(extractTerms(normalizeText(text))));
}

function countOccurrences(terms: readonly string[]): Map<string, number> {
  const counts = new Map<string, number>();
  for (const term of terms) {
    counts.set(term, (counts.get(term) ?? 0) + 1);
  }
  return counts;
}

/**
 * BM25 favors any rare term, incidental ones included. A term that names a subject also recurs
 * within the documents that have it, so this weight grows with its mean count in them.
 */
export function createTermWeigher(
  documents: readonly string[][],
): (term: string) => number {
  const occurrenceCounts = countOccurrences(documents.flat());
  const documentCounts = countOccurrences(
    documents.flatMap(terms => [...new Set(terms)]),
  );
  return term => {
    const meanCount =
      (occurrenceCounts.get(term) ?? 1) / (documentCounts.get(term) ?? 1);
    return Math.sqrt(meanCount) * (isTermPair(term) ? PAIR_WEIGHT : 1);
  };
}
