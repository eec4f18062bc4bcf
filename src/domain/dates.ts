import {lightFormat} from 'date-fns/lightFormat';

/** Returns the local calendar day, YYYY-MM-DD. */
export function toDay(date: Date): string {
  return lightFormat(date, 'yyyy-MM-dd');
}

/** Returns the local calendar month, YYYY-MM. */
export function toMonthKey(date: Date): string {
  return lightFormat(date, 'yyyy-MM');
}
