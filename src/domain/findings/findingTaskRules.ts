import type {AppData} from '../appData';
import type {AreaRules} from '../tasks/areaRules';
import {setTaskCompletion} from '../tasks/taskRecord';
import {getEditTimestamp} from './editTimestamp';
import {createFindingTaskContent, getFindingTaskRef} from './findingFix';
import {getAccountFindings} from './reuseGroups';

/** One new password fixes both findings of an account, so they change together. */
function setAccountFixed(
  draft: AppData,
  findingId: string,
  fixed: boolean,
  now: Date,
): void {
  const selectedFinding = draft.findings[findingId];
  if (!selectedFinding) {
    return;
  }
  for (const finding of getAccountFindings(draft.findings, selectedFinding)) {
    const updatedAt = getEditTimestamp(draft, now, finding.updatedAt);
    draft.findings[finding.id] = {...finding, fixed, updatedAt};
    setTaskCompletion(draft, getFindingTaskRef(finding.id), fixed, now);
  }
}

export const FINDING_TASK_RULES: AreaRules = {
  getContent(data, refId) {
    const finding = data.findings[refId];
    return finding && createFindingTaskContent(data, finding);
  },
  isRecordDone: (data, refId) => data.findings[refId]?.fixed ?? false,
  writeRecord: setAccountFixed,
};
