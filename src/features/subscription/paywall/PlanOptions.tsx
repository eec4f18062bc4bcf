import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import Store from 'lucide-react-native/icons/store';
import Users from 'lucide-react-native/icons/users';
import type {ReactElement} from 'react';
import {getFamilyRole} from '../../../domain/plans/family';
import {ListCard} from '../../../shared/components/Card';
import {IconTile} from '../../../shared/components/IconTile';
import {ListRow} from '../../../shared/components/ListRow';
import {FAMILY_ROW_TEXTS} from '../../../shared/formatting/plans';
import {useAppData} from '../../../shared/hooks/useAppData';
import {useAppNavigation} from '../../../shared/hooks/useAppNavigation';
import type {PaywallActions} from './usePaywallActions';

export function PlanOptions({
  actions: {runAction, pendingAction},
}: {
  actions: PaywallActions;
}): ReactElement {
  const navigation = useAppNavigation();
  const familyRole = useAppData(({plan}, now) => getFamilyRole(plan, now));
  const isRestoring = pendingAction === 'restore';
  return (
    <ListCard>
      <ListRow
        {...FAMILY_ROW_TEXTS[familyRole]}
        leading={<IconTile icon={Users} />}
        onPress={() => navigation.navigate('Family')}
      />
      <ListRow
        leading={<IconTile icon={RotateCcw} />}
        title="Restore purchases"
        subtitle={
          isRestoring ? 'Asking the store…' : 'If you subscribed before'
        }
        aria-busy={isRestoring}
        onPress={() => runAction('restore')}
      />
      <ListRow
        leading={<IconTile icon={Store} />}
        title="Manage subscription"
        subtitle="Change or cancel in the store"
        onPress={() => runAction('manage')}
      />
    </ListCard>
  );
}
