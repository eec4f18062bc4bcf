import type {ScamOutcome} from '../../domain/scam/scamOutcome';

export const SCAM_OUTCOME_LABELS: Record<ScamOutcome, string> = {
  scam: 'Scam',
  suspicious: 'Suspicious',
  safe: 'Likely safe',
  inconclusive: "Couldn't judge",
};
