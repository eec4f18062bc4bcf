import {
  ADVISOR_ROUTE,
  createErrorReply,
  createPlanPhone,
  TOKEN_ROUTE,
  type PlanPhone,
} from '../../__tests__/support/planServer';
import {resolveEntitlement} from '../../domain/plans/resolveEntitlement';
import {askAdvisor} from '../actions/advisorActions';
import {
  purchasePlan,
  refreshEntitlement,
  restorePurchases,
  startTrial,
} from '../actions/planActions';
import type {Runtime} from '../runtime';

const REQUEST = {question: 'What is a passkey?', tab: 'Home'} as const;

async function startRefreshedRuntime(phone: PlanPhone) {
  const runtime = await phone.startRuntime();
  await refreshEntitlement(runtime);
  return runtime;
}

function getTier({services, store}: Runtime) {
  return resolveEntitlement(store.getData().plan, services.clock.getNow()).tier;
}

async function createMemberPhone() {
  const phone = createPlanPhone();
  await phone.seed(({plan}) => {
    plan.familySeat = {state: 'joined', expiresAt: '2999-01-01T00:00:00.000Z'};
  });
  return phone;
}

describe('refreshEntitlement', () => {
  test('sends nothing for a free user', async () => {
    const phone = createPlanPhone();

    await startRefreshedRuntime(phone);

    expect(phone.backend.getAllRequests()).toEqual([]);
  });

  test("adopts the server's question count", async () => {
    const runtime = await startRefreshedRuntime(createPlanPhone('patch', 12));

    expect(runtime.store.getData().usage.advisorQuestions).toBe(12);
  });

  test('keeps the entitlement when billing and the server fail', async () => {
    const phone = createPlanPhone('patch');
    const runtime = await startRefreshedRuntime(phone);
    phone.services.billing.outcome = 'failed';
    phone.backend.setFault('offline');

    await refreshEntitlement(runtime);

    expect(getTier(runtime)).toBe('patch');
  });

  test('does not undo a purchase that finished during its billing call', async () => {
    const phone = createPlanPhone();
    const runtime = await phone.startRuntime();
    phone.services.billing.getEntitlement = async () => {
      await purchasePlan(runtime, 'premium', 'monthly');
      return {tier: 'free'};
    };

    await refreshEntitlement(runtime);

    expect(getTier(runtime)).toBe('premium');
  });

  test.each(['seat_not_found', 'family_plan_ended'])(
    'ends a seat on %s',
    async code => {
      const phone = await createMemberPhone();
      phone.backend.setRoute(TOKEN_ROUTE, () => createErrorReply(403, code));

      expect(getTier(await startRefreshedRuntime(phone))).toBe('free');
    },
  );

  test('keeps a seat while offline', async () => {
    const phone = await createMemberPhone();
    phone.backend.setFault('offline');

    expect(getTier(await startRefreshedRuntime(phone))).toBe('family');
  });

  test('restores a lapsed seat after the owner renews', async () => {
    const phone = createPlanPhone();
    await phone.seed(({plan}) => {
      plan.familySeat = {
        state: 'joined',
        expiresAt: '2020-01-01T00:00:00.000Z',
      };
    });

    expect(getTier(await startRefreshedRuntime(phone))).toBe('family');
  });
});

describe('access tokens', () => {
  test('one token serves several questions', async () => {
    const phone = createPlanPhone('patch');
    const runtime = await startRefreshedRuntime(phone);

    await askAdvisor(runtime, REQUEST);
    await askAdvisor(runtime, REQUEST);

    expect(phone.backend.getRequests(TOKEN_ROUTE)).toHaveLength(1);
  });

  test('a token that the server calls expired is renewed', async () => {
    const phone = createPlanPhone('patch');
    const runtime = await startRefreshedRuntime(phone);
    phone.backend.setRoute(ADVISOR_ROUTE, request =>
      request.headers.Authorization === 'Bearer patch.1'
        ? createErrorReply(401, 'token_expired')
        : phone.answerQuestion(request),
    );

    await expect(askAdvisor(runtime, REQUEST)).resolves.toBe('answered');
  });

  test('a rejected token is renewed only once', async () => {
    const phone = createPlanPhone('patch');
    const runtime = await startRefreshedRuntime(phone);
    phone.backend.setRoute(ADVISOR_ROUTE, () =>
      createErrorReply(401, 'token_invalid'),
    );

    await expect(askAdvisor(runtime, REQUEST)).rejects.toThrow('401');
    expect(phone.backend.getRequests(ADVISOR_ROUTE)).toHaveLength(2);
  });

  test("a question falls back to the user's own purchase when the seat was revoked", async () => {
    const phone = await createMemberPhone();
    phone.services.billing.setTier('patch');
    await phone.seed(({plan}) => {
      plan.billing = phone.services.billing.entitlement;
    });
    phone.backend.setRoute(TOKEN_ROUTE, ({body}) =>
      body.grantType === 'family'
        ? createErrorReply(403, 'seat_not_found')
        : phone.issueToken(body),
    );

    await expect(askAdvisor(await phone.startRuntime(), REQUEST)).resolves.toBe(
      'answered',
    );
  });
});

test('an expired purchase is nothing to restore', async () => {
  const phone = createPlanPhone('patch');
  phone.services.clock.offsetDayCount = 400;

  await expect(restorePurchases(await phone.startRuntime())).resolves.toBe(
    'nothingToRestore',
  );
});

describe('"Delete all data"', () => {
  test('keeps the trial and the install id', async () => {
    const runtime = await createPlanPhone().startRuntime();
    await startTrial(runtime);
    const {installId} = runtime.store.getData().plan;

    await runtime.store.erasePersonalData();

    expect(getTier(runtime)).toBe('premium');
    expect(runtime.store.getData().plan.installId).toBe(installId);
  });

  test('discards an answer in flight', async () => {
    const phone = createPlanPhone('patch');
    const runtime = await startRefreshedRuntime(phone);
    phone.backend.setRoute(ADVISOR_ROUTE, async request => {
      await runtime.store.erasePersonalData();
      return phone.answerQuestion(request);
    });

    await expect(askAdvisor(runtime, REQUEST)).resolves.toBe('discarded');
    expect(runtime.store.getData().advisorMessages).toEqual({});
  });
});
