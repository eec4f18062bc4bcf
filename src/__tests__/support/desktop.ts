import {createStandInDesktop} from '../../../dev/fakes/standInDesktop';
import {startPairing} from '../../store/actions/syncActions';
import type {TestPhone} from './testPhone';

export const REUSED_FINDING = {
  domain: 'example-shop.test',
  kind: 'reused',
  reuseCount: 3,
} as const;

/** A complete scan against real breach data. */
export const REAL_SCAN = {isSample: false, loginCount: 40};

/** Stores a pairing on `phone`, and returns a stand-in desktop that has its code and has not synced yet. */
export async function pairDesktop(phone: TestPhone) {
  const runtime = await phone.startRuntime();
  await startPairing(runtime);
  await runtime.store.flush();
  const pairingCode =
    (await phone.services.secretStore.getSecret('pairingCode'))!;
  const desktop = createStandInDesktop({
    pairingCode,
    relay: {...phone.services.relay},
  });
  return {desktop, pairingCode};
}
