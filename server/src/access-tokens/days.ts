const DAY_MS = 24 * 60 * 60 * 1000;

export function addDays(date: Date, dayCount: number): Date {
  return new Date(date.getTime() + dayCount * DAY_MS);
}
