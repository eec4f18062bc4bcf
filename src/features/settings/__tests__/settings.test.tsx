import {fireEvent, screen} from '@testing-library/react-native';
import {
  addSampleCheck,
  getSampleBreaches,
  REAL_COVERAGE,
  SAMPLE_EMAIL,
  startSampleTask,
} from '../../../__tests__/support/breachFixtures';
import {
  advanceTime,
  launchApp,
  type LaunchedApp,
} from '../../../__tests__/support/launchApp';
import {createTestPhone} from '../../../__tests__/support/testPhone';
import {checkEmail} from '../../../store/actions/emailActions';

async function createUsedPhone() {
  const phone = createTestPhone();
  await phone.seed((draft, now) => {
    addSampleCheck(draft, now);
    startSampleTask(draft, now);
  });
  return phone;
}

async function deleteAllData(app: LaunchedApp) {
  await app.openTab('Settings');
  await app.press(/Delete all data/);
  await app.press('Delete everything');
}

test('acceptance check 11: "Delete all data" returns to the empty Home', async () => {
  const phone = await createUsedPhone();
  const app = await launchApp(phone);

  await deleteAllData(app);

  expect(screen.getByText('Start with an email check')).toBeOnTheScreen();
  expect(screen.getByText('Not checked yet')).toBeOnTheScreen();
  expect([...phone.storedEntries.values()].join()).not.toContain(SAMPLE_EMAIL);
});

test('"Delete all data" keeps the usage counters', async () => {
  const app = await launchApp(await createUsedPhone());

  await deleteAllData(app);

  expect(app.getData().usage.emailChecks).toBe(1);
});

test('"Delete all data" erases the keychain entries', async () => {
  const phone = await createUsedPhone();
  await phone.services.secretStore.setSecret('brokerProfileKey', 'key');

  await deleteAllData(await launchApp(phone));

  expect(
    await phone.services.secretStore.getSecret('brokerProfileKey'),
  ).toBeNull();
});

test('"Delete all data" discards a reply in flight', async () => {
  const phone = createTestPhone();
  let sendReply = () => {};
  phone.backend.setRoute(
    'POST /breaches/lookup',
    () =>
      new Promise(resolve => {
        sendReply = () =>
          resolve({
            body: {breaches: getSampleBreaches(1), coverage: REAL_COVERAGE},
          });
      }),
  );
  const app = await launchApp(phone);
  const pendingCheck = checkEmail(app.runtime, SAMPLE_EMAIL);

  await deleteAllData(app);
  sendReply();

  expect(await pendingCheck).toEqual({status: 'discarded'});
});

test('a failed deletion says that not everything was erased', async () => {
  const phone = await createUsedPhone();
  const app = await launchApp(phone);
  jest
    .spyOn(phone.services.storage, 'setMany')
    .mockRejectedValue(new Error('Disk I/O error'));

  await deleteAllData(app);

  expect(screen.getByText('Not everything was erased')).toBeOnTheScreen();
});

test('the theme choice survives a relaunch', async () => {
  const phone = createTestPhone();
  const app = await launchApp(phone);
  await app.openTab('Settings');
  await app.pressByRole('radio', 'Dark');
  await app.quit();

  await (await launchApp(phone)).openTab('Settings');

  expect(screen.getByRole('radio', {name: 'Dark'})).toBeChecked();
});

test('turning notifications on after a refusal opens the system settings', async () => {
  const phone = createTestPhone();
  phone.services.notifications.grantsPermission = false;
  const openSystemSettings = jest.spyOn(
    phone.services.notifications,
    'openSystemSettings',
  );
  await phone.seed(draft => {
    draft.preferences.notificationsRequested = true;
  });
  await (await launchApp(phone)).openTab('Settings');

  fireEvent(screen.getByRole('switch'), 'valueChange', true);
  await advanceTime();

  expect(openSystemSettings).toHaveBeenCalledTimes(1);
});

test('the notifications switch has a native accessibility label', async () => {
  const app = await launchApp(createTestPhone());

  await app.openTab('Settings');

  // React Native's Switch does not translate `aria-label`.
  expect(screen.getByRole('switch')).toHaveProp(
    'accessibilityLabel',
    'Notifications',
  );
});
