import BellRing from 'lucide-react-native/icons/bell-ring';
import type {ReactElement} from 'react';
import type {Alert} from '../../domain/records';
import {Button} from '../../shared/components/Button';
import {Card} from '../../shared/components/Card';
import {IconTile} from '../../shared/components/IconTile';
import {ListRow} from '../../shared/components/ListRow';
import {formatCount} from '../../shared/formatting/counts';
import {formatRecentDate} from '../../shared/formatting/dates';
import {useAppData, useToday} from '../../shared/hooks/useAppData';
import {useAppNavigation} from '../../shared/hooks/useAppNavigation';
import {selectUnreadAlerts} from '../../store/selectors';

const VISIBLE_ALERT_COUNT = 2;

function AlertCard({alert}: {alert: Alert}): ReactElement {
  const navigation = useAppNavigation();
  const today = useToday();
  const siteLabel = useAppData(
    data => data.sites[alert.siteId]?.label ?? 'a site you use',
  );
  return (
    <Card tone="danger">
      <ListRow
        leading={<IconTile icon={BellRing} tone="danger" fill="surface" />}
        title={`New breach at ${siteLabel}`}
        subtitle={`You may be affected · ${formatRecentDate(alert.createdAt, today)}`}
        onPress={() => navigation.navigate('FixDetail', {taskId: alert.taskId})}
      />
    </Card>
  );
}

export function AlertCards(): ReactElement {
  const navigation = useAppNavigation();
  const alerts = useAppData(selectUnreadAlerts);
  const hiddenCount = alerts.length - VISIBLE_ALERT_COUNT;
  return (
    <>
      {alerts.slice(0, VISIBLE_ALERT_COUNT).map(alert => (
        <AlertCard key={alert.id} alert={alert} />
      ))}
      {hiddenCount > 0 && (
        <Button
          variant="text"
          label={`See ${formatCount(hiddenCount, 'more alert')}`}
          onPress={() =>
            navigation.navigate('Tabs', {
              screen: 'Fixes',
              params: {area: 'site'},
            })
          }
        />
      )}
    </>
  );
}
