import {v4 as createUuid} from 'uuid';
import type {SignInMethod} from '../../domain/records';
import {
  addWatchedSite,
  deleteWatchedSite,
  type SiteIdentity,
} from '../../domain/sites/watchedSites';
import type {Runtime} from '../runtime';

export function addSite(
  {store}: Runtime,
  site: SiteIdentity,
  signInMethod: SignInMethod,
): void {
  store.update((draft, now) =>
    addWatchedSite(draft, {...site, id: createUuid(), signInMethod}, now),
  );
}

/** Deletes at once, then withdraws the site's notifications. Never rejects on a failed withdrawal. */
export async function deleteSite(
  {services, store}: Runtime,
  siteId: string,
): Promise<void> {
  const alerts = Object.values(store.getData().alerts).filter(
    alert => alert.siteId === siteId,
  );
  store.update(draft => deleteWatchedSite(draft, siteId));
  await Promise.allSettled(
    alerts.map(alert => services.notifications.cancel(alert.id)),
  );
}
