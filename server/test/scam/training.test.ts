import {expect, it} from 'vitest';
import type {Example} from '../../scripts/scam/datasets.js';
import {
  createTrainingRows,
  trainModel,
} from '../../scripts/scam/train-model.js';
import {extractFeatures} from '../../src/scam/engine/classifier/extract-features.js';
import {parseMessage} from '../../src/scam/engine/message/parse-message.js';

const EXAMPLES = ['first', 'second', 'third', 'fourth'].flatMap(
  (source): Example[] => [
    {source, channel: 'sms', label: 'scam', text: 'claim the jackpot'},
    {source, channel: 'sms', label: 'legitimate', text: 'water the garden'},
    {source: 'first', channel: 'sms', label: 'legitimate', text: 'boilerplate'},
  ],
);

function getFeatureNames(text: string): string[] {
  return [...extractFeatures(parseMessage(text).prose).keys()];
}

it('gives scam words positive weights and legitimate words negative ones', () => {
  const {weights} = trainModel(createTrainingRows(EXAMPLES));
  expect(weights.get('jackpot')).toBeGreaterThan(0);
  expect(weights.get('garden')).toBeLessThan(0);
});

it('leaves out a word that only one source uses', () => {
  const {weights} = trainModel(createTrainingRows(EXAMPLES));
  expect(
    [...weights.keys()].filter(feature => feature.startsWith('boilerpl')),
  ).toEqual([]);
});

it('trains the same model from the same examples', () => {
  expect(trainModel(createTrainingRows(EXAMPLES))).toEqual(
    trainModel(createTrainingRows(EXAMPLES)),
  );
});

it('hides links, brands and numbers from the classifier', () => {
  expect(
    getFeatureNames('Your Netflix code is 482913 https://boxes.example/a'),
  ).toEqual(getFeatureNames('Your Wells Fargo code is ••••••'));
});
