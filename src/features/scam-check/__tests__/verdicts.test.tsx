import {screen} from '@testing-library/react-native';
import {runScamEngine} from './runScamEngine';
import {
  createScamPhone,
  FLAGGED_HEADLINE,
  getSentTexts,
  openScamCheck,
  PARCEL_SCAM,
  setScamReply,
  submitMessage,
} from './support';

test('acceptance check 3: a parcel fee text is flagged with a reason and saved in history', async () => {
  const phone = createScamPhone();
  phone.backend.setRoute('POST /scam', ({body}) => ({
    body: runScamEngine(body.text),
  }));
  const app = await openScamCheck(phone);
  await submitMessage(app, PARCEL_SCAM);
  expect(screen.getByText(FLAGGED_HEADLINE)).toBeOnTheScreen();
  await app.quit();

  const relaunchedApp = await openScamCheck(phone);
  await relaunchedApp.press(/^(Scam|Suspicious) · today/);
  expect(screen.getByText(/real .*usps\.com/i)).toBeOnTheScreen();
});

test('a link in the message is highlighted and cannot be opened', async () => {
  const phone = createScamPhone();
  const app = await openScamCheck(phone);
  await submitMessage(app, PARCEL_SCAM);
  const link = screen.getByText('https://usps-redeliver.example/pay');
  await app.user.press(link);
  expect(link).toHaveProp('testID', 'evidence');
  expect(phone.services.linkOpener.openUrl).not.toHaveBeenCalled();
});

test('a likely safe result says that the sender is unconfirmed', async () => {
  const app = await openScamCheck(
    createScamPhone({verdict: 'safe', category: 'none'}),
  );
  await submitMessage(
    app,
    'Running ten minutes late, see you at the restaurant soon',
  );
  expect(screen.getByRole('heading', {name: 'Likely safe'})).toBeOnTheScreen();
  expect(screen.getByText("We can't confirm who sent it.")).toBeOnTheScreen();
});

test('an inconclusive reply never reads as safe in the result, history or hub', async () => {
  const phone = createScamPhone({verdict: 'safe', isConclusive: false});
  const app = await openScamCheck(phone);
  await submitMessage(app, 'Hola');
  expect(screen.getByText("We couldn't judge this")).toBeOnTheScreen();
  await app.press('Go back and try again');
  expect(screen.getByText("Couldn't judge · today")).toBeOnTheScreen();
  await app.press('Back');
  await app.press('Leave');
  expect(
    screen.getByText("Last checked today · Couldn't judge"),
  ).toBeOnTheScreen();
});

test('an inconclusive check leaves the free check for the next message', async () => {
  const phone = createScamPhone({verdict: 'suspicious', isConclusive: false});
  const app = await openScamCheck(phone);
  await submitMessage(app, 'ok');
  await app.press('Go back and try again');
  setScamReply(phone);
  await submitMessage(app, PARCEL_SCAM);
  expect(screen.getByText(FLAGGED_HEADLINE)).toBeOnTheScreen();
});

test('a second check on the free tier opens the paywall without a request', async () => {
  const phone = createScamPhone();
  const app = await openScamCheck(phone);
  await submitMessage(app, PARCEL_SCAM);
  await app.press('Back');
  await submitMessage(app, PARCEL_SCAM);
  expect(
    screen.getByRole('button', {name: /^I already clicked or paid/}),
  ).toBeOnTheScreen();
  expect(getSentTexts(phone)).toHaveLength(1);
});

test('secrets are neither sent nor stored', async () => {
  const phone = createScamPhone();
  const app = await openScamCheck(phone);
  await submitMessage(
    app,
    'Your code is 482913. Confirm card 4111 1111 1111 1111 at https://a.example/?t=s3cr3t',
  );
  await app.quit();
  expect(getSentTexts(phone)).toEqual([
    'Your code is ••••••. Confirm card •••• •••• •••• •••• at https://a.example/?t=•••',
  ]);
  expect([...phone.storedEntries.values()].join()).not.toMatch(
    /482913|4111 1111|s3cr3t/,
  );
});

test('a long message can be expanded right after the check', async () => {
  const app = await openScamCheck(createScamPhone());
  await submitMessage(app, `${PARCEL_SCAM} ${'Thank you. '.repeat(60)}Goodbye`);
  expect(screen.queryByText(/Goodbye/)).toBeNull();
  await app.press('Show more');
  expect(screen.getByText(/Goodbye/)).toBeOnTheScreen();
});

test('the advisor opens with the masked message', async () => {
  const app = await openScamCheck(createScamPhone());
  await submitMessage(app, 'Send us the code 482913');
  await app.press('Ask advisor about this');
  expect(screen.getByLabelText('Your question')).toHaveDisplayValue(
    'What should I do about this message?',
  );
  expect(screen.getByText('Send us the code ••••••')).toBeOnTheScreen();
});
