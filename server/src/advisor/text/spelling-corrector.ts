import {distance} from 'fastest-levenshtein';
import {stemmer} from 'stemmer';
import {splitWords} from './normalize-text.js';

/** A shorter word that differs by one letter is usually another word, not a typo. */
const MIN_LENGTH_FOR_ONE_EDIT = 5;
const MIN_LENGTH_FOR_TWO_EDITS = 9;

/** Ordinary words that are one edit from a security term. */
const PROTECTED_WORDS = splitWords(`
  beach beaches bleach breath breathe breadth breech breeze breezy fishing frieze hacky hiked packed
  scampi scared scanner scanned slammed spammy stolid swollen thieve hooked hocked lacked leaned
  spoon spook chief
`);

function isAdjacentSwap(word: string, candidate: string): boolean {
  const index = word
    .split('')
    .findIndex((letter, letterIndex) => letter !== candidate[letterIndex]);
  const swappedLetters = word.charAt(index + 1) + word.charAt(index);
  return (
    word.slice(0, index) + swappedLetters + word.slice(index + 2) === candidate
  );
}

function getAllowedEditCount({length}: string): number {
  if (length >= MIN_LENGTH_FOR_TWO_EDITS) {
    return 2;
  }
  return length >= MIN_LENGTH_FOR_ONE_EDIT ? 1 : 0;
}

/** Replaces each unknown word with the most frequent known word that is close to it. */
export class SpellingCorrector {
  private readonly knownStems: ReadonlySet<string>;
  /** Most frequent first. Typos rarely change the first letter. */
  private readonly candidatesByInitial = new Map<string, string[]>();

  /** `vocabulary` repeats each word as often as it occurs. */
  constructor(vocabulary: readonly string[]) {
    const wordCounts = new Map<string, number>();
    for (const word of vocabulary) {
      wordCounts.set(word, (wordCounts.get(word) ?? 0) + 1);
    }
    this.knownStems = new Set(
      [...wordCounts.keys(), ...PROTECTED_WORDS].map(word => stemmer(word)),
    );
    for (const [word] of [...wordCounts].sort(
      (left, right) => right[1] - left[1],
    )) {
      const candidates = this.candidatesByInitial.get(word.charAt(0)) ?? [];
      candidates.push(word);
      this.candidatesByInitial.set(word.charAt(0), candidates);
    }
  }

  correctText(normalizedText: string): string {
    return splitWords(normalizedText)
      .map(word => this.correctWord(word))
      .join(' ');
  }

  private correctWord(word: string): string {
    if (
      word.length < 4 ||
      /\d/.test(word) ||
      this.knownStems.has(stemmer(word))
    ) {
      return word;
    }
    const allowedEditCount = getAllowedEditCount(word);
    const candidates = (
      this.candidatesByInitial.get(word.charAt(0)) ?? []
    ).filter(
      candidate => Math.abs(candidate.length - word.length) <= allowedEditCount,
    );
    const isWithinEdits = (candidate: string, editCount: number): boolean =>
      distance(word, candidate) <= Math.min(editCount, allowedEditCount);
    return (
      candidates.find(
        candidate =>
          isAdjacentSwap(word, candidate) || isWithinEdits(candidate, 1),
      ) ??
      candidates.find(candidate => isWithinEdits(candidate, 2)) ??
      word
    );
  }
}
