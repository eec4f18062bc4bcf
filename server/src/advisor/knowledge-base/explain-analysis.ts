import type {Category, ScamAnalysis} from '../../scam/engine/scam-analysis.js';

const MAX_REASON_COUNT = 3;

export const ARTICLE_ID_BY_CATEGORY: Record<Category, string> = {
  parcel: 'scam-delivery-or-toll',
  toll: 'scam-delivery-or-toll',
  bank_alert: 'scam-bank-impersonation',
  account_suspension: 'scam-warning-signs',
  tax_benefits: 'scam-government-impersonation',
  prize_survey: 'scam-prize',
  job_task: 'scam-job',
  wrong_number_romance: 'scam-wrong-number',
  family_emergency: 'scam-family-emergency',
  investment: 'scam-investment',
  invoice_callback: 'scam-fake-invoice',
  tech_support: 'scam-virus-popup',
  sextortion: 'scam-bluff-blackmail-email',
  advance_fee: 'scam-prize',
  other: 'scam-warning-signs',
  none: 'scam-verifying-a-message',
};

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
