import {createEditTimestamp} from '../../../core/sync/timestamps';
import type {AppData} from '../appData';

/** An edit must win over everything already received and over `previousUpdatedAt`, whatever the two clocks say. */
export function getEditTimestamp(
  data: AppData,
  now: Date,
  previousUpdatedAt?: string,
): string {
  return createEditTimestamp(
    now,
    data.sync.latestReceivedAt,
    previousUpdatedAt,
  );
}
