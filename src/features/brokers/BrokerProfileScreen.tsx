import KeyRound from 'lucide-react-native/icons/key-round';
import type {ReactElement} from 'react';
import {Button} from '../../shared/components/Button';
import {Screen} from '../../shared/components/Screen';
import {SkeletonRows} from '../../shared/components/SkeletonRows';
import {StateView} from '../../shared/components/StateView';
import {PROFILE_SCREEN_TITLE, ProfileForm} from './ProfileForm';
import {useBrokerProfile} from './useBrokerProfile';

export function BrokerProfileScreen(): ReactElement {
  const {status, profile, retry} = useBrokerProfile();
  if (status === 'loading') {
    return (
      <Screen title={PROFILE_SCREEN_TITLE}>
        <SkeletonRows label="Unlocking your details" />
      </Screen>
    );
  }
  // An empty form would invite the user to overwrite a profile that still exists.
  if (status === 'keychainFailed') {
    return (
      <Screen
        title={PROFILE_SCREEN_TITLE}
        footer={<Button label="Try again" onPress={retry} />}>
        <StateView
          icon={KeyRound}
          title="We couldn't unlock your details"
          text="They are still saved. If trying again doesn't help, restart your phone."
        />
      </Screen>
    );
  }
  return <ProfileForm profile={profile} />;
}
