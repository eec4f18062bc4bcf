import fc from 'fast-check';
import {expect, test} from 'vitest';
import {
  AddressListReader,
  type ListReport,
} from '../../src/breaches/import/address-list-reader.js';

const ANN = 'ann@example.test';
const BOB = 'bob@example.test';

async function readList(
  text: string,
): Promise<{addresses: string[]; report: ListReport}> {
  const reader = new AddressListReader();
  const addresses: string[] = [];
  for await (const batch of reader.readBatches(text.split('\n'))) {
    addresses.push(...batch);
  }
  return {addresses, report: reader.report};
}

test.each([
  ['one address per line', `${ANN}\n${BOB}`],
  ['capitals and spaces', `  Ann@Example.TEST \n\t${BOB}`],
  ['a byte order mark', `\uFEFF"${ANN}"\n${BOB}`],
  ['blank and empty rows', `\n${ANN}\n \n,,\n${BOB}\n`],
  [
    'a header and extra columns',
    `id,Email Address,name\n1,${ANN},Ann\n2,${BOB},Bob`,
  ],
  [
    'a title that mentions email',
    `Email export,,\n\nid,name,e-mail\n1,Ann,${ANN}\n2,Bob,${BOB}`,
  ],
  [
    'a title that mentions email and no header',
    `Email export,,\n1,Ann,${ANN}\n2,Bob,${BOB}`,
  ],
  [
    'a title that contains an address',
    `Exported by admin@corp.test\n${ANN}\n${BOB}`,
  ],
  ['columns without a header', `1,${ANN},x\n2,${BOB},y`],
  ['semicolons', `name;email\nAnn;${ANN}\nBob;${BOB}`],
  ['tabs', `name\temail\nAnn\t${ANN}\nBob\t${BOB}`],
  [
    'an address in a column with another name',
    `referrer,email\neve@example.test,${ANN}\n,${BOB}`,
  ],
  [
    'a quoted separator',
    `name,referrer,email\n"Lee, Ann",eve@example.test,${ANN}\nBob,,${BOB}`,
  ],
  [
    'two email columns',
    `email,recovery_email,email_verified\n${ANN},${BOB},true`,
  ],
  [
    'a row that is longer than the header',
    `name,email\nLee, Ann,${ANN}\nBob,${BOB}`,
  ],
  ['an unbalanced quote', `name,email\n"Ann,${ANN}\nBob,${BOB}`],
  ['passwords after a colon', `${ANN}:p@ss.word\n${BOB}:secret`],
  ['display names', `Ann Lee <${ANN}>\n"Bob" <${BOB}>`],
  ['two addresses in a quoted cell', `id,emails\n1,"${ANN}; ${BOB}"`],
  ['aligned columns', `id  email\n1   ${ANN}\n22  ${BOB}`],
  ['single quotes', `'${ANN}'\n'${BOB}'`],
  ['several addresses in one line', `${ANN}; ${BOB}`],
])('a list with %s gives its addresses', async (_name, text) => {
  expect((await readList(text)).addresses).toEqual([ANN, BOB]);
});

test.each([
  "o'brien@example.test",
  'ann.lee+shop@mail.example.co.uk',
  'josé@exämple.test',
])('%s is kept unchanged', async address => {
  expect((await readList(address)).addresses).toEqual([address]);
});

test.each([
  'abc@',
  '@example.test',
  'ann@example',
  'ann lee@example.test',
  'a@b@example.test',
  'jos\uFFFD@example.test',
])('%s is skipped and reported by line number', async line => {
  const {addresses, report} = await readList(`${ANN}\n\n${line}`);

  expect(addresses).toEqual([ANN]);
  expect(report).toMatchObject({
    skippedLineCount: 1,
    firstSkippedLineNumbers: [3],
  });
});

test('a title counts as skipped, and the header does not', async () => {
  const {report} = await readList(`Email export\nid,email\n1,${ANN}`);

  expect(report).toMatchObject({
    firstSkippedLineNumbers: [1],
    header: {lineNumber: 2, addressColumnIndexes: [1]},
  });
});

test('every skipped line is counted, and the first 20 are listed', async () => {
  const {report} = await readList('invalid\n'.repeat(50));

  expect(report.skippedLineCount).toBe(50);
  expect(report.firstSkippedLineNumbers).toHaveLength(20);
});

test('no preceding line hides a line that is an address', async () => {
  const addressArbitrary = fc.stringMatching(
    /^[a-z0-9][a-z0-9.+_-]{0,12}@[a-z]{1,8}\.[a-z]{2,4}$/,
  );
  await fc.assert(
    fc.asyncProperty(
      fc.array(fc.oneof(fc.string(), fc.constant('id,email'))),
      addressArbitrary,
      async (lines, address) => {
        const {addresses} = await readList(
          [...lines, address.toUpperCase()].join('\n'),
        );

        expect(addresses.at(-1)).toBe(address);
      },
    ),
    {seed: 1},
  );
});
