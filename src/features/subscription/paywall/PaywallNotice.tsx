import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Hourglass from 'lucide-react-native/icons/hourglass';
import type {ComponentProps, ReactElement} from 'react';
import {FailureNotice} from '../../../shared/components/FailureNotice';
import {Notice} from '../../../shared/components/Notice';
import {useAnnouncement} from '../../../shared/hooks/useAnnouncement';
import type {
  PaywallAction,
  PaywallActions,
  PaywallOutcome,
} from './usePaywallActions';

const OUTCOME_NOTICES: Partial<
  Record<PaywallOutcome, ComponentProps<typeof Notice>>
> = {
  pending: {
    icon: Hourglass,
    tone: 'warning',
    title: 'Waiting for approval',
    text: "Your plan starts once the store confirms the payment. You don't need to buy it again.",
  },
  cancelled: {
    tone: 'muted',
    title: 'Purchase cancelled',
    text: "You weren't charged, and your plan hasn't changed.",
  },
  unavailable: {
    icon: CircleAlert,
    tone: 'warning',
    title: "Purchases aren't available",
    text: "This version of Porchlight can't buy or restore plans. You weren't charged.",
  },
  nothingToRestore: {
    tone: 'muted',
    title: 'No active subscription found',
    text: 'Check that this phone uses the store account that bought the plan.',
  },
};

const FAILURE_CONSEQUENCES: Record<PaywallAction, string> = {
  trial: "Your trial hasn't started.",
  purchase: "The purchase didn't finish, and your plan hasn't changed.",
  restore: "We couldn't look for your purchases, and your plan hasn't changed.",
  manage: "Open your phone's app store and choose Subscriptions instead.",
};

/** Reports an action that did not change the plan. */
export function PaywallNotice({
  actions: {lastAction, outcome, failure},
}: {
  actions: PaywallActions;
}): ReactElement | null {
  const notice = outcome && OUTCOME_NOTICES[outcome];
  useAnnouncement(notice?.title);
  if (failure?.code === 'trial_ended') {
    return (
      <Notice
        tone="muted"
        title="This phone has had its free trial"
        text="Choose a plan to unlock everything again."
      />
    );
  }
  if (failure && lastAction) {
    return (
      <FailureNotice
        failure={failure}
        consequence={FAILURE_CONSEQUENCES[lastAction]}
      />
    );
  }
  return notice ? <Notice {...notice} /> : null;
}
