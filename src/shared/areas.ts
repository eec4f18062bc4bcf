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
import {FIX_QUESTIONS} from '../domain/advisor/suggestedQuestions';
import type {Tone} from './theme/tones';

type AreaDisplay = {
  singularName: string;
  pluralName: string;
  icon: LucideIcon;
  tone: Tone;
  advisorTab: AdvisorTab;
  advisorQuestion: string;
};

export const AREAS: Record<TaskArea, AreaDisplay> = {
  email: {
    singularName: 'Email breach',
    pluralName: 'Email breaches',
    icon: MailWarning,
    tone: 'danger',
    ...FIX_QUESTIONS.email,
  },
  site: {
    singularName: 'Site breach',
    pluralName: 'Site breaches',
    icon: Globe,
    tone: 'danger',
    ...FIX_QUESTIONS.site,
  },
  scam: {
    singularName: 'Scam',
    pluralName: 'Scams',
    icon: MessageSquareWarning,
    tone: 'danger',
    ...FIX_QUESTIONS.scam,
  },
  password: {
    singularName: 'Password',
    pluralName: 'Password problems',
    icon: KeyRound,
    tone: 'warning',
    ...FIX_QUESTIONS.password,
  },
  freeze: {
    singularName: 'Credit freeze',
    pluralName: 'Credit freezes',
    icon: Snowflake,
    tone: 'accent',
    ...FIX_QUESTIONS.freeze,
  },
  mfa: {
    singularName: 'Stronger sign-in',
    pluralName: 'Stronger sign-in',
    icon: FingerprintPattern,
    tone: 'warning',
    ...FIX_QUESTIONS.mfa,
  },
  broker: {
    singularName: 'Data broker',
    pluralName: 'Data brokers',
    icon: UserSearch,
    tone: 'success',
    ...FIX_QUESTIONS.broker,
  },
};
