import Lock from 'lucide-react-native/icons/lock';
import type {ReactElement} from 'react';
import {ActivityIndicator, View} from 'react-native';
import {AppText} from '../../../shared/components/AppText';
import {Card} from '../../../shared/components/Card';
import {PageTitle} from '../../../shared/components/Headings';
import {Notice} from '../../../shared/components/Notice';
import {Screen} from '../../../shared/components/Screen';
import {NumberedSteps} from '../../../shared/components/Steps';
import {useSyncStatus} from '../../../shared/hooks/useSyncStatus';
import {useTheme} from '../../../shared/theme/useTheme';
import {SyncProblemNotice} from '../SyncProblemNotice';
import {PairingCodeCard} from './PairingCodeCard';
import {UnpairButton} from './UnpairButton';

const STEPS = [
  {text: 'Open Porchlight on your computer.'},
  {text: 'Choose "Your phone".'},
  {
    text: 'Type the code above and choose "Pair". Capitals and spaces don\'t matter.',
  },
];

function WaitingIndicator(): ReactElement {
  const {palette} = useTheme();
  return (
    <View className="flex-row items-center justify-center gap-2 py-1">
      <ActivityIndicator aria-hidden color={palette.accent} />
      <AppText variant="secondaryStrong" color="muted" className="shrink">
        Waiting for your computer…
      </AppText>
    </View>
  );
}

export function PairingInstructions({title}: {title: string}): ReactElement {
  const {problem} = useSyncStatus();
  return (
    <Screen title={title}>
      <PageTitle title="Pair your computer" subtitle="You only do this once." />
      <PairingCodeCard />
      {problem ? (
        <SyncProblemNotice consequence="We can't tell yet whether your computer has connected." />
      ) : (
        <WaitingIndicator />
      )}
      <Card className="p-4">
        <NumberedSteps steps={STEPS} />
      </Card>
      <Notice
        tone="muted"
        icon={Lock}
        title="Keep this code to yourself"
        text="Anyone who has it can see what syncs. We will never ask you for it."
      />
      <UnpairButton
        label="Cancel pairing"
        text="This code stops working. You can get a new one any time."
      />
    </Screen>
  );
}
