import {format} from 'date-fns/format';
import {isToday} from 'date-fns/isToday';
import {parseISO} from 'date-fns/parseISO';

export function formatNumber(value: number): string {
  return value.toLocaleString('en-US');
}

/** For example "1 login" or "1,200 logins". */
export function formatCount(count: number, singularNoun: string): string {
  return `${formatNumber(count)} ${singularNoun}${count === 1 ? '' : 's'}`;
}

export function formatDay(day: string): string {
  return format(parseISO(day), 'MMM d, yyyy');
}

/** For example "today at 9:41 AM" or "on Jan 4, 2027". */
export function formatTimestamp(timestamp: string): string {
  const date = parseISO(timestamp);
  return isToday(date)
    ? `today at ${format(date, 'h:mm a')}`
    : `on ${formatDay(timestamp)}`;
}
