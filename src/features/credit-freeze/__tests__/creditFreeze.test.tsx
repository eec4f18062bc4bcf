import {fireEvent, screen} from '@testing-library/react-native';
import {launchApp} from '../../../__tests__/support/launchApp';
import {
  createTestPhone,
  type TestPhone,
} from '../../../__tests__/support/testPhone';
import {BUREAU_GUIDES} from '../../../content/bureaus';
import {liftFreeze, markFrozen} from '../../../domain/freezes/freezeChanges';

async function openFreezeScreen(phone: TestPhone) {
  const app = await launchApp(phone);
  await app.press(/^Credit freezes/);
  return app;
}

/** Equifax is frozen since the current day, and lifted through `liftUntil` if given. */
async function createFrozenPhone(liftUntil?: string) {
  const phone = createTestPhone();
  await phone.seed((draft, now) => {
    markFrozen(draft, 'equifax', now);
    if (liftUntil) {
      liftFreeze(draft, 'equifax', liftUntil, now);
    }
  });
  return phone;
}

async function openEquifaxCard(liftUntil?: string) {
  const app = await openFreezeScreen(await createFrozenPhone(liftUntil));
  await app.press(/^Equifax/);
  return app;
}

function chooseLiftDay(day: string) {
  fireEvent.changeText(screen.getByLabelText('Last day of the lift'), day);
}

function getBureauRow(name: string) {
  return screen.getByRole('button', {name: new RegExp(`^${name}`)});
}

test('acceptance check 4: two freezes survive a relaunch with their dates and add 16 points', async () => {
  const phone = createTestPhone();
  const app = await launchApp(phone);
  expect(screen.getByText('68')).toBeOnTheScreen();
  await app.press(/^Credit freezes/);
  await app.press('Mark frozen');
  await app.press(/^Experian/);
  await app.press('Mark frozen');
  await app.quit();
  phone.services.clock.offsetDayCount = 3;

  const relaunchedApp = await launchApp(phone);

  expect(screen.getByText('84')).toBeOnTheScreen();
  await relaunchedApp.press('Credit freezes: 2 open');
  expect(screen.getByText('2 of 4 frozen')).toBeOnTheScreen();
  expect(getBureauRow('Equifax')).toHaveTextContent(/Since Jan 10, 2027Frozen/);
  expect(getBureauRow('Experian')).toHaveTextContent(
    /Since Jan 10, 2027Frozen/,
  );
});

test('"Open site" opens the bureau without marking it frozen', async () => {
  const phone = createTestPhone();
  const app = await openFreezeScreen(phone);

  await app.press('Open site');

  expect(phone.services.linkOpener.openUrl).toHaveBeenCalledWith(
    BUREAU_GUIDES.equifax.url,
  );
  expect(screen.getByText('0 of 4 frozen')).toBeOnTheScreen();
});

test('a browser that fails to open leaves the address on the screen', async () => {
  const phone = createTestPhone();
  phone.services.linkOpener.openUrl.mockRejectedValue(new Error('No handler'));
  const app = await openFreezeScreen(phone);

  await app.press('Open site');

  expect(screen.getByRole('alert')).toHaveTextContent(/www\.equifax\.com/);
});

test('"Temporarily lift" records the chosen day', async () => {
  const app = await openEquifaxCard();

  await app.press('Temporarily lift');
  chooseLiftDay('2027-01-20');
  await app.press('Save lift');

  expect(getBureauRow('Equifax')).toHaveTextContent(
    /Through Jan 20, 2027Lifted/,
  );
  expect(screen.getByText('0 of 4 frozen')).toBeOnTheScreen();
});

test('a lift day in the past is refused', async () => {
  const app = await openEquifaxCard();

  await app.press('Temporarily lift');
  chooseLiftDay('2027-01-09');
  await app.press('Save lift');

  expect(screen.getByText(/That day has passed/)).toBeOnTheScreen();
  expect(app.getData().freezes.equifax?.state).toBe('frozen');
});

test('the last day of a lift can be changed', async () => {
  const app = await openEquifaxCard('2027-01-20');

  await app.press('Change date');
  chooseLiftDay('2027-01-10');
  await app.press('Save lift');

  expect(getBureauRow('Equifax')).toHaveTextContent(/Through Jan 10, 2027/);
});

test('a lift can be ended early', async () => {
  const app = await openEquifaxCard('2027-01-20');

  await app.press('End lift');

  expect(screen.getByText('1 of 4 frozen')).toBeOnTheScreen();
});

test('a lifted bureau is frozen again the day after the lift', async () => {
  const phone = await createFrozenPhone('2027-01-20');
  phone.services.clock.offsetDayCount = 11;

  await openFreezeScreen(phone);

  expect(getBureauRow('Equifax')).toHaveTextContent(
    /Lift ended Jan 20, 2027Frozen/,
  );
});

test('marking a bureau frozen can be undone', async () => {
  const app = await openEquifaxCard();

  await app.press('Mark not frozen');
  await app.press("Yes, it's not frozen");

  expect(getBureauRow('Equifax')).toHaveTextContent(/Not frozen/);
});

test('finishing the fix from the Fixes tab freezes the bureau', async () => {
  const app = await launchApp(createTestPhone());
  await app.openTab('Fixes');

  await app.press(/^Freeze your credit at Equifax/);
  await app.press('Mark done');

  expect(screen.getByText(/You gained 8 points/)).toBeOnTheScreen();
  expect(app.getData().freezes.equifax?.frozenAt).toBe('2027-01-10');
});
