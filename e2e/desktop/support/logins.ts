export type Login = {domain: string; username: string; password: string};

const EMAIL = 'maria.alvarez@example.test';
const SHARED_PASSWORD = 'Biscuit-the-beagle-2009';

/** The mock range server knows `hunter2` and `P@ssw0rd` as breached. */
export const LOGINS: Login[] = [
  {domain: 'example-shop.test', username: EMAIL, password: 'P@ssw0rd'},
  {domain: 'trailmap.test', username: 'hikingmaria', password: 'hunter2'},
  {domain: 'quiz-corner.test', username: EMAIL, password: 'hunter2'},
  {domain: 'recipe-club.test', username: EMAIL, password: SHARED_PASSWORD},
  {domain: 'bluebird-air.test', username: EMAIL, password: SHARED_PASSWORD},
  {
    domain: 'city-library.test',
    username: 'malvarez61',
    password: SHARED_PASSWORD,
  },
  {
    domain: 'harbor-bank.test',
    username: 'malvarez61',
    password: 'vK7#qe2!Lw9z-Tf4',
  },
  {
    domain: 'maplewood-clinic.test',
    username: EMAIL,
    password: 'otter.canyon.violin.88',
  },
];

export const CLEAN_LOGINS = LOGINS.slice(-2);

/** Consecutive logins share a password, `reuseCount` at a time. */
export function createLogins(loginCount: number, reuseCount = 1): Login[] {
  return Array.from({length: loginCount}, (_, index) => ({
    domain: `site-${index}.test`,
    username: EMAIL,
    password: `generated-secret-${Math.floor(index / reuseCount)}`,
  }));
}

export function createChromeCsv(logins: Login[]): string {
  const rows = logins.map(
    ({domain, username, password}) =>
      `${domain},https://${domain}/login,${username},${password},`,
  );
  return ['name,url,username,password,note', ...rows, ''].join('\n');
}
