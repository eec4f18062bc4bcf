import type {LucideIcon} from 'lucide-react-native';
import BellRing from 'lucide-react-native/icons/bell-ring';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import CircleQuestionMark from 'lucide-react-native/icons/circle-question-mark';
import Clock from 'lucide-react-native/icons/clock';
import Eye from 'lucide-react-native/icons/eye';
import EyeOff from 'lucide-react-native/icons/eye-off';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type {SiteStatus, SiteSummary} from '../../domain/sites/siteSummaries';
import {formatMonth} from '../../shared/formatting/dates';
import type {Tone} from '../../shared/theme/tones';

type StatusDisplay = {
  icon: LucideIcon;
  tone: Tone;
  title: string;
  explanation: string;
};

export const STATUS_DISPLAYS: Record<SiteStatus, StatusDisplay> = {
  newBreach: {
    icon: BellRing,
    tone: 'danger',
    title: 'New breach',
    explanation: 'You may be affected. The fix takes a few minutes.',
  },
  earlierBreach: {
    icon: TriangleAlert,
    tone: 'warning',
    title: 'Breached before',
    explanation: 'If you had an account then, you may be affected.',
  },
  fixed: {
    icon: CircleCheck,
    tone: 'success',
    title: 'Fixed',
    explanation: 'You finished the fix for every breach listed here.',
  },
  noKnownBreach: {
    icon: Eye,
    tone: 'accent',
    title: 'No known breaches',
    explanation:
      "Not every breach is made public. We'll alert you if one is reported.",
  },
  notWatched: {
    icon: EyeOff,
    tone: 'muted',
    title: 'Not watched',
    explanation: 'We need its web address to look for breaches.',
  },
  missing: {
    icon: CircleQuestionMark,
    tone: 'muted',
    title: 'Not checked yet',
    explanation: "We'll check this site once we have the breach list.",
  },
  sample: {
    icon: CircleQuestionMark,
    tone: 'muted',
    title: 'Sample check only',
    explanation: "Sample data can't tell if this site had a breach.",
  },
  incomplete: {
    icon: CircleQuestionMark,
    tone: 'muted',
    title: 'Only partly checked',
    explanation: "We can't tell yet if this site had a breach.",
  },
  stale: {
    icon: Clock,
    tone: 'muted',
    title: 'Check is out of date',
    explanation: "We can't tell if this site had a breach lately.",
  },
};

/** The status in one line, with the month of the breach when there is one. */
export function formatSiteStatus({status, entries}: SiteSummary): string {
  const {title} = STATUS_DISPLAYS[status];
  const breachDate = entries[0]?.breach.breachDate;
  if (breachDate === undefined) {
    return title;
  }
  const month = formatMonth(breachDate);
  if (status === 'newBreach') {
    return `${title} · ${month}`;
  }
  return status === 'fixed' ? `${month} breach fixed` : `Last breach ${month}`;
}
