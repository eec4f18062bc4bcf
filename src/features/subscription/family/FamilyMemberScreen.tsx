import Check from 'lucide-react-native/icons/check';
import Lock from 'lucide-react-native/icons/lock';
import Sparkles from 'lucide-react-native/icons/sparkles';
import Users from 'lucide-react-native/icons/users';
import {useState, type ReactElement} from 'react';
import {Button} from '../../../shared/components/Button';
import {ConfirmSheet} from '../../../shared/components/ConfirmSheet';
import {FailureNotice} from '../../../shared/components/FailureNotice';
import {Screen} from '../../../shared/components/Screen';
import {StateView} from '../../../shared/components/StateView';
import {useAnnouncement} from '../../../shared/hooks/useAnnouncement';
import {useAppNavigation} from '../../../shared/hooks/useAppNavigation';
import {useAsyncAction} from '../../../shared/hooks/useAsyncAction';
import {useRuntime} from '../../../shared/hooks/useRuntime';
import {leaveFamily} from '../../../store/actions/familyActions';
import {FamilyFacts} from './FamilyFacts';

const TITLE = "You're in a family plan";

export function FamilyMemberScreen(): ReactElement {
  const runtime = useRuntime();
  const navigation = useAppNavigation();
  const [isConfirming, setIsConfirming] = useState(false);
  const leave = useAsyncAction(() => leaveFamily(runtime));
  useAnnouncement(TITLE);

  function closeSheet(): void {
    setIsConfirming(false);
    leave.clearFailure();
  }

  return (
    <Screen
      title="Family"
      footer={<Button label="Done" onPress={() => navigation.goBack()} />}>
      <StateView
        icon={Users}
        accentIcons={[Lock, Check, Sparkles]}
        title={TITLE}
        text="Everything is unlocked on this phone for as long as the plan lasts."
      />
      <FamilyFacts />
      <Button
        variant="dangerText"
        label="Leave this plan"
        onPress={() => setIsConfirming(true)}
      />
      <ConfirmSheet
        isVisible={isConfirming}
        title="Leave this plan?"
        text="Your results stay on this phone. To come back, you'll need a new invitation code."
        confirmLabel="Leave"
        isConfirming={leave.isPending}
        onConfirm={leave.run}
        onClose={closeSheet}>
        {leave.failure && (
          <FailureNotice
            failure={leave.failure}
            consequence="You're still in the plan."
          />
        )}
      </ConfirmSheet>
    </Screen>
  );
}
