import {screen} from '@testing-library/react-native';
import {launchApp} from '../../../__tests__/support/launchApp';
import {createTestPhone} from '../../../__tests__/support/testPhone';
import {setBrokerStatus} from '../../../domain/brokers/brokerStatus';
import type {BrokerStatus} from '../../../domain/records';
import {
  createPhoneWithProfile,
  openBrokersScreen,
  PROFILE_VALUES,
} from './support';

async function createPhoneWithStatus(status: BrokerStatus) {
  const phone = createTestPhone();
  await phone.seed((draft, now) =>
    setBrokerStatus(draft, 'spokeo', status, now),
  );
  return phone;
}

async function createPhoneWithDueRecheck() {
  const phone = await createPhoneWithStatus('requested');
  phone.services.clock.offsetDayCount = 45;
  return phone;
}

test('acceptance check 10: "requested" sets recheckAt 45 days later', async () => {
  const app = await openBrokersScreen(createTestPhone());
  await app.press(/^Spokeo/);

  await app.press('Change status');
  await app.pressByRole('radio', /^Removal requested/);

  expect(app.getData().brokerRecords.spokeo?.recheckAt).toBe('2027-02-24');
  expect(screen.getByText('Check again on Feb 24, 2027')).toBeOnTheScreen();
});

test('a listing costs 5 points and is counted on Home', async () => {
  const app = await openBrokersScreen(createTestPhone());
  await app.press(/^Spokeo/);

  await app.press("I'm listed");
  await app.press('Back');
  await app.press('Back');
  await app.openTab('Home');

  expect(screen.getByText('63')).toBeOnTheScreen();
  expect(screen.getByLabelText('Data brokers: 1 open')).toBeOnTheScreen();
});

test('checking every step requests removal', async () => {
  const app = await openBrokersScreen(await createPhoneWithStatus('listed'));
  await app.press(/^Spokeo/);

  for (const checkbox of screen.getAllByRole('checkbox')) {
    await app.user.press(checkbox);
  }

  expect(screen.getByText('Removal requested')).toBeOnTheScreen();
});

test('"Open in browser" opens the opt-out page', async () => {
  const phone = await createPhoneWithStatus('listed');
  const app = await openBrokersScreen(phone);
  await app.press(/^Spokeo/);

  await app.press('Open in browser');

  expect(phone.services.linkOpener.openUrl).toHaveBeenCalledWith(
    'https://www.spokeo.com/optout',
  );
});

test('a search opens filled from the profile and leaves the status unchecked', async () => {
  const phone = await createPhoneWithProfile();
  const app = await openBrokersScreen(phone);
  await app.press(/^Spokeo/);

  await app.pressByRole('link', /^Search Spokeo/);

  expect(phone.services.linkOpener.openUrl).toHaveBeenCalledWith(
    'https://www.spokeo.com/Zo%C3%AB-O%27Quill/Michigan/Kalamazoo',
  );
  expect(screen.getByText('Not checked')).toBeOnTheScreen();
});

test('the shared removal request holds the name as typed', async () => {
  const fullName = "Zoë & Bo #2 O'Quill";
  const phone = await createPhoneWithProfile({...PROFILE_VALUES, fullName});
  const app = await openBrokersScreen(phone);
  await app.press(/^Spokeo/);

  await app.press(/^Email a removal request/);
  await app.press('Share draft');

  expect(phone.services.shareSheet.shareText).toHaveBeenCalledWith({
    title: 'Request to remove my personal information',
    message: expect.stringContaining(`Name: ${fullName}\n`),
  });
});

test.each([
  ['CA', 1],
  ['MI', 0],
])('a profile in %s shows %i DROP rows', async (region, expectedCount) => {
  await openBrokersScreen(
    await createPhoneWithProfile({...PROFILE_VALUES, region}),
  );

  expect(screen.queryAllByText(/DROP/)).toHaveLength(expectedCount);
});

test('a status filter hides the other brokers', async () => {
  const app = await openBrokersScreen(await createPhoneWithStatus('listed'));

  await app.pressByRole('radio', 'Listed');

  expect(screen.getByText('Spokeo')).toBeOnTheScreen();
  expect(screen.queryByText('Whitepages')).not.toBeOnTheScreen();
});

test('"Next" opens the first unchecked broker', async () => {
  const app = await openBrokersScreen(createTestPhone());
  await app.press('Next: Whitepages');

  await app.press('Not listed');
  await app.press('Next: Spokeo');

  expect(screen.getByRole('heading', {name: 'Spokeo'})).toBeOnTheScreen();
});

test('a due re-check shows on Home with notifications off', async () => {
  const app = await launchApp(await createPhoneWithDueRecheck());

  expect(app.getData().preferences.notificationsAllowed).toBe(false);
  expect(screen.getByText('Check Spokeo again')).toBeOnTheScreen();
});

test.each([
  ['Removed', 'removed'],
  ['Still listed', 'listed'],
])('"%s" after a pressed reminder sets %s', async (label, expectedStatus) => {
  const phone = await createPhoneWithDueRecheck();
  phone.services.notifications.press({kind: 'broker', id: 'spokeo'});
  const app = await launchApp(phone);

  await app.press(label);

  expect(app.getData().brokerRecords.spokeo?.status).toBe(expectedStatus);
});
