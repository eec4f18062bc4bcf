import BellOff from 'lucide-react-native/icons/bell-off';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type {ReactElement} from 'react';
import {Notice} from '../../shared/components/Notice';
import {TextLink} from '../../shared/components/TextLink';
import {formatCount} from '../../shared/formatting/counts';
import {useAppData} from '../../shared/hooks/useAppData';
import {useEnableNotifications} from '../../shared/hooks/useEnableNotifications';
import {useRuntime} from '../../shared/hooks/useRuntime';

export function NotificationsOffNotice(): ReactElement | null {
  const {store} = useRuntime();
  const enableNotifications = useEnableNotifications();
  const isHidden = useAppData(
    ({preferences}) =>
      preferences.notificationsAllowed ||
      preferences.isNotificationBannerDismissed,
  );
  if (isHidden) {
    return null;
  }
  const dismiss = (): void =>
    store.update(({preferences}) => {
      preferences.isNotificationBannerDismissed = true;
    });
  return (
    <Notice
      tone="warning"
      icon={BellOff}
      title="Notifications are off"
      text="You'll only see new breaches when you open Porchlight.">
      <TextLink label="Turn on" onPress={enableNotifications} />
      <TextLink label="Dismiss" onPress={dismiss} />
    </Notice>
  );
}

export function UnreadableDataNotice(): ReactElement | null {
  const {store} = useRuntime();
  const count = useAppData(data => data.unreadable.count);
  if (count === 0) {
    return null;
  }
  const acknowledge = (): void =>
    store.update(draft => {
      draft.unreadable.count = 0;
    });
  return (
    <Notice
      tone="danger"
      icon={TriangleAlert}
      title={`We couldn't open ${formatCount(count, 'saved item')}`}
      text="Your score and lists may be incomplete. Look over your checks and sites, and add back anything that's missing.">
      <TextLink label="I understand" onPress={acknowledge} />
    </Notice>
  );
}
