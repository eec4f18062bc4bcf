import EyeOff from 'lucide-react-native/icons/eye-off';
import KeyRound from 'lucide-react-native/icons/key-round';
import Laptop from 'lucide-react-native/icons/laptop';
import Lock from 'lucide-react-native/icons/lock';
import ScanSearch from 'lucide-react-native/icons/scan-search';
import Smartphone from 'lucide-react-native/icons/smartphone';
import type {ReactElement} from 'react';
import {getPairingState} from '../../domain/findings/pairing';
import {AppText} from '../../shared/components/AppText';
import {AskAdvisorRow} from '../../shared/components/AskAdvisorRow';
import {Button} from '../../shared/components/Button';
import {Card} from '../../shared/components/Card';
import {DetailRow} from '../../shared/components/DetailRow';
import {Notice} from '../../shared/components/Notice';
import {Screen} from '../../shared/components/Screen';
import {StateView} from '../../shared/components/StateView';
import {useAppData} from '../../shared/hooks/useAppData';
import {useAppNavigation} from '../../shared/hooks/useAppNavigation';
import {useAsyncAction} from '../../shared/hooks/useAsyncAction';
import {useRuntime} from '../../shared/hooks/useRuntime';
import {startPairing} from '../../store/actions/syncActions';

/** Explains the companion and starts pairing. */
export function CompanionIntro({title}: {title: string}): ReactElement {
  const runtime = useRuntime();
  const navigation = useAppNavigation();
  const isWaiting = useAppData(data => getPairingState(data) === 'waiting');
  const wasUnpairedByDesktop = useAppData(
    data => data.sync.wasUnpairedByDesktop,
  );
  const pairing = useAsyncAction(async () => {
    await startPairing(runtime);
    navigation.navigate('Pairing');
  });
  const footer = (
    <>
      {pairing.failure && (
        <AppText
          role="alert"
          variant="secondary"
          color="danger"
          className="pb-2">
          We couldn't save a pairing code on this phone. Please try again.
        </AppText>
      )}
      <Button
        label={isWaiting ? 'Finish pairing' : 'Pair your computer'}
        isLoading={pairing.isPending}
        onPress={pairing.run}
      />
    </>
  );
  return (
    <Screen title={title} footer={footer}>
      {wasUnpairedByDesktop && (
        <Notice
          title="Your computer ended the pairing"
          text="Its results were removed from this phone. Pair again to get them back."
        />
      )}
      <StateView
        icon={Laptop}
        accentIcons={[Lock, Smartphone, KeyRound]}
        size={148}
        title="Scan your saved passwords"
        text="The free Porchlight app for your computer does the scan. This phone works fine without it."
      />
      <Card className="gap-4 p-4">
        <DetailRow
          icon={ScanSearch}
          title="Finds the risky ones"
          text="Passwords that leaked, or that you use twice."
        />
        <DetailRow
          icon={EyeOff}
          title="Passwords stay on your computer"
          text="Only site names and results come here, encrypted."
        />
        <DetailRow
          icon={Smartphone}
          title="Fix them on either device"
          text="What you mark fixed shows on both."
        />
      </Card>
      <AskAdvisorRow tab="Passwords" />
    </Screen>
  );
}
