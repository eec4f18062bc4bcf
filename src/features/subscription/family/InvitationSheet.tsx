import Check from 'lucide-react-native/icons/check';
import Copy from 'lucide-react-native/icons/copy';
import Share from 'lucide-react-native/icons/share-2';
import {useState, type ReactElement} from 'react';
import type {FamilyInvitation} from '../../../services/planApi';
import {AppText} from '../../../shared/components/AppText';
import {Button} from '../../../shared/components/Button';
import {Card} from '../../../shared/components/Card';
import {Notice} from '../../../shared/components/Notice';
import {Sheet} from '../../../shared/components/Sheet';
import {useAsyncAction} from '../../../shared/hooks/useAsyncAction';
import {useRuntime} from '../../../shared/hooks/useRuntime';
import {getSeatName} from './getSeatName';

type Props = {invitation: FamilyInvitation; onClose: () => void};

export function InvitationSheet({
  invitation: {seatIndex, invitationCode},
  onClose,
}: Props): ReactElement {
  const {clipboard, shareSheet} = useRuntime().services;
  const [isCopied, setIsCopied] = useState(false);
  const share = useAsyncAction(() =>
    shareSheet.shareText({
      title: 'Join my Porchlight family plan',
      message: `Join my Porchlight family plan. In the app, open Settings, tap "Join a family plan" and enter this code: ${invitationCode}`,
    }),
  );

  function copyCode(): void {
    clipboard.setText(invitationCode);
    setIsCopied(true);
  }

  return (
    <Sheet
      isVisible
      title={`Code for ${getSeatName(seatIndex)}`}
      onClose={onClose}>
      <AppText color="muted">
        They open Settings in Porchlight, tap "Join a family plan" and enter it.
      </AppText>
      <Card className="px-2 py-5">
        <AppText selectable variant="heading" className="text-center">
          {invitationCode}
        </AppText>
      </Card>
      <Notice
        tone="muted"
        text="It works on one phone, and we can't show it again. If it gets lost, remove the invitation and make a new one."
      />
      {share.failure && (
        <Notice
          tone="danger"
          text="Sharing didn't open. Copy the code instead."
        />
      )}
      <Button icon={Share} label="Share code" onPress={share.run} />
      <Button
        variant="secondary"
        icon={isCopied ? Check : Copy}
        label={isCopied ? 'Copied' : 'Copy code'}
        onPress={copyCode}
      />
    </Sheet>
  );
}
