import type {AppData} from '../domain/appData';
import {getAccountSummaries} from '../domain/sign-in/signInAccounts';
import {getCatalogueState} from '../domain/sites/catalogueCache';
import {createSiteDirectory} from '../domain/sites/siteDirectory';
import {getSiteSummaries} from '../domain/sites/siteSummaries';
import {getSiteKey} from '../domain/sites/watchedSites';
import {createSelector} from './selectors';

const selectSites = (data: AppData): AppData['sites'] => data.sites;
const selectBreaches = (data: AppData): AppData['breaches'] => data.breaches;

export const selectCatalogueState = createSelector(
  [
    (data: AppData) => data.catalogue,
    selectBreaches,
    (_data: AppData, now: Date) => now,
  ],
  (catalogue, breaches, now) => getCatalogueState({catalogue, breaches}, now),
);

export const selectSiteSummaries = createSelector(
  [
    selectSites,
    selectBreaches,
    (data: AppData) => data.alerts,
    (data: AppData) => data.tasks,
    selectCatalogueState,
  ],
  (sites, breaches, alerts, tasks, catalogueState) =>
    getSiteSummaries({sites, breaches, alerts, tasks}, catalogueState),
);

export const selectWatchedCount = createSelector(
  [selectSites],
  sites => Object.values(sites).filter(site => site.domain !== '').length,
);

/** Keyed by `getSiteKey`. */
export const selectSitesByKey = createSelector(
  [selectSites],
  sites => new Map(Object.values(sites).map(site => [getSiteKey(site), site])),
);

export const selectSiteDirectory = createSelector(
  [selectBreaches],
  createSiteDirectory,
);

export const selectAccountSummaries = createSelector(
  [selectSites],
  getAccountSummaries,
);
