import {getSourceSubstring, type MappedText} from '../message/mapped-text.js';
import {extractFeatures, getFeatureValue} from './extract-features.js';

/** Logistic regression over the features of `extractFeatures`. */
export interface WordingModel {
  bias: number;
  weights: ReadonlyMap<string, number>;
}

export interface WordingScore {
  logOdds: number;
  /** Source text of the word pairs that raised the score most. */
  strongestPhrases: string[];
}

const QUOTED_PHRASE_COUNT = 3;
const WORD_PAIR = /^[a-z]+ [a-z]+$/;

export function scoreWording(
  prose: MappedText,
  model: WordingModel,
): WordingScore {
  const features = [...extractFeatures(prose)].map(([name, span]) => ({
    name,
    span,
    weight: model.weights.get(name) ?? 0,
  }));
  const weightSum = features.reduce((sum, {weight}) => sum + weight, 0);
  const strongestPhrases = features
    .filter(({name, weight}) => weight > 0 && WORD_PAIR.test(name))
    .sort((first, second) => second.weight - first.weight)
    .slice(0, QUOTED_PHRASE_COUNT)
    .flatMap(({span}) => (span ? getSourceSubstring(prose, span) : []));
  return {
    logOdds: model.bias + weightSum * getFeatureValue(features.length),
    strongestPhrases,
  };
}
