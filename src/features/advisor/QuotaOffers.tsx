import Hourglass from 'lucide-react-native/icons/hourglass';
import type {ReactElement} from 'react';
import type {AdvisorQuota} from '../../domain/plans/advisorQuota';
import {TRIAL_DAY_COUNT} from '../../domain/plans/planLimits';
import {canStartTrial} from '../../domain/plans/trial';
import {Button} from '../../shared/components/Button';
import {Notice} from '../../shared/components/Notice';
import {TextLink} from '../../shared/components/TextLink';
import {formatQuestionReset} from '../../shared/formatting/plans';
import {useAnnouncement} from '../../shared/hooks/useAnnouncement';
import {useAppData} from '../../shared/hooks/useAppData';
import {useAppNavigation} from '../../shared/hooks/useAppNavigation';

function useOpenPaywall(): () => void {
  const navigation = useAppNavigation();
  return () => navigation.navigate('Paywall', {reason: 'advisorQuota'});
}

/** Replaces the composer on the free tier. */
export function PlanOffer(): ReactElement {
  const hasTrial = useAppData(({plan}, now) => canStartTrial(plan, now));
  const openPaywall = useOpenPaywall();
  return (
    <Button
      label={hasTrial ? `Try it free for ${TRIAL_DAY_COUNT} days` : 'See plans'}
      onPress={openPaywall}
    />
  );
}

export function QuotaNotice({quota}: {quota: AdvisorQuota}): ReactElement {
  const openPaywall = useOpenPaywall();
  const title = `That's all ${quota.questionLimit} questions for this month`;
  const text = `${formatQuestionReset(quota)} Your fixes and guides still work.`;
  useAnnouncement(`${title}. ${text}`);
  return (
    <Notice icon={Hourglass} tone="warning" title={title} text={text}>
      {quota.hasUpgrade && (
        <TextLink label="Upgrade for more" onPress={openPaywall} />
      )}
    </Notice>
  );
}
