import {expect, it} from 'vitest';
import {findBrowser, listBrowserCandidates} from '../window/findBrowser';

it('looks for Edge in the Windows program directories', () => {
  const environment = {'ProgramFiles(x86)': 'C:\\Program Files (x86)'};

  expect(listBrowserCandidates('win32', environment)).toContain(
    'C:\\Program Files (x86)\\Microsoft\\Edge\\Application\\msedge.exe',
  );
});

it('looks in the system and user application directories on macOS', () => {
  const chromePath =
    '/Applications/Google Chrome.app/Contents/MacOS/Google Chrome';

  expect(listBrowserCandidates('darwin', {HOME: '/Users/maria'})).toEqual(
    expect.arrayContaining([chromePath, `/Users/maria${chromePath}`]),
  );
});

it('uses only PORCHLIGHT_BROWSER when it is set', () => {
  expect(
    listBrowserCandidates('linux', {PORCHLIGHT_BROWSER: '/opt/browser'}),
  ).toEqual(['/opt/browser']);
});

it('returns the first candidate that exists', () => {
  expect(findBrowser(['missing-browser', process.execPath])).toBe(
    process.execPath,
  );
});

it('names the supported browsers when none exists', () => {
  expect(() => findBrowser(['missing-browser'])).toThrow(
    'Google Chrome, Microsoft Edge or Chromium',
  );
});
