import {createHmac} from 'node:crypto';
import {Injectable} from '@nestjs/common';
import {Configuration} from '../configuration/configuration.js';
import {deriveKey} from './derive-key.js';

type HashPurpose =
  'free' | 'trial' | 'purchase' | 'seat' | 'member' | 'invitation';

/** Turns an identifier into the only form in which the server stores it. */
@Injectable()
export class KeyedHasher {
  private readonly key: Buffer;

  constructor(configuration: Configuration) {
    this.key = deriveKey(configuration.tokenSecret, 'keyed-hash');
  }

  /** Hashes of one `identifier` for different purposes cannot be linked without the key. */
  computeHash(purpose: HashPurpose, identifier: string): string {
    return createHmac('sha256', this.key)
      .update(`${purpose}:${identifier}`)
      .digest('hex');
  }
}
