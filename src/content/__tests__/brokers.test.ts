import {getRegistrableDomain} from '../../../core/domainNames';
import {BROKER_GROUPS, findBrokerGroup} from '../brokers/brokerGroups';
import {createRemovalRequest} from '../brokers/removalRequest';
import {US_STATES} from '../brokers/usStates';

const sites = BROKER_GROUPS.flatMap(group => group.sites);

describe('BROKER_GROUPS', () => {
  it('has at least 30 opt-outs', () => {
    expect(BROKER_GROUPS.length).toBeGreaterThanOrEqual(30);
  });

  it.each(['key', 'optOutUrl'] as const)(
    'has a distinct %s for each group',
    property => {
      expect(new Set(BROKER_GROUPS.map(group => group[property])).size).toBe(
        BROKER_GROUPS.length,
      );
    },
  );

  it('lists each site in one group', () => {
    expect(new Set(sites.map(site => site.domain)).size).toBe(sites.length);
  });

  it("searches only on the site's own domain", () => {
    const searchableSites = sites.filter(site => site.searchPattern);
    expect(
      searchableSites.map(site =>
        getRegistrableDomain(site.searchPattern!.template),
      ),
    ).toEqual(searchableSites.map(site => site.domain));
  });

  it('uses exactly the documented placeholders', () => {
    const placeholders = sites.flatMap(
      site => site.searchPattern?.template.match(/\{[^}]*\}/g) ?? [],
    );
    expect(new Set(placeholders)).toEqual(
      new Set(['{first}', '{last}', '{city}', '{state}', '{st}', '{ST}']),
    );
  });

  it('links to the opt-out page from the steps', () => {
    for (const group of BROKER_GROUPS) {
      expect(group.steps.map(step => step.link?.url)).toContain(
        group.optOutUrl,
      );
    }
  });

  it("asks for the listing's link first where the form needs it", () => {
    expect(findBrokerGroup('spokeo')?.steps[0]?.text).toContain(
      'copy its link',
    );
  });

  it('ends each fallback with the privacy email', () => {
    for (const group of BROKER_GROUPS) {
      expect(group.fallbackSteps.at(-1)?.text).toContain(group.privacyEmail);
    }
  });
});

describe('US_STATES', () => {
  it('has 56 distinct codes', () => {
    expect(new Set(US_STATES.map(state => state.code)).size).toBe(56);
  });
});

describe('createRemovalRequest', () => {
  const broker = {name: 'Example Finder', privacyEmail: 'privacy@finder.test'};
  const requester = {fullName: "José O'Neil $& #2", city: 'Reno', region: 'NV'};

  it('keeps special characters in a name as text', () => {
    expect(createRemovalRequest(broker, requester).body).toContain(
      "Name: José O'Neil $& #2\n",
    );
  });

  it('includes the phone number when there is one', () => {
    expect(
      createRemovalRequest(broker, {...requester, phone: '775-555-0100'}).body,
    ).toContain('Phone: 775-555-0100');
  });

  it('omits the phone line when there is no number', () => {
    expect(createRemovalRequest(broker, requester).body).not.toContain(
      'Phone:',
    );
  });
});
