import {existsSync} from 'node:fs';
import {expect} from '@playwright/test';
import {test} from './support/fixtures';
import {createLogins, LOGINS} from './support/logins';

test.describe('after a scan', () => {
  let exportPath: string;

  test.beforeEach(async ({companion}) => {
    exportPath = await companion.scanLogins(LOGINS);
  });

  test('an account names the others that share its password', async ({
    companion,
  }) => {
    await companion.getAccounts('recipe-club.test').click();

    const group = companion.page.getByRole('group', {name: 'same password'});
    await expect(group.getByRole('button')).toHaveText([
      'bluebird-air.test',
      'city-library.test',
    ]);
  });

  test('the change-password page opens in the user’s browser', async ({
    companion,
  }) => {
    await companion.clickButton('Change password');

    await expect
      .poll(() => companion.openedLinks)
      .toEqual(['https://example-shop.test/.well-known/change-password']);
  });

  test('search matches a username', async ({companion}) => {
    await companion.page.getByRole('searchbox').fill('HIKING');

    await expect(companion.getAccounts()).toHaveText([/trailmap.test/]);
  });

  test('an account marked fixed stays fixed after a restart', async ({
    companion,
  }) => {
    await companion.clickButton('Mark fixed');
    await expect(companion.getAccounts()).toHaveCount(5);

    await companion.launch();

    await companion.clickButton('Fixed 1');
    await expect(companion.getAccounts()).toHaveText([/example-shop.*Fixed/]);
  });

  test('"Next account" follows a fix with the worst open account', async ({
    companion,
  }) => {
    await companion.clickButton('Mark fixed');

    await companion.clickButton('Next account');

    await expect(
      companion.page.getByRole('region', {name: 'quiz-corner.test'}),
    ).toBeFocused();
  });

  test('a rescan with a new password marks the account fixed', async ({
    companion,
  }) => {
    await companion.scanLogins(
      LOGINS.with(0, {...LOGINS[0]!, password: 'a-new-unique-secret'}),
    );

    await companion.clickButton('Fixed 1');
    await expect(companion.getAccounts()).toHaveText([/example-shop.*Fixed/]);
  });

  test('erasing the results returns to the welcome', async ({companion}) => {
    await companion.confirmAction('Erase results');

    await expect(companion.getHeading('Drop your export here')).toBeVisible();
  });

  test('"Delete file" removes the export from the disk', async ({
    companion,
  }) => {
    expect(existsSync(exportPath)).toBe(true);

    await companion.clickButton('Delete file');

    await expect(companion.page.getByText('Export deleted')).toBeVisible();
    expect(existsSync(exportPath)).toBe(false);
  });

  test('the exports of several scans are offered for deletion in turn', async ({
    companion,
  }) => {
    const secondPath = await companion.scanLogins(LOGINS, 'second.csv');

    await companion.clickButton('Delete file');
    await expect(
      companion.page.getByText('passwords in second.csv'),
    ).toBeVisible();
    await companion.clickButton('Delete file');

    await expect(companion.page.getByText('Export deleted')).toBeVisible();
    expect([exportPath, secondPath].filter(existsSync)).toEqual([]);
  });

  test.describe('without write permission', () => {
    test.use({fileWritePermission: 'block'});

    test('"Delete file" says that the export remains', async ({companion}) => {
      await companion.clickButton('Delete file');

      await expect(companion.page.getByRole('alert')).toContainText(
        'Your export wasn’t deleted',
      );
      expect(existsSync(exportPath)).toBe(true);
    });
  });
});

test('the keyboard reaches the last of 10,000 accounts while few rows are rendered', async ({
  companion,
}) => {
  await companion.scanLogins(createLogins(10_000, 100));

  await companion.page.getByRole('listbox').press('End');

  const selected = companion.page.getByRole('option', {selected: true});
  await expect(selected).toHaveAttribute('aria-posinset', '10000');
  await expect(selected).toBeInViewport();
  expect(await companion.getAccounts().count()).toBeLessThan(40);
});
