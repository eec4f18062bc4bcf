import {readFile} from 'node:fs/promises';
import type {Breach, MockState} from './mockState';
import {createJsonResponse, type Route} from './route';
import sampleData from './sampleData.json';

export const CATALOGUE_PATH = '/api/v3/breaches';

function toProviderRecord(breach: Breach): object {
  const addedDate = breach.addedAt ?? `${breach.breachDate}T00:00:00Z`;
  return {
    Name: breach.id,
    Title: breach.title,
    Domain: breach.domain,
    BreachDate: breach.breachDate,
    AddedDate: addedDate,
    ModifiedDate: addedDate,
    PwnCount: 1000,
    Description: 'A fictional breach.',
    LogoPath: 'https://logos.example.test/List.png',
    Attribution: null,
    DisclosureUrl: null,
    DataClasses: breach.dataClasses,
    IsVerified: breach.isVerified,
    IsFabricated: breach.isFabricated ?? false,
    IsSensitive: breach.isSensitive ?? false,
    IsRetired: breach.isRetired ?? false,
    IsSpamList: breach.isSpamList ?? false,
    IsMalware: breach.isMalware ?? false,
    IsSubscriptionFree: false,
    IsStealerLog: breach.isStealerLog ?? false,
  };
}

/** Fills the missing fields as for a breach that is published now. */
export function completeBreach(
  breach: Pick<Breach, 'domain'> & Partial<Breach>,
  sequenceNumber: number,
): Breach {
  const now = new Date();
  return {
    id: `Published${now.getTime()}-${sequenceNumber}`,
    title: breach.domain || 'Credential List',
    breachDate: now.toISOString().slice(0, 10),
    dataClasses: ['Email addresses', 'Passwords'],
    isVerified: true,
    addedAt: now.toISOString(),
    ...breach,
  };
}

/** The breach provider. The file at `cataloguePath` replaces the samples and is read on every request. */
export function createCatalogueRoutes(
  state: MockState,
  cataloguePath: string | undefined,
): Route[] {
  return [
    {
      method: 'GET',
      path: new RegExp(`^${CATALOGUE_PATH}$`),
      async handle({headers}) {
        if (!headers['user-agent']) {
          return {status: 403, body: 'API request must include a user agent'};
        }
        const records = cataloguePath
          ? (JSON.parse(await readFile(cataloguePath, 'utf8')) as object[])
          : sampleData.breaches.map(toProviderRecord);
        return createJsonResponse([
          ...records,
          ...state.publishedBreaches.map(toProviderRecord),
        ]);
      },
    },
  ];
}
