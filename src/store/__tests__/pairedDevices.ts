import {deriveChannel} from '../../../core/sync/channel';
import {encryptMessage} from '../../../core/sync/message';
import {EMPTY_SYNC_STATE, type SyncState} from '../../../core/sync/syncState';
import {pairDesktop, REUSED_FINDING} from '../../__tests__/support/desktop';
import {createTestPhone} from '../../__tests__/support/testPhone';
import {getFindingTaskRef} from '../../domain/findings/findingFix';
import {getTaskId} from '../../domain/tasks/taskRecord';
import {setTaskDone, startTask} from '../../domain/tasks/taskTransitions';
import {syncWithDesktop} from '../actions/syncActions';
import {getSyncStatusStore} from '../syncStatus';

export const FINDING_ID = 'finding-1';
export const FINDING = {...REUSED_FINDING, id: FINDING_ID};
export const FINDING_REF = getFindingTaskRef(FINDING_ID);

export async function createPairedDevices() {
  const phone = createTestPhone();
  const {desktop, pairingCode} = await pairDesktop(phone);
  const runtime = await phone.startRuntime();
  const {relay} = phone.services;
  const channel = deriveChannel(pairingCode, 'desktop');
  const sync = () => syncWithDesktop(runtime);
  return {
    phone,
    desktop,
    runtime,
    relay,
    channel,
    sync,
    store: runtime.store,
    getProblem: () => getSyncStatusStore(runtime).getState().problem,
    getRelayMessage: () => relay.getMessage(channel.credential, 'to-phone'),
    async receiveFinding() {
      await desktop.pushFindings([FINDING]);
      await sync();
    },
    /** For edits that the stand-in has no method for. */
    async receiveState(state: Partial<SyncState>) {
      const message = {
        sequence: Date.now() + 1000,
        state: {...EMPTY_SYNC_STATE, ...state},
        isReplyRequested: false,
      };
      await relay.putMessage(
        channel.credential,
        'to-phone',
        encryptMessage(channel, message),
      );
      await sync();
    },
    markFixed() {
      runtime.store.update((draft, now) => {
        startTask(draft, FINDING_REF, now);
        setTaskDone(draft, getTaskId(FINDING_REF), true, now);
      });
    },
    /** Starts a sync whose reply is held back until the returned function is called. */
    async startDelayedSync() {
      const {getMessage} = relay;
      let sendReply = () => {};
      jest
        .spyOn(relay, 'getMessage')
        .mockImplementationOnce(async (...args) => {
          const message = await getMessage(...args);
          await new Promise<void>(resolve => (sendReply = resolve));
          return message;
        });
      const pendingSync = sync();
      await jest.advanceTimersByTimeAsync(0);
      return () => {
        sendReply();
        return pendingSync;
      };
    },
  };
}
