import type {LucideIcon} from 'lucide-react-native';
import AtSign from 'lucide-react-native/icons/at-sign';
import Banknote from 'lucide-react-native/icons/banknote';
import CircleQuestionMark from 'lucide-react-native/icons/circle-question-mark';
import Drama from 'lucide-react-native/icons/drama';
import Hand from 'lucide-react-native/icons/hand';
import Info from 'lucide-react-native/icons/info';
import KeyRound from 'lucide-react-native/icons/key-round';
import Link2Off from 'lucide-react-native/icons/link-2-off';
import TextSearch from 'lucide-react-native/icons/text-search';
import Timer from 'lucide-react-native/icons/timer';
import type {ReactElement} from 'react';
import type {ScamCheck, ScamSignal} from '../../../domain/scam/scamRecords';
import {AppText} from '../../../shared/components/AppText';
import {Card} from '../../../shared/components/Card';
import {DetailRow} from '../../../shared/components/DetailRow';
import {Section} from '../../../shared/components/Headings';
import type {Tone} from '../../../shared/theme/tones';

type SignalDisplay = {icon: LucideIcon; tone: Tone};

/** The first pattern that matches a signal's `code` applies. */
const SIGNAL_DISPLAYS: (SignalDisplay & {pattern: RegExp})[] = [
  {pattern: /^link_/, icon: Link2Off, tone: 'danger'},
  {pattern: /^sender_/, icon: AtSign, tone: 'danger'},
  {
    pattern: /^request_(?:fee|payment|money|gift_card|crypto)$/,
    icon: Banknote,
    tone: 'danger',
  },
  {
    pattern: /^request_(?:code|credentials|personal_details|remote_access)$/,
    icon: KeyRound,
    tone: 'danger',
  },
  {pattern: /^request_/, icon: Hand, tone: 'warning'},
  {pattern: /^pressure_/, icon: Timer, tone: 'warning'},
  {pattern: /^pretext_/, icon: Drama, tone: 'warning'},
  {pattern: /^limitation_/, icon: CircleQuestionMark, tone: 'warning'},
  {pattern: /^reassurance_/, icon: Info, tone: 'muted'},
];
const DEFAULT_DISPLAY: SignalDisplay = {icon: TextSearch, tone: 'warning'};

function SignalRow({signal}: {signal: ScamSignal}): ReactElement {
  const {icon, tone} =
    SIGNAL_DISPLAYS.find(({pattern}) => pattern.test(signal.code)) ??
    DEFAULT_DISPLAY;
  return (
    <DetailRow
      icon={icon}
      tone={tone}
      title={signal.title}
      text={signal.detail}
    />
  );
}

export function ReasonList({
  check: {signals, reasons},
}: {
  check: ScamCheck;
}): ReactElement {
  return (
    <Section title="Why">
      <Card className="gap-3.5 p-4">
        {signals.length > 0
          ? signals.map((signal, index) => (
              <SignalRow key={index} signal={signal} />
            ))
          : reasons.map(reason => <AppText key={reason}>{reason}</AppText>)}
      </Card>
    </Section>
  );
}
