import {expect, test, type Page} from '@playwright/test';
import {addDays} from 'date-fns/addDays';
import {setBrokerStatus} from '../../src/domain/brokers/brokerStatus';
import {openPhone, openTab, press} from '../support/phone';

const MAXIMUM_HEADING_OFFSET = 160;

test.use({viewport: {width: 320, height: 640}});

async function openSpokeo(page: Page) {
  await openTab(page, 'Checks');
  await press(page, /^Data brokers/);
  await press(page, /^Spokeo/);
}

async function expectOptOutStepsAtTop(page: Page) {
  const heading = page.getByRole('heading', {name: /ask for removal/});
  await expect
    .poll(async () => (await heading.boundingBox())?.y)
    .toBeLessThan(MAXIMUM_HEADING_OFFSET);
  await expect(heading).toBeInViewport({ratio: 1});
}

test('"I\'m listed" scrolls to the opt-out steps', async ({page}) => {
  await openPhone(page);
  await openSpokeo(page);
  await press(page, "I'm listed");
  await expectOptOutStepsAtTop(page);
});

test('"Still listed" scrolls to the opt-out steps', async ({page}) => {
  await openPhone(page, {
    seed: (draft, now) =>
      setBrokerStatus(draft, 'spokeo', 'requested', addDays(now, -46)),
  });
  await openSpokeo(page);
  await press(page, 'Still listed');
  await expectOptOutStepsAtTop(page);
});
