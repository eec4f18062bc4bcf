import {findBrandByHost} from '../brands/brand-index.js';
import {
  CHAT_HOSTS,
  INSTITUTIONAL_SUFFIX,
  MESSAGING_SERVICES,
  SHARED_HOSTS,
  SHORTENERS,
} from './domain-lists.js';
import {findByHostname, type Host} from './parse-host.js';

export type HostType =
  | 'official'
  | 'shortener'
  | 'shared_host'
  | 'chat'
  | 'messaging_service'
  | 'unknown';

const HOST_TYPES = new Map<string, HostType>([
  ...SHORTENERS.map(name => [name, 'shortener'] as const),
  ...SHARED_HOSTS.map(name => [name, 'shared_host'] as const),
  ...CHAT_HOSTS.map(name => [name, 'chat'] as const),
  ...MESSAGING_SERVICES.map(name => [name, 'messaging_service'] as const),
]);

export function classifyHost(host: Host): HostType {
  const listedType = findByHostname(HOST_TYPES, host.hostname);
  if (listedType) {
    return listedType;
  }
  return findBrandByHost(host) || INSTITUTIONAL_SUFFIX.test(host.suffix)
    ? 'official'
    : 'unknown';
}
