import Gauge from 'lucide-react-native/icons/gauge';
import Sparkles from 'lucide-react-native/icons/sparkles';
import Users from 'lucide-react-native/icons/users';
import type {ReactElement} from 'react';
import type {AppData} from '../../domain/appData';
import {getAdvisorQuota} from '../../domain/plans/advisorQuota';
import {getFamilyRole} from '../../domain/plans/family';
import {canCheckEmail, canCheckScam} from '../../domain/plans/quotas';
import {Divider} from '../../shared/components/Card';
import {IconTile} from '../../shared/components/IconTile';
import {ListRow} from '../../shared/components/ListRow';
import {
  FAMILY_ROW_TEXTS,
  formatAdvisorQuota,
  formatPlanName,
  formatPlanTerm,
  formatResetDay,
} from '../../shared/formatting/plans';
import {useAppData} from '../../shared/hooks/useAppData';
import {useAppNavigation} from '../../shared/hooks/useAppNavigation';

type RowText = {title: string; subtitle: string};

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
        {...FAMILY_ROW_TEXTS[familyRole]}
        leading={<IconTile icon={Users} />}
        onPress={() => navigation.navigate('Family')}
      />
    </>
  );
}
