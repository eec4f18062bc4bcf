import {createHash} from 'node:crypto';

/** Returns upper-case hexadecimal. */
export function hashSha1(text: string): string {
  return createHash('sha1').update(text).digest('hex').toUpperCase();
}
