// Usage: npm run advisor:train
// Retrains the two screening models. Run it after editing an article or an example.
import {writeFileSync} from 'node:fs';
import {trainScreeningModels} from './train-screening-models.js';

const WEIGHTS_FILE = new URL(
  '../../src/advisor/screening/weights.generated.json',
  import.meta.url,
);

writeFileSync(WEIGHTS_FILE, `${JSON.stringify(trainScreeningModels())}\n`);
