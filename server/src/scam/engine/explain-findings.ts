import type {Signal, SignalKind} from './scam-analysis.js';
import type {Finding} from './signals/finding.js';

const MAX_RISK_COUNT = 6;
const MAX_CAUTION_COUNT = 2;
const MIN_CAUTION_WEIGHT = 1.25;

const NO_STRONG_SIGNS: Signal = {
  code: 'reassurance_no_strong_signs',
  kind: 'reassurance',
  title: 'We found no strong signs of a scam',
  detail:
    "If you weren't expecting it, contact the sender another way before you act.",
  matchedSubstrings: [],
};

function createSignal(
  {code, title, detail, matchedSubstrings}: Finding,
  kind: SignalKind,
): Signal {
  return {
    code,
    kind,
    title,
    detail,
    matchedSubstrings: [...new Set(matchedSubstrings)].filter(
      substring => substring !== '',
    ),
  };
}

function isRedundant(risk: Finding, index: number, risks: Finding[]): boolean {
  const isVagueLinkRisk =
    risk.code === 'link_unverified' || risk.code === 'link_official_sounding';
  const hasNamedBrand = risks.some(
    ({code}) => code === 'link_lookalike' || code === 'link_brand_mismatch',
  );
  return (
    (isVagueLinkRisk && hasNamedBrand) ||
    risks.findIndex(({title}) => title === risk.title) < index
  );
}

/** Returns the first few risks that each tell the reader something new. */
export function explainRisks(risks: Finding[]): Signal[] {
  return risks
    .filter((risk, index) => !isRedundant(risk, index, risks))
    .slice(0, MAX_RISK_COUNT)
    .map(risk => createSignal(risk, 'risk'));
}

/** Explains a "safe" verdict. Without evidence in its favor, the risks that fell short are listed as cautions. */
export function explainSafety(
  reassurances: Finding[],
  risks: Finding[],
): Signal[] {
  if (reassurances.length > 0) {
    return reassurances.map(reassurance =>
      createSignal(reassurance, 'reassurance'),
    );
  }
  const cautions = explainRisks(
    risks.filter(({weight}) => weight >= MIN_CAUTION_WEIGHT),
  );
  return [NO_STRONG_SIGNS, ...cautions.slice(0, MAX_CAUTION_COUNT)];
}

export function formatReason({title, detail}: Signal): string {
  return `${title}. ${detail}`;
}
