import {sha1} from '@noble/hashes/legacy.js';
import {bytesToHex, utf8ToBytes} from '@noble/hashes/utils.js';
import type {Login} from './formats/entries';
import {findSite, type Site} from './sites';

/** A login without its password. Its hashes never leave the scanner. */
export type HashedLogin = {
  title: string;
  username: string;
  site: Site | null;
  /** The hash of the password, then of its alternate reading if there is one. */
  passwordHashes: string[];
};

/** The provider's form: SHA-1 of the UTF-8 bytes, in upper-case hexadecimal. */
export function hashPassword(password: string): string {
  return bytesToHex(sha1(utf8ToBytes(password))).toUpperCase();
}

export function hashLogin(login: Login): HashedLogin {
  return {
    title: login.title,
    username: login.username,
    site: findSite(login.urls),
    passwordHashes: [login.password, login.alternatePassword]
      .filter(password => password !== undefined)
      .map(hashPassword),
  };
}
