/**
 * `npx tsx scripts/checkExportSamples.ts DIRECTORY`
 * Parses each export in DIRECTORY and compares the result with its entry in
 * DIRECTORY/expected.json (see docs/password-exports.md). Sends no request.
 */
import {createHash} from 'node:crypto';
import {readFileSync} from 'node:fs';
import {join} from 'node:path';
import {isLogin} from '../desktop/scanner/formats/entries';
import {parseExport} from '../desktop/scanner/formats/parseExport';
import {groupBy} from '../desktop/scanner/groupBy';
import {UnreadableExportError} from '../desktop/scanner/rejections';
import {findSite} from '../desktop/scanner/sites';

type Summary = Record<string, string | number>;

function summarizeExport(name: string, bytes: Uint8Array): Summary {
  try {
    const logins = parseExport({name, bytes}).entries.filter(isLogin);
    const groups = [...groupBy(logins, login => login.password).values()];
    const sortedPasswords = logins
      .map(login => Buffer.from(login.password))
      .sort((first, second) => first.compare(second));
    return {
      login_count: logins.length,
      distinct_password_count: groups.length,
      reuse_group_count: groups.filter(group => group.length > 1).length,
      cross_site_reuse_group_count: groups.filter(
        group => countDomains(group.map(login => login.urls)) > 1,
      ).length,
      passwords_sha256: createHash('sha256')
        .update(sortedPasswords.join('\n'))
        .digest('hex'),
    };
  } catch (error) {
    if (!(error instanceof UnreadableExportError)) {
      throw error;
    }
    return {error: error.code.replace(/[A-Z]/g, '_$&').toLowerCase()};
  }
}

/** Counts public web domains only, as expected.json does. */
function countDomains(urlLists: string[][]): number {
  const sites = urlLists.map(findSite).filter(site => site?.changePasswordUrl);
  return new Set(sites.map(site => site?.domain)).size;
}

function checkDirectory(directory: string): void {
  const expectations = Object.entries(
    JSON.parse(
      readFileSync(join(directory, 'expected.json'), 'utf8'),
    ) as Record<string, Summary>,
  );
  let matchCount = 0;
  for (const [name, expected] of expectations) {
    const actual = summarizeExport(name, readFileSync(join(directory, name)));
    const differingKeys = Object.keys(actual).filter(
      key => actual[key] !== expected[key],
    );
    for (const key of differingKeys) {
      console.error(
        `${name}: ${key} is ${actual[key]}, expected ${expected[key]}`,
      );
    }
    matchCount += differingKeys.length === 0 ? 1 : 0;
  }
  console.log(`${matchCount} of ${expectations.length} files match.`);
  process.exitCode = matchCount === expectations.length ? 0 : 1;
}

const [sampleDirectory] = process.argv.slice(2);
if (sampleDirectory) {
  checkDirectory(sampleDirectory);
} else {
  console.error('Usage: tsx scripts/checkExportSamples.ts DIRECTORY');
  process.exitCode = 2;
}
