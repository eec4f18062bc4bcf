import EyeOff from 'lucide-react-native/icons/eye-off';
import Ticket from 'lucide-react-native/icons/ticket';
import type {ReactElement} from 'react';
import {canCheckScam, isFreeTier} from '../../../domain/plans/quotas';
import {Card} from '../../../shared/components/Card';
import {DetailRow} from '../../../shared/components/DetailRow';
import {useAppData} from '../../../shared/hooks/useAppData';

/** What a check uses up and what it sends. */
export function CheckTermsCard(): ReactElement {
  const isFree = useAppData(isFreeTier);
  const canCheck = useAppData(canCheckScam);
  return (
    <Card className="gap-3.5 p-4">
      {isFree && (
        <DetailRow
          icon={Ticket}
          tone={canCheck ? 'accent' : 'warning'}
          title={
            canCheck
              ? 'This uses your one free scam check'
              : "You've used your free scam check"
          }
          text="Every paid plan has unlimited checks."
        />
      )}
      <DetailRow
        icon={EyeOff}
        title="We don't keep your message"
        text="Your phone hides the card numbers, codes and passwords it finds before sending."
      />
    </Card>
  );
}
