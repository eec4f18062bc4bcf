import type {Page} from '@playwright/test';
import {getVisibleText, openTab, press} from './phone';

export async function openPasswordFindings(page: Page) {
  await openTab(page, 'Checks');
  await press(page, /Password findings/);
}

/** Starts pairing from Password findings, and returns the code as the screen shows it. */
export async function showPairingCode(page: Page) {
  await press(page, 'Pair your computer');
  const code = await getVisibleText(page, /^(\w{4}\s){5}\w{4}$/).innerText();
  return code.replace('\n', ' ');
}
