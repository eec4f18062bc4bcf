import {writeFileSync} from 'node:fs';
import {readAuthoredExamples, readJsonLines} from './datasets.js';
import {createTrainingRows, trainModel} from './train-model.js';

const WEIGHTS_FILE = new URL(
  '../../src/scam/engine/classifier/weights.generated.json',
  import.meta.url,
);
const CREDIT =
  'Trained on the corpora credited in docs/scam-engine.md. Keep that credit with any copy.';

const paths = process.argv.slice(2);
if (paths.length === 0) {
  console.error('Usage: npm run scam:train -- TRAIN.jsonl...');
  process.exit(2);
}

const rows = createTrainingRows([
  ...paths.flatMap(readJsonLines),
  ...readAuthoredExamples(),
]);
const {bias, weights} = trainModel(rows);
writeFileSync(
  WEIGHTS_FILE,
  `${JSON.stringify({credit: CREDIT, bias, weights: Object.fromEntries(weights)})}\n`,
);
console.log(`Trained ${weights.size} weights on ${rows.length} messages.`);
