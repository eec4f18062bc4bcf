import type {AppData} from '../appData';
import {countScamCheck} from '../plans/quotas';
import type {FixTask} from '../records';
import {
  MAX_EXCERPT_LENGTH,
  type ScamAnalysis,
  type ScamCheck,
  type ScamInputType,
  type ScamSignal,
} from './scamRecords';
import {parseScamRefId} from './scamTaskRules';

const MAX_EVIDENCE_COUNT = 8;
const MAX_EVIDENCE_LENGTH = 200;
const AUTHENTICATION_HEADER = /^Authentication-Results: .*\n/m;
const TRAILING_HIGH_SURROGATE = /[\ud800-\udbff]$/;

type CheckedMessage = {
  id: string;
  inputType: ScamInputType;
  maskedText: string;
};

/** The authentication header is left out, because it would crowd the body out of the excerpt. */
function createExcerpt(
  maskedText: string,
): Pick<ScamCheck, 'excerpt' | 'isExcerptTruncated'> {
  const text = maskedText.replace(AUTHENTICATION_HEADER, '');
  const isExcerptTruncated = text.length > MAX_EXCERPT_LENGTH;
  return {
    excerpt: isExcerptTruncated
      ? `${text.slice(0, MAX_EXCERPT_LENGTH - 1).replace(TRAILING_HIGH_SURROGATE, '')}…`
      : text,
    isExcerptTruncated,
  };
}

function limitEvidence(signal: ScamSignal): ScamSignal {
  return {
    ...signal,
    matchedSubstrings: signal.matchedSubstrings
      .slice(0, MAX_EVIDENCE_COUNT)
      .map(substring => substring.slice(0, MAX_EVIDENCE_LENGTH)),
  };
}

/** An inconclusive check is saved, but uses no quota. */
export function addScamCheck(
  draft: AppData,
  {id, inputType, maskedText}: CheckedMessage,
  analysis: ScamAnalysis,
  now: Date,
): void {
  draft.scamChecks[id] = {
    ...analysis,
    ...createExcerpt(maskedText),
    id,
    inputType,
    signals: analysis.signals.map(limitEvidence),
    createdAt: now.toISOString(),
  };
  if (analysis.isConclusive) {
    countScamCheck(draft, now);
  }
}

export function getTasksOfCheck(data: AppData, checkId: string): FixTask[] {
  return Object.values(data.tasks).filter(
    ({area, refId}) =>
      area === 'scam' && parseScamRefId(refId).checkId === checkId,
  );
}

export function deleteScamCheck(draft: AppData, checkId: string): void {
  for (const task of getTasksOfCheck(draft, checkId)) {
    delete draft.tasks[task.id];
  }
  delete draft.scamChecks[checkId];
}

export function getChecksNewestFirst(data: AppData): ScamCheck[] {
  return Object.values(data.scamChecks).sort((a, b) =>
    b.createdAt.localeCompare(a.createdAt),
  );
}
