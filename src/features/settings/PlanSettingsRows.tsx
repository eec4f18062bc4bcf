import Gauge from 'lucide-react-native/icons/gauge';
import Sparkles from 'lucide-react-native/icons/sparkles';
import Users from 'lucide-react-native/icons/users';
import type {ReactElement} from 'react';
import type {AppData} from '../../domain/appData';
import {getAdvisorQuota} from '../../domain/plans/advisorQuota';
import {getFamilyRole, type FamilyRole} from '../../domain/plans/family';
import {canCheckEmail, canCheckScam} from '../../domain/plans/quotas';
import {Divider} from '../../shared/components/Card';
import {IconTile} from '../../shared/components/IconTile';
import {ListRow} from '../../shared/components/ListRow';
import {
  formatAdvisorQuota,
  formatPlanName,
  formatPlanTerm,
  formatResetDay,
} from '../../shared/formatting/plans';
import {useAppData} from '../../shared/hooks/useAppData';
import {useAppNavigation} from '../../shared/hooks/useAppNavigation';

type RowText = {title: string; subtitle: string};

const FAMILY_ROWS: Record<FamilyRole, RowText> = {
  owner: {title: 'Your family', subtitle: 'Invite or remove people'},
  member: {title: 'Your family', subtitle: "You're a member"},
  lapsed: {
    title: 'Join a family plan',
    subtitle: 'The plan you were in has ended',
  },
  revoked: {
    title: 'Join a family plan',
    subtitle: 'You were removed from a plan',
  },
  none: {title: 'Join a family plan', subtitle: 'Enter an invitation code'},
};

function getUsageRow(data: AppData, now: Date): RowText {
  const quota = getAdvisorQuota(data, now);
  if (!quota.isFree) {
    return {title: 'Advisor questions', subtitle: formatAdvisorQuota(quota)};
  }
  const emailText = canCheckEmail(data, now)
    ? '1 email check left this month'
    : `Next email check on ${formatResetDay(quota.resetDay)}`;
  const scamText = canCheckScam(data, now)
    ? '1 scam check left'
    : 'Scam check used';
  return {title: 'Free checks', subtitle: `${emailText}\n${scamText}`};
}

export function PlanSettingsRows(): ReactElement {
  const navigation = useAppNavigation();
  const planRow = useAppData(({plan}, now) => ({
    title: formatPlanName(plan, now),
    subtitle: formatPlanTerm(plan, now),
  }));
  const usageRow = useAppData(getUsageRow);
  const familyRole = useAppData(({plan}, now) => getFamilyRole(plan, now));
  return (
    <>
      <ListRow
        {...planRow}
        leading={<IconTile icon={Sparkles} fill="solid" />}
        onPress={() => navigation.navigate('Paywall')}
      />
      <Divider />
      <ListRow {...usageRow} leading={<IconTile icon={Gauge} />} />
      <Divider />
      <ListRow
        {...FAMILY_ROWS[familyRole]}
        leading={<IconTile icon={Users} />}
        onPress={() => navigation.navigate('Family')}
      />
    </>
  );
}
