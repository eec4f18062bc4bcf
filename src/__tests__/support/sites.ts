import type {Breach, SignInMethod} from '../../domain/records';
import {addWatchedSite} from '../../domain/sites/watchedSites';
import {createTestPhone, type TestPhone} from './testPhone';

export const SHOP = {
  id: 'shop',
  domain: 'example-shop.test',
  label: 'Example Shop',
};

/** A breach of `SHOP` that is published now. */
export function createBreach(fields: Partial<Breach> = {}): Breach {
  return {
    id: 'ExampleShop',
    title: 'Example Shop',
    domain: SHOP.domain,
    breachDate: '2026-12-01',
    dataClasses: ['Email addresses', 'Passwords'],
    isVerified: true,
    addedAt: new Date().toISOString(),
    ...fields,
  };
}

/** Adds an unrelated breach, since a catalogue is never empty. Answers a matching ETag with 304. */
export function serveCatalogue(
  phone: TestPhone,
  breaches: Breach[],
  {isComplete = true, refreshedAt = new Date().toISOString()} = {},
) {
  const unrelatedBreach = createBreach({
    id: 'Carnival',
    title: 'Carnival',
    domain: 'carnival.com',
    addedAt: '2020-01-01T00:00:00Z',
  });
  const body = {
    breaches: [unrelatedBreach, ...breaches],
    isComplete,
    updatedAt: '2027-01-01T00:00:00Z',
  };
  const etag = JSON.stringify(body);
  const headers = {etag, 'x-catalogue-refreshed-at': refreshedAt};
  phone.backend.setRoute('GET /breaches', request =>
    request.headers['If-None-Match'] === etag
      ? {status: 304, headers}
      : {body, headers},
  );
}

/** A phone with notifications on, no cached catalogue, and a server that lists no breach of `sites`. */
export async function createWatchingPhone(
  sites: (typeof SHOP & {signInMethod?: SignInMethod})[] = [SHOP],
) {
  const phone = createTestPhone();
  serveCatalogue(phone, []);
  await phone.seed((draft, now) => {
    draft.preferences.notificationsRequested = true;
    draft.preferences.notificationsAllowed = true;
    for (const site of sites) {
      addWatchedSite(draft, {signInMethod: 'none', ...site}, now);
    }
  });
  return phone;
}
