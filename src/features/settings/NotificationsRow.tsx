import Bell from 'lucide-react-native/icons/bell';
import type {ReactElement} from 'react';
import {Switch} from 'react-native';
import {BRAND_COLORS} from '../../../core/palette';
import {IconTile} from '../../shared/components/IconTile';
import {ListRow} from '../../shared/components/ListRow';
import {useAppData} from '../../shared/hooks/useAppData';
import {useEnableNotifications} from '../../shared/hooks/useEnableNotifications';
import {useRuntime} from '../../shared/hooks/useRuntime';
import {useTheme} from '../../shared/theme/useTheme';
import {disableNotifications} from '../../store/actions/notificationActions';

export function NotificationsRow(): ReactElement {
  const runtime = useRuntime();
  const {palette} = useTheme();
  const enableNotifications = useEnableNotifications();
  const {notificationsAllowed, notificationsRequested} = useAppData(
    data => data.preferences,
  );
  const isBlocked = notificationsRequested && !notificationsAllowed;
  return (
    <ListRow
      leading={<IconTile icon={Bell} />}
      title="Notifications"
      subtitle={
        isBlocked
          ? "Blocked in your phone's settings"
          : 'Breach alerts and reminders'
      }
      trailing={
        <Switch
          accessibilityLabel="Notifications"
          value={notificationsAllowed}
          onValueChange={isOn =>
            isOn ? enableNotifications() : disableNotifications(runtime)
          }
          trackColor={{
            true: BRAND_COLORS.gradientStart,
            false: palette.outline,
          }}
          thumbColor={BRAND_COLORS.onGradient}
        />
      }
    />
  );
}
