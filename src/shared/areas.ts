import type {LucideIcon} from 'lucide-react-native';
import FingerprintPattern from 'lucide-react-native/icons/fingerprint-pattern';
import Globe from 'lucide-react-native/icons/globe';
import KeyRound from 'lucide-react-native/icons/key-round';
import MailWarning from 'lucide-react-native/icons/mail-warning';
import MessageSquareWarning from 'lucide-react-native/icons/message-square-warning';
import Snowflake from 'lucide-react-native/icons/snowflake';
import UserSearch from 'lucide-react-native/icons/user-search';
import type {TaskArea} from '../../core/records';
import type {AdvisorTab} from '../domain/advisor/advisorRecords';
import type {Tone} from './theme/tones';

type AreaDisplay = {
  singularName: string;
  pluralName: string;
  icon: LucideIcon;
  tone: Tone;
  advisorTab: AdvisorTab;
  /** General on purpose: a prefilled question holds no stored detail. */
  advisorQuestion: string;
};

export const AREAS: Record<TaskArea, AreaDisplay> = {
  email: {
    singularName: 'Email breach',
    pluralName: 'Email breaches',
    icon: MailWarning,
    tone: 'danger',
    advisorTab: 'Email',
    advisorQuestion: 'My email was found in a data breach. What should I do?',
  },
  site: {
    singularName: 'Site breach',
    pluralName: 'Site breaches',
    icon: Globe,
    tone: 'danger',
    advisorTab: 'Sites',
    advisorQuestion: 'A site I use had a data breach. What should I do?',
  },
  scam: {
    singularName: 'Scam',
    pluralName: 'Scams',
    icon: MessageSquareWarning,
    tone: 'danger',
    advisorTab: 'Scam',
    advisorQuestion: 'How do I report a scam?',
  },
  password: {
    singularName: 'Password',
    pluralName: 'Passwords',
    icon: KeyRound,
    tone: 'warning',
    advisorTab: 'Passwords',
    advisorQuestion: 'How do I choose a strong new password?',
  },
  freeze: {
    singularName: 'Credit freeze',
    pluralName: 'Credit freezes',
    icon: Snowflake,
    tone: 'accent',
    advisorTab: 'Freeze',
    advisorQuestion: 'How do I freeze my credit?',
  },
  mfa: {
    singularName: 'Stronger sign-in',
    pluralName: 'Stronger sign-in',
    icon: FingerprintPattern,
    tone: 'warning',
    advisorTab: 'Sign-in',
    advisorQuestion: 'How do I turn on two-step sign-in?',
  },
  broker: {
    singularName: 'Data broker',
    pluralName: 'Data brokers',
    icon: UserSearch,
    tone: 'success',
    advisorTab: 'Brokers',
    advisorQuestion: 'How do I get removed from a people-search site?',
  },
};
