import {screen} from '@testing-library/react-native';
import {advanceTime} from '../../../__tests__/support/launchApp';
import {
  DECODED_EMAIL,
  EMAIL_FORMS,
} from '../../../domain/email-decoding/__tests__/emailForms';
import {REQUEST_TIMEOUT_MS} from '../../../services/apiClient';
import {
  createScamPhone,
  getSentTexts,
  openScamCheck,
  PARCEL_SCAM,
  submitMessage,
} from './support';

const OFFLINE_MESSAGE = "You're offline. Try again when connected";

test.each([
  ['blank', ' \n ', 'Paste or type the message first.'],
  ['oversized', 'a '.repeat(25_001), /up to 50,000 characters/],
  ['over the source limit', 'a'.repeat(2_000_001), /2 million characters/],
])(
  'text that is %s gets an error and no request',
  async (_name, text, expectedError) => {
    const phone = createScamPhone();
    await submitMessage(await openScamCheck(phone), text);
    expect(screen.getByText(expectedError)).toBeOnTheScreen();
    expect(getSentTexts(phone)).toEqual([]);
  },
);

test.each([
  ['offline', OFFLINE_MESSAGE],
  ['slow', OFFLINE_MESSAGE],
  ['busy', 'Busy, retry in a minute'],
] as const)(
  'a request that is %s keeps the input and the quota',
  async (fault, expectedMessage) => {
    const phone = createScamPhone();
    const app = await openScamCheck(phone);
    phone.backend.setFault(fault);
    await submitMessage(app, PARCEL_SCAM);
    await advanceTime(REQUEST_TIMEOUT_MS);
    expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
    expect(screen.getByLabelText('Message')).toHaveDisplayValue(PARCEL_SCAM);
    expect(app.getData().plan.freeScamCheckCount).toBe(0);
  },
);

test('a reply of the wrong shape is a failure, not a result', async () => {
  const phone = createScamPhone();
  phone.backend.setRoute('POST /scam', () => ({body: {verdict: 'safe'}}));
  const app = await openScamCheck(phone);
  await submitMessage(app, PARCEL_SCAM);
  expect(screen.getByText(/This message was not checked/)).toBeOnTheScreen();
  expect(app.getData().scamChecks).toEqual({});
});

test('an email pasted from the clipboard is decoded before it is sent', async () => {
  const phone = createScamPhone();
  phone.services.clipboard.getText.mockResolvedValue(
    EMAIL_FORMS['base64 HTML'],
  );
  const app = await openScamCheck(phone);
  await app.pressByRole('radio', 'Email');
  await app.press('Paste');
  await app.press('Check this message');
  expect(getSentTexts(phone)).toEqual([DECODED_EMAIL]);
});

test('an empty clipboard is explained', async () => {
  const app = await openScamCheck(createScamPhone());
  await app.press('Paste');
  expect(screen.getByText(/There is nothing to paste/)).toBeOnTheScreen();
});

test('each input keeps its own draft', async () => {
  const app = await openScamCheck(createScamPhone());
  await app.user.paste(screen.getByLabelText('Message'), PARCEL_SCAM);
  await app.pressByRole('radio', 'Email');
  expect(screen.getByLabelText('Email message')).toHaveDisplayValue('');
  await app.pressByRole('radio', 'Text');
  expect(screen.getByLabelText('Message')).toHaveDisplayValue(PARCEL_SCAM);
});

test('going back asks before it discards a draft', async () => {
  const app = await openScamCheck(createScamPhone());
  await app.user.paste(screen.getByLabelText('Message'), PARCEL_SCAM);
  await app.press('Back');
  await app.press('Cancel');
  expect(screen.getByLabelText('Message')).toHaveDisplayValue(PARCEL_SCAM);
});
