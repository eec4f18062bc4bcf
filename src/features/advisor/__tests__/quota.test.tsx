import {fireEvent, screen} from '@testing-library/react-native';
import {launchApp} from '../../../__tests__/support/launchApp';
import {
  ADVISOR_ROUTE,
  createErrorReply,
  createPlanPhone,
} from '../../../__tests__/support/planServer';
import {
  getQuestionField,
  openAdvisorTab,
  QUESTION,
  sendQuestion,
} from './support';

test('acceptance check 6: on Plus with 30 questions used, another is blocked and an upgrade is offered', async () => {
  const phone = createPlanPhone('patch', 30);

  await sendQuestion(await openAdvisorTab(phone));

  expect(
    screen.getByText("You've used all 30 questions this month"),
  ).toBeOnTheScreen();
  expect(screen.getByText(/^They reset on \w+ 1\./)).toBeOnTheScreen();
  expect(screen.getByRole('button', {name: /^Get Premium/})).toBeOnTheScreen();
  expect(phone.backend.getRequests(ADVISOR_ROUTE)).toEqual([]);
});

test('the blocked question can be sent after an upgrade', async () => {
  const app = await openAdvisorTab(createPlanPhone('patch', 30));
  await sendQuestion(app);
  await app.press(/^Get Premium/);
  await app.press('Continue');
  expect(getQuestionField()).toHaveDisplayValue(QUESTION);

  await app.press('Send');

  expect(
    screen.getByText('119 of 150 questions left this month'),
  ).toBeOnTheScreen();
});

test("the server's limit blocks a question that the phone would allow", async () => {
  const phone = createPlanPhone('patch');
  phone.backend.setRoute(ADVISOR_ROUTE, () =>
    createErrorReply(402, 'quota_exhausted'),
  );

  await sendQuestion(await openAdvisorTab(phone));

  expect(
    screen.getByText("You've used all 30 questions this month"),
  ).toBeOnTheScreen();
});

test('Premium at its limit is told the reset day and offered no upgrade', async () => {
  await openAdvisorTab(createPlanPhone('premium', 150));

  expect(screen.getByText(/^They reset on \w+ 1\./)).toBeOnTheScreen();
  expect(screen.getByRole('button', {name: 'Send'})).toBeDisabled();
  expect(screen.queryByText('Upgrade for more')).toBeNull();
});

test.each([
  [10, 'No questions left in your trial'],
  [28, 'No questions left until February 1'],
])(
  'a trial that started on January %i and is at its limit reads "%s"',
  async (day, expected) => {
    jest.setSystemTime(new Date(2027, 0, day, 12));
    const phone = createPlanPhone('free', 150);
    phone.services.billing.setTrial(7);

    await openAdvisorTab(phone);

    expect(screen.getByText(expected)).toBeOnTheScreen();
  },
);

test('a free user is offered the trial, which opens the chat', async () => {
  const app = await openAdvisorTab(createPlanPhone());
  expect(screen.queryByLabelText('Your question')).toBeNull();

  await app.press('Try it free for 7 days');
  await app.press('Start 7-day free trial');
  await app.press('Continue');

  expect(getQuestionField()).toBeOnTheScreen();
  expect(
    screen.getByText('150 of 150 questions left this month'),
  ).toBeOnTheScreen();
});

test('the free scam check includes one question, sent with its message', async () => {
  const pasted = 'Pay the parcel fee today';
  const phone = createPlanPhone();
  phone.backend.setRoute('POST /scam', () => ({
    body: {
      verdict: 'scam',
      isConclusive: true,
      category: 'parcel',
      reasons: ['It asks for a fee.'],
      signals: [],
    },
  }));
  const app = await launchApp(phone);
  await app.openTab('Checks');
  await app.press(/^Scam check/);
  fireEvent.changeText(screen.getByDisplayValue(''), pasted);
  await app.press('Check this message');
  await app.press('Ask advisor about this');

  await app.press('Send');

  expect(phone.backend.getRequests(ADVISOR_ROUTE)[0]?.body).toEqual({
    question: 'What should I do about this message?',
    tab: 'Scam',
    pasted,
  });
  expect(screen.getByText('Change the password.')).toBeOnTheScreen();
  expect(screen.queryByLabelText('Your question')).toBeNull();
});
