import type {ScamAnalysis} from '../../scam/engine/scam-analysis.js';

const MAX_REASON_COUNT = 3;

function describeVerdict({verdict, isConclusive}: ScamAnalysis): string {
  if (verdict === 'scam') {
    return 'This message looks like a scam.';
  }
  if (!isConclusive) {
    return "We couldn't fully check this message, so treat it with care.";
  }
  return verdict === 'suspicious'
    ? 'This message looks suspicious.'
    : "We found no strong signs of a scam in this message, but we can't verify who sent it.";
}

/** The opening of an answer about a pasted item. */
export function explainAnalysis(analysis: ScamAnalysis): string {
  return [
    describeVerdict(analysis),
    ...analysis.reasons.slice(0, MAX_REASON_COUNT),
  ].join(' ');
}
