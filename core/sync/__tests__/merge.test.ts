import fc from 'fast-check';
import {describe, expect, it} from 'vitest';
import {BUREAUS, FREEZE_STATES, TASK_STATES} from '../../records';
import {mergeSyncStates} from '../merge';
import {normalizeSyncState} from '../syncState';
import type {SyncedTask, SyncState} from '../syncState';
import {createEditTimestamp} from '../timestamps';
import {createFinding, createPairedDevices, createState, NOW} from './support';

const LATER = '2027-01-10T11:00:00.000Z';
const TASK: SyncedTask = {
  id: 'task-1',
  area: 'email',
  state: 'open',
  updatedAt: NOW.toISOString(),
};

function mergeParts(phone: Partial<SyncState>, desktop: Partial<SyncState>) {
  return mergeSyncStates({
    phone: createState(phone),
    desktop: createState(desktop),
  });
}

describe('mergeSyncStates', () => {
  it('takes the later fixed flag and the desktop’s counts', () => {
    const {findings} = mergeParts(
      {findings: [createFinding({fixed: true, updatedAt: LATER})]},
      {findings: [createFinding({reuseCount: 5})]},
    );

    expect(findings).toMatchObject([{fixed: true, reuseCount: 5}]);
  });

  it('keeps a finding open when the timestamps are equal', () => {
    const {findings} = mergeParts(
      {findings: [createFinding()]},
      {findings: [createFinding({fixed: true})]},
    );

    expect(findings).toMatchObject([{fixed: false}]);
  });

  it('drops a finding that the desktop no longer has', () => {
    expect(mergeParts({findings: [createFinding()]}, {}).findings).toEqual([]);
  });

  it('drops a task that the phone no longer has', () => {
    expect(mergeParts({}, {tasks: [TASK]}).tasks).toEqual([]);
  });

  it('takes the later freeze of each bureau', () => {
    const updatedAt = NOW.toISOString();
    const {freezes} = mergeParts(
      {
        freezes: [
          {bureau: 'equifax', state: 'notFrozen', updatedAt},
          {bureau: 'innovis', state: 'frozen', updatedAt},
        ],
      },
      {freezes: [{bureau: 'equifax', state: 'frozen', updatedAt: LATER}]},
    );

    expect(freezes.map(freeze => freeze.state)).toEqual(['frozen', 'frozen']);
  });
});

const editArbitrary = fc.record({
  type: fc.constant('edit' as const),
  collection: fc.constantFrom('findings', 'freezes', 'tasks'),
  index: fc.nat(3),
  variant: fc.nat(2),
  isDeletion: fc.boolean(),
  // A narrow range produces equal timestamps and clocks that run backwards.
  clockOffsetMs: fc.nat(3),
});
type Edit = typeof editArbitrary extends fc.Arbitrary<infer T> ? T : never;

const stepArbitrary = fc.tuple(
  fc.constantFrom('phone', 'desktop'),
  fc.oneof(
    editArbitrary,
    fc.record({type: fc.constant('sync' as const)}),
    fc.record({type: fc.constant('redeliver' as const), index: fc.nat()}),
  ),
);

function applyEdit(state: SyncState, edit: Edit, updatedAt: string): SyncState {
  const id = `record-${edit.index}`;
  if (edit.collection === 'freezes') {
    const bureau = BUREAUS[edit.index]!;
    const others = state.freezes.filter(freeze => freeze.bureau !== bureau);
    const freeze = {bureau, state: FREEZE_STATES[edit.variant]!, updatedAt};
    return {...state, freezes: [...others, freeze]};
  }
  const record =
    edit.collection === 'tasks'
      ? {...TASK, id, state: TASK_STATES[edit.variant]!, updatedAt}
      : createFinding({id, fixed: edit.variant === 0, updatedAt});
  const others = state[edit.collection].filter(other => other.id !== id);
  return {
    ...state,
    [edit.collection]: edit.isDeletion ? others : [...others, record],
  };
}

describe('convergence', () => {
  it('holds after edits with skewed clocks and messages in any order', async () => {
    const property = fc.asyncProperty(
      fc.array(stepArbitrary, {minLength: 5, maxLength: 40, size: 'max'}),
      async steps => {
        const devices = createPairedDevices();
        const history = {phone: [] as string[], desktop: [] as string[]};
        for (const [role, step] of steps) {
          const {store, sync, peekInbox, deliver} = devices[role];
          if (step.type === 'edit') {
            const updatedAt = createEditTimestamp(
              new Date(NOW.getTime() + step.clockOffsetMs),
              store.getProgress().latestReceivedTimestamp,
            );
            store.setState(applyEdit(store.getState(), step, updatedAt));
            continue;
          }
          const pending = await peekInbox();
          if (pending) {
            history[role].push(pending.ciphertext);
          }
          if (step.type === 'redeliver' && history[role].length > 0) {
            await deliver(history[role][step.index % history[role].length]!);
          }
          await sync();
        }

        // A redelivery can overwrite the newest message; the periodic resend replaces it.
        const now = new Date('2027-02-01T00:00:00.000Z');
        for (let round = 0; round < 3; round += 1) {
          await devices.phone.sync({now});
          await devices.desktop.sync({now});
        }

        expect(normalizeSyncState(devices.phone.store.getState())).toEqual(
          normalizeSyncState(devices.desktop.store.getState()),
        );
        expect((await devices.phone.sync({now})).hasSent).toBe(false);
      },
    );

    await fc.assert(property, {seed: 20270110, numRuns: 150});
  });

  it('reaches a fixed point after one merge', () => {
    const stateArbitrary = fc
      .array(editArbitrary)
      .map(edits =>
        edits.reduce(
          (state, edit) =>
            applyEdit(state, edit, new Date(edit.clockOffsetMs).toISOString()),
          createState(),
        ),
      );
    const property = fc.property(
      stateArbitrary,
      stateArbitrary,
      (phone, desktop) => {
        const merged = mergeSyncStates({phone, desktop});

        expect(mergeSyncStates({phone: merged, desktop})).toEqual(merged);
        expect(mergeSyncStates({phone, desktop: merged})).toEqual(merged);
      },
    );

    fc.assert(property, {seed: 20270110, numRuns: 300});
  });
});
