import type {AppData} from '../appData';
import type {TaskContent} from './taskRecord';

/** How one area's tasks relate to its records. */
export type AreaRules = {
  /** Returns undefined when the record behind `refId` no longer exists. */
  getContent: (data: AppData, refId: string) => TaskContent | undefined;
  /** Whether the record already counts as fixed, for a task that is created late. */
  isRecordDone?: (data: AppData, refId: string) => boolean;
  /** Writes the record's side of finishing or reopening the task. */
  writeRecord?: (
    draft: AppData,
    refId: string,
    isDone: boolean,
    now: Date,
  ) => void;
};
