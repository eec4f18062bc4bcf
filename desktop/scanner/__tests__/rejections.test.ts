import {zipSync} from 'fflate';
import {describe, expect, test} from 'vitest';
import {MAX_FILE_BYTES, MAX_LOGIN_COUNT} from '../limits';
import {readExports} from '../readExports';
import {ExportsRejectedError} from '../rejections';
import type {ExportFile, Rejection} from '../types';
import {createFile, createZip} from './support/exports';

const HEADER = 'name,url,username,password,note';
const VALID_CSV = `${HEADER}\nShop,,ana,s3cret,`;

function getRejections(...files: ExportFile[]): Rejection[] {
  try {
    readExports(files, {});
    return [];
  } catch (error) {
    if (error instanceof ExportsRejectedError) {
      return error.rejections;
    }
    throw error;
  }
}

/** Overwrites the uncompressed size in the local header and central directory of a one-member ZIP. */
function setDeclaredSize(zip: Uint8Array, byteCount: number): Uint8Array {
  const buffer = Buffer.from(zip);
  buffer.writeUInt32LE(byteCount, 22);
  buffer.writeUInt32LE(byteCount, buffer.lastIndexOf('PK\x01\x02') + 24);
  return buffer;
}

function setEncryptionFlag(zip: Uint8Array): Uint8Array {
  return zip.with(6, 1);
}

describe.each<[string, [string, string | Uint8Array][]]>([
  [
    'encrypted',
    [
      [
        'encrypted Bitwarden JSON',
        '{"encrypted": true, "encKeyValidation_DO_NOT_EDIT": "2.x", "items": []}',
      ],
      ['a PGP message', '-----BEGIN PGP MESSAGE-----\n\nwy4E'],
      [
        'a ZIP with data.pgp',
        createZip({'Proton Pass/data.pgp': '-----BEGIN PGP MESSAGE-----'}),
      ],
      [
        'a password-protected ZIP',
        setEncryptionFlag(createZip({'a.csv': VALID_CSV})),
      ],
      ['a KeePass database', new Uint8Array([0x03, 0xd9, 0xa2, 0x9a, 0x67])],
      [
        'KeePass XML with protected values',
        '<KeePassFile><Root><Group><Entry><String><Key>Password</Key><Value Protected="True">czNj</Value></String></Entry></Group></Root></KeePassFile>',
      ],
    ],
  ],
  [
    'noPasswordColumn',
    [
      ['Dashlane secure notes', 'title,note\nSafe,s3cret'],
      [
        'a table with an unknown header',
        'a,b,c,d,link,f\n1,2,3,4,https://a.test,6\n1,2,3,4,https://b.test,6',
      ],
      ['prose', 'Remember to change the password.'],
    ],
  ],
  [
    'undecodablePassword',
    [
      [
        'a Windows-1252 password',
        Buffer.from(`${HEADER}\nShop,,ana,s3creté,`, 'latin1'),
      ],
      ['an unpaired surrogate', '{"records": [{"password": "s3cret\\ud800"}]}'],
      ['a spreadsheet lookup error', `${HEADER}\nShop,,ana,#N/A,`],
      ['a spreadsheet formula error', `${HEADER}\nShop,,ana,#NAME?,`],
      [
        'a spreadsheet’s scientific notation',
        `${HEADER}\nShop,,ana,1.23457E+11,`,
      ],
    ],
  ],
  [
    'malformed',
    [
      [
        'a quote that never closes',
        `${HEADER}\nShop,,ana,"s3cret,\nBank,,ana,other,`,
      ],
      [
        'a quote that absorbs the next row',
        `${HEADER}\nShop,,ana,"s3cret,\nBank,,ana,"other",`,
      ],
      [
        'an unquoted comma in a final password column',
        'name,url,username,password\nShop,,ana,s3cret,2',
      ],
      ['a row with another delimiter', `${HEADER}\nShop;;ana;s3cret;`],
      [
        'an appended export with other columns',
        `${VALID_CSV}\nurl,username,password,httpRealm\nhttps://bank.test,ana,other,`,
      ],
      [
        'a file that ends before the last password',
        `${VALID_CSV}\nBank,https://bank.test,an`,
      ],
      ['two password columns', 'name,password,Password\nShop,s3cret,other'],
      ['truncated JSON', '{"items": [{"login": {"password": "s3cret'],
      [
        'a JSON password that is not a string',
        '{"records": [{"password": ["s3cret"]}]}',
      ],
      ['truncated XML', '<KeePassFile><Root><Group><Entry>s3cret'],
      ['a truncated ZIP', createZip({'a.csv': VALID_CSV}).slice(0, 60)],
      [
        'a ZIP member shorter than declared',
        setDeclaredSize(createZip({'a.csv': VALID_CSV}), 500),
      ],
    ],
  ],
  [
    'unsupportedFormat',
    [
      ['unrelated JSON', '{"history": []}'],
      ['a web page', '<!doctype html><title>Vault</title>'],
      ['a binary file', new Uint8Array([0x89, 0x50, 0x4e, 0x47, 0, 0])],
      [
        'a ZIP without an export',
        createZip({'xl/workbook.xml': '<workbook/>'}),
      ],
    ],
  ],
  ['empty', [['a file of blank lines', '\n\n']]],
])('rejects as %s, without quoting the content:', (code, cases) => {
  test.each(cases)('%s', (_description, content) => {
    expect(getRejections(createFile(content))).toEqual([
      {
        fileName: 'export',
        code,
        message: expect.not.stringContaining('s3cret'),
      },
    ]);
  });
});

describe('limits', () => {
  test('rejects a file over the size limit', () => {
    const file = createFile(new Uint8Array(MAX_FILE_BYTES + 1));
    expect(getRejections(file)).toMatchObject([
      {code: 'tooLarge', message: expect.stringContaining('100 MB')},
    ]);
  });

  test('rejects a ZIP that declares more than the size limit', () => {
    const member = new Uint8Array(200_000);
    const zip = setDeclaredSize(
      zipSync({'data.json': member}, {level: 0}),
      MAX_FILE_BYTES + 1,
    );
    expect(getRejections(createFile(zip))).toMatchObject([{code: 'tooLarge'}]);
  });

  test('rejects a ZIP that inflates beyond its declared size', () => {
    const zip = createZip({
      'a.csv': VALID_CSV + '\nShop,,ana,other,'.repeat(1000),
    });
    const file = createFile(setDeclaredSize(zip, VALID_CSV.length));
    expect(getRejections(file)).toMatchObject([{code: 'tooLarge'}]);
  });

  test('applies the login limit to all files together', () => {
    const fullCsv = `name,password${'\na,b'.repeat(MAX_LOGIN_COUNT)}`;
    expect(
      getRejections(createFile(fullCsv), createFile(VALID_CSV, 'second.csv')),
    ).toMatchObject([{fileName: 'second.csv', code: 'tooManyLogins'}]);
  });
});

test('an undecodable title does not prevent the scan', () => {
  const csv = Buffer.from(`${HEADER}\nCafé,,ana,s3cret,`, 'latin1');
  expect(getRejections(createFile(csv))).toEqual([]);
});

test('a quote error names its line', () => {
  const [rejection] = getRejections(
    createFile(`${VALID_CSV}\nBank,,ana,"other,`),
  );
  expect(rejection.message).toContain('line 3');
});

test('every unreadable file is listed', () => {
  const rejections = getRejections(
    createFile('', 'a.csv'),
    createFile(VALID_CSV),
    createFile('x', 'b.dash'),
  );
  expect(rejections).toMatchObject([
    {fileName: 'a.csv', code: 'empty'},
    {fileName: 'b.dash', code: 'encrypted'},
  ]);
});
