import {confusablesMap} from 'confusables';
import {
  getMatchSpan,
  getSourceSubstring,
  replaceMatches,
  type MappedText,
} from './mapped-text.js';

const WORD = /[\p{L}\p{M}\p{N}]+/gu;
const ASCII_ONLY = /^\p{ASCII}*$/u;
const LATIN_LETTER = /\p{Script=Latin}/u;
/** Letters from other alphabets, and styled letters, that pass for Latin ones. */
const LOOKALIKE_LETTER =
  /[\p{Script=Cyrillic}\p{Script=Greek}\p{Script=Armenian}\p{Script=Cherokee}\u1d00-\u1d2b]/u;
const STYLED_LETTER = /[\u{1d400}-\u{1d7cb}\uff21-\uff5a\u24b6-\u24e9]/u;
/** "av0id", "bi11ing", "AppIe", "Iink": letters with digits or a capital I in place of a letter. */
const SUBSTITUTED_WORD =
  /^(?:[A-Za-z][a-z]*(?:[013]{1,2}[a-z]+){1,2}|[A-Z]+(?:0[A-Z]+){1,2}|[A-Z]?[a-z]+(?:I{1,2}[a-z]{0,8}){1,2})$/;
/** Camel case such as "LinkedIn" or "AppleId". */
const CAMEL_CASE_SUFFIX = /I(?:[nm][a-z]*|ds?|t|tems?|ssues?)$|lI$/;
const SEPARATED_LETTERS = /(?<![\w.-])(?:[A-Za-z][.*_ -]){5,30}[A-Za-z](?!\w)/g;
const SUBSTITUTES: Record<string, string> = {0: 'o', 1: 'l', 3: 'e', I: 'l'};
const MIN_SUBSTITUTED_LENGTH = 4;
const MAX_WORD_LENGTH = 20;

function hasSubstitutedLetters(word: string): boolean {
  return (
    word.length >= MIN_SUBSTITUTED_LENGTH &&
    word.length <= MAX_WORD_LENGTH &&
    SUBSTITUTED_WORD.test(word) &&
    !CAMEL_CASE_SUFFIX.test(word)
  );
}

export function hasLookalikeLetters(word: string): boolean {
  return (
    STYLED_LETTER.test(word) ||
    (LOOKALIKE_LETTER.test(word) && LATIN_LETTER.test(word))
  );
}

/** Maps accented, styled and lookalike letters to ASCII. */
export function foldToAscii(word: string): string {
  return word
    .normalize('NFKD')
    .replace(/\p{M}/gu, '')
    .replace(
      /\P{ASCII}/gu,
      character => confusablesMap.get(character) ?? character,
    );
}

function foldWord(word: string): string {
  if (ASCII_ONLY.test(word)) {
    return hasSubstitutedLetters(word)
      ? word.replace(
          /(?!^)[013I]/g,
          character => SUBSTITUTES[character] ?? character,
        )
      : word;
  }
  // A word wholly in another script stays as it is, for the language check.
  return LATIN_LETTER.test(word) || STYLED_LETTER.test(word)
    ? foldToAscii(word)
    : word;
}

/** Undoes the spelling tricks that keep words from matching a filter. */
export function foldSpelling(mapped: MappedText): MappedText {
  const joined = replaceMatches(mapped, SEPARATED_LETTERS, letters =>
    letters.replace(/[^A-Za-z]/g, ''),
  );
  return replaceMatches(joined, WORD, foldWord);
}

/** Returns the source text of each word that `foldSpelling` reads as deliberately disguised. */
export function findObfuscatedWords(mapped: MappedText): string[] {
  return [...mapped.text.matchAll(WORD)]
    .filter(
      ([word]) => hasLookalikeLetters(word) || hasSubstitutedLetters(word),
    )
    .map(match => getSourceSubstring(mapped, getMatchSpan(match)));
}
