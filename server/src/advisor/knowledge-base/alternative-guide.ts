import {countWords, MAX_ANSWER_WORD_COUNT} from '../text/limit-words.js';
import type {ArticleMatch} from './article-index.js';

/** From this fraction of the best ranking score, the ranking does not separate the two articles. */
const MIN_RUNNER_UP_RATIO = 0.85;

/** Closes `answer` with the start of the second article when that matches almost as well and fits the word limit. */
export function appendAlternativeGuide(
  answer: string,
  [best, runnerUp]: readonly ArticleMatch[],
): string {
  if (
    !best ||
    !runnerUp ||
    runnerUp.rankingScore < best.rankingScore * MIN_RUNNER_UP_RATIO
  ) {
    return answer;
  }
  const {title, opening, steps} = runnerUp.article;
  const extendedAnswer = `${answer}\n\nOur guide "${title}" may also fit. ${opening} ${steps[0]}`;
  return countWords(extendedAnswer) <= MAX_ANSWER_WORD_COUNT
    ? extendedAnswer
    : answer;
}
