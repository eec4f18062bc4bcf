import {mkdir, mkdtemp, rm, writeFile} from 'node:fs/promises';
import {tmpdir} from 'node:os';
import {join} from 'node:path';
import {test as baseTest} from '@playwright/test';
import {createStandInPhone} from '../../../desktop/launcher/__tests__/standInPhone';
import type {StandInPhone} from '../../../desktop/launcher/__tests__/standInPhone';
import {buildPage} from '../../../desktop/launcher/buildPage';
import {startMockServer} from '../../../dev/mock-server/startMockServer';
import type {MockServer} from '../../../dev/mock-server/startMockServer';
import {SERVER_URL} from '../../support/addresses';
import {CompanionDriver} from './companionDriver';

/** Values of Chromium's content settings. */
const CONTENT_SETTINGS = {allow: 1, block: 2};

type TestFixtures = {
  /** The user's answer to the browser's prompt for changing a file. */
  fileWritePermission: keyof typeof CONTENT_SETTINGS;
  /** Holds the browser profile, the companion's data and `exports/`. */
  companionDirectory: string;
  /** The test's own range endpoint, so that its faults affect no other test. */
  rangeServer: MockServer;
  standInPhone: StandInPhone;
  /** Launched in a browser of its own, and syncing through the real server. */
  companion: CompanionDriver;
};

async function provideTemporaryDirectory(
  provide: (directory: string) => Promise<void>,
): Promise<void> {
  const directory = await mkdtemp(join(tmpdir(), 'porchlight-e2e-'));
  await provide(directory);
  await rm(directory, {recursive: true, force: true, maxRetries: 5});
}

/** No automation command can answer the prompt, so the profile holds the answer. */
async function createProfile(
  directory: string,
  writeSetting: number,
): Promise<void> {
  const preferences = {
    profile: {
      default_content_setting_values: {file_system_write_guard: writeSetting},
    },
  };
  await mkdir(join(directory, 'Default'), {recursive: true});
  await writeFile(
    join(directory, 'Default/Preferences'),
    JSON.stringify(preferences),
  );
}

export const test = baseTest.extend<
  TestFixtures,
  {companionPageDirectory: string}
>({
  companionPageDirectory: [
    ({}, provide) =>
      provideTemporaryDirectory(async directory => {
        await buildPage(directory);
        await provide(directory);
      }),
    {scope: 'worker'},
  ],
  fileWritePermission: ['allow', {option: true}],
  companionDirectory: ({}, provide) => provideTemporaryDirectory(provide),
  rangeServer: async ({}, provide) => {
    const server = await startMockServer({port: 0});
    await provide(server);
    await server.close();
  },
  standInPhone: ({}, provide) => provide(createStandInPhone(SERVER_URL)),
  companion: async (
    {
      playwright,
      launchOptions,
      companionPageDirectory,
      companionDirectory,
      fileWritePermission,
      rangeServer,
    },
    provide,
  ) => {
    const profileDirectory = join(companionDirectory, 'profile');
    await createProfile(
      profileDirectory,
      CONTENT_SETTINGS[fileWritePermission],
    );
    const context = await playwright.chromium.launchPersistentContext(
      profileDirectory,
      {
        ...launchOptions,
        viewport: {width: 1240, height: 830},
        reducedMotion: 'reduce',
      },
    );
    const companion = new CompanionDriver(
      context.pages()[0]!,
      companionDirectory,
      {
        pageDirectory: companionPageDirectory,
        rangeUrl: rangeServer.url,
      },
    );
    await companion.launch();
    await provide(companion);
    await context.close();
    await companion.quit();
  },
});
