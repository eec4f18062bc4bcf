import {describe, expect, test} from 'vitest';
import {parseExport} from '../formats/parseExport';
import {createFile, createZip, readPasswords} from './support/exports';

const SHOP_LOGIN = {
  title: 'Shop',
  username: 'ana',
  password: 's3cret',
  urls: ['https://shop.test'],
};

const BITWARDEN_JSON = JSON.stringify({
  encrypted: false,
  items: [
    {
      type: 1,
      name: 'Shop',
      login: {
        username: 'ana',
        password: 's3cret',
        uris: [{uri: 'https://shop.test'}],
      },
      passwordHistory: [{password: 'old'}],
    },
    {type: 1, deletedDate: '2026-01-01', login: {password: 'old'}},
    {type: 2, name: 'Note'},
  ],
});

const ONE_PASSWORD_JSON = JSON.stringify({
  accounts: [
    {
      vaults: [
        {
          items: [
            {
              categoryUuid: '001',
              state: 'archived',
              overview: {title: 'Shop', url: 'https://shop.test'},
              details: {
                loginFields: [
                  {designation: 'username', value: 'ana'},
                  {designation: 'password', value: 's3cret'},
                ],
              },
            },
            {categoryUuid: '005', state: 'trashed', details: {password: 'old'}},
            {categoryUuid: '109', details: {password: 'wifi'}},
          ],
        },
      ],
    },
  ],
});

const PROTON_PASS_JSON = JSON.stringify({
  vaults: {
    personal: {
      items: [
        {
          state: 1,
          data: {
            type: 'login',
            metadata: {name: 'Shop'},
            content: {
              itemUsername: '',
              itemEmail: 'ana',
              password: 's3cret',
              urls: ['https://shop.test'],
            },
          },
        },
        {state: 2, data: {type: 'login', content: {password: 'old'}}},
        {state: 1, data: {type: 'wifi', content: {password: 'wifi'}}},
      ],
    },
  },
});

function createXmlEntry(fields: Record<string, string>, children = ''): string {
  const strings = Object.entries(fields).map(
    ([key, value]) =>
      `<String><Key>${key}</Key><Value ProtectInMemory="True">${value}</Value></String>`,
  );
  return `<Entry>${strings.join('\n')}${children}</Entry>`;
}

function createKeePassXml(content: string): string {
  return `<?xml version="1.0"?>
    <KeePassFile>
      <Meta><RecycleBinUUID>bin</RecycleBinUUID></Meta>
      <Root><Group><UUID>root</UUID>${content}</Group></Root>
    </KeePassFile>`;
}

describe('reads the login, and skips the trashed and non-login items, of', () => {
  test.each([
    ['Bitwarden JSON', BITWARDEN_JSON],
    ['a Bitwarden ZIP', createZip({'data.json': BITWARDEN_JSON})],
    [
      'a 1Password 1PUX',
      createZip({'export.attributes': '{}', 'export.data': ONE_PASSWORD_JSON}),
    ],
    [
      'a Proton Pass ZIP',
      createZip({'Proton Pass/data.json': PROTON_PASS_JSON}),
    ],
  ])('%s', (_description, content) => {
    expect(parseExport(createFile(content)).entries).toEqual([
      SHOP_LOGIN,
      'deleted',
      'notLogin',
    ]);
  });
});

test('a Keeper record is a login when its type is login or absent', () => {
  const records = [
    {$type: 'login', password: 'typed'},
    {password: 'untyped'},
    {$type: 'sshKeys', password: 'passphrase'},
  ];
  expect(readPasswords(JSON.stringify({records}))).toEqual([
    'typed',
    'untyped',
  ]);
});

describe('KeePass XML', () => {
  test('reads an entry in a nested group without its history', () => {
    const entry = createXmlEntry(
      {
        Title: 'Shop',
        UserName: 'ana',
        Password: 's3cret',
        URL: 'https://shop.test',
      },
      `<History>${createXmlEntry({Password: 'old'})}</History>`,
    );
    const xml = createKeePassXml(`<Group>${entry}</Group>`);
    expect(parseExport(createFile(xml)).entries).toEqual([SHOP_LOGIN]);
  });

  test('skips the subgroups of the recycle bin', () => {
    const xml = createKeePassXml(
      `<Group><UUID>bin</UUID><Group>${createXmlEntry({Password: 'old'})}</Group></Group>`,
    );
    expect(parseExport(createFile(xml)).entries).toEqual(['deleted']);
  });

  test.each([
    ['007', '007'],
    [' true ', ' true '],
    ['&lt;&amp;amp;&quot;&apos;', '<&amp;"\''],
    ['&#233;&#x1F600;', 'é😀'],
    ['<![CDATA[<&amp;>]]>', '<&amp;>'],
  ])('decodes the password %j as %j', (encoded, expected) => {
    expect(
      readPasswords(createKeePassXml(createXmlEntry({Password: encoded}))),
    ).toEqual([expected]);
  });

  test('decodes more entities than the parser allows for a DTD', () => {
    const xml = createKeePassXml(
      createXmlEntry({Password: 'a&amp;b'}).repeat(2000),
    );
    expect(readPasswords(xml)).toEqual(Array(2000).fill('a&b'));
  });
});

describe('ZIP', () => {
  test('reads only credentials.csv of a Dashlane archive', () => {
    const zip = createZip({
      'credentials.csv': 'username,username2,title,password\nana,,Shop,s3cret',
      'wifi.csv': 'name,password\nHome,wifi',
    });
    expect(readPasswords(zip)).toEqual(['s3cret']);
  });

  test('finds the translated password file of a Safari archive', () => {
    const zip = createZip({
      'Safari/Verlauf.json': '{"history": []}',
      'Safari/Passwörter.csv': 'Title,URL,Username,Password\nShop,,ana,s3cret',
    });
    expect(readPasswords(zip)).toEqual(['s3cret']);
  });

  test('ignores an attachment that has the name of the data member', () => {
    const zip = createZip({
      'attachments/Shop/data.json': '{"broken',
      'data.json': BITWARDEN_JSON,
    });
    expect(readPasswords(zip)).toEqual(['s3cret']);
  });
});
