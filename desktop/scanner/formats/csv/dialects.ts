import type {Login} from '../entries';
import {normalizeName} from './columns';

/** What one manager's CSV needs beyond the shared column table. */
export type Dialect = {
  product: string;
  /** Normalized header names that together identify the product. */
  signature: string[];
  /** Rewrites the product's escapes as RFC 4180 escapes. */
  repairText?: (text: string) => string;
  repairRows?: (rows: string[][], header: string[]) => string[][];
  repairLogin?: (login: Login) => Login;
};

/** The first match wins, so a signature precedes any that it contains. */
const DIALECTS: Dialect[] = [
  {product: 'Bitwarden', signature: ['loginpassword']},
  {product: 'Firefox', signature: ['httprealm']},
  {product: 'Dashlane', signature: ['username2']},
  {product: 'NordPass', signature: ['cardholdername']},
  {product: 'Proton Pass', signature: ['type', 'createtime']},
  {product: 'KeePassXC', signature: ['group', 'title']},
  {product: '1Password', signature: ['otpauth', 'archived']},
  {
    product: 'KeePass',
    signature: ['account', 'loginname', 'website'],
    repairText: replaceBackslashEscapes,
  },
  {
    product: 'LastPass',
    signature: ['extra', 'grouping'],
    repairRows: dropNoteContinuations,
    repairLogin: addUnescapedPassword,
  },
  {
    product: 'RoboForm',
    signature: ['pwd', 'login'],
    repairLogin: removeApostropheEscapes,
  },
  {product: 'Safari or Apple Passwords', signature: ['title', 'otpauth']},
  {product: 'Chrome, Edge or Brave', signature: ['name', 'url', 'username']},
];

const GENERIC_DIALECT: Dialect = {
  product: 'Password list',
  signature: [],
};

export function findDialect(header: string[]): Dialect {
  const names = new Set(header.map(normalizeName));
  return (
    DIALECTS.find(({signature}) => signature.every(name => names.has(name))) ??
    GENERIC_DIALECT
  );
}

function replaceBackslashEscapes(text: string): string {
  return text.replace(/\\["\\]/g, escape => (escape === '\\"' ? '""' : '\\'));
}

/**
 * LastPass leaves some multi-line notes unquoted. The note's last line is then
 * a short row that has the folder name in the password column.
 */
function dropNoteContinuations(rows: string[][], header: string[]): string[][] {
  const noteIndex = header.map(normalizeName).indexOf('extra');
  const lastLineCellCount = header.length - noteIndex;
  let isInsideNote = false;
  return rows.filter(row => {
    if (isInsideNote && row.length <= lastLineCellCount) {
      isInsideNote = row.length < lastLineCellCount;
      return false;
    }
    isInsideNote = row.length === noteIndex + 1;
    return true;
  });
}

/** Some LastPass versions wrote `&` as `&amp;`, and the file does not say which. */
function addUnescapedPassword(login: Login): Login {
  return login.password.includes('&amp;')
    ? {...login, alternatePassword: login.password.replaceAll('&amp;', '&')}
    : login;
}

/** RoboForm puts an apostrophe before a value that starts with `@` or `'`. */
function removeApostropheEscapes(login: Login): Login {
  const escapePattern = /^'(?=[@'])/;
  return {
    ...login,
    username: login.username.replace(escapePattern, ''),
    password: login.password.replace(escapePattern, ''),
  };
}
