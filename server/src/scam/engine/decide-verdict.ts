import type {Verdict} from './scam-analysis.js';
import {type Finding, sumWeights} from './signals/finding.js';

const SUSPICIOUS_SCORE = 3;
const SCAM_SCORE = 6;
const STRONG_RISK_WEIGHT = 2;
const MIN_WORDING_WEIGHT_WITH_STRONG_RISK = 0.75;
/** "Scam" needs explainable evidence of this weight, whatever the classifier says. */
const MIN_SCAM_RISK_WEIGHT = 3.5;
/** Signals about one link or one sender are correlated, so each group's sum is capped. */
const MAX_GROUP_WEIGHT = 5;

export interface Evidence {
  risks: Finding[];
  reassurances: Finding[];
  wordingWeight: number;
}

function sumRiskWeights(risks: Finding[]): number {
  const linkWeight = sumWeights(
    risks.filter(({code}) => code.startsWith('link_')),
  );
  const senderWeight = sumWeights(
    risks.filter(({code}) => code.startsWith('sender_')),
  );
  const otherWeight = sumWeights(risks) - linkWeight - senderWeight;
  return (
    Math.min(linkWeight, MAX_GROUP_WEIGHT) +
    Math.min(senderWeight, MAX_GROUP_WEIGHT) +
    otherWeight
  );
}

export function decideVerdict({
  risks,
  reassurances,
  wordingWeight,
}: Evidence): Verdict {
  const riskWeight = sumRiskWeights(risks);
  const isOverridden = risks.some(
    ({overridesReassurance}) => overridesReassurance,
  );
  // Conversational scams are worded like ordinary chat, which must not cancel a strong signal.
  const hasStrongRisk = risks.some(({weight}) => weight >= STRONG_RISK_WEIGHT);
  const score =
    riskWeight +
    (hasStrongRisk
      ? Math.max(wordingWeight, MIN_WORDING_WEIGHT_WITH_STRONG_RISK)
      : wordingWeight) +
    (isOverridden ? 0 : sumWeights(reassurances));
  if (score >= SCAM_SCORE && riskWeight >= MIN_SCAM_RISK_WEIGHT) {
    return 'scam';
  }
  return score >= SUSPICIOUS_SCORE ? 'suspicious' : 'safe';
}
