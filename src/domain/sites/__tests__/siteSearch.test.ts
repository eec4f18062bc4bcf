import {createBreach} from '../../../__tests__/support/sites';
import {POPULAR_SITE_DOMAINS} from '../popularSites';
import {createSiteDirectory} from '../siteDirectory';
import {siteInputSchema} from '../siteInputSchema';
import {resolveSiteInput, searchSites} from '../siteSearch';

const directory = createSiteDirectory(
  Object.fromEntries(
    [
      {title: 'Carnival', domain: 'carnival.com'},
      {title: 'Café Lumière (2021)', domain: 'lumiere.fr'},
      {title: 'Cross Fire', domain: 'cfire.mail.ru'},
      {title: 'Spam Depot', domain: 'spam-depot.com', isSpamList: true},
    ].map(fields => [fields.domain, createBreach(fields)]),
  ),
);

function searchDomains(text: string): string[] {
  return searchSites(directory, text).map(site => site.domain);
}

test.each([
  ['HTTPS://www.Example.co.uk/login', 'example.co.uk', 'example.co.uk'],
  [' example.co.uk ', 'example.co.uk', 'example.co.uk'],
  ['nival.com', 'nival.com', 'nival.com'],
  ['gmail', 'google.com', 'Google'],
  ['youtube.com', 'google.com', 'Google'],
  ['bank of AMERICA', 'bankofamerica.com', 'Bank of America'],
  ['cafe lumiere', 'lumiere.fr', 'Café Lumière'],
  ['Cross Fire', 'mail.ru', 'mail.ru'],
  ["  St. Mary's   Credit Union ", '', "St. Mary's Credit Union"],
  ['192.168.1.1', '', '192.168.1.1'],
])('%j resolves to the domain %j and the label %j', (text, domain, label) => {
  expect(resolveSiteInput(directory, text)).toEqual({domain, label});
});

test('"nival.com" does not match carnival.com', () => {
  expect(searchDomains('nival.com')).toEqual(['nival.com']);
});

test('a partial name lists its matches, then the text as a name', () => {
  expect(searchDomains('carn')).toEqual(['carnival.com', '']);
});

test('a later word of a name matches', () => {
  expect(searchDomains('fargo')).toContain('wellsfargo.com');
});

test('a partial URL matches', () => {
  expect(searchDomains('https://www.carni')).toContain('carnival.com');
});

test.each([
  ['Chase bank', 'chase.com'],
  ['wells fargo checking', 'wellsfargo.com'],
  ['Amazon.con', 'amazon.com'],
  ['www amazon com', 'amazon.com'],
  ['http//amazon.com', 'amazon.com'],
])('%j offers %s before the text as a name', (text, expectedDomain) => {
  expect(searchDomains(text)).toEqual([expectedDomain, '']);
});

test('a spam list is not offered as a site', () => {
  expect(searchDomains('spam')).toEqual(['']);
});

test('every popular site is in the directory without a catalogue', () => {
  expect([...createSiteDirectory({}).keys()]).toEqual(
    expect.arrayContaining(POPULAR_SITE_DOMAINS),
  );
});

test.each([
  ['blank text', '  ', false],
  ['only punctuation', '...', false],
  ['a name of 81 characters', 'a'.repeat(81), false],
  ['a long URL', `https://example.com/${'a'.repeat(200)}`, true],
])('validity of %s', (_name, text, isValid) => {
  expect(siteInputSchema.isValidSync({text})).toBe(isValid);
});
