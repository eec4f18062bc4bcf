import {describe, expect, it} from 'vitest';
import {createCipher, decryptMessage, encryptMessage} from '../message';
import type {SyncMessage} from '../message';
import {MAX_SYNCED_FINDING_COUNT, normalizeSyncState} from '../syncState';
import {createFinding, createPairedDevices, createState, NOW} from './support';

const {phone, desktop} = createPairedDevices();
const MESSAGE: SyncMessage = {
  sequence: 1,
  state: createState({findings: [createFinding()]}),
  isReplyRequested: false,
};

function encryptPayload(payload: unknown): string {
  const cipher = createCipher(desktop.channel, 'to-phone');
  const plaintext = Buffer.from(JSON.stringify(payload));
  return Buffer.from(cipher.encrypt(plaintext)).toString('base64');
}

function createFindings(count: number) {
  return Array.from({length: count}, (_, index) =>
    createFinding({id: `finding-${index}`, reuseCount: index}),
  );
}

describe('decryptMessage', () => {
  it('returns the message that the other device encrypted', () => {
    const ciphertext = encryptMessage(desktop.channel, MESSAGE);

    expect(decryptMessage(phone.channel, ciphertext)).toMatchObject({
      status: 'valid',
      message: MESSAGE,
    });
  });

  it('rejects a message from another pairing', () => {
    const otherChannel = createPairedDevices().desktop.channel;
    const ciphertext = encryptMessage(otherChannel, MESSAGE);

    expect(decryptMessage(phone.channel, ciphertext).status).toBe('invalid');
  });

  it.each(['', 'not base64', 'AAAA'])('rejects the ciphertext "%s"', text => {
    expect(decryptMessage(phone.channel, text).status).toBe('invalid');
  });

  it.each([
    ['a missing state', undefined],
    ['a null finding', {findings: [null]}],
    ['an unknown kind', {findings: [{...createFinding(), kind: 'weak'}]}],
    ['a negative count', {findings: [createFinding({reuseCount: -1})]}],
    ['a bad timestamp', {findings: [createFinding({updatedAt: 'today'})]}],
    ['too many findings', {findings: createFindings(5001)}],
    ['an unknown bureau', {freezes: [{bureau: 'other', state: 'frozen'}]}],
    ['an incomplete task', {tasks: [{id: 'task-1'}]}],
    ['an incomplete scan', {lastScan: {scannedAt: NOW, loginCount: 4}}],
  ])('rejects an authentic message with %s', (_problem, changes) => {
    const state = changes && {...createState(), ...changes};
    const ciphertext = encryptPayload({formatVersion: 1, ...MESSAGE, state});

    expect(decryptMessage(phone.channel, ciphertext).status).toBe('invalid');
  });

  it('reports a newer format version', () => {
    const ciphertext = encryptPayload({formatVersion: 2});

    expect(decryptMessage(phone.channel, ciphertext).status).toBe(
      'newerVersion',
    );
  });
});

describe('normalizeSyncState', () => {
  it('drops local fields', () => {
    const finding = {...createFinding(), username: 'maria'};
    const task = {
      id: 'task-1',
      area: 'site',
      state: 'open',
      updatedAt: NOW.toISOString(),
      title: 'Secure Example Shop',
    } as const;

    const state = normalizeSyncState(
      createState({findings: [finding], tasks: [task]}),
    );

    expect(JSON.stringify(state)).not.toMatch(/maria|Example Shop/);
  });

  it('keeps the worst findings and counts the open ones that it omits', () => {
    const breached = createFinding({id: 'breached', kind: 'breached'});
    const fixed = createFinding({id: 'fixed', kind: 'breached', fixed: true});
    const findings = [fixed, ...createFindings(5002), breached];

    const state = normalizeSyncState(createState({findings}));

    expect(state.findings).toHaveLength(MAX_SYNCED_FINDING_COUNT);
    expect(state.findings[0]).toEqual(breached);
    expect(state.omittedFindingCount).toBe(3);
  });
});
