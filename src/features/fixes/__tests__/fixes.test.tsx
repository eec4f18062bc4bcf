import {screen} from '@testing-library/react-native';
import {
  addSampleCheck,
  SAMPLE_EMAIL,
  startSampleTask,
} from '../../../__tests__/support/breachFixtures';
import {advanceTime, launchApp} from '../../../__tests__/support/launchApp';
import {createTestPhone} from '../../../__tests__/support/testPhone';

async function openSampleFix() {
  const phone = createTestPhone();
  await phone.seed((draft, now) => {
    addSampleCheck(draft, now, 1);
    startSampleTask(draft, now);
  });
  const app = await launchApp(phone);
  await app.press(/Secure your Example Shop account/);
  return {...app, phone};
}

test('ticking every step finishes the fix and shows the points gained', async () => {
  const app = await openSampleFix();

  for (const step of screen.getAllByRole('checkbox')) {
    await app.user.press(step);
  }

  expect(
    screen.getByText('You gained 10 points. Your score is now 68.'),
  ).toBeOnTheScreen();
});

test('Home shows the new score after "Mark done"', async () => {
  const app = await openSampleFix();

  await app.press('Mark done');
  await app.press('Close');

  expect(screen.getByLabelText('Security score: 68 of 100')).toBeOnTheScreen();
});

test('"Reopen" takes the points back', async () => {
  const app = await openSampleFix();
  await app.press('Mark done');

  await app.press('Reopen');
  await app.press('Back');

  expect(screen.getByLabelText('Security score: 58 of 100')).toBeOnTheScreen();
});

test('a finished fix moves to the Done list', async () => {
  const app = await openSampleFix();
  await app.press('Mark done');
  await app.press('Close');
  await app.openTab('Fixes');

  await app.pressByRole('radio', 'Done (1)');

  expect(
    screen.getByText('Secure your Example Shop account'),
  ).toBeOnTheScreen();
});

test('ticking a step writes only that task', async () => {
  const app = await openSampleFix();
  const setMany = jest.spyOn(app.phone.services.storage, 'setMany');

  await app.user.press(screen.getAllByRole('checkbox')[0]);
  await advanceTime();

  const [taskId] = Object.keys(app.getData().tasks);
  expect(setMany.mock.calls.map(([batch]) => Object.keys(batch))).toEqual([
    [`tasks/${taskId}`],
  ]);
});

test('the shared checklist has the steps but not the address', async () => {
  const app = await openSampleFix();

  await app.press('Share this checklist');

  const [[{message}]] = app.phone.services.shareSheet.shareText.mock.calls;
  expect(message).toMatch(/1\. Change your Example Shop password/);
  expect(message).not.toContain(SAMPLE_EMAIL);
});

test('a link that cannot be opened shows its address', async () => {
  const app = await openSampleFix();
  app.phone.services.linkOpener.openUrl.mockRejectedValue(
    new Error('No handler'),
  );

  await app.user.press(screen.getAllByRole('link')[0]);

  expect(
    await screen.findByText(/Go to https:\/\/example-shop.test/),
  ).toBeOnTheScreen();
});

test('a notification for a deleted fix says that it is gone', async () => {
  const phone = createTestPhone();
  phone.services.notifications.press({kind: 'task', id: 'deleted'});

  await launchApp(phone);

  expect(await screen.findByText('This is no longer here')).toBeOnTheScreen();
});
