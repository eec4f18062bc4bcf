import {mkdir, mkdtemp, rm} from 'node:fs/promises';
import {tmpdir} from 'node:os';
import {join} from 'node:path';
import envPaths from 'env-paths';
import open from 'open';
import {lock} from 'proper-lockfile';
import {buildPage} from './buildPage';
import {createKeyringSecretStore} from './secretStore';
import {startLauncher} from './startLauncher';
import type {LauncherOptions} from './startLauncher';
import {findBrowser, listBrowserCandidates} from './window/findBrowser';
import {showWindow} from './window/showWindow';

type CompanionOptions = Pick<
  LauncherOptions,
  'serverUrl' | 'rangeUrl' | 'isSample'
> & {
  /** Names the data directory and the credential store entry. */
  installName: string;
};

/** Two launchers on one data file would overwrite each other's changes. */
async function lockDataDirectory(
  dataDirectory: string,
): Promise<() => Promise<void>> {
  await mkdir(dataDirectory, {recursive: true, mode: 0o700});
  try {
    return await lock(dataDirectory);
  } catch (cause) {
    if ((cause as NodeJS.ErrnoException).code !== 'ELOCKED') {
      throw cause;
    }
    throw new Error(
      'Porchlight is already open. If it just stopped, try again in 10 seconds.',
      {cause},
    );
  }
}

function assertHttpUrl(variableName: string, url: string | undefined): void {
  if (url && !(/^https?:\/\//.test(url) && URL.canParse(url))) {
    throw new Error(`${variableName} must be an http or https URL: ${url}`);
  }
}

async function runUntilWindowCloses({
  installName,
  ...options
}: CompanionOptions): Promise<void> {
  assertHttpUrl('PORCHLIGHT_SERVER_URL', options.serverUrl);
  assertHttpUrl('PASSWORD_RANGE_URL', options.rangeUrl);
  const browserPath = findBrowser(
    listBrowserCandidates(process.platform, process.env),
  );
  const dataDirectory = envPaths(installName, {suffix: ''}).data;
  const releaseLock = await lockDataDirectory(dataDirectory);
  const temporaryDirectory = await mkdtemp(join(tmpdir(), 'porchlight-'));
  try {
    const pageDirectory = join(temporaryDirectory, 'page');
    await buildPage(pageDirectory);
    const launcher = await startLauncher({
      ...options,
      pageDirectory,
      dataDirectory,
      secretStore: createKeyringSecretStore(installName),
      openLink: open,
    });
    console.log('Porchlight is running. Close its window to quit.');
    await showWindow({
      browserPath,
      url: launcher.launchUrl,
      profileDirectory: join(temporaryDirectory, 'profile'),
    }).finally(() => launcher.close());
  } finally {
    await rm(temporaryDirectory, {recursive: true, force: true, maxRetries: 5});
    await releaseLock();
  }
}

/** Runs the companion until its window closes. A failure prints one line and sets the exit status. */
export function runCompanion(options: CompanionOptions): void {
  runUntilWindowCloses(options).catch((error: Error) => {
    console.error(error.message);
    process.exitCode = 1;
  });
}
