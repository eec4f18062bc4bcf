import type {SyncState} from './syncState';

type OptionalTimestamp = string | null | undefined;

function getLatestTimeMs(timestamps: OptionalTimestamp[]): number {
  return timestamps.reduce(
    (latestMs, timestamp) =>
      timestamp ? Math.max(latestMs, Date.parse(timestamp)) : latestMs,
    0,
  );
}

/**
 * Returns the `updatedAt` of a local edit: `now`, or 1 ms after the latest of
 * `earlierTimestamps` when this device's clock is behind. Pass
 * `SyncProgress.latestReceivedTimestamp` and the record's current `updatedAt`.
 */
export function createEditTimestamp(
  now: Date,
  ...earlierTimestamps: OptionalTimestamp[]
): string {
  const earliestAllowedMs = getLatestTimeMs(earlierTimestamps) + 1;
  return new Date(Math.max(now.getTime(), earliestAllowedMs)).toISOString();
}

/** Returns the latest of `previousTimestamp` and every `updatedAt` in `state`. */
export function getLatestTimestamp(
  state: SyncState,
  previousTimestamp: string | null,
): string {
  const timestamps = [...state.findings, ...state.freezes, ...state.tasks].map(
    record => record.updatedAt,
  );
  return new Date(
    getLatestTimeMs([previousTimestamp, ...timestamps]),
  ).toISOString();
}
