import {stemmer} from 'stemmer';
import {BRAND_ALIAS} from '../brands/find-claimed-brands.js';
import {
  getMatchSpan,
  getSourceSubstring,
  type MappedText,
  type Span,
} from '../message/mapped-text.js';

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

/** Returns each distinct stem and pair of adjacent stems, with its first position. */
export function extractFeatures(prose: MappedText): Map<string, Span> {
  const features = new Map<string, Span>();
  let previous: Token | undefined;
  for (const token of tokenizeProse(prose)) {
    if (!features.has(token.stem)) {
      features.set(token.stem, token);
    }
    if (previous && !features.has(`${previous.stem} ${token.stem}`)) {
      features.set(`${previous.stem} ${token.stem}`, {
        start: previous.start,
        end: token.end,
      });
    }
    previous = token;
  }
  return features;
}

/** The value of every feature of a message. The constant keeps a few words from giving a confident score. */
export function getFeatureValue(featureCount: number): number {
  return 1 / Math.sqrt(featureCount + 10);
}
