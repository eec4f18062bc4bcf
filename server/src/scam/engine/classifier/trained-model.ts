import type {WordingModel} from './score-wording.js';
import trainedParameters from './weights.generated.json' with {type: 'json'};

/** Written by `npm run scam:train`. The JSON import makes the compiler copy the file into `dist/`. */
export const TRAINED_MODEL: WordingModel = {
  bias: trainedParameters.bias,
  weights: new Map(Object.entries<number>(trainedParameters.weights)),
};
