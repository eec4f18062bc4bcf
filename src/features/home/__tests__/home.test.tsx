import {screen} from '@testing-library/react-native';
import {
  addSampleCheck,
  startSampleTask,
} from '../../../__tests__/support/breachFixtures';
import {launchApp} from '../../../__tests__/support/launchApp';
import {createTestPhone} from '../../../__tests__/support/testPhone';

test('a new install scores 68 and is labelled as not checked', async () => {
  await launchApp(createTestPhone());

  expect(screen.getByLabelText('Security score: 68 of 100')).toBeOnTheScreen();
  expect(screen.getByText('Not checked yet')).toBeOnTheScreen();
});

test('the breakdown shows what each factor costs', async () => {
  const phone = createTestPhone();
  await phone.seed((draft, now) => {
    addSampleCheck(draft, now);
    startSampleTask(draft, now);
  });
  const app = await launchApp(phone);

  await app.press(/How it adds up/);

  expect(screen.getByText('−10')).toBeOnTheScreen();
  expect(screen.getByText('−32')).toBeOnTheScreen();
});

test('the breakdown reports found breaches that cost no points yet', async () => {
  const phone = createTestPhone();
  await phone.seed(addSampleCheck);
  const app = await launchApp(phone);

  await app.press(/How it adds up/);

  expect(
    screen.getByText('3 breaches are not in your score yet'),
  ).toBeOnTheScreen();
  expect(screen.queryByText(/None found/)).toBeNull();
});

test('an area tile opens Fixes filtered to that area', async () => {
  const phone = createTestPhone();
  await phone.seed(addSampleCheck);
  const app = await launchApp(phone);

  await app.press('Email breaches: 3 open');

  expect(screen.getByRole('radio', {name: 'Email breaches'})).toBeChecked();
});

test('a corrupt stored value is reported on Home', async () => {
  const phone = createTestPhone();
  await phone.seed(addSampleCheck);
  phone.storedEntries.set('emailChecks/check-1', '{"id":');

  await launchApp(phone);

  expect(screen.getByText("We couldn't open 1 saved item")).toBeOnTheScreen();
  expect(screen.getByText('Needs attention')).toBeOnTheScreen();
});

test('a failed storage read offers a retry instead of an empty Home', async () => {
  const phone = createTestPhone();
  await phone.seed(draft => {
    draft.preferences.hasSeenOnboarding = true;
  });
  jest
    .spyOn(phone.services.storage, 'getAllKeys')
    .mockRejectedValueOnce(new Error('Database is locked'));
  const app = await launchApp(phone, {showsOnboarding: true});
  expect(screen.getByText("We couldn't open your results")).toBeOnTheScreen();

  await app.press('Try again');

  expect(screen.getByText('Not checked yet')).toBeOnTheScreen();
});

test('a failed write shows a banner until "Save again" succeeds', async () => {
  const phone = createTestPhone();
  const app = await launchApp(phone);
  jest
    .spyOn(phone.services.storage, 'setMany')
    .mockRejectedValueOnce(new Error('Disk full'));
  await app.press('Dismiss');
  expect(
    screen.getByText("Your latest changes aren't saved yet"),
  ).toBeOnTheScreen();

  await app.press('Save again');

  expect(screen.queryByText("Your latest changes aren't saved yet")).toBeNull();
});
