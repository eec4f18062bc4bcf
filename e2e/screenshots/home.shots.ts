import {test} from '@playwright/test';
import {
  addSampleCheck,
  startSampleTask,
} from '../../src/__tests__/support/breachFixtures';
import {getScamTaskRef} from '../../src/domain/scam/scamTaskRules';
import {setTaskDone, startTask} from '../../src/domain/tasks/taskTransitions';
import {capturePhone} from '../support/capturePhone';
import {openPhone, openTab, press} from '../support/phone';

test('onboarding and the empty tabs', async ({page}) => {
  await openPhone(page, {showsOnboarding: true});
  for (const cardNumber of [1, 2, 3]) {
    await capturePhone(page, `onboarding-${cardNumber}`);
    await press(page, 'Next');
  }
  await capturePhone(page, 'onboarding-permission');
  await press(page, 'Not now');
  await capturePhone(page, 'home-empty');
  await openTab(page, 'Checks');
  await capturePhone(page, 'checks-empty');
  await openTab(page, 'Fixes');
  await capturePhone(page, 'fixes-new-install');
  await page.getByRole('radio', {name: 'Done'}).click();
  await capturePhone(page, 'fixes-none-done');
});

test('Home, Fixes and a fix with results', async ({page}) => {
  await openPhone(page, {
    seed(draft, now) {
      addSampleCheck(draft, now);
      startSampleTask(draft, now);
      startSampleTask(draft, now, 'Trailmap');
      setTaskDone(draft, startSampleTask(draft, now, 'RecipeClub'), true, now);
    },
  });
  await capturePhone(page, 'home-filled');
  await press(page, 'How it adds up');
  await capturePhone(page, 'score-breakdown');
  await press(page, 'Back');
  await openTab(page, 'Fixes');
  await capturePhone(page, 'fixes-filled');
  await press(page, 'Secure your Example Shop account');
  await page.getByRole('checkbox').first().click();
  await capturePhone(page, 'fix-in-progress');
  await press(page, 'Mark done');
  await capturePhone(page, 'fix-done');
});

test('a score at its floor', async ({page}) => {
  await openPhone(page, {
    seed(draft, now) {
      addSampleCheck(draft, now, 25);
      Object.keys(draft.breaches).forEach(breachId =>
        startSampleTask(draft, now, breachId),
      );
    },
  });
  await capturePhone(page, 'home-floor');
  await press(page, 'How it adds up');
  await capturePhone(page, 'score-breakdown-floor');
});

test('an urgent recovery task', async ({page}) => {
  await openPhone(page, {
    seed: (draft, now) =>
      startTask(draft, getScamTaskRef({incidentIds: ['sharedCard']}), now),
  });
  await capturePhone(page, 'home-urgent');
});

test('a notification for a deleted fix', async ({page}) => {
  await openPhone(page);
  await page.evaluate(
    "window.porchlight.runtime.services.notifications.press({kind: 'task', id: 'deleted'})",
  );
  await capturePhone(page, 'fix-missing');
});

test('storage faults', async ({page}) => {
  await openPhone(page);
  await page.evaluate(() => localStorage.setItem('data:tasks/broken', '{'));
  await page.reload();
  await page.getByText("We couldn't open 1 saved item").waitFor();
  await capturePhone(page, 'home-unreadable');
  await page.evaluate(
    'window.porchlight.runtime.services.storage.setMany = () => Promise.reject(new Error())',
  );
  await press(page, 'I understand');
  await capturePhone(page, 'home-unsaved');
  await page.evaluate(() => localStorage.setItem('data:formatVersion', '99'));
  await page.reload();
  await page.getByText('Please update Porchlight').waitFor();
  await capturePhone(page, 'start-newer-format');
  await page.addInitScript(
    'Storage.prototype.getItem = () => { throw new Error(); }',
  );
  await page.reload();
  await page.getByText("We couldn't open your results").waitFor();
  await capturePhone(page, 'start-failed');
});

test('Settings', async ({page}) => {
  await openPhone(page);
  await openTab(page, 'Settings');
  await capturePhone(page, 'settings');
  await press(page, 'Privacy');
  await capturePhone(page, 'settings-privacy');
  await press(page, 'Back');
  await press(page, 'About and notices');
  await capturePhone(page, 'settings-notices');
  await press(page, 'Back');
  await press(page, 'Delete all data');
  await capturePhone(page, 'settings-delete');
});
