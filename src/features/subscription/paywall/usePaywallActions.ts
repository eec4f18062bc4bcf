import {useState} from 'react';
import type {PurchaseResult, RestoreResult} from '../../../services/billing';
import type {RequestFailure} from '../../../services/requestFailure';
import {useAsyncAction} from '../../../shared/hooks/useAsyncAction';
import {useRuntime} from '../../../shared/hooks/useRuntime';
import {
  purchasePlan,
  restorePurchases,
  startTrial,
} from '../../../store/actions/planActions';
import type {PlanChoice} from './TierPicker';

export type PaywallAction = 'trial' | 'purchase' | 'restore' | 'manage';
export type PaywallOutcome =
  PurchaseResult['status'] | RestoreResult['status'] | 'trialStarted';

export type PaywallActions = {
  /** One action runs at a time. */
  runAction: (action: PaywallAction) => void;
  pendingAction: PaywallAction | undefined;
  lastAction: PaywallAction | undefined;
  outcome: PaywallOutcome | undefined;
  failure: RequestFailure | undefined;
};

export function usePaywallActions({tier, period}: PlanChoice): PaywallActions {
  const runtime = useRuntime();
  const [lastAction, setLastAction] = useState<PaywallAction>();
  const [outcome, setOutcome] = useState<PaywallOutcome>();

  async function performAction(
    action: PaywallAction,
  ): Promise<PaywallOutcome | undefined> {
    switch (action) {
      case 'trial':
        await startTrial(runtime);
        return 'trialStarted';
      case 'purchase':
        return purchasePlan(runtime, tier, period);
      case 'restore':
        return restorePurchases(runtime);
      case 'manage':
        await runtime.services.billing.manage();
        return undefined;
    }
  }

  const {run, isPending, failure} = useAsyncAction(
    async (action: PaywallAction) => {
      setLastAction(action);
      setOutcome(undefined);
      setOutcome(await performAction(action));
    },
  );

  return {
    runAction: run,
    pendingAction: isPending ? lastAction : undefined,
    lastAction,
    outcome,
    failure,
  };
}
