import {act, fireEvent, screen} from '@testing-library/react-native';
import {AppState} from 'react-native';
import {
  advanceTime,
  launchApp,
  type LaunchedApp,
} from '../../../__tests__/support/launchApp';
import {
  createBreach,
  createWatchingPhone,
  serveCatalogue,
  SHOP,
} from '../../../__tests__/support/sites';
import type {TestPhone} from '../../../__tests__/support/testPhone';
import {runBackgroundTask} from '../../../store/actions/lifecycle';

const FIELD_LABEL = 'Site name or web address';

async function openSites(phone: TestPhone) {
  const app = await launchApp(phone);
  await app.openTab('Checks');
  await app.press(/Sites you use/);
  return app;
}

async function openAddSite(phone: TestPhone) {
  const app = await openSites(phone);
  await app.press('Add a site');
  return app;
}

async function submitText(text: string) {
  fireEvent.changeText(screen.getByLabelText(FIELD_LABEL), text);
  fireEvent(screen.getByLabelText(FIELD_LABEL), 'submitEditing');
  await advanceTime();
}

function getSites(app: LaunchedApp) {
  return Object.values(app.getData().sites);
}

describe('adding a site', () => {
  test('search finds a site in the cached catalogue while offline', async () => {
    const phone = await createWatchingPhone([]);
    await runBackgroundTask(await phone.startRuntime());
    phone.backend.setFault('offline');
    const app = await openAddSite(phone);

    await app.user.type(screen.getByLabelText(FIELD_LABEL), 'carn');
    await app.press(/^Add Carnival/);
    await app.pressByRole('radio', /^Authenticator app/);

    expect(getSites(app)).toMatchObject([
      {domain: 'carnival.com', label: 'Carnival', signInMethod: 'app'},
    ]);
  });

  test('a URL and its bare domain are one site', async () => {
    const app = await openAddSite(await createWatchingPhone([]));
    await submitText('HTTPS://www.Example.co.uk/login');
    await app.pressByRole('radio', /^None/);

    await submitText(' example.co.uk ');

    expect(
      screen.getByText('example.co.uk is already on your list.'),
    ).toBeOnTheScreen();
    expect(getSites(app)).toHaveLength(1);
  });

  test('a name without a domain is listed as not watched', async () => {
    const app = await openAddSite(await createWatchingPhone([]));

    await submitText('My credit union');
    await app.pressByRole('radio', /^None/);
    await app.press('Done');

    expect(screen.getByText('Not watched')).toBeOnTheScreen();
    expect(screen.getByText('Watching 0 sites')).toBeOnTheScreen();
  });

  test('blank text shows an inline error', async () => {
    await openAddSite(await createWatchingPhone([]));

    await submitText('  ');

    expect(
      screen.getByText("Type a site's name or web address."),
    ).toBeOnTheScreen();
  });
});

describe('adding the web address of a name', () => {
  async function submitAddress(address: string) {
    const app = await openSites(
      await createWatchingPhone([
        SHOP,
        {id: 'bank', domain: '', label: 'My bank'},
      ]),
    );
    await app.press(/^My bank/);
    await app.press('Add its web address');
    fireEvent.changeText(screen.getByLabelText('Web address'), address);
    await app.press('Start watching');
    return app;
  }

  test('a valid address starts watching the site', async () => {
    const app = await submitAddress('https://www.Carnival.com/login');

    expect(app.getData().sites.bank).toMatchObject({
      domain: 'carnival.com',
      seenBreachIds: ['Carnival'],
    });
  });

  test.each([
    ['my bank', 'Type a web address, such as example.com.'],
    [SHOP.domain, 'Example Shop is already on your list.'],
  ])('%j is refused', async (address, expectedError) => {
    await submitAddress(address);

    expect(screen.getByText(expectedError)).toBeOnTheScreen();
  });
});

describe('the status of a site', () => {
  test('a current catalogue without a match shows no known breaches', async () => {
    await openSites(await createWatchingPhone());

    expect(screen.getByText('No known breaches')).toBeOnTheScreen();
    expect(screen.getByText(/^Last checked today/)).toBeOnTheScreen();
  });

  test('an incomplete catalogue shows a partial check', async () => {
    const phone = await createWatchingPhone();
    serveCatalogue(phone, [], {isComplete: false});

    await openSites(phone);

    expect(screen.getByText('Only partly checked')).toBeOnTheScreen();
  });

  test('after three days offline it shows the last successful check', async () => {
    const phone = await createWatchingPhone();
    await runBackgroundTask(await phone.startRuntime());
    phone.services.clock.offsetDayCount = 3;
    phone.backend.setFault('offline');

    await openSites(phone);

    expect(screen.getByText('Check is out of date')).toBeOnTheScreen();
    expect(screen.getByText(/^Last checked Jan 10/)).toBeOnTheScreen();
    expect(screen.getByText(/^You're offline/)).toBeOnTheScreen();
  });

  test('a successful retry clears the failure', async () => {
    const phone = await createWatchingPhone();
    phone.backend.setFault('busy');
    const app = await openSites(phone);
    expect(screen.queryByText('No known breaches')).toBeNull();

    phone.backend.setFault(undefined);
    await app.press('Check again');

    expect(screen.getByText('No known breaches')).toBeOnTheScreen();
    expect(screen.queryByText(/^Busy/)).toBeNull();
  });
});

describe('alerts', () => {
  test('a notification opens its fix from a cold start', async () => {
    const phone = await createWatchingPhone();
    serveCatalogue(phone, [createBreach()]);
    await runBackgroundTask(await phone.startRuntime());
    const {notifications} = phone.services;

    notifications.press(notifications.displayed[0]!.target);
    await launchApp(phone);

    expect(screen.getByText(/so you may be affected/)).toBeOnTheScreen();
  });

  test('returning to the foreground shows a new alert on the Home badge', async () => {
    const addListener = jest.mocked(AppState.addEventListener);
    addListener.mockClear();
    const phone = await createWatchingPhone();
    await launchApp(phone);
    serveCatalogue(phone, [createBreach()]);

    act(() => addListener.mock.calls.forEach(([, notify]) => notify('active')));
    await advanceTime();

    expect(
      screen.getByRole('tab', {name: 'Home, 1 new alert'}),
    ).toBeOnTheScreen();
  });

  test('finishing the fix of an alert marks the site fixed', async () => {
    const phone = await createWatchingPhone();
    serveCatalogue(phone, [createBreach()]);
    const app = await openSites(phone);

    await app.press(/^Example Shop/);
    await app.press('See what to do');
    await app.press('Mark done');
    await app.press('Close');

    expect(screen.getByText(/^You finished the fix/)).toBeOnTheScreen();
  });

  test('an earlier breach has no task until "Fix" is pressed', async () => {
    const phone = await createWatchingPhone();
    serveCatalogue(phone, [createBreach({addedAt: '2020-01-01T00:00:00Z'})]);
    const app = await openSites(phone);
    await app.press(/^Example Shop/);
    expect(app.getData().tasks).toEqual({});

    await app.press(/^Fix: Example Shop/);

    expect(Object.values(app.getData().tasks)).toMatchObject([{area: 'site'}]);
  });
});

describe('deleting a site', () => {
  test('a screen reader deletes it from the list', async () => {
    const app = await openSites(await createWatchingPhone());

    fireEvent(
      screen.getByRole('button', {name: /^Example Shop/}),
      'accessibilityAction',
      {nativeEvent: {actionName: 'delete'}},
    );
    await app.press('Delete site');

    expect(getSites(app)).toEqual([]);
  });

  test('deleting it from its screen returns to the list', async () => {
    const app = await openSites(await createWatchingPhone());
    await app.press(/^Example Shop/);

    await app.press('Delete this site');
    await app.press('Delete site');

    expect(screen.getByText('Know when a site is breached')).toBeOnTheScreen();
  });
});
