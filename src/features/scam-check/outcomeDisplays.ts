import type {LucideIcon} from 'lucide-react-native';
import CircleQuestionMark from 'lucide-react-native/icons/circle-question-mark';
import MessageSquareText from 'lucide-react-native/icons/message-square-text';
import OctagonAlert from 'lucide-react-native/icons/octagon-alert';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type {ScamOutcome} from '../../domain/scam/scamOutcome';
import type {Tone} from '../../shared/theme/tones';

type OutcomeDisplay = {headline: string; icon: LucideIcon; tone: Tone};

/** `safe` is neutral, with no green and no check mark, because the sender is never verified. */
export const OUTCOME_DISPLAYS: Record<ScamOutcome, OutcomeDisplay> = {
  scam: {headline: 'This is a scam', icon: OctagonAlert, tone: 'danger'},
  suspicious: {
    headline: 'This looks suspicious',
    icon: TriangleAlert,
    tone: 'warning',
  },
  safe: {headline: 'Likely safe', icon: MessageSquareText, tone: 'muted'},
  inconclusive: {
    headline: "We couldn't judge this",
    icon: CircleQuestionMark,
    tone: 'warning',
  },
};
