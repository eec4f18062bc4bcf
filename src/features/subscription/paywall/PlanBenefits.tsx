import Laptop from 'lucide-react-native/icons/laptop';
import MailSearch from 'lucide-react-native/icons/mail-search';
import MessageSquareWarning from 'lucide-react-native/icons/message-square-warning';
import type {ReactElement} from 'react';
import {Card} from '../../../shared/components/Card';
import {DetailRow} from '../../../shared/components/DetailRow';
import {Section} from '../../../shared/components/Headings';

export function PlanBenefits(): ReactElement {
  return (
    <Section title="Every plan includes">
      <Card className="gap-4 p-4">
        <DetailRow
          icon={MailSearch}
          title="Unlimited email checks"
          text="Look up every address you use."
        />
        <DetailRow
          icon={MessageSquareWarning}
          title="Unlimited scam checks"
          text="Texts, emails and screenshots."
        />
        <DetailRow
          icon={Laptop}
          title="Phone and computer"
          text="One subscription covers both apps."
        />
      </Card>
    </Section>
  );
}
