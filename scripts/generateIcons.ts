import {chromium} from '@playwright/test';
import {mkdirSync, writeFileSync} from 'node:fs';
import which from 'which';
import {LOGO} from '../core/logo';
import {BRAND_COLORS} from '../core/palette';

const ANDROID_RESOURCES = 'android/app/src/main/res';
const IOS_ASSETS = 'ios/Porchlight/Images.xcassets';
const ANDROID_ICON_SIZES = {
  mdpi: 48,
  hdpi: 72,
  xhdpi: 96,
  xxhdpi: 144,
  xxxhdpi: 192,
};
const LAUNCH_LOGO_POINTS = 96;

const COLORED_PATHS = [
  {pathData: LOGO.shield, color: BRAND_COLORS.onGradient},
  {pathData: LOGO.lamp, color: BRAND_COLORS.lampDark},
  {pathData: LOGO.lampBase, color: BRAND_COLORS.gradientEnd},
];

/** With the even-odd rule, the lamp is a hole in the shield. */
const MONOCHROME_PATHS = [
  {pathData: LOGO.shield + LOGO.lamp + LOGO.lampBase, color: '#ffffff'},
];

const PNG_ICONS = [
  // iOS rounds the corners itself and rejects transparency.
  {path: `${IOS_ASSETS}/AppIcon.appiconset/icon.png`, size: 1024, radius: 0},
  {
    path: `${IOS_ASSETS}/LaunchLogo.imageset/logo@3x.png`,
    size: 3 * LAUNCH_LOGO_POINTS,
    radius: LOGO.tileRadius,
  },
  ...Object.entries(ANDROID_ICON_SIZES).map(([density, size]) => ({
    path: `${ANDROID_RESOURCES}/mipmap-${density}/ic_launcher.png`,
    size,
    radius: LOGO.tileRadius,
  })),
];

function createSvg(radius: number): string {
  const paths = COLORED_PATHS.map(
    ({pathData, color}) => `<path d="${pathData}" fill="${color}"/>`,
  );
  return `<svg style="position: fixed; inset: 0" viewBox="0 0 ${LOGO.size} ${LOGO.size}">
    <rect width="100%" height="100%" rx="${radius}" fill="${BRAND_COLORS.gradientStart}"/>${paths.join('')}</svg>`;
}

function writeVectorDrawable(
  name: string,
  sizeDp: number,
  scale: number,
  paths: typeof COLORED_PATHS,
): void {
  const center = LOGO.size / 2;
  const lines = [
    `<vector xmlns:android="http://schemas.android.com/apk/res/android" android:width="${sizeDp}dp" android:height="${sizeDp}dp" android:viewportWidth="${LOGO.size}" android:viewportHeight="${LOGO.size}">`,
    `    <group android:pivotX="${center}" android:pivotY="${center}" android:scaleX="${scale}" android:scaleY="${scale}">`,
    ...paths.map(
      ({pathData, color}) =>
        `        <path android:fillColor="${color}" android:fillType="evenOdd" android:pathData="${pathData}" />`,
    ),
    '    </group>',
    '</vector>\n',
  ];
  mkdirSync(`${ANDROID_RESOURCES}/drawable`, {recursive: true});
  writeFileSync(`${ANDROID_RESOURCES}/drawable/${name}.xml`, lines.join('\n'));
}

async function writePngIcons(): Promise<void> {
  const browser = await chromium.launch({
    executablePath: process.env.CHROMIUM_PATH ?? which.sync('chromium'),
  });
  const page = await browser.newPage();
  for (const {path, size, radius} of PNG_ICONS) {
    await page.setViewportSize({width: size, height: size});
    await page.setContent(createSvg(radius));
    await page.screenshot({path, omitBackground: radius > 0});
  }
  await browser.close();
}

// An adaptive icon shows the middle 72 of its 108 dp.
writeVectorDrawable('ic_launcher_foreground', 108, 0.67, COLORED_PATHS);
writeVectorDrawable('ic_launcher_monochrome', 108, 0.67, MONOCHROME_PATHS);
writeVectorDrawable('ic_notification', 24, 1.4, MONOCHROME_PATHS);
void writePngIcons();
