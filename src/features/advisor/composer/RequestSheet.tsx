import Compass from 'lucide-react-native/icons/compass';
import EyeOff from 'lucide-react-native/icons/eye-off';
import Hash from 'lucide-react-native/icons/hash';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import Paperclip from 'lucide-react-native/icons/paperclip';
import type {ReactElement} from 'react';
import type {AdvisorRequest} from '../../../domain/advisor/advisorRecords';
import {maskAdvisorRequest} from '../../../domain/advisor/advisorRequest';
import {Card} from '../../../shared/components/Card';
import {DetailRow} from '../../../shared/components/DetailRow';
import {Notice} from '../../../shared/components/Notice';
import {Sheet} from '../../../shared/components/Sheet';
import {formatMonth} from '../../../shared/formatting/dates';
import {useToday} from '../../../shared/hooks/useAppData';

type Props = {request: AdvisorRequest; onClose: () => void};

export function RequestSheet({request, onClose}: Props): ReactElement {
  const {question, tab, pasted} = maskAdvisorRequest(request);
  const month = formatMonth(useToday());
  return (
    <Sheet isVisible title="Exactly what's sent" onClose={onClose}>
      <Card className="gap-4 p-4">
        <DetailRow
          icon={MessageCircle}
          title="Your question"
          text={question || "You haven't typed one yet."}
        />
        <DetailRow icon={Compass} title="Where you came from" text={tab} />
        <DetailRow
          icon={Hash}
          title="An anonymous pass and the month"
          text={`${month}. They let us count questions without knowing who you are.`}
        />
        {pasted !== undefined && (
          <DetailRow
            icon={Paperclip}
            title="The message you checked"
            text={pasted}
          />
        )}
      </Card>
      <Notice
        icon={EyeOff}
        title="Nothing else"
        text="No sites, results or earlier questions. Your phone hides card numbers and codes that it spots. We don't keep your question, but an AI provider may read it to write the answer."
      />
    </Sheet>
  );
}
