import fc from 'fast-check';
import {BROKER_GROUPS} from '../../../content/brokers/brokerGroups';
import type {BrokerProfile} from '../brokerProfile';
import {createBrokerSearchUrl} from '../searchUrl';

const SITES = BROKER_GROUPS.flatMap(({sites}) => sites);
const PROFILE: BrokerProfile = {
  fullName: "José O'Neil",
  city: 'Las Cruces',
  region: 'NM',
  updatedAt: '2027-01-10T12:00:00.000Z',
};

function findSite(domain: string) {
  return SITES.find(site => site.domain === domain)!;
}

test.each([
  [
    'spokeo.com',
    'https://www.spokeo.com/Jos%C3%A9-O%27Neil/New-Mexico/Las-Cruces',
  ],
  [
    'truepeoplesearch.com',
    'https://www.truepeoplesearch.com/results?name=Jos%C3%A9%20O%27Neil&citystatezip=Las%20Cruces,NM',
  ],
  [
    'advancedbackgroundchecks.com',
    'https://www.advancedbackgroundchecks.com/find/name/jos%C3%A9-o%27neil/in/NM/las-cruces',
  ],
  [
    'fastpeoplesearch.com',
    'https://www.fastpeoplesearch.com/name/Jos%C3%A9-O%27Neil_Las-Cruces-nm',
  ],
  ['whitepages.com', 'https://whitepages.com'],
])('the search URL of %s', (domain, expectedUrl) => {
  expect(createBrokerSearchUrl(findSite(domain), PROFILE)).toBe(expectedUrl);
});

test('without a profile the URL is the home page', () => {
  expect(createBrokerSearchUrl(findSite('spokeo.com'), undefined)).toBe(
    'https://spokeo.com',
  );
});

test('a placeholder or a replacement pattern in a name stays text', () => {
  const url = createBrokerSearchUrl(findSite('411.com'), {
    ...PROFILE,
    fullName: '{ST} A$&#',
  });

  expect(url).toBe('https://www.411.com/person-search/%7BST%7D-A%24%26%23/NM');
});

test('no name or city changes the delimiters of any search URL', () => {
  const getDelimiters = (url: string) => url.replace(/[^:/?#&=@\\\s]/g, '');
  const text = fc.string({
    unit: fc.constantFrom(..."aé'&#?/=@%\\: 李"),
    minLength: 1,
  });
  fc.assert(
    fc.property(text, text, (fullName, city) => {
      for (const site of SITES) {
        const url = createBrokerSearchUrl(site, {...PROFILE, fullName, city});
        expect(getDelimiters(url)).toBe(
          getDelimiters(createBrokerSearchUrl(site, PROFILE)),
        );
      }
    }),
    {seed: 1, numRuns: 50},
  );
});

test.each([
  ['Smith, John', 'John-Smith'],
  ['Smith, John Q.', 'John-Smith'],
  ['de la Cruz, Ana', 'Ana-de-la-Cruz'],
  ['John Smith, Jr.', 'John-Smith'],
  ['John Smith, M.D.', 'John-Smith'],
])('%j is searched as %s', (fullName, expectedName) => {
  expect(
    createBrokerSearchUrl(findSite('411.com'), {...PROFILE, fullName}),
  ).toBe(`https://www.411.com/person-search/${expectedName}/NM`);
});
