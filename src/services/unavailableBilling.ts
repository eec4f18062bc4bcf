import type {Billing} from './billing';
import type {LinkOpener} from './device';

/** The release `Billing` while no store adapter exists. */
export function createUnavailableBilling(
  linkOpener: LinkOpener,
  subscriptionsUrl: string,
): Billing {
  return {
    getEntitlement: () => Promise.resolve({tier: 'free'}),
    purchase: () => Promise.resolve({status: 'unavailable'}),
    restore: () => Promise.resolve({status: 'unavailable'}),
    manage: () => linkOpener.openUrl(subscriptionsUrl),
  };
}
