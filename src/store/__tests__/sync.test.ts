import {AxiosError} from 'axios';
import {createFindings} from '../../../dev/fakes/sampleFindings';
import {createTestPhone} from '../../__tests__/support/testPhone';
import {getPairingState} from '../../domain/findings/pairing';
import {markFrozen} from '../../domain/freezes/freezeChanges';
import {getFreezeTaskRef} from '../../domain/freezes/freezeTask';
import {findTask} from '../../domain/tasks/taskRecord';
import {startTask} from '../../domain/tasks/taskTransitions';
import {deleteAllData} from '../actions/deleteAllData';
import {runBackgroundTask} from '../actions/lifecycle';
import {
  observeSyncedChanges,
  SYNC_DEBOUNCE_MS,
  syncWithDesktop,
  unpairDesktop,
} from '../actions/syncActions';
import {getSyncStatusStore} from '../syncStatus';
import {
  createPairedDevices,
  FINDING,
  FINDING_ID,
  FINDING_REF,
} from './pairedDevices';

let devices: Awaited<ReturnType<typeof createPairedDevices>>;

beforeEach(async () => {
  devices = await createPairedDevices();
});

describe('receiving', () => {
  test('an unpaired phone makes no request', async () => {
    const phone = createTestPhone();
    const getMessage = jest.spyOn(phone.services.relay, 'getMessage');

    await syncWithDesktop(await phone.startRuntime());

    expect(getMessage).not.toHaveBeenCalled();
  });

  test('a missing desktop is not a problem', async () => {
    await devices.sync();

    expect(getSyncStatusStore(devices.runtime).getState()).toEqual({
      syncedAt: new Date().toISOString(),
    });
  });

  test('the background task stores findings', async () => {
    await devices.desktop.pushFindings([FINDING]);

    await runBackgroundTask(devices.runtime);

    const {store} = await devices.phone.startRuntime();
    expect(store.getData().findings[FINDING_ID]).toMatchObject(FINDING);
  });

  test('a finding that became unreadable is received again', async () => {
    await devices.desktop.pushFindings([FINDING]);
    await devices.sync();
    devices.phone.storedEntries.set(`findings/${FINDING_ID}`, '{');
    const runtime = await devices.phone.startRuntime();

    await syncWithDesktop(runtime);
    await devices.desktop.sync();
    await syncWithDesktop(runtime);

    expect(runtime.store.getData().findings[FINDING_ID]).toMatchObject(FINDING);
  });

  test('of 5,000 findings, only a changed one is written again', async () => {
    await devices.desktop.pushFindings([...createFindings(4999), FINDING]);
    await devices.sync();
    const setMany = jest.spyOn(devices.phone.services.storage, 'setMany');

    await devices.desktop.pushFindings([{...FINDING, reuseCount: 4}]);
    await devices.sync();

    const writtenKeys = new Set(
      setMany.mock.calls.flatMap(([entries]) => Object.keys(entries)),
    );
    expect(writtenKeys).toEqual(
      new Set(['sync', expect.stringContaining(FINDING_ID)]),
    );
    expect(Object.keys(devices.store.getData().findings)).toHaveLength(5000);
  });

  test('a finding that a rescan reopens reopens its task', async () => {
    await devices.receiveFinding();
    devices.markFixed();
    jest.advanceTimersByTime(1000);

    await devices.receiveFinding();

    expect(findTask(devices.store.getData(), FINDING_REF)?.state).toBe('open');
  });

  test('a finding that the desktop erased loses its task', async () => {
    await devices.receiveFinding();
    devices.markFixed();

    await devices.receiveState({findings: []});

    expect(devices.store.getData().tasks).toEqual({});
  });

  test('a freeze finishes its task', async () => {
    const ref = getFreezeTaskRef('innovis');
    devices.store.update((draft, now) => startTask(draft, ref, now));

    await devices.receiveState({
      freezes: [
        {
          bureau: 'innovis',
          state: 'frozen',
          frozenAt: '2027-01-10',
          updatedAt: new Date().toISOString(),
        },
      ],
    });

    expect(findTask(devices.store.getData(), ref)?.state).toBe('done');
  });

  test('an edit made during the request is kept', async () => {
    await devices.receiveFinding();
    await devices.desktop.pushFindings(createFindings(1));
    const finishSync = await devices.startDelayedSync();

    devices.markFixed();
    await finishSync();

    expect(
      Object.values(devices.store.getData().findings)
        .map(({fixed}) => fixed)
        .sort(),
    ).toEqual([false, true]);
  });

  test('a sync waits for the one in flight', async () => {
    const finishSync = await devices.startDelayedSync();

    const laterSyncs = Promise.all([devices.sync(), devices.sync()]);
    await jest.advanceTimersByTimeAsync(0);
    expect(devices.relay.getMessage).toHaveBeenCalledTimes(1);

    await finishSync();
    await laterSyncs;
    expect(devices.relay.getMessage).toHaveBeenCalledTimes(2);
  });
});

describe('sending', () => {
  test('quick edits cause one sync', async () => {
    const putMessage = jest.spyOn(devices.relay, 'putMessage');
    observeSyncedChanges(devices.runtime);

    devices.store.update((draft, now) => markFrozen(draft, 'equifax', now));
    await jest.advanceTimersByTimeAsync(SYNC_DEBOUNCE_MS / 2);
    devices.store.update((draft, now) => markFrozen(draft, 'innovis', now));
    await jest.advanceTimersByTimeAsync(SYNC_DEBOUNCE_MS * 5);

    await devices.desktop.sync();
    expect(putMessage).toHaveBeenCalledTimes(1);
    expect(devices.desktop.getState().freezes).toHaveLength(2);
  });

  test("a fix wins although the phone's clock is behind", async () => {
    devices.phone.services.clock.offsetDayCount = -2;
    await devices.receiveFinding();

    devices.markFixed();
    await devices.sync();

    await devices.desktop.sync();
    expect(devices.desktop.getState().findings).toMatchObject([{fixed: true}]);
  });
});

describe('failures', () => {
  test('a message stays on the relay until it is stored', async () => {
    const setMany = jest
      .spyOn(devices.phone.services.storage, 'setMany')
      .mockRejectedValue(new Error('Disk full'));

    await devices.receiveFinding();
    await devices.sync();
    expect(await devices.getRelayMessage()).not.toBeNull();

    setMany.mockRestore();
    await devices.sync();
    expect(await devices.getRelayMessage()).toBeNull();
  });

  test('a keychain error fails the sync and keeps the pairing', async () => {
    await devices.receiveFinding();
    jest
      .spyOn(devices.phone.services.secretStore, 'getSecret')
      .mockRejectedValue(new Error('Locked'));

    await devices.sync();

    expect(devices.getProblem()).toBe('keychain');
    expect(getPairingState(devices.store.getData())).toBe('paired');
  });

  test('a network error is reported until a sync succeeds', async () => {
    jest
      .spyOn(devices.relay, 'getMessage')
      .mockRejectedValueOnce(new AxiosError('Network Error'));

    await devices.sync();
    expect(devices.getProblem()).toBe('offline');

    await devices.sync();
    expect(devices.getProblem()).toBeUndefined();
  });

  test('a corrupt message is reported until a valid one arrives', async () => {
    await devices.relay.putMessage(
      devices.channel.credential,
      'to-phone',
      'AAAA',
    );

    await devices.sync();
    await devices.sync();
    expect(devices.getProblem()).toBe('invalidMessage');

    await devices.receiveFinding();
    expect(devices.getProblem()).toBeUndefined();
  });
});

describe('unpairing', () => {
  test('removes findings, their tasks and the code', async () => {
    await devices.receiveFinding();
    devices.markFixed();

    await unpairDesktop(devices.runtime);

    const {findings, tasks} = devices.store.getData();
    expect({findings, tasks}).toEqual({findings: {}, tasks: {}});
    expect(
      await devices.phone.services.secretStore.getSecret('pairingCode'),
    ).toBeNull();
  });

  test('tells the desktop', async () => {
    await devices.receiveFinding();

    await unpairDesktop(devices.runtime);
    await jest.advanceTimersByTimeAsync(0);

    expect((await devices.desktop.sync()).received).toBe('unpaired');
  });

  test('"Delete all data" neither waits for a reply in flight nor stores it', async () => {
    await devices.desktop.pushFindings([FINDING]);
    const finishSync = await devices.startDelayedSync();

    await deleteAllData(devices.runtime);
    await finishSync();

    await devices.store.flush();
    expect(getPairingState(devices.store.getData())).toBe('unpaired');
    expect([...devices.phone.storedEntries.values()].join()).not.toContain(
      FINDING.domain,
    );
  });

  test('works when the keychain cannot be read', async () => {
    jest
      .spyOn(devices.phone.services.secretStore, 'getSecret')
      .mockRejectedValue(new Error('Locked'));

    await unpairDesktop(devices.runtime);

    expect(getPairingState(devices.store.getData())).toBe('unpaired');
  });
});
