import {describe, expect, test} from 'vitest';
import {parseExport} from '../formats/parseExport';
import {createFile, readLogins, readPasswords} from './support/exports';

const LASTPASS_HEADER = 'url,username,password,totp,extra,name,grouping,fav';

describe('reads the username, password and URL of', () => {
  test.each([
    [
      'Chrome, Edge or Brave',
      'name,url,username,password,note\nShop,https://shop.test,ana,s3cret,',
    ],
    [
      'Firefox',
      '"url","username","password","httpRealm","guid"\r\n"https://shop.test","ana","s3cret",,"{1}"',
    ],
    [
      'Safari or Apple Passwords',
      'Title,URL,Username,Password,Notes,OTPAuth\nshop.test (ana),https://shop.test,ana,s3cret,,',
    ],
    [
      'Bitwarden',
      'folder,favorite,type,name,login_uri,login_username,login_password\n,,login,Shop,https://shop.test,ana,s3cret',
    ],
    [
      '1Password',
      'Title,Url,Username,Password,OTPAuth,Favorite,Archived\nShop,https://shop.test,ana,s3cret,,false,true',
    ],
    ['LastPass', `${LASTPASS_HEADER}\nhttps://shop.test,ana,s3cret,,,Shop,,0`],
    [
      'Dashlane',
      'username,username2,username3,title,password,note,url\n,ana,,Shop,s3cret,,https://shop.test',
    ],
    ['Dashlane', '"Shop","https://shop.test","ana","s3cret",""'],
    [
      'KeePassXC',
      '"Group","Title","Username","Password","URL"\n"Root","Shop","ana","s3cret","https://shop.test"',
    ],
    [
      'KeePass',
      '"Account","Login Name","Password","Web Site","Comments"\n"Shop","ana","s3cret","https://shop.test",""',
    ],
    [
      'Proton Pass',
      'type,name,url,email,username,password,createTime\nlogin,Shop,https://shop.test,ana,,s3cret,1',
    ],
    [
      'NordPass',
      'name,url,username,password,cardholdername,type\nShop,https://shop.test,ana,s3cret,,password',
    ],
    ['Keeper', '"Home","Shop","ana","s3cret","https://shop.test","",""'],
    [
      'RoboForm',
      'Name,Url,MatchUrl,Login,Pwd,Note\nShop,https://shop.test,https://shop.test,ana,s3cret,,"Password$,,,pwd,s3cret"',
    ],
  ])('a %s CSV', (product, csv) => {
    expect(parseExport(createFile(csv))).toMatchObject({
      format: `${product} (CSV)`,
      entries: [
        {username: 'ana', password: 's3cret', urls: ['https://shop.test']},
      ],
    });
  });
});

describe('skips', () => {
  test.each([
    [
      'a row without a password',
      'name,url,username,password\nShop,,ana,',
      'noPassword',
    ],
    [
      'a KeePass field reference',
      'Group,Title,Password\nRoot,Copy,{REF:P@I:46C9B1FF}',
      'noPassword',
    ],
    ['a Wi-Fi item', 'type,name,password\nwifi,Home,s3cret', 'notLogin'],
    [
      'a LastPass note',
      `${LASTPASS_HEADER}\nhttp://sn,,s3cret,,,Note,,0`,
      'notLogin',
    ],
    [
      'Firefox sync keys',
      'url,username,password\nchrome://FirefoxAccounts,id,keys',
      'notLogin',
    ],
    [
      'the recycle bin',
      'Group,Title,Password\nRoot/Recycle Bin/Old,Shop,s3cret',
      'deleted',
    ],
    [
      'a translated recycle bin',
      'Group,Title,Password\nRoot/Papierkorb,Shop,s3cret',
      'deleted',
    ],
  ])('%s', (_description, csv, reason) => {
    expect(parseExport(createFile(csv)).entries).toEqual([reason]);
  });
});

test('an entry with several URLs is one login', () => {
  const csv =
    'name,login_uri,login_password\nShop,"https://a.test,https://b.test",s3cret';
  expect(readLogins(csv)).toMatchObject([
    {urls: ['https://a.test', 'https://b.test']},
  ]);
});

test('spaces around a password are kept', () => {
  expect(readPasswords('name,url,password\nShop,, s3cret ')).toEqual([
    ' s3cret ',
  ]);
});

test('a quote inside an unquoted password is literal', () => {
  expect(readPasswords('name,url,password\nShop,,s3"cret')).toEqual([
    's3"cret',
  ]);
});

test('KeePass backslash escapes are decoded', () => {
  const csv = String.raw`"Account","Login Name","Password","Web Site"
"Shop","ana","a\"b\\","https://shop.test"`;
  expect(readPasswords(csv)).toEqual(['a"b\\']);
});

test('RoboForm apostrophe escapes are decoded', () => {
  const csv = "Name,Login,Pwd\nA,ana,'@home\nB,ana,''tis\nC,ana,'plain";
  expect(readPasswords(csv)).toEqual(['@home', "'tis", "'plain"]);
});

test('the folder after an unquoted LastPass note is not read as a password', () => {
  const csv = [
    LASTPASS_HEADER,
    'https://a.test,ana,first,,line 1',
    'line "2"',
    'line 3,Shop,Personal,0',
    'https://b.test,ana,second,,,Bank,,0',
  ].join('\n');
  expect(readPasswords(csv)).toEqual(['first', 'second']);
});

test('a Keeper row whose values are column names is data', () => {
  const csv =
    ',Router,username,password,,,\n,Shop,ana,s3cret,https://shop.test,,';
  expect(readPasswords(csv)).toEqual(['password', 's3cret']);
});

test('a Keeper row with three column names hides no earlier login', () => {
  const csv =
    ',Shop,ana,s3cret,https://shop.test,,\nEmail,Account,ana,password,,,';
  expect(readPasswords(csv)).toEqual(['s3cret', 'password']);
});

test.each(['192.168.1.1', 'android://hash@com.shop.app/'])(
  'a Keeper export can start with a login at %s',
  url => {
    const csv = `,First,ana,first,${url},,\n,Shop,ana,s3cret,https://shop.test,,`;
    expect(readPasswords(csv)).toEqual(['first', 's3cret']);
  },
);

test('a line of a Keeper note is not taken for a header', () => {
  const csv =
    ',Shop,ana,s3cret,https://shop.test,"Asks for:\nlogin,password\n",';
  expect(readPasswords(csv)).toEqual(['s3cret']);
});
