import {scoreWording, type WordingModel} from '../classifier/score-wording.js';
import type {Message} from '../message/parse-message.js';
import type {Finding} from './finding.js';

/** Enough to reach "suspicious" alone and never "scam". */
const MAX_WORDING_WEIGHT = 3.5;
const MIN_WORDING_WEIGHT = -1.5;
/** The weight of wording that the classifier finds as likely to be a scam as not. */
const NEUTRAL_WORDING_WEIGHT = 2.05;
/** The same for a plain notice, which gives a scammer no way to get anything back. */
const NEUTRAL_NOTICE_WEIGHT = 1;
const INVITES_RESPONSE =
  /\?|_(?:link|phone|email)_|\b(?:i|me|my|click|tap|link|visit|call|reply(?! stop)|send|mov(?:e|ing)|give|provide|scan|http|https|attached|attachment|below|here)\b/;

export interface WordingAssessment {
  weight: number;
  /** Present when the wording is more like scams than like legitimate messages. */
  finding?: Finding;
}

export function assessWording(
  message: Message,
  model: WordingModel,
): WordingAssessment {
  const {logOdds, strongestPhrases} = scoreWording(message.prose, model);
  const neutralWeight = INVITES_RESPONSE.test(message.prose.text)
    ? NEUTRAL_WORDING_WEIGHT
    : NEUTRAL_NOTICE_WEIGHT;
  const weight = Math.min(
    MAX_WORDING_WEIGHT,
    Math.max(MIN_WORDING_WEIGHT, neutralWeight + logOdds),
  );
  if (logOdds <= 0) {
    return {weight};
  }
  return {
    weight,
    finding: {
      code: 'wording_resembles_scams',
      weight,
      title: "It's worded like known scams",
      detail:
        'Its phrases are more common in reported scams than in real messages.',
      matchedSubstrings: strongestPhrases,
    },
  };
}

export function detectObfuscation({
  obfuscatedWords,
  prose,
}: Message): Finding | undefined {
  // Long email holds identifiers that resemble disguised words by chance.
  const minCount = prose.text.length > 500 ? 3 : 1;
  if (obfuscatedWords.length < minCount) {
    return undefined;
  }
  return {
    code: 'wording_obfuscated',
    weight: obfuscatedWords.length > minCount ? 2.25 : 1.25,
    title: 'Some words are disguised',
    detail:
      'Look-alike letters and numbers are used to slip past spam filters.',
    matchedSubstrings: obfuscatedWords.slice(0, 3),
  };
}
