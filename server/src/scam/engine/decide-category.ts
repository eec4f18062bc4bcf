import {tokenizeProse} from './classifier/extract-features.js';
import {WORD_CLASSES_BY_STEM} from './classifier/word-classes.js';
import type {Message} from './message/parse-message.js';
import type {Category} from './scam-analysis.js';
import type {Finding} from './signals/finding.js';

/** Word classes that name a topic, in order of precedence. */
const CATEGORIES_BY_WORD_CLASS: [string, Category][] = [
  ['prize', 'prize_survey'],
  ['gift', 'prize_survey'],
  ['parcel', 'parcel'],
  ['investing', 'investment'],
  ['job', 'job_task'],
];

function findTopicCategory(
  {prose}: Message,
  risks: Finding[],
): Category | undefined {
  // "Gift" in a request for gift cards is the payment, not a prize.
  if (risks.some(({code}) => code === 'request_gift_card')) {
    return undefined;
  }
  const wordClasses = new Set(
    tokenizeProse(prose).map(({stem}) => WORD_CLASSES_BY_STEM.get(stem)),
  );
  return CATEGORIES_BY_WORD_CLASS.find(([wordClass]) =>
    wordClasses.has(wordClass),
  )?.[1];
}

/** The pretext decides the category; without one, the topic does, and then the impersonated brand. */
export function decideCategory(message: Message, risks: Finding[]): Category {
  const categorized = risks.filter(({category}) => category !== undefined);
  const pretext = categorized.find(({code}) => code.startsWith('pretext_'));
  const isBankImpersonation = categorized.some(
    ({category}) => category === 'bank_alert',
  );
  if (pretext?.code === 'pretext_account_problem' && isBankImpersonation) {
    return 'bank_alert';
  }
  return (
    pretext?.category ??
    findTopicCategory(message, risks) ??
    categorized[0]?.category ??
    'other'
  );
}
