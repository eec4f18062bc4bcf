import {
  getScamGuide,
  SCAM_GUIDES,
  type ScamGuide,
} from '../../content/scam/scamGuides';
import type {ScamAnalysis} from './scamRecords';

export type ScamOutcome = ScamAnalysis['verdict'] | 'inconclusive';

/** Screens show this, never `verdict`, so text that was not judged cannot read as safe. */
export function getScamOutcome({
  verdict,
  isConclusive,
}: ScamAnalysis): ScamOutcome {
  return isConclusive ? verdict : 'inconclusive';
}

/** Only a safe outcome gets the `none` guide. */
export function getOutcomeGuide(analysis: ScamAnalysis): ScamGuide {
  if (getScamOutcome(analysis) === 'safe') {
    return SCAM_GUIDES.none;
  }
  return analysis.category === 'none'
    ? SCAM_GUIDES.other
    : getScamGuide(analysis.category);
}
