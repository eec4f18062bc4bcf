import {
  extractFeatures,
  getFeatureValue,
} from '../../src/scam/engine/classifier/extract-features.js';
import type {WordingModel} from '../../src/scam/engine/classifier/score-wording.js';
import {parseMessage} from '../../src/scam/engine/message/parse-message.js';
import {AUTHORED_SOURCE_PREFIX, type Example, groupBy} from './datasets.js';

const ITERATION_COUNT = 120;
const LEARNING_RATE = 50;
const MOMENTUM = 0.9;
const L2_PENALTY = 2e-5;
/** A feature of one source only is more likely that source's boilerplate than a sign of intent. */
const MIN_SOURCE_COUNT = 2;
const MIN_MESSAGE_COUNT = 4;
/** The authored examples are the only modern US messages. */
const AUTHORED_WEIGHT = 2;

export interface TrainingRow extends Example {
  features: string[];
}

interface Parameter {
  value: number;
  gradient: number;
  velocity: number;
}

/** Drops `spam`, which is neither class, and extracts features. */
export function createTrainingRows(examples: Example[]): TrainingRow[] {
  return examples
    .filter(({label}) => label !== 'spam')
    .map(example => ({
      ...example,
      features: [...extractFeatures(parseMessage(example.text).prose).keys()],
    }));
}

function selectVocabulary(rows: TrainingRow[]): string[] {
  const usageByFeature = new Map<
    string,
    {messageCount: number; sources: Set<string>}
  >();
  for (const {features, source} of rows) {
    for (const feature of features) {
      const usage = usageByFeature.get(feature) ?? {
        messageCount: 0,
        sources: new Set(),
      };
      usage.messageCount++;
      usage.sources.add(source);
      usageByFeature.set(feature, usage);
    }
  }
  return [...usageByFeature]
    .filter(
      ([, {messageCount, sources}]) =>
        messageCount >= MIN_MESSAGE_COUNT && sources.size >= MIN_SOURCE_COUNT,
    )
    .map(([feature]) => feature)
    .sort();
}

function getWeightGroup({source, channel}: TrainingRow): string {
  return `${source} ${channel}`;
}

/** A source counts by the square root of its size, and each class sums to one half. */
function weighRows(rows: TrainingRow[]): {row: TrainingRow; weight: number}[] {
  return [...groupBy(rows, ({label}) => label).values()].flatMap(classRows => {
    const weighted = [...groupBy(classRows, getWeightGroup).values()].flatMap(
      group =>
        group.map(row => ({
          row,
          weight:
            (row.source.startsWith(AUTHORED_SOURCE_PREFIX)
              ? AUTHORED_WEIGHT
              : 1) / Math.sqrt(group.length),
        })),
    );
    const classWeight = weighted.reduce((sum, {weight}) => sum + weight, 0);
    return weighted.map(({row, weight}) => ({
      row,
      weight: weight / classWeight / 2,
    }));
  });
}

function createParameter(): Parameter {
  return {value: 0, gradient: 0, velocity: 0};
}

function updateParameter(
  parameter: Parameter,
  learningRate: number,
  penalty: number,
): void {
  parameter.velocity =
    MOMENTUM * parameter.velocity -
    learningRate * (parameter.gradient + penalty * parameter.value);
  parameter.value += parameter.velocity;
  parameter.gradient = 0;
}

function roundWeight(weight: number): number {
  return Math.round(weight * 100) / 100;
}

/** Fits logistic regression by full-batch gradient descent. Nothing is random, so equal rows give equal weights. */
export function trainModel(rows: TrainingRow[]): WordingModel {
  const bias = createParameter();
  const parametersByFeature = new Map(
    selectVocabulary(rows).map(feature => [feature, createParameter()]),
  );
  const samples = weighRows(rows).map(({row, weight}) => ({
    weight,
    target: row.label === 'scam' ? 1 : 0,
    featureValue: getFeatureValue(row.features.length),
    parameters: row.features.flatMap(
      feature => parametersByFeature.get(feature) ?? [],
    ),
  }));

  for (let iteration = 0; iteration < ITERATION_COUNT; iteration++) {
    for (const {weight, target, featureValue, parameters} of samples) {
      const logOdds =
        bias.value +
        featureValue * parameters.reduce((sum, {value}) => sum + value, 0);
      const error = weight * (1 / (1 + Math.exp(-logOdds)) - target);
      bias.gradient += error;
      for (const parameter of parameters) {
        parameter.gradient += error * featureValue;
      }
    }
    updateParameter(bias, 1, 0);
    for (const parameter of parametersByFeature.values()) {
      updateParameter(parameter, LEARNING_RATE, L2_PENALTY);
    }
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
