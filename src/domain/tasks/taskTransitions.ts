import type {TaskArea} from '../../../core/records';
import type {AppData} from '../appData';
import {BROKER_TASK_RULES} from '../brokers/brokerTaskRules';
import {EMAIL_TASK_RULES} from '../email/emailTaskRules';
import {getEditTimestamp} from '../findings/editTimestamp';
import {FINDING_TASK_RULES} from '../findings/findingTaskRules';
import {FREEZE_TASK_RULES} from '../freezes/freezeTaskRules';
import type {FixTask} from '../records';
import {SCAM_TASK_RULES} from '../scam/scamTaskRules';
import {SIGN_IN_TASK_RULES} from '../sign-in/signInTaskRules';
import {SITE_TASK_RULES} from '../sites/siteTaskRules';
import type {AreaRules} from './areaRules';
import {
  addTask,
  findTask,
  getUnfinishedState,
  setTaskCompletion,
  type TaskContent,
  type TaskRef,
} from './taskRecord';

const RULES_BY_AREA: Record<TaskArea, AreaRules> = {
  broker: BROKER_TASK_RULES,
  email: EMAIL_TASK_RULES,
  freeze: FREEZE_TASK_RULES,
  mfa: SIGN_IN_TASK_RULES,
  password: FINDING_TASK_RULES,
  scam: SCAM_TASK_RULES,
  site: SITE_TASK_RULES,
};

/** Returns the stored task, or what `startTask` would store. */
export function getTaskContent(
  data: AppData,
  ref: TaskRef,
): TaskContent | undefined {
  return (
    findTask(data, ref) ?? RULES_BY_AREA[ref.area].getContent(data, ref.refId)
  );
}

/** Creates the task for `ref` unless it exists or its record is gone. */
export function startTask(draft: AppData, ref: TaskRef, now: Date): void {
  const rules = RULES_BY_AREA[ref.area];
  const content = findTask(draft, ref)
    ? undefined
    : rules.getContent(draft, ref.refId);
  if (!content) {
    return;
  }
  addTask(draft, ref, content, now);
  if (rules.isRecordDone?.(draft, ref.refId)) {
    setTaskCompletion(draft, ref, true, now);
  }
}

/** An `mfa` task is finished by `setSignInMethod`, because it needs the user's answer. */
export function requiresSignInMethod(task: FixTask): boolean {
  return task.area === 'mfa';
}

/** Finishes or reopens a task together with its record. */
export function setTaskDone(
  draft: AppData,
  taskId: string,
  isDone: boolean,
  now: Date,
): void {
  const task = draft.tasks[taskId];
  if (!task || isDone === (task.state === 'done')) {
    return;
  }
  if (isDone && requiresSignInMethod(task)) {
    return;
  }
  RULES_BY_AREA[task.area].writeRecord?.(draft, task.refId, isDone, now);
  setTaskCompletion(draft, task, isDone, now);
}

export function toggleTaskStep(
  draft: AppData,
  taskId: string,
  stepIndex: number,
  now: Date,
): void {
  const task = draft.tasks[taskId];
  const step = task?.steps[stepIndex];
  if (!task || !step) {
    return;
  }
  step.done = !step.done;
  task.updatedAt = getEditTimestamp(draft, now, task.updatedAt);
  if (task.state !== 'done') {
    task.state = getUnfinishedState(task);
  }
  if (!step.done) {
    setTaskDone(draft, taskId, false, now);
  } else if (task.steps.every(({done}) => done)) {
    setTaskDone(draft, taskId, true, now);
  }
}
