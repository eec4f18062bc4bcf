import {domainToASCII} from 'node:url';
import {parse} from 'tldts';

export interface Host {
  /** Lower-case ASCII; an internationalized name is in Punycode. */
  hostname: string;
  /** The registrable domain under an ICANN suffix, or the address of an IP host. */
  domain: string;
  /** `domain` without its suffix. */
  label: string;
  suffix: string;
  isIpAddress: boolean;
  hasKnownSuffix: boolean;
}

/** Names that RFC 2606 reserves. Fixtures and documentation use them as real links. */
const RESERVED_SUFFIXES = new Set(['example', 'test', 'invalid']);

export function parseHost(name: string): Host | undefined {
  const hostname = domainToASCII(name.replace(/\.$/, ''));
  const {domain, domainWithoutSuffix, publicSuffix, isIp, isIcann} = parse(
    hostname,
    {validateHostname: false},
  );
  if (isIp) {
    return {
      hostname,
      domain: hostname,
      label: '',
      suffix: '',
      isIpAddress: true,
      hasKnownSuffix: false,
    };
  }
  if (!publicSuffix || !hostname.includes('.')) {
    return undefined;
  }
  // A host such as "gov.uk" is itself a public suffix and has no registrable domain.
  return {
    hostname,
    domain: domain ?? hostname,
    label: domainWithoutSuffix ?? '',
    suffix: publicSuffix,
    isIpAddress: false,
    hasKnownSuffix: isIcann === true || RESERVED_SUFFIXES.has(publicSuffix),
  };
}

/** Returns the value for `hostname` or for its nearest parent domain in `table`. */
export function findByHostname<Value>(
  table: ReadonlyMap<string, Value>,
  hostname: string,
): Value | undefined {
  const labels = hostname.split('.');
  for (let index = 0; index < labels.length; index++) {
    const value = table.get(labels.slice(index).join('.'));
    if (value !== undefined) {
      return value;
    }
  }
  return undefined;
}
