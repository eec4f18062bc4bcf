import {act, screen} from '@testing-library/react-native';
import {launchApp} from '../../../__tests__/support/launchApp';
import {
  createPlanPhone,
  type PlanPhone,
} from '../../../__tests__/support/planServer';
import {createUnavailableBilling} from '../../../services/unavailableBilling';
import {refreshEntitlement} from '../../../store/actions/planActions';

async function openPaywall(phone: PlanPhone) {
  const app = await launchApp(phone);
  await app.press(/^(Free|Plus) plan$/);
  return app;
}

test('shows each tier with its monthly and yearly price', async () => {
  const app = await openPaywall(createPlanPhone());
  for (const text of [
    'Plus',
    'Premium',
    'Family',
    '$3.99',
    '$7.99',
    '$12.99',
  ]) {
    expect(screen.getByText(text)).toBeOnTheScreen();
  }

  await app.pressByRole('radio', /^Yearly/);

  for (const text of ['$39.99', '$79.99', '$129.99']) {
    expect(screen.getByText(text)).toBeOnTheScreen();
  }
});

test('a purchase buys the chosen tier and period, and Home shows it', async () => {
  const phone = createPlanPhone();
  const purchase = jest.spyOn(phone.services.billing, 'purchase');
  const app = await openPaywall(phone);
  await app.pressByRole('radio', /^Yearly/);
  await app.pressByRole('radio', /^Plus/);

  await app.press('Get Plus · $39.99 a year');
  await app.press('Continue');

  expect(purchase).toHaveBeenCalledWith('patch', 'yearly');
  expect(screen.getByText('Plus plan')).toBeOnTheScreen();
});

test.each([
  ['pending', 'Waiting for approval'],
  ['cancelled', 'Purchase cancelled'],
  ['unavailable', "Purchases aren't available"],
  ['failed', "The purchase didn't finish, and your plan hasn't changed."],
] as const)(
  'a purchase that is %s keeps the current plan',
  async (outcome, message) => {
    const phone = createPlanPhone('patch');
    const app = await openPaywall(phone);
    phone.services.billing.outcome = outcome;
    await app.pressByRole('radio', /^Premium/);

    await app.press(/^Get Premium/);

    expect(screen.getByText(message)).toBeOnTheScreen();
    expect(app.getData().plan.billing.tier).toBe('patch');
  },
);

test('a pending purchase starts the plan once the store confirms it', async () => {
  const phone = createPlanPhone();
  phone.services.billing.outcome = 'pending';
  const app = await openPaywall(phone);
  await app.press(/^Get Premium/);

  phone.services.billing.setTier('premium');
  await act(() => refreshEntitlement(app.runtime));

  expect(screen.getByText('Premium is ready')).toBeOnTheScreen();
});

test('the trial ends after seven days, even offline, and is not offered again', async () => {
  const phone = createPlanPhone();
  const firstRun = await openPaywall(phone);
  await firstRun.press('Start 7-day free trial');
  await firstRun.press('Continue');
  expect(screen.getByText('Trial · 7 days left')).toBeOnTheScreen();
  await firstRun.quit();
  phone.services.clock.offsetDayCount = 7;
  phone.backend.setFault('offline');

  await openPaywall(phone);

  expect(screen.queryByText('Start 7-day free trial')).toBeNull();
});

test('the trial does not start offline', async () => {
  const phone = createPlanPhone();
  phone.backend.setFault('offline');
  const app = await openPaywall(phone);

  await app.press('Start 7-day free trial');

  expect(
    screen.getByText("You're offline. Try again when connected"),
  ).toBeOnTheScreen();
  expect(app.getData().plan.trialEndsAt).toBeUndefined();
});

test("restore brings back the store account's plan", async () => {
  const phone = createPlanPhone();
  const app = await openPaywall(phone);
  phone.services.billing.setTier('premium');

  await app.press(/^Restore purchases/);

  expect(screen.getByText('Premium is ready')).toBeOnTheScreen();
});

test('restore says when there is no subscription', async () => {
  const app = await openPaywall(createPlanPhone());

  await app.press(/^Restore purchases/);

  expect(screen.getByText('No active subscription found')).toBeOnTheScreen();
});

test('a subscriber can open the store to cancel', async () => {
  const phone = createPlanPhone('patch');
  const manage = jest.spyOn(phone.services.billing, 'manage');
  const app = await openPaywall(phone);

  await app.press('Change billing or cancel');

  expect(manage).toHaveBeenCalledTimes(1);
});

test('Settings shows the plan and its remaining questions', async () => {
  const app = await launchApp(createPlanPhone('patch', 4));

  await app.openTab('Settings');

  expect(screen.getByText(/^Paid through/)).toBeOnTheScreen();
  expect(
    screen.getByText('26 of 30 questions left this month'),
  ).toBeOnTheScreen();
});

describe("with the release entry's billing", () => {
  const SUBSCRIPTIONS_URL = 'https://store.test/subscriptions';

  function createReleasePhone() {
    const phone = createPlanPhone();
    const {billing, linkOpener} = phone.services;
    Object.assign(
      billing,
      createUnavailableBilling(linkOpener, SUBSCRIPTIONS_URL),
    );
    return phone;
  }

  test.each([/^Get Premium/, /^Restore purchases/])(
    '%s says that purchases are unavailable',
    async name => {
      const app = await openPaywall(createReleasePhone());

      await app.press(name);

      expect(screen.getByText("Purchases aren't available")).toBeOnTheScreen();
    },
  );

  test('the trial survives a relaunch', async () => {
    const phone = createReleasePhone();
    const firstRun = await openPaywall(phone);
    await firstRun.press('Start 7-day free trial');
    await firstRun.quit();

    await launchApp(phone);

    expect(screen.getByText('Trial · 7 days left')).toBeOnTheScreen();
  });

  test("manage opens the store's page", async () => {
    const phone = createReleasePhone();
    const app = await openPaywall(phone);

    await app.press(/^Manage subscription/);

    expect(phone.services.linkOpener.openUrl).toHaveBeenCalledWith(
      SUBSCRIPTIONS_URL,
    );
  });
});
