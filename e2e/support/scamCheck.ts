import {expect, type Page} from '@playwright/test';
import type {AppData} from '../../src/domain/appData';
import {openPhone, openTab, press} from './phone';

export const PARCEL_SCAM =
  'USPS: Your parcel is on hold. Pay a $1.99 fee within 12 hours or it will be returned: https://usps-redeliver.example/pay';

export async function openScamCheck(
  page: Page,
  seed?: (draft: AppData, now: Date) => void,
) {
  await openPhone(page, {seed});
  await openTab(page, 'Checks');
  await press(page, /^Scam check/);
}

export async function selectOption(page: Page, name: string) {
  await page.getByRole('radio', {name, exact: true}).click();
}

export async function submitMessage(page: Page, text: string) {
  await page.getByRole('textbox').fill(text);
  await press(page, 'Check this message');
}

/** Drags a corner of the crop box by a fraction of the box's current height. */
export async function dragCropCorner(
  page: Page,
  handle: 'topLeft' | 'bottomRight',
  heightFraction: number,
) {
  const corner = page.getByTestId(`crop-${handle}`);
  await expect(corner).toBeVisible();
  await corner.hover();
  const {x, y, width, height} = (await corner.boundingBox())!;
  const box = (await page.getByTestId('crop-interior').boundingBox())!;
  await page.mouse.down();
  await page.mouse.move(
    x + width / 2,
    y + height / 2 + box.height * heightFraction,
    {steps: 15},
  );
  await page.mouse.up();
}
