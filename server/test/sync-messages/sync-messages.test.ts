import {beforeAll, describe, expect, it} from 'vitest';
import {SyncMessagesService} from '../../src/sync-messages/sync-messages.service.js';
import type {TestApplication} from '../support/test-application.js';
import {createTestHarness} from '../support/test-harness.js';
import {createChannel, createCiphertext} from './relay-channel.js';

const harness = createTestHarness();
let application: TestApplication;

beforeAll(async () => {
  application = await harness.startApplication();
});

async function ageMessage(id: string, dayCount: number): Promise<void> {
  await harness.database.query(
    'UPDATE sync_messages SET expires_at = expires_at - make_interval(days => $2) WHERE id = $1',
    [id, dayCount],
  );
}

describe('delivery', () => {
  it('returns the newest message, also when asked twice', async () => {
    const channel = createChannel(application);
    const ciphertext = createCiphertext();
    await channel.putMessage();
    const {body} = await channel.putMessage(ciphertext).expect(200);

    expect(await channel.getMessage()).toEqual({id: body.id, ciphertext});
    expect(await channel.getMessage()).toEqual({id: body.id, ciphertext});
  });

  it('keeps directions and channels apart', async () => {
    const channel = createChannel(application);
    await channel.putMessage().expect(200);

    expect(await channel.getMessage('to-desktop')).toBeNull();
    expect(await createChannel(application).getMessage()).toBeNull();
  });

  it('stores neither the credential nor the client address', async () => {
    const channel = createChannel(application);
    const {body} = await channel.putMessage();

    const {rows} = await harness.database.query(
      'SELECT sync_messages::text AS text FROM sync_messages WHERE id = $1',
      [body.id],
    );

    for (const value of [channel.credential, '127.0.0.1']) {
      expect(rows[0]?.text).not.toContain(value);
      expect(rows[0]?.text).not.toContain(Buffer.from(value).toString('hex'));
    }
  });
});

describe('deletion', () => {
  it('deletes an acknowledged message', async () => {
    const channel = createChannel(application);
    const {body} = await channel.putMessage();

    await channel.acknowledgeMessage(body.id).expect(204);

    expect(await channel.getMessage()).toBeNull();
  });

  it('keeps a message that replaced the acknowledged one', async () => {
    const channel = createChannel(application);
    const older = await channel.putMessage();
    const newer = await channel.putMessage();

    await channel.acknowledgeMessage(older.body.id).expect(204);

    expect(await channel.getMessage()).toMatchObject({id: newer.body.id});
  });

  it('ignores deletions from another channel', async () => {
    const channel = createChannel(application);
    const otherChannel = createChannel(application);
    const {body} = await channel.putMessage();

    await otherChannel.acknowledgeMessage(body.id).expect(204);
    await otherChannel.deleteMessages().expect(204);

    expect(await channel.getMessage()).toMatchObject({id: body.id});
  });

  it('deletes both directions of a channel', async () => {
    const channel = createChannel(application);
    await channel.putMessage(createCiphertext(), 'to-phone');
    await channel.putMessage(createCiphertext(), 'to-desktop');

    await channel.deleteMessages().expect(204);

    expect(await channel.getMessage('to-phone')).toBeNull();
    expect(await channel.getMessage('to-desktop')).toBeNull();
  });
});

describe('expiry', () => {
  it('hides a message after 30 days', async () => {
    const channel = createChannel(application);
    const {body} = await channel.putMessage();

    await ageMessage(body.id, 30);

    expect(await channel.getMessage()).toBeNull();
  });

  it('purges only expired messages', async () => {
    const expired = await createChannel(application).putMessage();
    const current = await createChannel(application).putMessage();
    await ageMessage(expired.body.id, 30);
    await ageMessage(current.body.id, 29);

    await application.nest.get(SyncMessagesService).purgeExpiredMessages();

    const {rows} = await harness.database.query(
      'SELECT id FROM sync_messages WHERE id = ANY($1)',
      [[expired.body.id, current.body.id]],
    );
    expect(rows).toEqual([{id: current.body.id}]);
  });
});

describe('validation', () => {
  it.each(['', 'Bearer short'])('refuses Authorization "%s"', async value => {
    const response = await application.http
      .get('/sync-messages/to-phone')
      .set('Authorization', value);

    expect(response.status).toBe(401);
    expect(response.body.code).toBe('invalid_credential');
  });

  it.each([
    ['an empty ciphertext', '', 'to-phone'],
    ['text that is not base64', 'not base64!', 'to-phone'],
    ['an unknown direction', 'AAAA', 'to-tablet'],
  ])('refuses %s', async (_problem, ciphertext, direction) => {
    const channel = createChannel(application);

    expect((await channel.putMessage(ciphertext, direction)).status).toBe(400);
  });

  it('refuses a malformed message id', async () => {
    const channel = createChannel(application);

    expect((await channel.acknowledgeMessage('latest')).status).toBe(400);
  });
});
