import {clsx} from 'clsx';
import type {LucideIcon} from 'lucide-react-native';
import Check from 'lucide-react-native/icons/check';
import Clock from 'lucide-react-native/icons/clock';
import LockOpen from 'lucide-react-native/icons/lock-open';
import Snowflake from 'lucide-react-native/icons/snowflake';
import type {ReactElement} from 'react';
import {View} from 'react-native';
import type {Bureau, CreditFreeze, FreezeState} from '../../../core/records';
import {BUREAU_GUIDES} from '../../content/bureaus';
import {Divider} from '../../shared/components/Card';
import {IconTile} from '../../shared/components/IconTile';
import {ListRow} from '../../shared/components/ListRow';
import {Pill} from '../../shared/components/Pill';
import {formatCount} from '../../shared/formatting/counts';
import {formatDate} from '../../shared/formatting/dates';
import {useAppData} from '../../shared/hooks/useAppData';
import type {Tone} from '../../shared/theme/tones';
import {FreezeControls} from './FreezeControls';
import {FreezeSteps} from './FreezeSteps';

const STATE_DISPLAYS: Record<
  FreezeState,
  {label: string; tone: Tone; icon: LucideIcon; pillIcon?: LucideIcon}
> = {
  notFrozen: {label: 'Not frozen', tone: 'warning', icon: LockOpen},
  frozen: {label: 'Frozen', tone: 'success', icon: Snowflake, pillIcon: Check},
  lifted: {label: 'Lifted', tone: 'accent', icon: Clock},
};

function getSubtitle(
  state: FreezeState,
  freeze: CreditFreeze | undefined,
  minutes: number,
): string | undefined {
  if (state === 'notFrozen') {
    return `About ${formatCount(minutes, 'minute')}`;
  }
  if (freeze?.state === 'lifted' && freeze.liftUntil) {
    const prefix = state === 'lifted' ? 'Through' : 'Lift ended';
    return `${prefix} ${formatDate(freeze.liftUntil)}`;
  }
  return freeze?.frozenAt && `Since ${formatDate(freeze.frozenAt)}`;
}

type Props = {
  bureau: Bureau;
  state: FreezeState;
  isExpanded: boolean;
  onToggle: () => void;
};

export function BureauCard({
  bureau,
  state,
  isExpanded,
  onToggle,
}: Props): ReactElement {
  const freeze = useAppData(data => data.freezes[bureau]);
  const {name, minutes} = BUREAU_GUIDES[bureau];
  const {label, tone, icon, pillIcon} = STATE_DISPLAYS[state];
  return (
    <View
      className={clsx(
        'rounded-card bg-surface',
        isExpanded ? 'border-2 border-accent' : 'border border-border p-px',
      )}>
      <ListRow
        aria-expanded={isExpanded}
        leading={<IconTile icon={icon} tone={tone} />}
        title={name}
        subtitle={getSubtitle(state, freeze, minutes)}
        badge={<Pill label={label} tone={tone} icon={pillIcon} />}
        onPress={onToggle}
      />
      {isExpanded && (
        <>
          <Divider />
          {state === 'notFrozen' ? (
            <FreezeSteps bureau={bureau} />
          ) : (
            <FreezeControls
              bureau={bureau}
              liftUntil={state === 'lifted' ? freeze?.liftUntil : undefined}
            />
          )}
        </>
      )}
    </View>
  );
}
