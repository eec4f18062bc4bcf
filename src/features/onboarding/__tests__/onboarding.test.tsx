import {screen} from '@testing-library/react-native';
import {launchApp} from '../../../__tests__/support/launchApp';
import {createTestPhone} from '../../../__tests__/support/testPhone';

test('three cards and the permission prompt lead to Home', async () => {
  const app = await launchApp(createTestPhone(), {showsOnboarding: true});

  await app.press('Next');
  await app.press('Next');
  await app.press('Next');
  await app.press('Turn on alerts');

  expect(screen.getByText('Start with an email check')).toBeOnTheScreen();
  expect(app.getData().preferences.notificationsAllowed).toBe(true);
});

test('a declined permission shows the banner on Home', async () => {
  const phone = createTestPhone();
  phone.services.notifications.grantsPermission = false;
  const app = await launchApp(phone, {showsOnboarding: true});

  await app.press('Skip');
  await app.press('Turn on alerts');

  expect(screen.getByText('Notifications are off')).toBeOnTheScreen();
  expect(app.getData().preferences.notificationsAllowed).toBe(false);
});

test('onboarding does not return after a relaunch', async () => {
  const phone = createTestPhone();
  const app = await launchApp(phone, {showsOnboarding: true});
  await app.press('Skip');
  await app.press('Not now');
  await app.quit();

  await launchApp(phone, {showsOnboarding: true});

  expect(screen.getByText('Start with an email check')).toBeOnTheScreen();
});
