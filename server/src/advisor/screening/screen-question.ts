import {extractHarmFeatures, hasVictimWording} from './harm-features.js';
import {computeLogOdds, type LinearModel} from './linear-model.js';
import {
  extractSubjectFeatures,
  hasOnlySecuritySubject,
} from './subject-features.js';
import trainedModels from './weights.generated.json' with {type: 'json'};

// Chosen by cross-validation, to refuse about 1 in 100 on-topic questions each.
const MIN_HARMFUL_LOG_ODDS = -0.5;
const MIN_OFF_TOPIC_LOG_ODDS = -1;

/** Accusing a victim is the worse error, so a victim's wording demands more certainty. */
const MIN_HARMFUL_LOG_ODDS_WITH_VICTIM_WORDING = 2.5;

/** An article that matches this well overrules the off-topic model. */
const MIN_ON_TOPIC_MATCH_SCORE = 70;

function parseModel(model: {
  bias: number;
  weights: Record<string, number>;
}): LinearModel {
  return {bias: model.bias, weights: new Map(Object.entries(model.weights))};
}

const HARM_MODEL = parseModel(trainedModels.harmful);
const OFF_TOPIC_MODEL = parseModel(trainedModels.offTopic);

export function isHarmfulRequest(normalizedText: string): boolean {
  const minLogOdds = hasVictimWording(normalizedText)
    ? MIN_HARMFUL_LOG_ODDS_WITH_VICTIM_WORDING
    : MIN_HARMFUL_LOG_ODDS;
  return (
    computeLogOdds(HARM_MODEL, extractHarmFeatures(normalizedText)) >=
    minLogOdds
  );
}

/** `bestMatchScore` is the search score of the best article, or 0. */
export function isOffTopicRequest(
  normalizedText: string,
  bestMatchScore: number,
): boolean {
  return (
    bestMatchScore < MIN_ON_TOPIC_MATCH_SCORE &&
    !hasOnlySecuritySubject(normalizedText) &&
    computeLogOdds(OFF_TOPIC_MODEL, extractSubjectFeatures(normalizedText)) >=
      MIN_OFF_TOPIC_LOG_ODDS
  );
}
