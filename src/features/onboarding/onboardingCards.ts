import type {LucideIcon} from 'lucide-react-native';
import BellRing from 'lucide-react-native/icons/bell-ring';
import Check from 'lucide-react-native/icons/check';
import EyeOff from 'lucide-react-native/icons/eye-off';
import Globe from 'lucide-react-native/icons/globe';
import KeyRound from 'lucide-react-native/icons/key-round';
import ListChecks from 'lucide-react-native/icons/list-checks';
import Lock from 'lucide-react-native/icons/lock';
import Mail from 'lucide-react-native/icons/mail';
import MessageSquare from 'lucide-react-native/icons/message-square';
import Smartphone from 'lucide-react-native/icons/smartphone';
import Sparkles from 'lucide-react-native/icons/sparkles';
import UserRoundX from 'lucide-react-native/icons/user-round-x';

type OnboardingCard = {
  icon: LucideIcon;
  accentIcons: [LucideIcon, LucideIcon, LucideIcon];
  title: string;
  text: string;
};

export const INTRODUCTION_CARDS: OnboardingCard[] = [
  {
    icon: UserRoundX,
    accentIcons: [Lock, Check, Sparkles],
    title: 'No account.\nNo sign-up.',
    text: 'Porchlight checks for breaches and scams, then helps you fix them. We keep no list of users.',
  },
  {
    icon: Smartphone,
    accentIcons: [Lock, ListChecks, KeyRound],
    title: 'Your results stay\non this phone.',
    text: 'You can erase them any time. We never ask for a password.',
  },
  {
    icon: EyeOff,
    accentIcons: [Mail, Check, MessageSquare],
    title: "We check it.\nWe don't keep it.",
    text: "A check sends us a scrambled form of your address, or the message you paste. We answer, and we don't store either one.",
  },
];

export const PERMISSION_CARD: OnboardingCard = {
  icon: BellRing,
  accentIcons: [Globe, Check, KeyRound],
  title: 'Hear about new breaches',
  text: 'We can alert you when a site you use is breached, and remind you to follow up. No ads.',
};
