import type {Bureau} from '../../../core/records';
import {BUREAU_GUIDES, FREEZE_PREPARATION} from '../../content/bureaus';
import type {TaskContent, TaskRef} from '../tasks/taskRecord';

export function getFreezeTaskRef(bureau: Bureau): TaskRef {
  return {area: 'freeze', refId: bureau};
}

export function createFreezeTaskContent(bureau: Bureau): TaskContent {
  const {name, minutes, freezeSteps} = BUREAU_GUIDES[bureau];
  return {
    title: `Freeze your credit at ${name}`,
    summary: `A freeze is free and makes it much harder to borrow in your name. Only ${name} can place it; finishing this fix records that you did. ${FREEZE_PREPARATION}`,
    minutes,
    priority: 'routine',
    steps: [...freezeSteps],
  };
}
