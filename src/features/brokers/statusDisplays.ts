import type {LucideIcon} from 'lucide-react-native';
import Check from 'lucide-react-native/icons/check';
import Clock from 'lucide-react-native/icons/clock';
import Eye from 'lucide-react-native/icons/eye';
import type {BrokerStatus} from '../../domain/records';
import type {Tone} from '../../shared/theme/tones';

type StatusDisplay = {
  name: string;
  /** Fits in a pill. */
  shortName: string;
  description: string;
  tone: Tone;
  icon?: LucideIcon;
};

export const STATUS_DISPLAYS: Record<BrokerStatus, StatusDisplay> = {
  unchecked: {
    name: 'Not checked',
    shortName: 'Not checked',
    description: "I haven't searched yet",
    tone: 'muted',
  },
  listed: {
    name: 'Listed',
    shortName: 'Listed',
    description: 'I found my details there',
    tone: 'danger',
    icon: Eye,
  },
  requested: {
    name: 'Removal requested',
    shortName: 'Requested',
    description: 'I asked them to take it down',
    tone: 'accent',
    icon: Clock,
  },
  removed: {
    name: 'Removed',
    shortName: 'Removed',
    description: 'My listing is gone',
    tone: 'success',
    icon: Check,
  },
  notListed: {
    name: 'Not listed',
    shortName: 'Not listed',
    description: "I searched and didn't find myself",
    tone: 'success',
    icon: Check,
  },
};

/** Replaces the display of `requested` once the re-check is due. */
export const DUE_DISPLAY: Omit<StatusDisplay, 'description'> = {
  name: 'Check again',
  shortName: 'Check again',
  tone: 'warning',
};
