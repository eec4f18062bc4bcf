import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import UserRound from 'lucide-react-native/icons/user-round';
import UserRoundPlus from 'lucide-react-native/icons/user-round-plus';
import type {ReactElement} from 'react';
import {Card} from '../../shared/components/Card';
import {IconTile} from '../../shared/components/IconTile';
import {ListRow} from '../../shared/components/ListRow';
import {Notice} from '../../shared/components/Notice';
import {SkeletonRows} from '../../shared/components/SkeletonRows';
import {TextLink} from '../../shared/components/TextLink';
import {useAppNavigation} from '../../shared/hooks/useAppNavigation';
import type {BrokerProfileState} from './useBrokerProfile';

export function ProfileCard({
  state,
}: {
  state: BrokerProfileState;
}): ReactElement {
  const navigation = useAppNavigation();
  const openForm = (): void => navigation.navigate('BrokerProfile');
  switch (state.status) {
    case 'loading':
      return <SkeletonRows label="Unlocking your details" rowCount={1} />;
    case 'keychainFailed':
      return (
        <Notice
          tone="warning"
          icon={TriangleAlert}
          title="We couldn't unlock your details"
          text="They are still saved. For now, type your name on each site.">
          <TextLink label="Try again" onPress={state.retry} />
        </Notice>
      );
    case 'undecryptable':
      return (
        <Notice
          tone="warning"
          icon={TriangleAlert}
          title="Please enter your details again"
          text="This phone can't unlock the ones you saved. That can happen after moving to a new phone.">
          <TextLink label="Enter my details" onPress={openForm} />
        </Notice>
      );
    case 'empty':
      return (
        <Card tone="accent">
          <ListRow
            leading={<IconTile icon={UserRoundPlus} fill="surface" />}
            title="Add your details"
            subtitle="We'll fill in the searches for you"
            onPress={openForm}
          />
        </Card>
      );
    case 'ready':
      return (
        <Card>
          <ListRow
            accessibilityHint="Edits your details"
            leading={<IconTile icon={UserRound} />}
            title={state.profile.fullName}
            subtitle={`${state.profile.city}, ${state.profile.region}`}
            onPress={openForm}
          />
        </Card>
      );
  }
}
