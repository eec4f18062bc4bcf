import type {FastifyInstance} from 'fastify';
import * as v from 'valibot';
import {
  accountRequestSchema,
  freezeRequestSchema,
  linkRequestSchema,
  pairingRequestSchema,
  scanRequestSchema,
} from '../../launcherApi';
import type {CompanionStatus} from '../../launcherApi';
import {updatePairing} from '../companionData';
import type {DataStore} from '../dataStore';
import {eraseResults, recordScan, setAccountFixed, setFreeze} from '../edits';
import type {PhoneSync} from '../phoneSync';
import {getStatus} from '../status';

/** 100,000 accounts with two findings each. */
const SCAN_BODY_LIMIT_BYTES = 128 * 1024 * 1024;

type RouteDependencies = {
  dataStore: DataStore;
  phoneSync: PhoneSync;
  rangeUrl: string;
  isSample: boolean;
  openLink: (url: string) => Promise<unknown>;
};

export function registerRoutes(
  server: FastifyInstance,
  {dataStore, phoneSync, rangeUrl, isSample, openLink}: RouteDependencies,
): void {
  const saveAndSync: DataStore['updateData'] = async update => {
    await dataStore.updateData(update);
    void phoneSync.syncNow();
  };

  server.get('/api/status', (): CompanionStatus => ({
    ...getStatus(dataStore, phoneSync),
    rangeUrl,
    isSample,
  }));

  server.get('/api/findings', () => dataStore.getData().findings);

  server.post('/api/scans', {bodyLimit: SCAN_BODY_LIMIT_BYTES}, ({body}) => {
    const scan = v.parse(scanRequestSchema, body);
    return saveAndSync(data =>
      recordScan(data, scan, {now: new Date(), isSample}),
    );
  });

  server.delete('/api/scans', () => saveAndSync(eraseResults));

  server.patch('/api/accounts', ({body}) => {
    const edit = v.parse(accountRequestSchema, body);
    return saveAndSync(data => setAccountFixed(data, edit, new Date()));
  });

  server.patch('/api/freezes', ({body}) => {
    const edit = v.parse(freezeRequestSchema, body);
    return saveAndSync(data => setFreeze(data, edit, new Date()));
  });

  server.put('/api/pairing', ({body}) =>
    phoneSync.pairPhone(v.parse(pairingRequestSchema, body).code),
  );

  server.delete('/api/pairing', () => phoneSync.unpairPhone());

  server.post('/api/pairing/sharing', () =>
    saveAndSync(data => updatePairing(data, {isSharingFindings: true})),
  );

  server.post('/api/sync', () => phoneSync.syncNow());

  server.post('/api/links', async ({body}) => {
    await openLink(v.parse(linkRequestSchema, body).url);
  });
}
