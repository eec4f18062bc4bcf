import {findSignInSite} from '../../content/sign-in/signInSites';
import type {GuidedMethod} from '../../content/sign-in/types';
import type {AppData} from '../appData';
import {SIGN_IN_METHODS, type WatchedSite} from '../records';
import {compareLabels} from '../sites/siteSummaries';

export type AccountSummary = {
  site: WatchedSite;
  isEmailProvider: boolean;
  isProtected: boolean;
  /** The recommended method, if it is known and stronger than the recorded one. */
  strongerMethod?: GuidedMethod;
};

function getAccountSummary(site: WatchedSite): AccountSummary {
  const {isEmailProvider = false, recommendedMethod} =
    findSignInSite(site.domain) ?? {};
  // `SIGN_IN_METHODS` lists the strongest first.
  const isStronger =
    recommendedMethod &&
    SIGN_IN_METHODS.indexOf(recommendedMethod) <
      SIGN_IN_METHODS.indexOf(site.signInMethod);
  return {
    site,
    isEmailProvider,
    isProtected: site.signInMethod !== 'none',
    strongerMethod: isStronger ? recommendedMethod : undefined,
  };
}

/** Email accounts first, because they can reset the others; within a group, unprotected ones first. */
export function getAccountSummaries(sites: AppData['sites']): AccountSummary[] {
  return Object.values(sites)
    .map(getAccountSummary)
    .sort(
      (a, b) =>
        Number(b.isEmailProvider) - Number(a.isEmailProvider) ||
        Number(a.isProtected) - Number(b.isProtected) ||
        compareLabels(a.site, b.site),
    );
}
