import {BUREAUS, type Bureau} from '../../../core/records';
import type {AreaRules} from '../tasks/areaRules';
import {hasFreeze, markFrozen, markNotFrozen} from './freezeChanges';
import {createFreezeTaskContent} from './freezeTask';

function isBureau(refId: string): refId is Bureau {
  return BUREAUS.some(bureau => bureau === refId);
}

export const FREEZE_TASK_RULES: AreaRules = {
  getContent: (_data, refId) =>
    isBureau(refId) ? createFreezeTaskContent(refId) : undefined,
  isRecordDone: (data, refId) => isBureau(refId) && hasFreeze(data, refId),
  writeRecord(draft, refId, isDone, now) {
    if (!isBureau(refId)) {
      return;
    }
    if (isDone) {
      markFrozen(draft, refId, now);
    } else {
      markNotFrozen(draft, refId, now);
    }
  },
};
