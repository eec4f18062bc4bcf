import axios from 'axios';
import {expect, it} from 'vitest';
import {createHttpRelayClient} from '../httpRelayClient';

function createClientWithReply(data: unknown) {
  const http = axios.create({
    adapter: async config => ({
      data,
      status: 200,
      statusText: 'OK',
      headers: {},
      config,
    }),
  });
  return createHttpRelayClient(http);
}

const PORTAL_PAGE = '<html>Sign in to Wi-Fi</html>';

it('returns null when no message is waiting', async () => {
  const relay = createClientWithReply({message: null});

  expect(await relay.getMessage('credential', 'to-phone')).toBeNull();
});

it('does not take an HTML page for an empty mailbox', async () => {
  const relay = createClientWithReply(PORTAL_PAGE);

  await expect(relay.getMessage('credential', 'to-phone')).rejects.toThrow();
});

it('does not take an HTML page for a stored message', async () => {
  const relay = createClientWithReply(PORTAL_PAGE);

  await expect(
    relay.putMessage('credential', 'to-phone', 'AAAA'),
  ).rejects.toThrow();
});
