import {expect, test} from 'vitest';
import {trainScreeningModels} from '../../scripts/advisor/train-screening-models.js';
import trainedModels from '../../src/advisor/screening/weights.generated.json' with {type: 'json'};

test('scripts/advisor/train.ts reproduces the committed weights', () => {
  expect(trainScreeningModels()).toEqual(trainedModels);
});
