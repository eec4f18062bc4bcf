import {fireEvent, screen} from '@testing-library/react-native';
import type {FakeReply} from '../../../__tests__/support/fakeBackend';
import {launchApp} from '../../../__tests__/support/launchApp';
import {
  createErrorReply,
  createPlanPhone,
  TOKEN_ROUTE,
  type PlanPhone,
} from '../../../__tests__/support/planServer';

const CODE = '7G2K-0QWD-M4XE-91TB';
const REDEEM_ROUTE = 'POST /family-seats/redeem';

async function openFamily(phone: PlanPhone) {
  const app = await launchApp(phone);
  await app.openTab('Settings');
  await app.press(/^(Your family|Join a family plan)/);
  return app;
}

describe('the owner', () => {
  function createOwnerPhone(joinedIndexes: number[]) {
    const phone = createPlanPhone('family');
    const seats = joinedIndexes.map(seatIndex => ({
      seatIndex,
      state: 'joined',
    }));
    phone.backend.setRoute('GET /family-seats', () => ({
      body: {seats, memberSeatCount: 4},
    }));
    phone.backend.setRoute('POST /family-seats', () => ({
      status: 201,
      body: {seatIndex: 1, invitationCode: CODE},
    }));
    phone.backend.setRoute('DELETE /family-seats/2', () => ({status: 204}));
    return phone;
  }

  test('shares an invitation, which takes a seat', async () => {
    const phone = createOwnerPhone([]);
    const app = await openFamily(phone);

    await app.press('Invite someone');
    await app.press('Share code');
    await app.press('Close');

    expect(phone.services.shareSheet.shareText).toHaveBeenCalledWith(
      expect.objectContaining({message: expect.stringContaining(CODE)}),
    );
    expect(screen.getByText('2 of 5 seats in use')).toBeOnTheScreen();
  });

  test('cannot open a second sheet while an invitation is pending', async () => {
    const phone = createOwnerPhone([2]);
    phone.backend.setRoute('POST /family-seats', () => new Promise(() => {}));
    const app = await openFamily(phone);
    await app.press('Invite someone');

    await app.press('Remove Person 3');

    expect(screen.queryByText('Remove Person 3?')).toBeNull();
  });

  test('cannot invite a sixth person', async () => {
    await openFamily(createOwnerPhone([1, 2, 3, 4]));

    expect(screen.getByRole('button', {name: 'Invite someone'})).toBeDisabled();
  });

  test('frees a seat', async () => {
    const app = await openFamily(createOwnerPhone([1, 2]));

    await app.press('Remove Person 3');
    await app.press('Remove');

    expect(screen.getByText('2 of 5 seats in use')).toBeOnTheScreen();
  });

  test('is told when a removal failed', async () => {
    const phone = createOwnerPhone([1, 2]);
    const app = await openFamily(phone);
    phone.backend.setFault('offline');

    await app.press('Remove Person 3');
    await app.press('Remove');

    expect(screen.getByText("They weren't removed.")).toBeOnTheScreen();
  });

  test('can retry a list that did not load', async () => {
    const phone = createOwnerPhone([1]);
    phone.backend.setFault('offline');
    const app = await openFamily(phone);
    phone.backend.setFault(undefined);

    await app.press('Try again');

    expect(screen.getByText('2 of 5 seats in use')).toBeOnTheScreen();
  });
});

describe('a member', () => {
  async function submitCode(code: string, reply?: FakeReply) {
    const phone = createPlanPhone();
    phone.backend.setRoute(
      REDEEM_ROUTE,
      () => reply ?? phone.issueToken({grantType: 'family'}),
    );
    phone.backend.setRoute('POST /family-seats/leave', () => ({status: 204}));
    const app = await openFamily(phone);
    fireEvent.changeText(screen.getByLabelText('Invitation code'), code);
    await app.press('Join');
    return {...app, phone};
  }

  test('joins with a code in any case and spacing', async () => {
    await submitCode(' 7g2k 0qwd m4xe91tb');

    expect(screen.getByText("You're in a family plan")).toBeOnTheScreen();
  });

  test('joins by pasting the whole invitation message', async () => {
    const {phone} = await submitCode(`Join my plan. Enter this code: ${CODE}`);

    expect(phone.backend.getRequests(REDEEM_ROUTE)[0]?.body).toMatchObject({
      invitationCode: '7G2K0QWDM4XE91TB',
    });
  });

  test('gets an inline error for a short code, which is not sent', async () => {
    const {phone} = await submitCode('7G2K');

    expect(screen.getByText(/^Enter all 16/)).toBeOnTheScreen();
    expect(phone.backend.getRequests(REDEEM_ROUTE)).toEqual([]);
  });

  test.each([
    [404, 'invitation_not_found', /don't recognize this code/],
    [409, 'invitation_used', /used on another phone/],
    [403, 'family_plan_ended', /plan has ended/],
    [429, 'rate_limited', /^Busy, retry in a minute$/],
  ])('keeps the code after %i %s', async (status, code, message) => {
    await submitCode(CODE, createErrorReply(status, code));

    expect(screen.getByText(message)).toBeOnTheScreen();
    expect(screen.getByLabelText('Invitation code')).toHaveDisplayValue(CODE);
  });

  test('is told on the Paywall that no purchase is needed', async () => {
    const app = await submitCode(CODE);
    await app.press('Done');

    await app.press(/^Family plan/);

    expect(
      screen.getByText('Your family plan already unlocks everything.'),
    ).toBeOnTheScreen();
  });

  test('leaves the plan', async () => {
    const app = await submitCode(CODE);

    await app.press('Leave this plan');
    await app.press('Leave');

    expect(
      app.phone.backend.getRequests('POST /family-seats/leave'),
    ).toHaveLength(1);
    expect(app.getData().plan.familySeat).toBeUndefined();
  });
});

test.each([
  [
    'an active plan',
    '2999-01-01T00:00:00.000Z',
    'You were removed from a plan',
  ],
  ['an ended plan', '2020-01-01T00:00:00.000Z', 'Enter an invitation code'],
])(
  'Settings explains a deleted seat of %s',
  async (_name, expiresAt, expected) => {
    const phone = createPlanPhone();
    await phone.seed(({plan}) => {
      plan.familySeat = {state: 'joined', expiresAt};
    });
    phone.backend.setRoute(TOKEN_ROUTE, () =>
      createErrorReply(403, 'seat_not_found'),
    );
    const app = await launchApp(phone);

    await app.openTab('Settings');

    expect(screen.getByText(expected)).toBeOnTheScreen();
  },
);
