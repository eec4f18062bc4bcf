import {screen} from '@testing-library/react-native';
import {launchApp} from '../../../__tests__/support/launchApp';
import {createWatchingPhone, SHOP} from '../../../__tests__/support/sites';
import type {TestPhone} from '../../../__tests__/support/testPhone';
import {selectPenalty} from '../../../store/selectors';

const GOOGLE = {id: 'google', domain: 'google.com', label: 'Google'};

async function openAccountList(phone: TestPhone) {
  const app = await launchApp(phone);
  await app.openTab('Fixes');
  await app.press(/Passkeys and 2FA/);
  return app;
}

async function openGoogleGuide(phone: TestPhone) {
  const app = await openAccountList(phone);
  await app.press(/^Google/);
  return app;
}

test('email accounts are listed first', async () => {
  await openAccountList(await createWatchingPhone([SHOP, GOOGLE]));

  const [firstLabel] = screen.getAllByText(/^(Google|Example Shop)$/);
  expect(firstLabel).toHaveTextContent('Google');
});

test("a well-known site's guide opens its own settings page", async () => {
  const phone = await createWatchingPhone([GOOGLE]);
  const app = await openGoogleGuide(phone);

  await app.pressByRole('link', 'Open Google');

  expect(phone.services.linkOpener.openUrl).toHaveBeenCalledWith(
    'https://myaccount.google.com/security',
  );
});

test('an unknown site has the general guide with recovery codes', async () => {
  const app = await openAccountList(await createWatchingPhone([SHOP]));

  await app.press(/^Example Shop/);

  expect(screen.getByText('Whichever it offers')).toBeOnTheScreen();
  expect(
    screen.getByRole('checkbox', {name: /recovery or backup codes/}),
  ).toBeOnTheScreen();
});

test('the chosen method and its ticked step survive a relaunch', async () => {
  const phone = await createWatchingPhone([GOOGLE]);
  const app = await openGoogleGuide(phone);
  await app.pressByRole('radio', 'App');
  await app.pressByRole('checkbox', /install a free one/);
  await app.quit();

  await openGoogleGuide(phone);

  expect(
    screen.getByRole('checkbox', {name: /install a free one/}),
  ).toBeChecked();
});

test('ticking the last step asks for the method', async () => {
  const app = await openGoogleGuide(await createWatchingPhone([GOOGLE]));

  for (const checkbox of screen.getAllByRole('checkbox')) {
    await app.user.press(checkbox);
  }

  expect(screen.getByText('Which one did you turn on?')).toBeOnTheScreen();
});

test('recording a method finishes the task and gains 5 points', async () => {
  const app = await openGoogleGuide(await createWatchingPhone([GOOGLE]));
  const initialPenalty = selectPenalty(app.getData(), new Date());

  await app.press('I turned it on');
  await app.pressByRole('radio', /^Text message/);

  expect(screen.getByText('Text message is on')).toBeOnTheScreen();
  expect(Object.values(app.getData().tasks)).toMatchObject([{state: 'done'}]);
  expect(selectPenalty(app.getData(), new Date())).toBe(initialPenalty - 5);
});

test('recording none reopens the task', async () => {
  const app = await openGoogleGuide(
    await createWatchingPhone([{...GOOGLE, signInMethod: 'sms'}]),
  );

  await app.press('Change what I use');
  await app.pressByRole('radio', /^None/);

  expect(Object.values(app.getData().tasks)).toMatchObject([{state: 'open'}]);
});

test('recording a method offers the next unprotected account', async () => {
  const app = await openGoogleGuide(await createWatchingPhone([SHOP, GOOGLE]));
  await app.press('I turned it on');
  await app.pressByRole('radio', /^Text message/);

  await app.press(/^Example Shop/);

  expect(screen.getByText('Whichever it offers')).toBeOnTheScreen();
});
