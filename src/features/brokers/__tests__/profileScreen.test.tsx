import {fireEvent, screen} from '@testing-library/react-native';
import {createTestPhone} from '../../../__tests__/support/testPhone';
import {createPhoneWithProfile, openBrokersScreen} from './support';

function fillForm() {
  fireEvent.changeText(screen.getByLabelText('Full name'), 'Zoë O’Quill');
  fireEvent.changeText(screen.getByLabelText('City or town'), 'Kalamazoo');
  fireEvent.changeText(screen.getByLabelText('State'), 'michigan');
  fireEvent.changeText(
    screen.getByLabelText('Phone (optional)'),
    '269.555.0132',
  );
}

async function openEmptyForm(phone = createTestPhone()) {
  const app = await openBrokersScreen(phone);
  await app.press(/^Add your details/);
  return app;
}

test('a saved profile is shown after a relaunch', async () => {
  const phone = createTestPhone();
  const app = await openEmptyForm(phone);
  fillForm();
  await app.press('Save');
  await app.quit();

  await openBrokersScreen(phone);

  expect(screen.getByText("Zoë O'Quill")).toBeOnTheScreen();
  expect(screen.getByText('Kalamazoo, MI')).toBeOnTheScreen();
});

test('stored values, notifications and requests hold no plaintext of the profile', async () => {
  const phone = createTestPhone();
  await phone.seed(({preferences}) => {
    preferences.notificationsRequested = true;
  });
  const app = await openEmptyForm(phone);
  fillForm();
  await app.press('Save');
  await app.press(/^Spokeo/);
  await app.pressByRole('link', /^Search Spokeo/);
  await app.press("I'm listed");
  await app.press(/^Email a removal request/);
  await app.press('Share draft');
  await app.press('Close');
  await app.press('Mark requested');
  await app.quit();

  const text = JSON.stringify([
    [...phone.storedEntries],
    [...phone.services.notifications.scheduled],
    phone.backend.getAllRequests(),
  ]);
  expect(text).toContain('ciphertext');
  expect(text).toContain('Remove your listing from Spokeo');
  expect(text).toContain('Check Spokeo again');
  expect(text).not.toMatch(/Zoë|Zo%C3|Quill|Kalamazoo|Michigan|555\W?0132/i);
  expect(text).not.toContain(
    await phone.services.secretStore.getSecret('brokerProfileKey'),
  );
});

test('an empty form shows an error per required field and stores nothing', async () => {
  const app = await openEmptyForm();

  await app.press('Save');

  expect(screen.getByText('Enter your first and last name.')).toBeOnTheScreen();
  expect(screen.getByText('Enter your city or town.')).toBeOnTheScreen();
  expect(screen.getByText(/^Enter a US state/)).toBeOnTheScreen();
  expect(app.getData().brokerProfile).toEqual({});
});

test('a suggestion completes the state', async () => {
  const app = await openEmptyForm();

  fireEvent.changeText(screen.getByLabelText('State'), 'mich');
  await app.press('Michigan');

  expect(screen.getByLabelText('State')).toHaveDisplayValue('Michigan');
});

test('going back with typed text asks first, and "Cancel" keeps the text', async () => {
  const app = await openEmptyForm();
  fillForm();

  await app.press('Back');
  await app.press('Cancel');

  expect(screen.getByLabelText('City or town')).toHaveDisplayValue('Kalamazoo');
});

test('"Discard changes" leaves the form', async () => {
  const app = await openEmptyForm();
  fillForm();

  await app.press('Back');
  await app.press('Discard changes');

  expect(screen.getByText('Add your details')).toBeOnTheScreen();
});

test('a failed save says so and keeps the text', async () => {
  const phone = createTestPhone();
  const app = await openEmptyForm(phone);
  fillForm();
  jest
    .spyOn(phone.services.secretStore, 'setSecret')
    .mockRejectedValue(new Error('Keychain unavailable'));

  await app.press('Save');

  expect(screen.getByRole('alert')).toHaveTextContent(/weren't saved/);
  expect(screen.getByLabelText('City or town')).toHaveDisplayValue('Kalamazoo');
});

test('the profile returns on retry after a keychain read error', async () => {
  const phone = await createPhoneWithProfile();
  const getSecret = jest
    .spyOn(phone.services.secretStore, 'getSecret')
    .mockRejectedValue(new Error('Keychain unavailable'));
  const app = await openBrokersScreen(phone);
  getSecret.mockRestore();

  await app.press('Try again');

  expect(screen.getByText("Zoë O'Quill")).toBeOnTheScreen();
});

test('"Delete my details" removes the ciphertext', async () => {
  const app = await openBrokersScreen(await createPhoneWithProfile());
  await app.press(/^Zoë/);

  await app.press('Delete my details');
  await app.press('Delete');

  expect(app.getData().brokerProfile).toEqual({});
  expect(screen.getByText('Add your details')).toBeOnTheScreen();
});
