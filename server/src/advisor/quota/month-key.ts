import {ApiError} from '../../http/api-error.js';
import {MONTH_KEY_HEADER} from '../advisor.schemas.js';

const HOUR_MS = 60 * 60 * 1000;

/** Time zones range from UTC-12 to UTC+14. */
const MIN_UTC_OFFSET_MS = -12 * HOUR_MS;
const MAX_UTC_OFFSET_MS = 14 * HOUR_MS;

function getMonthKeyAtOffset(now: Date, utcOffsetMs: number): string {
  return new Date(now.getTime() + utcOffsetMs).toISOString().slice(0, 7);
}

/** Accepts `header` when it is the month at `now` in some time zone. */
export function parseMonthKey(header: string | undefined, now: Date): string {
  const currentMonthKeys = [MIN_UTC_OFFSET_MS, MAX_UTC_OFFSET_MS].map(
    offsetMs => getMonthKeyAtOffset(now, offsetMs),
  );
  if (header === undefined || !currentMonthKeys.includes(header)) {
    throw new ApiError(
      400,
      'invalid_month_key',
      `${MONTH_KEY_HEADER} must be the current month as YYYY-MM.`,
    );
  }
  return header;
}

/** The instant at which the month has ended in every time zone. */
export function getMonthEnd(monthKey: string): Date {
  const nextMonthStart = new Date(`${monthKey}-01T00:00:00Z`);
  nextMonthStart.setUTCMonth(nextMonthStart.getUTCMonth() + 1);
  return new Date(nextMonthStart.getTime() - MIN_UTC_OFFSET_MS);
}
