import type {AppData} from '../appData';

/** An edit must win over everything already received, whatever the two clocks say. */
export function getEditTimestamp(data: AppData, now: Date): string {
  const {latestReceivedAt} = data.sync;
  const earliestTime = latestReceivedAt ? Date.parse(latestReceivedAt) + 1 : 0;
  return new Date(Math.max(now.getTime(), earliestTime)).toISOString();
}
