const NUMBER_FORMAT = new Intl.NumberFormat('en-US');

export function formatNumber(value: number): string {
  return NUMBER_FORMAT.format(value);
}

/** "1 breach", "1,200 breaches" */
export function formatCount(
  count: number,
  singular: string,
  plural: string = `${singular}s`,
): string {
  return `${formatNumber(count)} ${count === 1 ? singular : plural}`;
}

/** "7 of 25 fixes done" */
export function formatFixProgress(
  doneCount: number,
  openCount: number,
): string {
  return `${formatNumber(doneCount)} of ${formatCount(doneCount + openCount, 'fix', 'fixes')} done`;
}

/** An estimate above 10 minutes is rounded to a multiple of 5. */
export function roundMinutes(minutes: number): number {
  return minutes > 10 ? Math.round(minutes / 5) * 5 : minutes;
}
