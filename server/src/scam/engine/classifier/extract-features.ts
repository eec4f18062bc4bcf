import {stemmer} from 'stemmer';
import {BRAND_ALIAS} from '../brands/find-claimed-brands.js';
import {
  getMatchSpan,
  getSourceSubstring,
  type MappedText,
  type Span,
} from '../message/mapped-text.js';
import {WORD_CLASSES_BY_STEM} from './word-classes.js';

export interface Token extends Span {
  stem: string;
}

/** A message makes its pitch early; the rest is footers and filler. */
const MAX_CLASSIFIED_LENGTH = 1500;
const TOKEN = new RegExp(
  `(${BRAND_ALIAS.source})|\\w{1,30}(?:'[a-z]{1,2})?|[?!]`,
  'g',
);

const NAME_CONTEXT =
  /\b(?:hi|hello|hey|dear|mrs?|ms|dr|morning|this is|is this|are you|i'm|it's|name is),? $/;
const NAME_CONTEXT_LENGTH = 10;
const PERSONAL_NAME =
  /^(?!Mom|Mum|Dad|Grand|Customer|User|Member|Friend|Sir|Valued|Mr|Dr$)[A-Z][a-z]+$/;

/** Spellings that tell the country or decade of a corpus and nothing about intent. */
const STANDARD_SPELLINGS = new Map(
  Object.entries({
    u: 'you',
    ur: 'your',
    r: 'are',
    pls: 'please',
    plz: 'please',
    mum: 'mom',
    txt: 'text',
    msg: 'message',
    acct: 'account',
    parcel: 'package',
  }),
);

function getStem(word: string): string {
  if (word.startsWith('_')) {
    return word;
  }
  return /\d/.test(word)
    ? '_number_'
    : stemmer(STANDARD_SPELLINGS.get(word) ?? word.replace("'", ''));
}

function isPersonalName(prose: MappedText, span: Span): boolean {
  const precedingText = prose.text.slice(
    Math.max(0, span.start - NAME_CONTEXT_LENGTH),
    span.start,
  );
  return (
    NAME_CONTEXT.test(precedingText) &&
    PERSONAL_NAME.test(getSourceSubstring(prose, span))
  );
}

/** Masks brands, names and numbers and drops links, which the signals judge and which would reveal a corpus. */
export function tokenizeProse(prose: MappedText): Token[] {
  return [...prose.text.slice(0, MAX_CLASSIFIED_LENGTH).matchAll(TOKEN)]
    .filter(
      ([word]) => word !== '_link_' && word !== 'http' && word !== 'https',
    )
    .map(match => {
      const span = getMatchSpan(match);
      const [word, brandAlias] = match;
      if (brandAlias) {
        return {...span, stem: '_brand_'};
      }
      return {
        ...span,
        stem: isPersonalName(prose, span) ? '_name_' : getStem(word),
      };
    });
}

function getWordClass({stem}: Token): string | undefined {
  return stem.startsWith('_') && stem !== '_number_'
    ? stem
    : WORD_CLASSES_BY_STEM.get(stem);
}

/** Returns each word class in the message and each pair of classes, wherever they occur. */
function extractClassFeatures(tokens: Token[]): string[] {
  const classes = [
    ...new Set(tokens.flatMap(token => getWordClass(token) ?? [])),
  ].sort();
  return classes.flatMap((wordClass, index) => [
    `@${wordClass}`,
    ...classes.slice(index + 1).map(other => `@${wordClass}+${other}`),
  ]);
}

/** Returns the features of a message: stems, adjacent pairs of stems with their position, and word classes. */
export function extractFeatures(
  prose: MappedText,
): Map<string, Span | undefined> {
  const tokens = tokenizeProse(prose);
  const features = new Map<string, Span | undefined>();
  tokens.forEach((token, index) => {
    const previous = tokens[index - 1];
    features.set(token.stem, undefined);
    features.set(
      `${previous?.stem ?? '^'} ${token.stem}`,
      previous && {start: previous.start, end: token.end},
    );
  });
  for (const feature of extractClassFeatures(tokens)) {
    features.set(feature, undefined);
  }
  return features;
}

/** The value of every feature of a message. The constant keeps a few words from giving a confident score. */
export function getFeatureValue(featureCount: number): number {
  return 1 / Math.sqrt(featureCount + 10);
}
