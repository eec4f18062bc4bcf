import Check from 'lucide-react-native/icons/check';
import Copy from 'lucide-react-native/icons/copy';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type {ReactElement} from 'react';
import type {FindingAccount} from '../../../domain/findings/findingAccounts';
import {getFindingTaskRef} from '../../../domain/findings/findingFix';
import {AREAS} from '../../../shared/areas';
import {Card} from '../../../shared/components/Card';
import {IconTile} from '../../../shared/components/IconTile';
import {LetterAvatar} from '../../../shared/components/LetterAvatar';
import {ListRow} from '../../../shared/components/ListRow';
import {Pill} from '../../../shared/components/Pill';
import {formatCount, formatNumber} from '../../../shared/formatting/counts';
import {useOpenFix} from '../../../shared/hooks/useOpenFix';

const STATUS_PILLS = {
  breached: {tone: 'danger', icon: TriangleAlert, label: 'Breached'},
  reused: {tone: 'warning', icon: Copy, label: 'Reused'},
  fixed: {tone: 'success', icon: Check, label: 'Fixed'},
} as const;

function describeAccount({
  finding,
  isBreached,
  isReused,
}: FindingAccount): string {
  const {fixed, breachCount, reuseCount} = finding;
  if (fixed) {
    return `Was ${[isBreached && 'breached', isReused && 'reused'].filter(Boolean).join(' and ')}`;
  }
  const breachText =
    breachCount > 0
      ? `Leaked ${formatCount(breachCount, 'time')}`
      : 'Found in a breach';
  const reuseText =
    reuseCount > 1
      ? `Used on ${formatNumber(reuseCount)} accounts`
      : 'Used more than once';
  return [isBreached && breachText, (isReused || reuseCount > 1) && reuseText]
    .filter(Boolean)
    .join('\n');
}

export function FindingRow({account}: {account: FindingAccount}): ReactElement {
  const openFix = useOpenFix();
  const {id, domain, kind, fixed} = account.finding;
  const pill = STATUS_PILLS[fixed ? 'fixed' : kind];
  return (
    <Card>
      <ListRow
        leading={
          domain === '' ? (
            <IconTile icon={AREAS.password.icon} tone={pill.tone} />
          ) : (
            <LetterAvatar name={domain} tone={pill.tone} />
          )
        }
        title={domain || 'Login without a site'}
        subtitle={describeAccount(account)}
        badge={<Pill {...pill} />}
        onPress={() => openFix(getFindingTaskRef(id))}
      />
    </Card>
  );
}
