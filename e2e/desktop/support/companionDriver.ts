import {mkdir, writeFile} from 'node:fs/promises';
import {join} from 'node:path';
import {expect} from '@playwright/test';
import type {Locator, Page} from '@playwright/test';
import {createMemorySecretStore} from '../../../desktop/launcher/__tests__/secretStores';
import {startLauncher} from '../../../desktop/launcher/startLauncher';
import type {
  Launcher,
  LauncherOptions,
} from '../../../desktop/launcher/startLauncher';
import {SERVER_URL} from '../../support/addresses';
import {createChromeCsv} from './logins';
import type {Login} from './logins';

const SYNC_INTERVAL_MS = 500;

/** Operates the real launcher and page as a user would. Only the credential store is a stand-in. */
export class CompanionDriver {
  readonly dataDirectory: string;
  /** The addresses that the launcher was asked to open in the user's browser. */
  readonly openedLinks: string[] = [];
  private readonly secretStore = createMemorySecretStore();
  private launcher: Launcher | undefined;

  constructor(
    readonly page: Page,
    private readonly directory: string,
    private readonly options: Pick<
      LauncherOptions,
      'pageDirectory' | 'rangeUrl'
    >,
  ) {
    this.dataDirectory = join(directory, 'data');
  }

  /** Starts the companion, or restarts it on the same data. */
  async launch(overrides: Partial<LauncherOptions> = {}): Promise<void> {
    await this.quit();
    this.launcher = await startLauncher({
      ...this.options,
      dataDirectory: this.dataDirectory,
      secretStore: this.secretStore,
      serverUrl: SERVER_URL,
      isSample: false,
      syncIntervalMs: SYNC_INTERVAL_MS,
      openLink: async url => this.openedLinks.push(url),
      ...overrides,
    });
    await this.page.goto(this.launcher.launchUrl);
    await expect(this.page.getByRole('navigation')).toBeVisible();
  }

  async quit(): Promise<void> {
    await this.launcher?.close();
    this.launcher = undefined;
  }

  /** Returns the path of the new file. */
  async writeExport(
    content: Login[] | string,
    fileName = 'Chrome Passwords.csv',
  ): Promise<string> {
    const exportDirectory = join(this.directory, 'exports');
    const path = join(exportDirectory, fileName);
    await mkdir(exportDirectory, {recursive: true});
    await writeFile(
      path,
      typeof content === 'string' ? content : createChromeCsv(content),
    );
    return path;
  }

  /** Drags files from the operating system, so the page gets real file handles. */
  async dragFiles(
    files: string[],
    lastEvent: 'dragOver' | 'drop' = 'drop',
  ): Promise<void> {
    const session = await this.page.context().newCDPSession(this.page);
    const data = {items: [], files, dragOperationsMask: 1};
    for (const type of ['dragEnter', 'dragOver', lastEvent] as const) {
      await session.send('Input.dispatchDragEvent', {
        type,
        x: 600,
        y: 300,
        data,
      });
    }
    await session.detach();
  }

  /** Scans an export of `logins`, waits for the results and returns the file's path. */
  async scanLogins(logins: Login[], fileName?: string): Promise<string> {
    const path = await this.writeExport(logins, fileName);
    const saved = this.page.waitForResponse('**/api/scans', {timeout: 120_000});
    await this.dragFiles([path]);
    await saved;
    await expect(this.getHeading('Your passwords')).toBeVisible();
    return path;
  }

  async openPage(
    name: 'Passwords' | 'Freezes and fixes' | 'Your phone',
  ): Promise<void> {
    await this.page.getByRole('navigation').getByRole('button', {name}).click();
  }

  async submitPairingCode(code: string): Promise<void> {
    await this.openPage('Your phone');
    await this.page.getByLabel('Pairing code').fill(code);
    await this.clickButton('Pair');
  }

  /** Results of a scan made before this call wait for "Send results". */
  async pairPhone(code: string): Promise<void> {
    await this.submitPairingCode(code);
    await expect(this.getHeading('Your phone')).toBeVisible();
  }

  clickButton(name: string | RegExp): Promise<void> {
    return this.page
      .getByRole('main')
      .getByRole('button', {name, exact: true})
      .click();
  }

  /** Clicks a destructive button and confirms its dialog. */
  async confirmAction(name: string): Promise<void> {
    await this.clickButton(name);
    await this.page.getByRole('dialog').getByRole('button', {name}).click();
  }

  getHeading(name: string): Locator {
    return this.page.getByRole('heading', {name, exact: true});
  }

  getAccounts(domain?: string): Locator {
    return this.page.getByRole('option', {name: domain});
  }
}
