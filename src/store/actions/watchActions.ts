import type {Alert} from '../../domain/records';
import {
  findUnseenBreaches,
  getAlertMessage,
  recordUnseenBreaches,
} from '../../domain/sites/breachAlerts';
import {extendBreachIndex} from '../../domain/sites/breachIndex';
import {
  getCachedEtag,
  getChangedBreaches,
  saveCatalogue,
} from '../../domain/sites/catalogueCache';
import type {CatalogueReply} from '../../services/breachSource';
import {getRequestFailure} from '../../services/requestFailure';
import type {AppStore} from '../appStore';
import type {Runtime} from '../runtime';
import {getWatchProgressStore} from '../watchProgress';

/** Resolves to undefined after a failure, which the progress store reports. */
async function fetchCatalogue(
  runtime: Runtime,
): Promise<CatalogueReply | undefined> {
  const {setState} = getWatchProgressStore(runtime);
  setState(state => ({pendingCheckCount: state.pendingCheckCount + 1}));
  try {
    const reply = await runtime.services.breachSource.catalogue(
      getCachedEtag(runtime.store.getData()),
    );
    setState({failure: undefined});
    return reply;
  } catch (error) {
    setState({failure: getRequestFailure(error)});
    return undefined;
  } finally {
    setState(state => ({pendingCheckCount: state.pendingCheckCount - 1}));
  }
}

/** Synchronous, so that of two concurrent checks only the first finds a breach unseen. */
export function applyCatalogue(
  store: AppStore,
  reply: CatalogueReply,
): Alert[] {
  const previousBreaches = store.getData().breaches;
  const changedBreaches = getChangedBreaches(
    previousBreaches,
    reply.content?.breaches ?? [],
  );
  store.update((draft, now) =>
    saveCatalogue(draft, reply, changedBreaches, now),
  );
  extendBreachIndex(
    previousBreaches,
    store.getData().breaches,
    changedBreaches,
  );
  const unseenBreaches = findUnseenBreaches(store.getData());
  let alerts: Alert[] = [];
  store.update((draft, now) => {
    alerts = recordUnseenBreaches(draft, unseenBreaches, now);
  });
  return alerts;
}

/** Reads the current data, because the site may have been deleted while the alert was being stored. */
async function displayAlert(
  {services, store}: Runtime,
  alert: Alert,
): Promise<void> {
  const data = store.getData();
  const site = data.sites[alert.siteId];
  if (site && !alert.read && data.preferences.notificationsAllowed) {
    await services.notifications.display({
      id: alert.id,
      ...getAlertMessage(data, site),
      target: {kind: 'task', id: alert.taskId},
    });
  }
}

/**
 * Refreshes the cached catalogue and raises an alert for each new breach of a
 * watched site. Rejects only when storing or notifying fails.
 */
export async function watchSites(runtime: Runtime): Promise<void> {
  const {store} = runtime;
  const wasErased = store.createErasureCheck();
  const reply = await fetchCatalogue(runtime);
  if (!reply || wasErased()) {
    return;
  }
  const alerts = applyCatalogue(store, reply);
  // A press can start a new process, which reads the task from storage.
  await store.flush();
  await Promise.all(alerts.map(alert => displayAlert(runtime, alert)));
}
