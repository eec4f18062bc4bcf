import {launchApp} from '../../../__tests__/support/launchApp';
import {
  createTestPhone,
  type TestPhone,
} from '../../../__tests__/support/testPhone';
import {saveBrokerProfile} from '../../../store/actions/brokerProfileActions';

export const PROFILE_VALUES = {
  fullName: "Zoë O'Quill",
  city: 'Kalamazoo',
  region: 'MI',
  phone: '(269) 555-0132',
};

export async function createPhoneWithProfile(values = PROFILE_VALUES) {
  const phone = createTestPhone();
  const runtime = await phone.startRuntime();
  await saveBrokerProfile(runtime, values);
  await runtime.store.flush();
  return phone;
}

export async function openBrokersScreen(phone: TestPhone) {
  const app = await launchApp(phone);
  await app.openTab('Checks');
  await app.press(/^Data brokers(?!:)/);
  return app;
}
