import fc from 'fast-check';
import {describe, expect, test} from 'vitest';
import {quoteCell, readLogins, readPasswords} from './support/exports';

const HEADER = ['name', 'url', 'username', 'password', 'note'];
const ROWS = [
  ['Shop', 'https://shop.test', 'ana', ' a,b;"c"\t€ ', 'one\ntwo'],
  ['Bank', 'https://bank.test', 'ana', '007', ''],
];
const KEEPER_ROWS = ROWS.map(([title, url, username, password, note]) => [
  '',
  title,
  username,
  password,
  url,
  note,
  '',
]);

function writeCsv(rows: string[][], delimiter = ',', lineEnd = '\n'): string {
  return rows.map(row => row.map(quoteCell).join(delimiter)).join(lineEnd);
}

describe.each([
  ['with a header', [HEADER, ...ROWS]],
  ['without a header', KEEPER_ROWS],
])('an export %s gives the same logins', (_description, rows) => {
  const original = writeCsv(rows);
  const utf16 = Buffer.from(`\uFEFF${original}`, 'utf16le');

  test.each([
    ['semicolons', writeCsv(rows, ';')],
    ['tabs', writeCsv(rows, '\t')],
    ['a space after each comma', writeCsv(rows, ', ')],
    ['CRLF', writeCsv(rows, ',', '\r\n')],
    ['CR CR LF', writeCsv(rows, ',', '\r\r\n')],
    ['CR', writeCsv(rows, ',', '\r')],
    ['blank rows', writeCsv(rows, ',', '\n\n,,,,\n')],
    ['a UTF-8 byte order mark', `\uFEFF${original}`],
    ['UTF-16LE', utf16],
    ['UTF-16BE', Buffer.from(utf16).swap16()],
    ['a title', `My passwords\n\n${original}`],
    ['a padded title', `My passwords,,,,,,\n${original}`],
    ['a sep= line', `sep=;\n${writeCsv(rows, ';')}`],
  ])('with %s', (_variant, content) => {
    expect(readLogins(content)).toEqual(
      ROWS.map(([title, url, username, password]) => ({
        title,
        username,
        password,
        urls: [url],
      })),
    );
  });
});

test('header case and padding are ignored', () => {
  expect(
    readPasswords('NAME,Url ,User Name,PASSWORD\nShop,,ana,s3cret'),
  ).toEqual(['s3cret']);
});

test('the header of a second, appended export is not a login', () => {
  expect(readLogins(writeCsv([HEADER, ...ROWS, HEADER, ...ROWS]))).toHaveLength(
    4,
  );
});

test.each([
  ['between the logins', [ROWS[0], HEADER, ROWS[1]]],
  ['below the logins', [...ROWS, HEADER]],
])('a header that sorting moved %s hides no login', (_position, rows) => {
  expect(readLogins(writeCsv(rows))).toEqual(
    readLogins(writeCsv([HEADER, ...ROWS])),
  );
});

test('an appended header with other names for the same columns is not a login', () => {
  const safariHeader = ['Title', 'URL', 'Username', 'Password', 'Notes'];
  expect(
    readLogins(writeCsv([HEADER, ...ROWS, safariHeader, ...ROWS])),
  ).toHaveLength(4);
});

test('any quoted password is read unchanged, with any delimiter', () => {
  const character = fc.constantFrom(...'aZ0 ,;|\t"\'\\&<\né€😀');
  fc.assert(
    fc.property(
      fc.array(fc.string({unit: character, minLength: 1}), {minLength: 1}),
      fc.constantFrom(',', ';', '\t', '|'),
      (passwords, delimiter) => {
        const rows = passwords.map(password => [
          'Shop',
          '',
          'ana',
          password,
          '',
        ]);
        expect(readPasswords(writeCsv([HEADER, ...rows], delimiter))).toEqual(
          passwords,
        );
      },
    ),
    {seed: 1, numRuns: 200},
  );
});
