import {
  extractFeatures,
  getFeatureValue,
} from '../../src/scam/engine/classifier/extract-features.js';
import type {WordingModel} from '../../src/scam/engine/classifier/score-wording.js';
import {parseMessage} from '../../src/scam/engine/message/parse-message.js';
import {
  fitLogisticRegression,
  type Parameter,
} from '../fit-logistic-regression.js';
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

function applyMomentum(
  parameter: Parameter,
  learningRate: number,
  penalty: number,
): void {
  parameter.optimizerState =
    MOMENTUM * parameter.optimizerState -
    learningRate * (parameter.gradient + penalty * parameter.value);
  parameter.value += parameter.optimizerState;
}

export function trainModel(rows: TrainingRow[]): WordingModel {
  const samples = weighRows(rows).map(({row: {label, features}, weight}) => ({
    isPositive: label === 'scam',
    weight,
    features,
    featureValue: getFeatureValue(features.length),
  }));
  return fitLogisticRegression(samples, selectVocabulary(rows), {
    iterationCount: ITERATION_COUNT,
    updateBias: bias => applyMomentum(bias, 1, 0),
    updateWeight: weight => applyMomentum(weight, LEARNING_RATE, L2_PENALTY),
  });
}
