import type {LucideIcon} from 'lucide-react-native';
import AtSign from 'lucide-react-native/icons/at-sign';
import CreditCard from 'lucide-react-native/icons/credit-card';
import EyeOff from 'lucide-react-native/icons/eye-off';
import HeartPulse from 'lucide-react-native/icons/heart-pulse';
import IdCard from 'lucide-react-native/icons/id-card';
import KeyRound from 'lucide-react-native/icons/key-round';
import MapPin from 'lucide-react-native/icons/map-pin';
import MessagesSquare from 'lucide-react-native/icons/messages-square';
import UserRound from 'lucide-react-native/icons/user-round';
import type {ReactElement} from 'react';
import {View} from 'react-native';
import type {DataClassGroup, Severity} from '../../content/data-classes/types';
import {getBreachExplanation, getLeakedItems} from '../../domain/breachFix';
import type {Breach} from '../../domain/records';
import type {Tone} from '../theme/tones';
import {DetailRow} from './DetailRow';
import {Notice} from './Notice';

const GROUP_ICONS: Record<DataClassGroup, LucideIcon> = {
  governmentId: IdCard,
  financial: CreditCard,
  credentials: KeyRound,
  health: HeartPulse,
  location: MapPin,
  sensitive: EyeOff,
  communications: MessagesSquare,
  contact: AtSign,
  profile: UserRound,
};

export const SEVERITY_TONES: Record<Severity, Tone> = {
  critical: 'danger',
  high: 'danger',
  medium: 'warning',
  low: 'muted',
};

/** What leaked in a breach, most serious first, each with what to do. */
export function LeakedItems({breach}: {breach: Breach}): ReactElement {
  const explanation = getBreachExplanation(breach);
  return (
    <View className="gap-3.5">
      {explanation !== undefined && <Notice tone="muted" text={explanation} />}
      {getLeakedItems(breach).map(item => (
        <DetailRow
          key={item.label}
          icon={GROUP_ICONS[item.group]}
          tone={SEVERITY_TONES[item.severity]}
          title={item.label}
          text={item.action}
        />
      ))}
    </View>
  );
}
