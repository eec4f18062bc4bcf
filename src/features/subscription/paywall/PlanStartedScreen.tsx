import BadgeCheck from 'lucide-react-native/icons/badge-check';
import Check from 'lucide-react-native/icons/check';
import MailSearch from 'lucide-react-native/icons/mail-search';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import type {ReactElement} from 'react';
import {ADVISOR_LIMITS, TIER_NAMES} from '../../../domain/plans/planLimits';
import {Button} from '../../../shared/components/Button';
import {Screen} from '../../../shared/components/Screen';
import {StateView} from '../../../shared/components/StateView';
import {formatPlanTerm} from '../../../shared/formatting/plans';
import {useAnnouncement} from '../../../shared/hooks/useAnnouncement';
import {useAppData} from '../../../shared/hooks/useAppData';
import {useAppNavigation} from '../../../shared/hooks/useAppNavigation';

export function PlanStartedScreen({isTrial}: {isTrial: boolean}): ReactElement {
  const navigation = useAppNavigation();
  const tier = useAppData(({plan}) => plan.billing.tier);
  const term = useAppData(({plan}, now) => formatPlanTerm(plan, now));
  const canInvite = !isTrial && tier === 'family';
  const title = isTrial
    ? 'Your trial has started'
    : `${TIER_NAMES[tier]} is ready`;
  useAnnouncement(title);
  return (
    <Screen
      title="Plans"
      footer={
        <>
          {canInvite && (
            <Button
              label="Invite your family"
              onPress={() => navigation.replace('Family')}
            />
          )}
          <Button
            variant={canInvite ? 'text' : 'primary'}
            label="Continue"
            onPress={() => navigation.goBack()}
          />
        </>
      }>
      <StateView
        icon={BadgeCheck}
        accentIcons={[MailSearch, Check, MessageCircle]}
        title={title}
        text={
          isTrial
            ? `${term}. It ends by itself, and you won't be charged.`
            : `You have unlimited email and scam checks, and ${ADVISOR_LIMITS[tier]} advisor questions a month.`
        }
      />
    </Screen>
  );
}
