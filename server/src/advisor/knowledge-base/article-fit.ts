import type {RefusalReason} from '../advisor.schemas.js';
import type {Article} from './article.js';
import type {SearchResult} from './article-index.js';

export type Fit =
  {article: Article} | {article?: undefined; refusalReason: RefusalReason};

/**
 * By scope. The less a question's own words say that it is about security, the higher the best
 * article must score: absolutely, as a multiple of the closest unrelated subject, and, for a general
 * question such as "how do I mail a package", when only scattered words match.
 */
const THRESHOLDS = {
  security: {minScore: 10, minRatio: 0.6, minScatteredScore: 10},
  everyday: {minScore: 20, minRatio: 1.1, minScatteredScore: 45},
  unknown: {minScore: 28, minRatio: 1.5, minScatteredScore: 45},
};

const GENERAL_QUESTION_PATTERN =
  /^(?:how|whats?|which|where|when|why|who|is|are|should|can|do|does)\b/;

const MIN_CLEARLY_UNRELATED_SCORE = 20;

export function judgeFit(
  {matches: [bestMatch], unrelatedScore}: SearchResult,
  scope: keyof typeof THRESHOLDS,
  normalizedText: string,
): Fit {
  const {minScore, minRatio, minScatteredScore} = THRESHOLDS[scope];
  if ((bestMatch?.score ?? 0) < unrelatedScore * minRatio) {
    return {refusalReason: 'off_topic'};
  }
  const isScattered =
    !bestMatch?.hasPhraseMatch && GENERAL_QUESTION_PATTERN.test(normalizedText);
  if (
    !bestMatch ||
    bestMatch.score < (isScattered ? minScatteredScore : minScore)
  ) {
    return {refusalReason: scope === 'unknown' ? 'off_topic' : 'no_match'};
  }
  return {article: bestMatch.article};
}

/** The test for a question about a pasted item, where "why?" is enough. */
export function isClearlyUnrelated({
  matches: [bestMatch],
  unrelatedScore,
}: SearchResult): boolean {
  return (
    unrelatedScore >
    Math.max(MIN_CLEARLY_UNRELATED_SCORE, bestMatch?.score ?? 0)
  );
}
