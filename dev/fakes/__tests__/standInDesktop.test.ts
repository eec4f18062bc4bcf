import {expect, it} from 'vitest';
import {createPairedDevices} from '../../../core/sync/__tests__/support';
import {createStandInDesktop} from '../standInDesktop';

it('delivers a bare finding to the phone as a sample scan', async () => {
  const {pairingCode, relay, phone} = createPairedDevices();
  const desktop = createStandInDesktop({pairingCode, relay});

  await desktop.pushFindings([
    {domain: 'shop.test', kind: 'reused', reuseCount: 3},
  ]);
  await phone.sync();

  expect(phone.store.getState()).toMatchObject({
    findings: [{domain: 'shop.test', reuseCount: 3, fixed: false}],
    lastScan: {isSample: true},
  });
});
