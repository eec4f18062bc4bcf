import MailSearch from 'lucide-react-native/icons/mail-search';
import type {ReactElement} from 'react';
import {IconTile} from '../../shared/components/IconTile';
import {ListRow} from '../../shared/components/ListRow';
import {formatRecentDate} from '../../shared/formatting/dates';
import {formatCheckOutcome} from '../../shared/formatting/emailChecks';
import {useAppData, useToday} from '../../shared/hooks/useAppData';
import {useAppNavigation} from '../../shared/hooks/useAppNavigation';
import {selectEmailChecks} from '../../store/selectors';

export function EmailHubRow(): ReactElement {
  const navigation = useAppNavigation();
  const today = useToday();
  const lastCheck = useAppData(data =>
    selectEmailChecks(data).find(check => check.status === 'ok'),
  );
  const subtitle = lastCheck
    ? `Last checked ${formatRecentDate(lastCheck.checkedAt, today)} · ${formatCheckOutcome(lastCheck)}`
    : 'See if your address has leaked';
  return (
    <ListRow
      leading={<IconTile icon={MailSearch} />}
      title="Email check"
      subtitle={subtitle}
      onPress={() => navigation.navigate('EmailCheck')}
    />
  );
}
