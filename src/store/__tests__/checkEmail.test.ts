import {REAL_COVERAGE} from '../../__tests__/support/breachFixtures';
import {createTestPhone} from '../../__tests__/support/testPhone';
import {checkEmail} from '../actions/emailActions';

test('two overlapping checks on the free tier count once', async () => {
  const phone = createTestPhone();
  phone.backend.setRoute('POST /breaches/lookup', () => ({
    body: {breaches: [], coverage: REAL_COVERAGE},
  }));
  const runtime = await phone.startRuntime();

  const outcomes = await Promise.all([
    checkEmail(runtime, 'ann@example.test'),
    checkEmail(runtime, 'bob@example.test'),
  ]);

  expect(outcomes).toMatchObject([
    {status: 'checked'},
    {status: 'quotaExhausted'},
  ]);
  expect(runtime.store.getData().usage.emailChecks).toBe(1);
});
