import {getCanonicalDomain} from '../../../core/domainNames';
import {RECOVERY_CODES_STEP} from '../sign-in/methodGuides';
import {findSignInSite, SIGN_IN_SITES} from '../sign-in/signInSites';
import {createSignInSteps, getSignInAdvice} from '../sign-in/signInSteps';
import {GUIDED_METHODS, type GuidedMethod} from '../sign-in/types';

const UNKNOWN_ACCOUNT = {label: 'Example Shop', domain: 'example-shop.test'};

function getGuideText(domain: string, method: GuidedMethod): string {
  return createSignInSteps({label: domain, domain}, method)
    .map(step => step.text)
    .join('\n');
}

describe('SIGN_IN_SITES', () => {
  const domains = SIGN_IN_SITES.map(site => site.domain);

  it('lists 60 distinct sites', () => {
    expect(domains).toHaveLength(60);
    expect(new Set(domains).size).toBe(60);
  });

  it('uses canonical domains', () => {
    expect(domains.map(getCanonicalDomain)).toEqual(domains);
  });

  it('lists the methods of each site strongest first', () => {
    for (const {supportedMethods} of SIGN_IN_SITES) {
      expect(supportedMethods).toEqual(
        GUIDED_METHODS.filter(method => supportedMethods.includes(method)),
      );
    }
  });

  it('starts with the email providers', () => {
    expect(SIGN_IN_SITES.filter(site => site.isEmailProvider)).toEqual(
      SIGN_IN_SITES.slice(0, 5),
    );
  });

  it('includes other names and alias domains in the search aliases', () => {
    expect(findSignInSite('x.com')?.aliases).toEqual([
      'Twitter',
      'twitter.com',
    ]);
  });
});

describe('findSignInSite', () => {
  it('resolves an alias domain', () => {
    expect(findSignInSite('mail.Gmail.com')?.name).toBe('Google');
  });

  it.each(['', 'notgoogle.com'])('returns undefined for %j', domain => {
    expect(findSignInSite(domain)).toBeUndefined();
  });
});

describe('getSignInAdvice', () => {
  it.each([
    ['google.com', 'passkey'],
    ['instagram.com', 'app'],
    ['venmo.com', 'sms'],
    ['example-shop.test', null],
  ])('for %s recommends %s', (domain, expectedMethod) => {
    expect(getSignInAdvice({label: domain, domain}).recommendedMethod).toBe(
      expectedMethod,
    );
  });

  it('does not claim that a site without a listed method lacks one', () => {
    expect(
      getSignInAdvice({label: 'Netflix', domain: 'netflix.com'}).summary,
    ).toContain("We don't know of");
  });
});

describe('createSignInSteps', () => {
  it('gives the menu path where it is known', () => {
    expect(getGuideText('amazon.com', 'app')).toContain(
      'Look for Your Account, then Login & security, then 2-step verification.',
    );
  });

  it("links to the site's settings and its help page for the method", () => {
    const steps = createSignInSteps(
      {label: 'Gmail', domain: 'gmail.com'},
      'passkey',
    );
    expect(steps.flatMap(step => step.link?.url ?? [])).toEqual([
      'https://myaccount.google.com/security',
      'https://safety.google/authentication/passkey/',
    ]);
  });

  it('adds a note only to the method that it concerns', () => {
    expect(getGuideText('x.com', 'sms')).toContain('X Premium');
    expect(getGuideText('x.com', 'app')).not.toContain('X Premium');
  });

  it('replaces the standard steps for a site with its own app', () => {
    expect(getGuideText('steampowered.com', 'app')).not.toContain(
      'Google Authenticator',
    );
  });

  it('names the sign-in provider of a government site', () => {
    expect(getGuideText('irs.gov', 'app')).toContain('ID.me');
  });

  it("ends a carrier's guide with its number lock", () => {
    expect(getGuideText('att.com', 'sms').split('\n').pop()).toContain(
      'Wireless Account Lock',
    );
  });

  it.each([...GUIDED_METHODS, null])(
    'covers recovery codes for an unknown site and method %s',
    method => {
      expect(createSignInSteps(UNKNOWN_ACCOUNT, method)).toContain(
        RECOVERY_CODES_STEP,
      );
    },
  );

  it('has no link for an account without a domain', () => {
    const steps = createSignInSteps({label: 'Credit union', domain: ''}, null);
    expect(steps.filter(step => step.link)).toEqual([]);
  });
});
