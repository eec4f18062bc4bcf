import {parseArgs} from 'node:util';
import {analyzeMessage} from '../../src/scam/engine/analyze-message.js';
import {crossValidateBySource} from './cross-validate.js';
import {type Example, readAuthoredExamples, readJsonLines} from './datasets.js';
import {type Outcome, printReport} from './report.js';

const USAGE =
  'Usage: npm run scam:evaluate -- [--leave-one-source-out] [--examples] [FILE.jsonl... | -]';

function judgeExample(example: Example): Outcome {
  const {verdict, isConclusive} = analyzeMessage(example.text);
  return {...example, verdict, isConclusive};
}

const {values: options, positionals: paths} = parseArgs({
  allowPositionals: true,
  options: {
    'leave-one-source-out': {type: 'boolean'},
    examples: {type: 'boolean'},
  },
});
const examples = [
  ...paths.flatMap(readJsonLines),
  ...(options.examples ? readAuthoredExamples() : []),
];
if (examples.length === 0) {
  console.error(USAGE);
  process.exit(2);
}

printReport(
  options['leave-one-source-out']
    ? crossValidateBySource(examples)
    : examples.map(judgeExample),
);
