import {spawn} from 'node:child_process';
import {once} from 'node:events';

const BROWSER_FLAGS = [
  '--window-size=1240,860',
  '--no-first-run',
  '--no-default-browser-check',
  '--disable-extensions',
  '--disable-sync',
  '--disable-background-networking',
  '--disable-component-update',
  '--disable-breakpad',
  '--password-store=basic',
  '--use-mock-keychain',
];
const EXIT_SIGNALS = ['SIGINT', 'SIGTERM', 'SIGHUP'] as const;

/** Opens `url` in an app window, and resolves when the browser has exited. */
export async function showWindow({
  browserPath,
  url,
  profileDirectory,
}: {
  browserPath: string;
  url: string;
  profileDirectory: string;
}): Promise<void> {
  const browser = spawn(
    browserPath,
    [
      `--app=${url}`,
      `--user-data-dir=${profileDirectory}`,
      ...BROWSER_FLAGS,
      // Chromium refuses to start its sandbox as root.
      ...(process.getuid?.() === 0 ? ['--no-sandbox'] : []),
    ],
    {stdio: 'ignore'},
  );
  for (const signal of EXIT_SIGNALS) {
    process.on(signal, () => browser.kill());
  }
  await once(browser, 'exit');
  if (browser.exitCode !== 0 && !browser.killed) {
    throw new Error(
      `${browserPath} stopped with status ${browser.exitCode ?? browser.signalCode}. Porchlight needs a graphical desktop to show its window.`,
    );
  }
}
