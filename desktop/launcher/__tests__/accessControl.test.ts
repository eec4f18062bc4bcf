import {expect, it, vi} from 'vitest';
import {startTestLauncher} from './testLauncher';

it('answers the window that opened the launch URL', async () => {
  const {http} = await startTestLauncher();

  expect((await http.get('/status')).status).toBe(200);
});

it('refuses a second use of the launch URL', async () => {
  const {launchUrl} = await startTestLauncher();

  expect((await fetch(launchUrl, {redirect: 'manual'})).status).toBe(403);
});

it.each([
  ['no session', {Cookie: ''}],
  ['a wrong session', {Cookie: 'porchlight_session=guess'}],
  ['another Host', {Host: 'other.test'}],
  ['another Origin', {Origin: 'http://other.test'}],
])('refuses a request with %s', async (_problem, headers) => {
  const {http} = await startTestLauncher();

  expect((await http.get('/status', {headers})).status).toBe(403);
});

it('refuses a change without an Origin', async () => {
  const {http} = await startTestLauncher();

  const response = await http.delete('/scans', {headers: {Origin: false}});

  expect(response.status).toBe(403);
});

it('lets the page connect only to the launcher and the range endpoint', async () => {
  const {http} = await startTestLauncher();

  const {headers} = await http.get('/status');

  expect(headers['content-security-policy']).toContain(
    "connect-src 'self' http://range.invalid;",
  );
});

it('opens only https links', async () => {
  const openLink = vi.fn();
  const {http} = await startTestLauncher({openLink});

  const response = await http.post('/links', {url: 'file:///export.csv'});

  expect(response.status).toBe(400);
  expect(openLink).not.toHaveBeenCalled();
});
