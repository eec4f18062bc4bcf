import {afterEach, expect, it} from 'vitest';
import type {Configuration} from '../../src/configuration/configuration.js';
import {MAX_MESSAGE_BYTES} from '../../src/sync-messages/sync-messages.service.js';
import {createTestHarness} from '../support/test-harness.js';
import {createChannel, createCiphertext} from './relay-channel.js';

const harness = createTestHarness();

function startRelay(configuration: Partial<Configuration> = {}) {
  return harness.startApplication({
    configuration: {trustedProxies: ['127.0.0.1'], ...configuration},
  });
}

afterEach(async () => {
  await harness.closeApplications();
  await harness.database.query('DELETE FROM sync_messages');
});

it('delivers a message of the maximum size', async () => {
  const channel = createChannel(await startRelay());
  const ciphertext = createCiphertext(MAX_MESSAGE_BYTES);

  await channel.putMessage(ciphertext).expect(200);

  expect((await channel.getMessage()).ciphertext === ciphertext).toBe(true);
});

it('refuses a larger message and names the limit', async () => {
  const channel = createChannel(await startRelay());

  const {status, body} = await channel.putMessage(
    createCiphertext(MAX_MESSAGE_BYTES + 1),
  );

  expect(status).toBe(413);
  expect(body.message).toContain(String(MAX_MESSAGE_BYTES));
});

it('limits the bytes of one client address without affecting another', async () => {
  const relay = await startRelay({relayByteLimitPerClient: 3000});
  const putFrom = (address: string) =>
    createChannel(relay)
      .putMessage(createCiphertext(2000))
      .set('X-Forwarded-For', address);
  await putFrom('192.0.2.1').expect(200);

  expect((await putFrom('192.0.2.1')).body.code).toBe('relay_client_limit');
  expect((await putFrom('192.0.2.2')).status).toBe(200);
});

it('does not count the message that is replaced', async () => {
  const channel = createChannel(await startRelay({relayByteLimit: 3000}));
  await channel.putMessage(createCiphertext(2000)).expect(200);

  expect((await channel.putMessage(createCiphertext(2500))).status).toBe(200);
});

it('keeps the previous message when the relay is full', async () => {
  const channel = createChannel(await startRelay({relayByteLimit: 3000}));
  const previous = await channel.putMessage(createCiphertext(2000));

  const refused = await channel.putMessage(createCiphertext(4000));

  expect(refused.body.code).toBe('relay_full');
  expect(await channel.getMessage()).toMatchObject({id: previous.body.id});
});

it('frees the bytes of an acknowledged message', async () => {
  const relay = await startRelay({relayByteLimit: 3000});
  const channel = createChannel(relay);
  const {body} = await channel.putMessage(createCiphertext(2000));
  await channel.acknowledgeMessage(body.id);

  const response = await createChannel(relay).putMessage(
    createCiphertext(2000),
  );

  expect(response.status).toBe(200);
});

it('holds the limit under concurrent writes to two instances', async () => {
  const relays = [
    await startRelay({relayByteLimit: 10_000}),
    await startRelay({relayByteLimit: 10_000}),
  ];

  const responses = await Promise.all(
    Array.from({length: 12}, (_, index) =>
      createChannel(relays[index % 2]!).putMessage(createCiphertext(2000)),
    ),
  );

  expect(responses.filter(({status}) => status === 200)).toHaveLength(5);
  expect(responses.filter(({status}) => status === 503)).toHaveLength(7);
});
