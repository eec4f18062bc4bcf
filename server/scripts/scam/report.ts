import type {Verdict} from '../../src/scam/engine/scam-analysis.js';
import {AUTHORED_SOURCE_PREFIX, type Example, groupBy} from './datasets.js';

export interface Outcome extends Example {
  verdict: Verdict;
  isConclusive: boolean;
}

function formatShare(
  outcomes: Outcome[],
  isCounted: (outcome: Outcome) => boolean,
): string {
  return `${((100 * outcomes.filter(isCounted).length) / outcomes.length).toFixed(1)}%`;
}

function summarizeGroups(
  outcomes: Outcome[],
  getGroupName: (outcome: Outcome) => string,
): [string, object][] {
  return [
    ...groupBy(
      outcomes,
      outcome => `${outcome.label}: ${getGroupName(outcome)}`,
    ),
  ]
    .sort(([first], [second]) => first.localeCompare(second))
    .map(([name, group]) => [
      name,
      {
        count: group.length,
        flagged: formatShare(group, ({verdict}) => verdict !== 'safe'),
        'called scam': formatShare(group, ({verdict}) => verdict === 'scam'),
        inconclusive: formatShare(group, ({isConclusive}) => !isConclusive),
      },
    ]);
}

function printTable(title: string, outcomes: Outcome[]): void {
  if (outcomes.length === 0) {
    return;
  }
  const legitimate = outcomes.filter(({label}) => label === 'legitimate');
  console.log(`\n${title}`);
  console.table(
    Object.fromEntries([
      ...summarizeGroups(
        outcomes,
        ({source, channel}) => `${source} (${channel})`,
      ),
      ...summarizeGroups(legitimate, ({category}) =>
        category === 'personal' ? 'ALL PERSONAL' : 'ALL AUTOMATED',
      ),
      ...summarizeGroups(outcomes, () => 'ALL'),
    ]),
  );
}

/** Prints the measures per source. "Flagged" is scam or suspicious, and includes inconclusive text. */
export function printReport(outcomes: Outcome[]): void {
  const scored = outcomes.filter(({label}) => label !== 'spam');
  const isAuthored = ({source}: Outcome): boolean =>
    source.startsWith(AUTHORED_SOURCE_PREFIX);
  printTable(
    'Corpus messages',
    scored.filter(outcome => !isAuthored(outcome)),
  );
  printTable('Fictional, model-labelled messages', scored.filter(isAuthored));
}
