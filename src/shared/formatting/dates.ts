import {differenceInCalendarDays} from 'date-fns/differenceInCalendarDays';
import {format} from 'date-fns/format';
import {parseISO} from 'date-fns/parseISO';

// Each `date` is a timestamp or a local calendar day.

/** "Jan 4, 2027" */
export function formatDate(date: string): string {
  return format(parseISO(date), 'MMM d, yyyy');
}

/** "March 2024" */
export function formatMonth(date: string): string {
  return format(parseISO(date), 'MMMM yyyy');
}

/** "today", "yesterday", "Jan 8" or "Dec 30, 2026" */
export function formatRecentDate(date: string, today: string): string {
  const parsedDate = parseISO(date);
  const dayCount = differenceInCalendarDays(parseISO(today), parsedDate);
  if (dayCount === 0) {
    return 'today';
  }
  if (dayCount === 1) {
    return 'yesterday';
  }
  const isThisYear = parsedDate.getFullYear() === parseISO(today).getFullYear();
  return isThisYear ? format(parsedDate, 'MMM d') : formatDate(date);
}
