import type {ScamAnalysis} from '../../scam/engine/scam-analysis.js';

const MAX_REASON_COUNT = 3;

/** The opening of an answer about a pasted item. */
export function explainAnalysis({
  verdict,
  isConclusive,
  reasons,
}: ScamAnalysis): string {
  const explanation = reasons.slice(0, MAX_REASON_COUNT).join(' ');
  if (verdict === 'scam') {
    return `This message looks like a scam. ${explanation}`;
  }
  if (!isConclusive) {
    return `We couldn't fully check this message, so treat it with care. ${explanation}`;
  }
  return verdict === 'suspicious'
    ? `This message looks suspicious. ${explanation}`
    : `${explanation} We can't verify who sent it.`;
}
