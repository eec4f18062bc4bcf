import type {LucideIcon} from 'lucide-react-native';
import Globe from 'lucide-react-native/icons/globe';
import Hash from 'lucide-react-native/icons/hash';
import KeyRound from 'lucide-react-native/icons/key-round';
import Laptop from 'lucide-react-native/icons/laptop';
import ListChecks from 'lucide-react-native/icons/list-checks';
import Lock from 'lucide-react-native/icons/lock';
import Mail from 'lucide-react-native/icons/mail';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import MessageSquareWarning from 'lucide-react-native/icons/message-square-warning';
import Receipt from 'lucide-react-native/icons/receipt';
import UserSearch from 'lucide-react-native/icons/user-search';
import Users from 'lucide-react-native/icons/users';

type PrivacySection = {
  title: string;
  rows: {icon: LucideIcon; title: string; text: string}[];
};

/** Keep this in step with docs/privacy.md. */
export const PRIVACY_SECTIONS: PrivacySection[] = [
  {
    title: 'Stays on this phone',
    rows: [
      {
        icon: ListChecks,
        title: 'Your results and fixes',
        text: 'Also your advisor history. You can erase them in Settings.',
      },
      {
        icon: Globe,
        title: 'The sites you use',
        text: 'Your phone downloads the public list of breaches and compares it here.',
      },
      {
        icon: UserSearch,
        title: 'Your data broker details',
        text: 'They are encrypted. A broker sees them only when you open its search or send it a request.',
      },
      {
        icon: KeyRound,
        title: 'No passwords, ever',
        text: 'Porchlight has no password field and stores none.',
      },
    ],
  },
  {
    title: 'Sent to us, but not kept',
    rows: [
      {
        icon: Mail,
        title: 'Email check',
        text: 'A scrambled form of the address, called a hash. We compare it with hashes from breach lists.',
      },
      {
        icon: MessageSquareWarning,
        title: 'Scam check',
        text: "The text you check, after your phone hides card numbers, codes and the like. Photos never leave your phone. Google's ML Kit reads them here, and may send Google figures about its own performance.",
      },
      {
        icon: MessageCircle,
        title: 'Advisor',
        text: 'Your question, the tab you came from and anything you pasted, with an anonymous pass and the month for counting. An AI provider may read the question and pasted text to write the answer.',
      },
      {
        icon: Receipt,
        title: 'Your plan',
        text: 'A random number for this install and your store receipt, to get that pass.',
      },
    ],
  },
  {
    title: 'What our server keeps',
    rows: [
      {
        icon: Hash,
        title: 'Anonymous counters',
        text: "How many questions were asked, under a scrambled number. Monthly counts go when the month ends. A trial's end date and the free question's count go after a year.",
      },
      {
        icon: Users,
        title: 'Family seats',
        text: "The plan's end date, with scrambled invitation codes and install numbers, until 30 days after the plan ends.",
      },
      {
        icon: Laptop,
        title: 'Encrypted sync messages',
        text: "Only if you pair a computer. We can't read them. Each is deleted on delivery or after 30 days, along with a scrambled form of the sender's internet address.",
      },
      {
        icon: Lock,
        title: 'Logs without you in them',
        text: 'Which feature was called, whether it worked and how long it took. No addresses and no text.',
      },
    ],
  },
];
