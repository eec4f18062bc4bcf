import Check from 'lucide-react-native/icons/check';
import EyeOff from 'lucide-react-native/icons/eye-off';
import ListOrdered from 'lucide-react-native/icons/list-ordered';
import Lock from 'lucide-react-native/icons/lock';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import MessageSquareWarning from 'lucide-react-native/icons/message-square-warning';
import Paperclip from 'lucide-react-native/icons/paperclip';
import Sparkles from 'lucide-react-native/icons/sparkles';
import type {ReactElement} from 'react';
import {useWindowDimensions, View} from 'react-native';
import {AppText} from '../../shared/components/AppText';
import {Card} from '../../shared/components/Card';
import {DetailRow} from '../../shared/components/DetailRow';
import {Pill} from '../../shared/components/Pill';
import {StateView} from '../../shared/components/StateView';
import {useAppData} from '../../shared/hooks/useAppData';

/** In a shorter window, the illustration would push the suggestions out of view. */
const MIN_ILLUSTRATED_HEIGHT = 740;

const STANDALONE_TEXT =
  'Each question stands alone, so include what matters each time.';

type Props = {needsPlan: boolean; pasted: string | undefined};

/** Fills the conversation before its first question. */
export function AdvisorIntro({needsPlan, pasted}: Props): ReactElement {
  const {height, fontScale} = useWindowDimensions();
  const hasUsedFreeQuestion = useAppData(({plan}) => plan.hasUsedFreeQuestion);
  const title = needsPlan ? 'Get help, step by step' : 'What can I help with?';
  const text = needsPlan
    ? 'Ask about scams, breaches, passwords or a hacked account.'
    : STANDALONE_TEXT;
  if (pasted && !needsPlan) {
    return (
      <View className="gap-3 pt-2">
        <AppText variant="heading" role="heading">
          Ask about this message
        </AppText>
        <Card className="items-start gap-2 p-4">
          <Pill icon={Paperclip} tone="muted" label="Sent with your question" />
          <AppText numberOfLines={5} className="self-stretch">
            {pasted}
          </AppText>
        </Card>
        <AppText variant="secondary" color="muted">
          {STANDALONE_TEXT}
        </AppText>
      </View>
    );
  }
  return (
    <>
      {height / fontScale >= MIN_ILLUSTRATED_HEIGHT ? (
        <StateView
          icon={MessageCircle}
          accentIcons={[Lock, Check, Sparkles]}
          size={132}
          title={title}
          text={text}
        />
      ) : (
        <View className="gap-1 pt-2">
          <AppText variant="heading" role="heading">
            {title}
          </AppText>
          <AppText color="muted">{text}</AppText>
        </View>
      )}
      {needsPlan && (
        <Card className="gap-4 p-4">
          <DetailRow
            icon={ListOrdered}
            title="Plain steps"
            text="Short answers that say what to do first."
          />
          <DetailRow
            icon={EyeOff}
            title="Private"
            text="It never sees your accounts or results."
          />
          {!hasUsedFreeQuestion && (
            <DetailRow
              icon={MessageSquareWarning}
              title="One question is free"
              text="Your free scam check includes a follow-up question about that message."
            />
          )}
        </Card>
      )}
    </>
  );
}
