import {
  getFeatureValue,
  type LinearModel,
} from '../../src/advisor/screening/linear-model.js';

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

interface Parameter {
  value: number;
  gradient: number;
  squaredGradientSum: number;
}

function createParameter(): Parameter {
  return {value: 0, gradient: 0, squaredGradientSum: 0};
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

function applyGradient(parameter: Parameter): void {
  parameter.squaredGradientSum += parameter.gradient ** 2;
  parameter.value -=
    (LEARNING_RATE * parameter.gradient) /
    Math.sqrt(parameter.squaredGradientSum + INITIAL_SQUARED_GRADIENT_SUM);
  parameter.gradient = 0;
}

function roundWeight(weight: number): number {
  return Math.round(weight * 100) / 100;
}

/** Fits by full-batch AdaGrad. Nothing is random, so equal `examples` give equal weights. */
export function trainLinearModel(
  examples: readonly TrainingRow[],
): LinearModel {
  const bias = createParameter();
  const parametersByFeature = new Map(
    selectFeatures(examples).map(feature => [feature, createParameter()]),
  );
  const rows = examples.map(({isPositive, features}) => ({
    isPositive,
    featureValue: getFeatureValue(features.length),
    parameters: features.flatMap(name => parametersByFeature.get(name) ?? []),
  }));

  for (let epoch = 0; epoch < EPOCH_COUNT; epoch++) {
    for (const {isPositive, featureValue, parameters} of rows) {
      const weightSum = parameters.reduce((sum, {value}) => sum + value, 0);
      const probability =
        1 / (1 + Math.exp(-bias.value - featureValue * weightSum));
      const error = isPositive
        ? POSITIVE_EXAMPLE_WEIGHT * (probability - 1)
        : probability;
      bias.gradient += error;
      for (const parameter of parameters) {
        parameter.gradient += error * featureValue;
      }
    }
    [bias, ...parametersByFeature.values()].forEach(applyGradient);
  }
  return {
    bias: roundWeight(bias.value),
    weights: new Map(
      [...parametersByFeature].map(([feature, {value}]) => [
        feature,
        roundWeight(value),
      ]),
    ),
  };
}
