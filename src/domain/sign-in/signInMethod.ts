import type {AppData} from '../appData';
import type {SignInMethod} from '../records';
import {setTaskCompletion} from '../tasks/taskRecord';

export function setSignInMethod(
  draft: AppData,
  siteId: string,
  method: SignInMethod,
  now: Date,
): void {
  const site = draft.sites[siteId];
  if (!site) {
    return;
  }
  site.signInMethod = method;
  site.mfaUpdatedAt = now.toISOString();
  setTaskCompletion(
    draft,
    {area: 'mfa', refId: siteId},
    method !== 'none',
    now,
  );
}
