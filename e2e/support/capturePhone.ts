import {AxeBuilder} from '@axe-core/playwright';
import {expect, type Page} from '@playwright/test';
import {TAILWIND_THEME} from '../../core/tailwindTheme';

const OUTPUT_DIRECTORY = 'build/screenshots/phone';
const REGULAR_PHONE = {width: 390, height: 844};
const SMALL_PHONE = {width: 320, height: 640};
const MAXIMUM_FULL_HEIGHT = 2400;
const SETTLE_MS = 600;

const VARIANTS = [
  {name: 'dark-390', colorScheme: 'dark', viewport: REGULAR_PHONE},
  {name: 'dark-320', colorScheme: 'dark', viewport: SMALL_PHONE},
  {name: 'light-320', colorScheme: 'light', viewport: SMALL_PHONE},
  {name: 'light-390', colorScheme: 'light', viewport: REGULAR_PHONE},
] as const;

/** Browsers have no system text size, so this doubles the type scale; titles stop at 140%, as on a phone. */
const LARGE_TEXT_CSS = Object.entries(TAILWIND_THEME.fontSize)
  .map(([name, size]) => {
    const fontSize =
      parseInt(String(size), 10) *
      (name === 'title' || name === 'heading' ? 1.4 : 2);
    return `.text-${name} {font-size: ${fontSize}px !important; line-height: 1.3 !important}`;
  })
  // The layout that `useIsLargeText` selects.
  .concat('.basis-32, .basis-36 {flex-basis: 100% !important}')
  .join('\n');

async function expectNoSeriousViolation(page: Page, label: string) {
  const {violations} = await new AxeBuilder({page})
    // These two rules concern keyboard focus in the browser's scroll views and inactive tabs.
    .options({
      resultTypes: ['violations'],
      rules: {
        'scrollable-region-focusable': {enabled: false},
        'aria-hidden-focus': {enabled: false},
        // Android's autofill hints are not HTML tokens.
        'autocomplete-valid': {enabled: false},
      },
    })
    .analyze();
  const seriousViolations = violations
    .filter(({impact}) => impact === 'serious' || impact === 'critical')
    .map(({id, nodes}) => `${id}: ${nodes[0]?.html.slice(0, 200)}`);
  expect.soft(seriousViolations, label).toEqual([]);
}

/** Grows the viewport until the tallest scroll view shows all of its content. */
async function captureFullHeight(page: Page, path: string) {
  const overflowHeight = await page.evaluate(() =>
    Math.max(
      0,
      ...[...document.querySelectorAll('div')]
        .filter(
          element =>
            element.clientHeight > 0 &&
            !element.closest('[aria-hidden=true]') &&
            getComputedStyle(element).overflowY === 'auto',
        )
        .map(element => element.scrollHeight - element.clientHeight),
    ),
  );
  await page.setViewportSize({
    ...REGULAR_PHONE,
    height: Math.min(
      REGULAR_PHONE.height + overflowHeight,
      MAXIMUM_FULL_HEIGHT,
    ),
  });
  await page.waitForTimeout(overflowHeight > 0 ? SETTLE_MS / 2 : 0);
  await page.screenshot({path});
  await page.setViewportSize(REGULAR_PHONE);
}

/** Saves the current state in every variant as `<name>.<variant>.png`, and checks its accessibility. */
export async function capturePhone(page: Page, name: string) {
  await page.addStyleTag({
    content: '[aria-label="Developer panel"] {visibility: hidden}',
  });
  await page.mouse.move(0, 0);
  await page.waitForTimeout(SETTLE_MS);
  for (const {name: variantName, colorScheme, viewport} of VARIANTS) {
    await page.emulateMedia({colorScheme});
    await page.setViewportSize(viewport);
    await page.waitForTimeout(SETTLE_MS / 4);
    await page.screenshot({
      path: `${OUTPUT_DIRECTORY}/${name}.${variantName}.png`,
    });
    if (viewport === REGULAR_PHONE) {
      await expectNoSeriousViolation(page, `${name}.${variantName}`);
    }
  }
  await captureFullHeight(page, `${OUTPUT_DIRECTORY}/${name}.full.png`);
  const largeTextStyle = await page.addStyleTag({content: LARGE_TEXT_CSS});
  await captureFullHeight(page, `${OUTPUT_DIRECTORY}/${name}.large-text.png`);
  await largeTextStyle.evaluate((element: Element) => element.remove());
}
