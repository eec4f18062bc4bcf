import {tokenizeProse} from '../classifier/extract-features.js';
import type {WordingModel} from '../classifier/score-wording.js';
import type {Message} from '../message/parse-message.js';
import type {Signal} from '../scam-analysis.js';
import {splitWords} from '../split-words.js';

const MIN_CHARACTER_COUNT = 9;
const MIN_WORD_COUNT_FOR_VOCABULARY = 4;
const MIN_KNOWN_WORD_SHARE = 0.25;
const MAX_OTHER_SCRIPT_SHARE = 0.4;
const PLACEHOLDER = /_(?:link|email|phone|amount_\w+)_?/g;

/** Frequent words of Spanish, French, German, Portuguese, Italian, Dutch and Vietnamese that English does not use. */
const FOREIGN_WORDS = new Set(
  splitWords(`
  el los las una por para con que su sus del esta este tu usted cuenta hola gracias ha sido de en se es
  le les des une votre vous est pour sur avec dans pas nous je et du bonjour
  der das und ist ihr ihre sie nicht ein eine mit fur wurde bitte ich zu
  seu sua voce nao uma foi em il di che non per tuo sono het een uw niet cua ban khong
`),
);
const ENGLISH_WORDS = new Set(
  splitWords(
    'the and you your to of is for in it this that with on are have we i not be at or',
  ),
);

const TOO_SHORT: Signal = {
  code: 'limitation_too_short',
  kind: 'limitation',
  title: "There isn't enough text to judge",
  detail:
    "Paste the whole message, and until then don't reply or tap any link.",
  matchedSubstrings: [],
};

const UNSUPPORTED_LANGUAGE: Signal = {
  code: 'limitation_language',
  kind: 'limitation',
  title: "We couldn't read this message",
  detail: 'We can only judge messages in English, so treat this one with care.',
  matchedSubstrings: [],
};

function countMatches(text: string, pattern: RegExp): number {
  return text.match(pattern)?.length ?? 0;
}

function isEnglish({prose}: Message, model: WordingModel): boolean {
  const text = prose.text.replace(PLACEHOLDER, '');
  if (
    countMatches(text, /[^\P{L}a-z]/gu) >
    MAX_OTHER_SCRIPT_SHARE * countMatches(text, /\p{L}/gu)
  ) {
    return false;
  }
  const words = text.match(/[a-z]+/g) ?? [];
  const foreignWordCount = new Set(
    words.filter(word => FOREIGN_WORDS.has(word)),
  ).size;
  const englishWordCount = new Set(
    words.filter(word => ENGLISH_WORDS.has(word)),
  ).size;
  if (foreignWordCount >= 2 && foreignWordCount > englishWordCount) {
    return false;
  }
  const stems = tokenizeProse(prose)
    .map(({stem}) => stem)
    .filter(stem => /^[a-z]{3}/.test(stem));
  const knownCount = stems.filter(stem => model.weights.has(stem)).length;
  return (
    englishWordCount >= 2 ||
    stems.length < MIN_WORD_COUNT_FOR_VOCABULARY ||
    knownCount >= MIN_KNOWN_WORD_SHARE * stems.length
  );
}

/** Returns why the wording of `message` cannot be judged, if it cannot. */
export function detectLimitation(
  message: Message,
  model: WordingModel,
): Signal | undefined {
  const text = message.prose.text.replace(PLACEHOLDER, '').trim();
  if (text.length < MIN_CHARACTER_COUNT || !/\p{L}{2}/u.test(text)) {
    return TOO_SHORT;
  }
  if (!isEnglish(message, model)) {
    return UNSUPPORTED_LANGUAGE;
  }
  return /\s/.test(text) ? undefined : TOO_SHORT;
}
