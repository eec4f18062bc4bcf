import {screen} from '@testing-library/react-native';
import type {TestPhone} from '../../../__tests__/support/testPhone';
import {
  createScamPhone,
  getSentTexts,
  openScamCheck,
  submitMessage,
} from './support';

const REVIEW_LABEL = 'Text from your photo';

async function choosePhoto(phone: TestPhone) {
  const app = await openScamCheck(phone);
  await app.pressByRole('radio', 'Photo');
  await app.press('Choose a photo');
  return app;
}

test('lines picked from the list are shown for review before any request', async () => {
  const phone = createScamPhone();
  phone.services.textRecognizer.lines = [
    {text: '9:41'},
    {text: 'Pay your toll'},
    {text: 'today'},
  ];
  const app = await choosePhoto(phone);
  await app.pressByRole('radio', 'Pick from a list');
  await app.pressByRole('checkbox', '9:41');
  await app.press('Use 2 lines');
  expect(screen.getByLabelText(REVIEW_LABEL)).toHaveDisplayValue(
    'Pay your toll\ntoday',
  );
  expect(getSentTexts(phone)).toEqual([]);
});

test('the corrected text is checked and saved as a photo check', async () => {
  const app = await choosePhoto(createScamPhone());
  await app.press('Use 9 lines');
  await submitMessage(app, 'Pay your unpaid toll today', REVIEW_LABEL);
  expect(Object.values(app.getData().scamChecks)).toMatchObject([
    {inputType: 'image', excerpt: 'Pay your unpaid toll today'},
  ]);
});

test('the review field stays when its text is deleted', async () => {
  const app = await choosePhoto(createScamPhone());
  await app.press('Use 9 lines');
  await app.user.clear(screen.getByLabelText(REVIEW_LABEL));
  expect(screen.getByLabelText(REVIEW_LABEL)).toHaveDisplayValue('');
});

test('"Clear" offers another photo', async () => {
  const app = await choosePhoto(createScamPhone());
  await app.press('Use 9 lines');
  await app.press('Clear');
  expect(
    screen.getByRole('button', {name: 'Choose a photo'}),
  ).toBeOnTheScreen();
});

test('going back from the crop returns to the form', async () => {
  const app = await choosePhoto(createScamPhone());
  await app.press('Back');
  expect(
    screen.getByRole('button', {name: 'Choose a photo'}),
  ).toBeOnTheScreen();
});

test('a photo without text shows "No readable text"', async () => {
  const phone = createScamPhone();
  phone.services.textRecognizer.lines = [{text: ' '}];
  await choosePhoto(phone);
  expect(screen.getByText('No readable text')).toBeOnTheScreen();
});

test('a recognition error says that the photo was not read', async () => {
  const phone = createScamPhone();
  jest
    .spyOn(phone.services.textRecognizer, 'recognizeLines')
    .mockRejectedValue(new Error('Unreadable image'));
  await choosePhoto(phone);
  expect(screen.getByText("We couldn't read that photo")).toBeOnTheScreen();
});

test('a cancelled picker says that no photo was chosen', async () => {
  const phone = createScamPhone();
  phone.services.photoPicker.result = {status: 'cancelled'};
  await choosePhoto(phone);
  expect(screen.getByText('No photo chosen')).toBeOnTheScreen();
});

test('denied access offers the system settings', async () => {
  const phone = createScamPhone();
  phone.services.photoPicker.result = {status: 'denied'};
  const app = await choosePhoto(phone);
  await app.press('Open Settings');
  expect(phone.services.linkOpener.openAppSettings).toHaveBeenCalled();
});
