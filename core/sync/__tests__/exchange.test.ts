import {describe, expect, it} from 'vitest';
import {createMemorySyncStore} from '../../../dev/fakes/standInDesktop';
import {RESEND_INTERVAL_MS, sendUnpairNotice} from '../exchange';
import {createEditTimestamp} from '../timestamps';
import {createFinding, createPairedDevices, NOW} from './support';

const LATER = new Date('2027-01-10T11:00:00.000Z');

/** Returns devices where one finding is waiting on the relay for the phone. */
async function createPendingFinding() {
  const devices = createPairedDevices();
  devices.desktop.update({findings: [createFinding()]});
  await devices.desktop.sync();
  const {ciphertext} = (await devices.phone.peekInbox())!;
  return {...devices, ciphertext};
}

function rejectCall(): Promise<never> {
  return Promise.reject(new Error('simulated failure'));
}

describe('exchangeSyncMessages', () => {
  it('saves the other device’s state and removes the message', async () => {
    const {phone} = await createPendingFinding();

    const result = await phone.sync();

    expect(result.received).toBe('merged');
    expect(phone.store.getState().findings).toEqual([createFinding()]);
    expect(await phone.peekInbox()).toBeNull();
  });

  it('treats a missing device as no message', async () => {
    const {phone} = createPairedDevices();

    expect(await phone.sync()).toEqual({received: 'none', hasSent: true});
  });

  it('stops sending once both devices agree', async () => {
    const {phone, desktop} = await createPendingFinding();
    await phone.sync();

    expect((await desktop.sync()).hasSent).toBe(false);
    expect((await phone.sync()).hasSent).toBe(false);
  });

  it('sends an unchanged state again before the relay expires it', async () => {
    const {desktop} = await createPendingFinding();
    const now = new Date(NOW.getTime() + RESEND_INTERVAL_MS);

    expect((await desktop.sync({now})).hasSent).toBe(true);
  });

  it('keeps the message when the save fails', async () => {
    const {phone} = await createPendingFinding();
    const store = {...phone.store, saveMergedState: rejectCall};
    await expect(phone.sync({store})).rejects.toThrow('simulated failure');

    await phone.sync();

    expect(phone.store.getState().findings).toHaveLength(1);
  });

  it('sends again after a failed send', async () => {
    const {phone, relay} = createPairedDevices();
    await expect(
      phone.sync({relay: {...relay, putMessage: rejectCall}}),
    ).rejects.toThrow('simulated failure');

    expect((await phone.sync()).hasSent).toBe(true);
  });

  it('discards a tampered message', async () => {
    const {phone, ciphertext} = await createPendingFinding();
    const bytes = Buffer.from(ciphertext, 'base64');
    bytes[40] = 255 - bytes[40]!;
    await phone.deliver(bytes.toString('base64'));

    expect((await phone.sync()).received).toBe('invalid');
    expect(phone.store.getState().findings).toEqual([]);
  });

  it('discards a message reflected to its sender', async () => {
    const {desktop, ciphertext} = await createPendingFinding();
    await desktop.deliver(ciphertext);

    expect((await desktop.sync()).received).toBe('invalid');
    expect(desktop.store.getProgress().lastReceivedAt).toBeNull();
  });

  it('ignores a replayed message', async () => {
    const {phone, desktop, ciphertext} = await createPendingFinding();
    desktop.update({findings: []});
    await desktop.sync();
    await phone.sync();
    await phone.deliver(ciphertext);

    expect((await phone.sync()).received).toBe('none');
    expect(phone.store.getState().findings).toEqual([]);
  });

  it('writes and sends nothing after an abort', async () => {
    const {phone, desktop} = await createPendingFinding();
    const controller = new AbortController();

    const exchange = phone.sync({signal: controller.signal});
    controller.abort();
    await exchange;

    expect(phone.store.getState().findings).toEqual([]);
    expect(await desktop.peekInbox()).toBeNull();
  });

  it('sends its unchanged state to a desktop that entered the code again', async () => {
    const {phone, desktop} = createPairedDevices();
    phone.update({planName: 'Plus'});
    await phone.sync();
    await desktop.sync();
    await phone.sync();
    const store = createMemorySyncStore();

    await desktop.sync({store, now: LATER});
    await phone.sync({now: LATER});
    await desktop.sync({store, now: LATER});

    expect(store.getState().planName).toBe('Plus');
  });

  it('lets an edit win on a device whose clock is behind', async () => {
    const {phone, desktop} = await createPendingFinding();
    await phone.sync();
    const updatedAt = createEditTimestamp(
      new Date('2020-01-01T00:00:00.000Z'),
      phone.store.getProgress().latestReceivedTimestamp,
    );

    phone.update({findings: [createFinding({fixed: true, updatedAt})]});
    await phone.sync();
    await desktop.sync();

    expect(desktop.store.getState().findings[0]?.fixed).toBe(true);
  });
});

describe('sendUnpairNotice', () => {
  async function unpairPhone() {
    const devices = await createPendingFinding();
    const {pairingCode, relay, phone} = devices;
    const progress = phone.store.getProgress();
    await sendUnpairNotice({
      role: 'phone',
      pairingCode,
      relay,
      progress,
      now: NOW,
    });
    return devices;
  }

  it('deletes the messages that were waiting', async () => {
    const {phone} = await unpairPhone();

    expect(await phone.peekInbox()).toBeNull();
  });

  it('makes the other device erase its pairing without replying', async () => {
    const {desktop} = await unpairPhone();

    expect(await desktop.sync()).toEqual({
      received: 'unpaired',
      hasSent: false,
    });
    expect(desktop.store.getProgress().lastSentAt).toBeNull();
  });
});
