import type {WordingModel} from './classifier/score-wording.js';
import {TRAINED_MODEL} from './classifier/trained-model.js';
import {decideCategory} from './decide-category.js';
import {decideVerdict} from './decide-verdict.js';
import {parseMessage} from './message/parse-message.js';
import type {ScamAnalysis, Signal} from './scam-analysis.js';
import {explainRisks, explainSafety, formatReason} from './explain-findings.js';
import {detectReassurances, detectRisks} from './signals/detect-signals.js';
import {detectLimitation} from './signals/limitations.js';
import {
  assessWording,
  type WordingAssessment,
} from './signals/wording-signals.js';

const UNREAD_WORDING: WordingAssessment = {weight: 0};

function createAnalysis(
  outcome: Omit<ScamAnalysis, 'signals' | 'reasons'>,
  signals: Signal[],
): ScamAnalysis {
  return {...outcome, signals, reasons: signals.map(formatReason)};
}

/** `analyzeMessage` with another classifier, for cross-validation. */
export function analyzeMessageWithModel(
  text: string,
  model: WordingModel,
): ScamAnalysis {
  const message = parseMessage(text);
  const limitation = detectLimitation(message, model);
  const risks = detectRisks(message);
  const reassurances = detectReassurances(message);
  const wording = limitation ? UNREAD_WORDING : assessWording(message, model);
  const verdict = decideVerdict({
    risks,
    reassurances,
    wordingWeight: wording.weight,
  });

  if (verdict !== 'safe') {
    const signals = explainRisks(
      wording.finding ? [...risks, wording.finding] : risks,
    );
    return createAnalysis(
      {
        verdict,
        category: decideCategory(message, risks),
        isConclusive: !limitation || verdict === 'scam',
      },
      limitation ? [...signals, limitation] : signals,
    );
  }
  if (limitation) {
    // A client that reads only `verdict` must not show unread text as safe.
    return createAnalysis(
      {verdict: 'suspicious', category: 'none', isConclusive: false},
      [limitation, ...explainRisks(risks)],
    );
  }
  return createAnalysis(
    {verdict, category: 'none', isConclusive: true},
    explainSafety(reassurances, risks),
  );
}

/** Judges a text message or a decoded email. Pure, synchronous and linear in the length of `text`. */
export function analyzeMessage(text: string): ScamAnalysis {
  return analyzeMessageWithModel(text, TRAINED_MODEL);
}
