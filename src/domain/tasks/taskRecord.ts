import {v5 as createNameBasedUuid} from 'uuid';
import type {TaskArea, TaskState} from '../../../core/records';
import type {GuideStep} from '../../content/guideStep';
import type {AppData} from '../appData';
import {getEditTimestamp} from '../findings/editTimestamp';
import type {FixTask} from '../records';

const TASK_ID_NAMESPACE = '6f0c5f1e-8a3b-4d57-9c21-4be07d2a9e63';

export type TaskRef = {area: TaskArea; refId: string};

export type TaskContent = Pick<
  FixTask,
  'title' | 'subject' | 'summary' | 'minutes' | 'priority'
> & {steps: GuideStep[]};

/** The id is derived from the reference, so a record can never have two tasks. */
export function getTaskId({area, refId}: TaskRef): string {
  return createNameBasedUuid(`${area}:${refId}`, TASK_ID_NAMESPACE);
}

export function findTask(data: AppData, ref: TaskRef): FixTask | undefined {
  return data.tasks[getTaskId(ref)];
}

/** Returns the existing task unchanged when `ref` already has one. */
export function addTask(
  draft: AppData,
  ref: TaskRef,
  content: TaskContent,
  now: Date,
): FixTask {
  const id = getTaskId(ref);
  draft.tasks[id] ??= {
    id,
    area: ref.area,
    refId: ref.refId,
    title: content.title,
    subject: content.subject,
    summary: content.summary,
    minutes: content.minutes,
    priority: content.priority,
    steps: content.steps.map(step => ({...step, done: false})),
    state: 'open',
    updatedAt: getEditTimestamp(draft, now),
  };
  return draft.tasks[id];
}

export function removeTask(draft: AppData, ref: TaskRef): void {
  delete draft.tasks[getTaskId(ref)];
}

export function getUnfinishedState(task: FixTask): TaskState {
  return task.steps.some(step => step.done) ? 'inProgress' : 'open';
}

/**
 * Changes the task alone. An area's rules call this after changing their
 * record; screens use `taskTransitions`, which changes both.
 */
export function setTaskCompletion(
  draft: AppData,
  ref: TaskRef,
  isDone: boolean,
  now: Date,
): void {
  const task = findTask(draft, ref);
  if (!task || isDone === (task.state === 'done')) {
    return;
  }
  if (!isDone && task.steps.every(step => step.done)) {
    task.steps = task.steps.map(step => ({...step, done: false}));
  }
  task.state = isDone ? 'done' : getUnfinishedState(task);
  task.updatedAt = getEditTimestamp(draft, now, task.updatedAt);
}
