import {parse} from 'tldts';
import {getRegistrableDomain} from '../../../../core/domainNames';

/** True for a URL of any scheme, a bare domain or an IP address. */
export function isUrl(cell: string): boolean {
  if (/^[a-z]+:\/\//i.test(cell)) {
    return true;
  }
  return (
    !/[@\s]/.test(cell) &&
    (getRegistrableDomain(cell) !== null || parse(cell).isIp === true)
  );
}
