import Check from 'lucide-react-native/icons/check';
import Copy from 'lucide-react-native/icons/copy';
import Share from 'lucide-react-native/icons/share';
import {useState, type ReactElement} from 'react';
import {View} from 'react-native';
import {createRemovalRequest} from '../../content/brokers/removalRequest';
import type {BrokerGroup} from '../../content/brokers/types';
import type {BrokerProfile} from '../../domain/brokers/brokerProfile';
import {AppText} from '../../shared/components/AppText';
import {Button} from '../../shared/components/Button';
import {ListCard} from '../../shared/components/Card';
import {Notice} from '../../shared/components/Notice';
import {Sheet} from '../../shared/components/Sheet';
import {TextLink} from '../../shared/components/TextLink';
import {useAsyncAction} from '../../shared/hooks/useAsyncAction';
import {useRuntime} from '../../shared/hooks/useRuntime';

type Props = {broker: BrokerGroup; profile: BrokerProfile; onClose: () => void};

/** The share sheet cannot set a recipient, so the address is offered for copying. */
export function RemovalEmailSheet({
  broker,
  profile,
  onClose,
}: Props): ReactElement {
  const {services} = useRuntime();
  const [isCopied, setIsCopied] = useState(false);
  const {to, subject, body} = createRemovalRequest(broker, profile);
  const share = useAsyncAction(() =>
    services.shareSheet.shareText({title: subject, message: body}),
  );

  function copyAddress(): void {
    services.clipboard.setText(to);
    setIsCopied(true);
  }

  return (
    <Sheet isVisible title="Email a removal request" onClose={onClose}>
      <AppText color="muted">
        Copy the address, then share the draft to your email app. Once it's
        sent, mark the removal as requested.
      </AppText>
      <ListCard>
        <View className="px-4 pt-3">
          <AppText variant="secondary" color="muted">
            To
          </AppText>
          <AppText selectable variant="secondaryStrong">
            {to}
          </AppText>
          <TextLink
            label={isCopied ? 'Address copied' : 'Copy address'}
            icon={isCopied ? Check : Copy}
            onPress={copyAddress}
          />
        </View>
        <View className="gap-2 px-4 py-3">
          <AppText variant="strong">{subject}</AppText>
          <AppText selectable variant="secondary">
            {body}
          </AppText>
        </View>
      </ListCard>
      {share.failure && (
        <Notice
          tone="danger"
          text="Sharing didn't open. Try again, or press and hold the draft to copy it."
        />
      )}
      <Button icon={Share} label="Share draft" onPress={share.run} />
    </Sheet>
  );
}
