import type {Category, SignalCode} from '../scam-analysis.js';

/** A detected signal with the values that scoring needs and clients do not see. */
export interface Finding {
  code: SignalCode;
  title: string;
  detail: string;
  matchedSubstrings: string[];
  /** Positive for a risk, negative for a reassurance. See `decide-verdict.ts` for the thresholds. */
  weight: number;
  category?: Category;
  /** A reason to act that a scam would use as bait. It makes an unverified link a risk. */
  isLure?: boolean;
  /** No real sender writes this, so an official link or sender does not offset it. */
  overridesReassurance?: boolean;
}

export function sumWeights(findings: Finding[]): number {
  return findings.reduce((sum, {weight}) => sum + weight, 0);
}
