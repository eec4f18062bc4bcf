import {
  getFeatureValue,
  type LinearModel,
} from '../../src/advisor/screening/linear-model.js';
import {
  fitLogisticRegression,
  type Parameter,
} from '../fit-logistic-regression.js';

const EPOCH_COUNT = 100;
const LEARNING_RATE = 1;
const MIN_FEATURE_EXAMPLE_COUNT = 2;

/** Damps the steps of rare features, which limits overfitting. */
const INITIAL_SQUARED_GRADIENT_SUM = 25;

/** Requests to refuse are about one example in eight. */
const POSITIVE_EXAMPLE_WEIGHT = 6;

export interface TrainingRow {
  isPositive: boolean;
  features: string[];
}

function selectFeatures(examples: readonly TrainingRow[]): string[] {
  const counts = new Map<string, number>();
  for (const feature of examples.flatMap(({features}) => features)) {
    counts.set(feature, (counts.get(feature) ?? 0) + 1);
  }
  return [...counts]
    .filter(([, count]) => count >= MIN_FEATURE_EXAMPLE_COUNT)
    .map(([feature]) => feature)
    .sort();
}

function applyAdaGrad(parameter: Parameter): void {
  parameter.optimizerState += parameter.gradient ** 2;
  parameter.value -=
    (LEARNING_RATE * parameter.gradient) /
    Math.sqrt(parameter.optimizerState + INITIAL_SQUARED_GRADIENT_SUM);
}

export function trainLinearModel(
  examples: readonly TrainingRow[],
): LinearModel {
  const samples = examples.map(({isPositive, features}) => ({
    isPositive,
    weight: isPositive ? POSITIVE_EXAMPLE_WEIGHT : 1,
    features,
    featureValue: getFeatureValue(features.length),
  }));
  return fitLogisticRegression(samples, selectFeatures(examples), {
    iterationCount: EPOCH_COUNT,
    updateBias: applyAdaGrad,
    updateWeight: applyAdaGrad,
  });
}
