import type {Page} from '@playwright/test';
import {openTab, press} from './phone';

export async function openSites(page: Page) {
  await openTab(page, 'Checks');
  await press(page, /Sites you use/);
}

export function getSiteField(page: Page) {
  return page.getByRole('textbox', {name: 'Site name or web address'});
}

/** Drags the site's row to the left with the pointer. */
export async function swipeSiteRow(page: Page, label: string) {
  const row = page.getByRole('button', {name: new RegExp(`^${label}`)}).last();
  await row.hover();
  const box = (await row.boundingBox())!;
  const y = box.y + box.height / 2;
  await page.mouse.move(box.x + box.width - 40, y);
  await page.mouse.down();
  await page.mouse.move(box.x + box.width - 200, y, {steps: 16});
  await page.mouse.up();
}
