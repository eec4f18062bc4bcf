import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import Store from 'lucide-react-native/icons/store';
import Users from 'lucide-react-native/icons/users';
import type {ReactElement} from 'react';
import {resolveEntitlement} from '../../../domain/plans/resolveEntitlement';
import {ListCard} from '../../../shared/components/Card';
import {IconTile} from '../../../shared/components/IconTile';
import {ListRow} from '../../../shared/components/ListRow';
import {useAppData} from '../../../shared/hooks/useAppData';
import {useAppNavigation} from '../../../shared/hooks/useAppNavigation';
import type {PaywallActions} from './usePaywallActions';

export function PlanOptions({
  actions: {run, pendingAction},
}: {
  actions: PaywallActions;
}): ReactElement {
  const navigation = useAppNavigation();
  const isInFamily = useAppData(
    ({plan}, now) => resolveEntitlement(plan, now).tier === 'family',
  );
  const isRestoring = pendingAction === 'restore';
  return (
    <ListCard>
      <ListRow
        leading={<IconTile icon={Users} />}
        title={isInFamily ? 'Your family' : 'Join a family plan'}
        subtitle={isInFamily ? 'Manage sharing' : 'Enter an invitation code'}
        onPress={() => navigation.navigate('Family')}
      />
      <ListRow
        leading={<IconTile icon={RotateCcw} />}
        title="Restore purchases"
        subtitle={
          isRestoring ? 'Asking the store…' : 'If you subscribed before'
        }
        aria-busy={isRestoring}
        onPress={() => run('restore')}
      />
      <ListRow
        leading={<IconTile icon={Store} />}
        title="Manage subscription"
        subtitle="Change or cancel in the store"
        onPress={() => run('manage')}
      />
    </ListCard>
  );
}
