import MessageSquareWarning from 'lucide-react-native/icons/message-square-warning';
import type {ReactElement} from 'react';
import {getChecksNewestFirst} from '../../domain/scam/scamChecks';
import {getScamOutcome} from '../../domain/scam/scamOutcome';
import {IconTile} from '../../shared/components/IconTile';
import {ListRow} from '../../shared/components/ListRow';
import {formatRecentDate} from '../../shared/formatting/dates';
import {SCAM_OUTCOME_LABELS} from '../../shared/formatting/scamOutcomes';
import {useAppData, useToday} from '../../shared/hooks/useAppData';
import {useAppNavigation} from '../../shared/hooks/useAppNavigation';

export function ScamHubRow(): ReactElement {
  const navigation = useAppNavigation();
  const today = useToday();
  const lastCheck = useAppData(data => getChecksNewestFirst(data)[0]);
  const subtitle = lastCheck
    ? `Last checked ${formatRecentDate(lastCheck.createdAt, today)} · ${SCAM_OUTCOME_LABELS[getScamOutcome(lastCheck)]}`
    : 'A text, an email or a screenshot';
  return (
    <ListRow
      leading={<IconTile icon={MessageSquareWarning} />}
      title="Scam check"
      subtitle={subtitle}
      onPress={() => navigation.navigate('ScamCheck')}
    />
  );
}
