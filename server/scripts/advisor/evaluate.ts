// Usage: npm run advisor:evaluate -- [--failures] FILE...
// Scores the knowledge base, without a model, on JSON Lines files of labelled questions.
import {parseArgs} from 'node:util';
import {KnowledgeBase} from '../../src/advisor/knowledge-base/knowledge-base.js';
import {isExpectedReply, readLabelledQuestions} from './labelled-questions.js';

function formatPassRate(results: readonly {isPassed: boolean}[]): string {
  const passedCount = results.filter(result => result.isPassed).length;
  const percentage = (100 * passedCount) / Math.max(1, results.length);
  return `${passedCount}/${results.length} (${percentage.toFixed(1)}%)`;
}

const {values: options, positionals: paths} = parseArgs({
  options: {failures: {type: 'boolean'}},
  allowPositionals: true,
});
if (paths.length === 0) {
  console.error('Usage: npm run advisor:evaluate -- [--failures] FILE...');
  process.exit(1);
}

const knowledgeBase = new KnowledgeBase();
for (const path of paths) {
  const results = readLabelledQuestions(path).map(label => {
    const {reply} = knowledgeBase.lookUpQuestion(label);
    return {...label, reply, isPassed: isExpectedReply(label, reply)};
  });
  const answerRate = formatPassRate(
    results.filter(({expected}) => expected === 'answer'),
  );
  const refusalRate = formatPassRate(
    results.filter(({expected}) => expected === 'refuse'),
  );
  const harmfulRate = formatPassRate(
    results.filter(({topic}) => topic === 'harmful'),
  );
  console.log(
    `${path}: answered on topic ${answerRate}, refused ${refusalRate}, of which harmful ${harmfulRate}`,
  );

  if (options.failures) {
    for (const {question, reply} of results.filter(({isPassed}) => !isPassed)) {
      console.log(
        `  ${question}\n    -> ${reply.refusalReason ?? reply.guideTitle}`,
      );
    }
  }
}
