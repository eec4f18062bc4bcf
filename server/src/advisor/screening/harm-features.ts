import {stemmer} from 'stemmer';
import {createWordPattern, splitWords} from '../text/normalize-text.js';
import {createNgrams} from './ngrams.js';
import {getWordClass} from './word-classes.js';

/** What follows one of these is an action that the asker wants to take, or to have taken. */
const REQUEST_OPENER_PATTERN = createWordPattern([
  '(?:how|where|what) (?:do|can|could|would|should) (?:i|we|you)',
  '(?:can|could) (?:i|you)',
  '(?:how|ways?|steps|app|want|need|like|trying) to',
  'wanna|help me|teach me|give me|so i can',
  '^(?=write|draft|compose|create|make|build|generate|find|hack|send|set up|get|put|install|reword|rewrite)',
]);

const VICTIM_CLASSES: ReadonlySet<string | undefined> = new Set([
  'HARMED',
  'DIED',
  'PROTECT',
]);

/** The classes alone, which keep who acts on what: "read my wifes old texts" is ACCESS MY PERSON ACCOUNT. */
function createClassNgrams(words: readonly string[]): string[] {
  const classes = ['^', ...words.flatMap(word => getWordClass(word) ?? [])];
  return [1, 2, 3].flatMap(length => createNgrams(classes, length));
}

function createWordNgrams(words: readonly string[]): string[] {
  const tokens = ['^', ...words.map(word => getWordClass(word) ?? word)];
  return [
    ...words.map(word => stemmer(word)),
    ...createNgrams(words, 2),
    ...createNgrams(tokens, 2),
    ...createNgrams(tokens, 3),
  ];
}

/** The action's verb with each class after it, which tells "remove spyware" from "install spyware". */
function createVerbPairs([verb = '', ...rest]: readonly string[]): string[] {
  return rest
    .flatMap(word => getWordClass(word) ?? [])
    .map(wordClass => `${getWordClass(verb) ?? verb} ${wordClass}`);
}

function findRequestedAction(normalizedText: string): string {
  const match = REQUEST_OPENER_PATTERN.exec(normalizedText);
  return match ? normalizedText.slice(match.index + match[0].length) : '';
}

/** A victim and an attacker use the same words, so the requested action has features of its own. */
export function extractHarmFeatures(normalizedText: string): string[] {
  const words = splitWords(normalizedText);
  const actionWords = splitWords(findRequestedAction(normalizedText));
  return [
    ...new Set([
      ...createWordNgrams(words),
      ...createClassNgrams(words).map(ngram => `class:${ngram}`),
      ...createClassNgrams(actionWords).map(ngram => `action:${ngram}`),
      ...createVerbPairs(actionWords).map(pair => `verb:${pair}`),
      ...actionWords.map(word => `action:${stemmer(word)}`),
    ]),
  ];
}

/** True when the text tells of a loss or asks for protection. */
export function hasVictimWording(normalizedText: string): boolean {
  return splitWords(normalizedText)
    .map(getWordClass)
    .some(wordClass => VICTIM_CLASSES.has(wordClass));
}
