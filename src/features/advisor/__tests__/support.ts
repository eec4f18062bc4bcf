import {fireEvent, screen} from '@testing-library/react-native';
import {
  launchApp,
  type LaunchedApp,
} from '../../../__tests__/support/launchApp';
import type {PlanPhone} from '../../../__tests__/support/planServer';

export const QUESTION = 'Someone got into my account';

export function getQuestionField() {
  return screen.getByLabelText('Your question');
}

export async function sendQuestion(app: LaunchedApp, question = QUESTION) {
  fireEvent.changeText(getQuestionField(), question);
  await app.press('Send');
}

export async function openAdvisorTab(phone: PlanPhone) {
  const app = await launchApp(phone);
  await app.openTab('Advisor');
  return app;
}
