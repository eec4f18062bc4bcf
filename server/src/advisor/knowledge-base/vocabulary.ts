import {UNRELATED_SUBJECTS} from '../screening/unrelated-subjects.js';
import {WORDS_BY_CLASS} from '../screening/word-classes.js';
import {normalizeText, splitWords} from '../text/normalize-text.js';
import {STOP_WORDS} from '../text/stop-words.js';
import {BROADER_TERMS, SYNONYMS} from '../text/synonyms.js';
import {ARTICLES} from './articles/index.js';

/** Every word that the advisor knows, as often as it occurs. */
export function collectVocabulary(): string[] {
  const articleTexts = ARTICLES.flatMap(
    ({title, questions, keywords, opening, steps}) => [
      title,
      keywords,
      opening,
      ...questions,
      ...steps,
    ],
  );
  const wordLists = [
    SYNONYMS,
    BROADER_TERMS,
    UNRELATED_SUBJECTS,
    WORDS_BY_CLASS,
  ].flatMap(table => Object.values(table));
  return splitWords(
    normalizeText([...articleTexts, ...wordLists, ...STOP_WORDS].join(' ')),
  );
}
