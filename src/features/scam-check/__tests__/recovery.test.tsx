import {screen} from '@testing-library/react-native';
import {
  launchApp,
  type LaunchedApp,
} from '../../../__tests__/support/launchApp';
import {
  createScamPhone,
  openScamCheck,
  PARCEL_SCAM,
  submitMessage,
} from './support';

async function reportSharedCard(app: LaunchedApp) {
  await app.press(/^I already clicked or paid/);
  await app.pressByRole('checkbox', 'I gave my card number');
  await app.press('Show me what to do');
}

test('recovery works offline with the free check used up', async () => {
  const phone = createScamPhone();
  phone.backend.setFault('offline');
  await phone.seed(draft => {
    draft.plan.freeScamCheckCount = 1;
  });
  const app = await launchApp(phone);
  await app.openTab('Checks');
  await reportSharedCard(app);
  expect(screen.getByText(/ask for a new card number/)).toBeOnTheScreen();
  expect(Object.values(app.getData().tasks)).toMatchObject([
    {area: 'scam', priority: 'urgent'},
  ]);
});

test('recovery needs at least one answer', async () => {
  const app = await launchApp(createScamPhone());
  await app.openTab('Checks');
  await app.press(/^I already clicked or paid/);
  await app.press('Show me what to do');
  expect(
    screen.getByText('Choose at least one thing that happened.'),
  ).toBeOnTheScreen();
});

test("next steps say where to report the message's category", async () => {
  const app = await openScamCheck(createScamPhone());
  await submitMessage(app, PARCEL_SCAM);
  await app.press('See next steps');
  expect(screen.getByText(/tell the postal inspectors/)).toBeOnTheScreen();
});

test('deleting a check warns about its recovery task and removes both', async () => {
  const app = await openScamCheck(createScamPhone());
  await submitMessage(app, PARCEL_SCAM);
  await reportSharedCard(app);
  await app.press('Back');
  await app.press('Delete this check');
  expect(screen.getByText(/unfinished recovery steps/)).toBeOnTheScreen();
  await app.press('Delete check');
  expect(app.getData().scamChecks).toEqual({});
  expect(app.getData().tasks).toEqual({});
});
