import LifeBuoy from 'lucide-react-native/icons/life-buoy';
import type {ReactElement} from 'react';
import {useAppNavigation} from '../hooks/useAppNavigation';
import {Card} from './Card';
import {IconTile} from './IconTile';
import {ListRow} from './ListRow';

export function ScamRecoveryRow({checkId}: {checkId?: string}): ReactElement {
  const navigation = useAppNavigation();
  return (
    <Card tone="danger">
      <ListRow
        leading={<IconTile icon={LifeBuoy} tone="danger" fill="surface" />}
        title="I already clicked or paid"
        subtitle="Free help, step by step"
        onPress={() => navigation.navigate('ScamRecovery', {checkId})}
      />
    </Card>
  );
}
