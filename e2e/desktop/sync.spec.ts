import {expect} from '@playwright/test';
import {LOCKED_SECRET_STORE} from '../../desktop/launcher/__tests__/secretStores';
import {test} from './support/fixtures';
import {LOGINS} from './support/logins';

const UPDATED_AT = '2027-01-04T12:00:00.000Z';

test('a mistyped code is caught before any request', async ({
  companion,
  standInPhone,
}) => {
  const code = standInPhone.pairingCode;
  const requestMethods = new Set<string>();
  companion.page.on('request', request => requestMethods.add(request.method()));

  await companion.submitPairingCode(
    (code.startsWith('A') ? 'B' : 'A') + code.slice(1),
  );

  await expect(companion.page.getByRole('alert')).toContainText('typo');
  expect(requestMethods).not.toContain('PUT');
});

test('pairing explains a missing credential store', async ({
  companion,
  standInPhone,
}) => {
  await companion.launch({secretStore: LOCKED_SECRET_STORE});

  await companion.submitPairingCode(standInPhone.pairingCode);

  await expect(companion.page.getByRole('alert')).toContainText('keychain');
});

test('earlier results reach the phone after confirmation', async ({
  companion,
  standInPhone,
}) => {
  await companion.scanLogins(LOGINS);
  await companion.pairPhone(standInPhone.pairingCode);
  expect((await standInPhone.sync()).findings).toEqual([]);

  await companion.clickButton('Send results');

  await expect
    .poll(async () => (await standInPhone.sync()).findings)
    .toHaveLength(8);
});

test.describe('when paired', () => {
  test.beforeEach(async ({companion, standInPhone}) => {
    await standInPhone.update({
      planName: 'Premium',
      freezes: [
        {
          bureau: 'equifax',
          state: 'frozen',
          frozenAt: '2027-01-04',
          updatedAt: UPDATED_AT,
        },
      ],
      tasks: [
        {id: 'task-1', area: 'email', state: 'done', updatedAt: UPDATED_AT},
      ],
    });
    await companion.pairPhone(
      standInPhone.pairingCode.toLowerCase().replaceAll('-', ' '),
    );
  });

  test('the plan, freezes and task counts appear', async ({companion}) => {
    await companion.openPage('Freezes and fixes');

    await expect(companion.page.getByText('Premium')).toBeVisible();
    await expect(
      companion.page.getByText('Frozen since Jan 4, 2027'),
    ).toBeVisible();
    await expect(companion.getHeading('1 of 1 done')).toBeVisible();
  });

  test('a finding fixed on the phone is fixed here', async ({
    companion,
    standInPhone,
  }) => {
    await companion.scanLogins(LOGINS);
    await expect
      .poll(async () => (await standInPhone.sync()).findings)
      .toHaveLength(8);

    await standInPhone.markFixed('example-shop.test');

    await companion.clickButton('Fixed 1');
    await expect(companion.getAccounts()).toHaveText([/example-shop.*Fixed/]);
  });

  test('a freeze ticked here reaches the phone', async ({
    companion,
    standInPhone,
  }) => {
    await companion.openPage('Freezes and fixes');

    await companion.page.getByRole('checkbox', {name: 'Innovis'}).click();

    await expect
      .poll(async () => (await standInPhone.sync()).freezes)
      .toContainEqual(
        expect.objectContaining({bureau: 'innovis', state: 'frozen'}),
      );
  });

  test('unpairing here returns to the pairing form', async ({companion}) => {
    await companion.confirmAction('Unpair');

    await expect(companion.getHeading('Pair your phone')).toBeVisible();
    await expect(companion.page.getByText('Premium')).toBeHidden();
  });

  test('unpairing on the phone is reported here', async ({
    companion,
    standInPhone,
  }) => {
    await standInPhone.unpair();

    await expect(
      companion.page.getByText('Your phone ended the pairing'),
    ).toBeVisible();
  });
});
