import {useState, type ReactElement} from 'react';
import {TIER_NAMES} from '../../src/domain/plans/planLimits';
import {TIERS, type Tier} from '../../src/domain/plans/planRecords';
import {AppText} from '../../src/shared/components/AppText';
import {Section} from '../../src/shared/components/Headings';
import {SegmentedControl} from '../../src/shared/components/SegmentedControl';
import {refreshEntitlement} from '../../src/store/actions/planActions';
import type {DevEnvironment} from '../devEnvironment';
import type {BillingOutcome} from '../fakes/fakeBilling';

type StoreAccount = Tier | 'trial' | 'endedTrial';

const ACCOUNT_OPTIONS: {value: StoreAccount; label: string}[] = [
  ...TIERS.map(tier => ({value: tier, label: TIER_NAMES[tier]})),
  {value: 'trial', label: 'Trial, 5 days left'},
  {value: 'endedTrial', label: 'Trial ended'},
];

const OUTCOME_OPTIONS: {value: BillingOutcome; label: string}[] = [
  {value: 'purchased', label: 'Succeeds'},
  {value: 'pending', label: 'Pending'},
  {value: 'cancelled', label: 'Cancelled'},
  {value: 'failed', label: 'Fails'},
  {value: 'unavailable', label: 'Unavailable'},
];

function getStoreAccount({billing, clock}: DevEnvironment): StoreAccount {
  const {tier, trialEndsAt} = billing.entitlement;
  if (trialEndsAt === undefined) {
    return tier;
  }
  return trialEndsAt > clock.getNow().toISOString() ? 'trial' : 'endedTrial';
}

export function PlanControls({
  environment,
}: {
  environment: DevEnvironment;
}): ReactElement {
  const {billing, runtime} = environment;
  const [account, setAccount] = useState(getStoreAccount(environment));
  const [outcome, setOutcome] = useState(billing.outcome);

  function changeAccount(value: StoreAccount): void {
    if (value === 'trial' || value === 'endedTrial') {
      billing.setTrial(value === 'trial' ? 5 : -1);
    } else {
      billing.setTier(value);
    }
    setAccount(value);
    void refreshEntitlement(runtime);
  }

  function changeOutcome(value: BillingOutcome): void {
    billing.outcome = value;
    setOutcome(value);
  }

  return (
    <Section title="Billing">
      <AppText variant="secondary" color="muted">
        What the store account holds
      </AppText>
      <SegmentedControl
        label="Store account"
        options={ACCOUNT_OPTIONS}
        value={account}
        onChange={changeAccount}
      />
      <AppText variant="secondary" color="muted">
        How the store answers
      </AppText>
      <SegmentedControl
        label="Store answer"
        options={OUTCOME_OPTIONS}
        value={outcome}
        onChange={changeOutcome}
      />
    </Section>
  );
}
