import type {ReactElement} from 'react';
import type {SiteBreachEntry} from '../../domain/sites/siteSummaries';
import {getSiteTaskRef} from '../../domain/sites/siteTaskRules';
import {ExpandableBreachCard} from '../../shared/components/ExpandableBreachCard';
import {formatRecentDate} from '../../shared/formatting/dates';
import {useToday} from '../../shared/hooks/useAppData';

type Props = {
  siteId: string;
  entry: SiteBreachEntry;
  isInitiallyExpanded: boolean;
};

export function SiteBreachCard({
  siteId,
  entry: {breach, alertedAt, isNew},
  isInitiallyExpanded,
}: Props): ReactElement {
  const today = useToday();
  return (
    <ExpandableBreachCard
      breach={breach}
      taskRef={getSiteTaskRef(siteId, breach.id)}
      detail={alertedAt && `alerted ${formatRecentDate(alertedAt, today)}`}
      warningLabel={isNew ? 'New' : undefined}
      isInitiallyExpanded={isInitiallyExpanded}
    />
  );
}
