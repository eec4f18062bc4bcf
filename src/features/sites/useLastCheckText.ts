import {format} from 'date-fns/format';
import {formatRecentDate} from '../../shared/formatting/dates';
import {useAppData, useToday} from '../../shared/hooks/useAppData';

/** "Last checked today at 9:41 AM". Only a successful check counts. */
export function useLastCheckText(): string {
  const today = useToday();
  const fetchedAt = useAppData(data => data.catalogue.fetchedAt);
  return fetchedAt === undefined
    ? 'Not checked yet'
    : `Last checked ${formatRecentDate(fetchedAt, today)} at ${format(fetchedAt, 'h:mm\u00a0a')}`;
}
