import {posix, win32} from 'node:path';
import which from 'which';

// Brave is absent: it disables the file handles through which the export is deleted.

const LINUX_COMMANDS = [
  'google-chrome',
  'google-chrome-stable',
  'chromium',
  'chromium-browser',
  'microsoft-edge',
];
const MACOS_APPLICATIONS = ['Google Chrome', 'Microsoft Edge', 'Chromium'];
const WINDOWS_ROOT_VARIABLES = [
  'LOCALAPPDATA',
  'ProgramFiles',
  'ProgramFiles(x86)',
];
const WINDOWS_EXECUTABLES = [
  'Google/Chrome/Application/chrome.exe',
  'Microsoft/Edge/Application/msedge.exe',
  'Chromium/Application/chrome.exe',
];

/** Returns commands and paths in order of preference. */
export function listBrowserCandidates(
  platform: NodeJS.Platform,
  environment: NodeJS.ProcessEnv,
): string[] {
  if (environment.PORCHLIGHT_BROWSER) {
    return [environment.PORCHLIGHT_BROWSER];
  }
  if (platform === 'win32') {
    const roots = WINDOWS_ROOT_VARIABLES.flatMap(
      name => environment[name] ?? [],
    );
    return WINDOWS_EXECUTABLES.flatMap(executable =>
      roots.map(root => win32.join(root, executable)),
    );
  }
  if (platform === 'darwin') {
    const roots = ['/', environment.HOME ?? []].flat();
    return MACOS_APPLICATIONS.flatMap(name =>
      roots.map(root =>
        posix.join(root, `Applications/${name}.app/Contents/MacOS/${name}`),
      ),
    );
  }
  return LINUX_COMMANDS;
}

/** Returns the path of the first of `candidates` that is executable. */
export function findBrowser(candidates: string[]): string {
  const browserPath = candidates
    .map(candidate => which.sync(candidate, {nothrow: true}))
    .find(path => path !== null);
  if (!browserPath) {
    throw new Error(
      'Porchlight needs Google Chrome, Microsoft Edge or Chromium to show its window. ' +
        'Install one, or set PORCHLIGHT_BROWSER to the path of its program.',
    );
  }
  return browserPath;
}
