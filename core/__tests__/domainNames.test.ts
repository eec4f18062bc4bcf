import {describe, expect, it} from 'vitest';
import {DOMAIN_ALIASES} from '../domainAliases';
import {getCanonicalDomain, getRegistrableDomain} from '../domainNames';

describe('getRegistrableDomain', () => {
  it.each([
    ['HTTPS://www.Example.co.uk/login', 'example.co.uk'],
    [' example.co.uk ', 'example.co.uk'],
    ['OwnedCore.com', 'ownedcore.com'],
    ['forums.example.com:8443/a?b=c#d', 'example.com'],
    ['example.com.', 'example.com'],
    ['www.example-shop.test', 'example-shop.test'],
  ])('normalizes %j to %s', (input, expectedDomain) => {
    expect(getRegistrableDomain(input)).toBe(expectedDomain);
  });

  it('keeps the tenant label under a private suffix', () => {
    expect(getRegistrableDomain('www.alice.github.io')).toBe('alice.github.io');
  });

  it.each(['github.io', 'www.github.io'])(
    'resolves %s to the operator of the private suffix',
    input => {
      expect(getRegistrableDomain(input)).toBe('github.io');
    },
  );

  it.each(['https://bank.test@evil.test/', 'https://evil.test/@bank.test'])(
    'returns the actual host of %s',
    input => {
      expect(getRegistrableDomain(input)).toBe('evil.test');
    },
  );

  it.each(['', '  ', 'Netflix', 'My bank', 'Mr.Cooper', 'a b.com', 'co.uk'])(
    'returns null for %j, which has no domain',
    input => {
      expect(getRegistrableDomain(input)).toBeNull();
    },
  );

  it.each(['192.0.2.1', 'http://192.0.2.1:8080/', 'http://[2001:db8::1]/'])(
    'returns null for the IP address %s',
    input => {
      expect(getRegistrableDomain(input)).toBeNull();
    },
  );
});

describe('getCanonicalDomain', () => {
  it.each([
    ['https://mobile.Twitter.com/home', 'x.com'],
    ['gmail.com', 'google.com'],
    ['www.youtube.com', 'google.com'],
  ])('resolves the alias %s to %s', (input, expectedDomain) => {
    expect(getCanonicalDomain(input)).toBe(expectedDomain);
  });

  it('does not match an alias by substring', () => {
    expect(getCanonicalDomain('nottwitter.com')).toBe('nottwitter.com');
  });

  it('returns null for a name without a domain', () => {
    expect(getCanonicalDomain('Twitter')).toBeNull();
  });
});

describe('DOMAIN_ALIASES', () => {
  const domains = Object.entries(DOMAIN_ALIASES).flat(2);

  it('lists each domain once', () => {
    expect(new Set(domains).size).toBe(domains.length);
  });

  it('lists only registrable domains', () => {
    expect(domains.map(getRegistrableDomain)).toEqual(domains);
  });
});
