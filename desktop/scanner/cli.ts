/** `npm run -s desktop:scan -- FILE...`: the scanner without a window. */
import {randomUUID} from 'node:crypto';
import {readFile, stat} from 'node:fs/promises';
import {resolve} from 'node:path';
import {DEFAULT_RANGE_URL} from './rangeClient';
import {readExportFile} from './readExportFile';
import {ExportsRejectedError} from './rejections';
import {scanExports} from './scanExports';
import type {ExportFile} from './types';

const REJECTED_EXIT_CODE = 1;
const USAGE_EXIT_CODE = 2;

function readNamedFile(name: string): Promise<ExportFile> {
  // npm runs scripts in the project root and passes the caller's directory in INIT_CWD.
  const path = resolve(process.env.INIT_CWD ?? '.', name);
  return readExportFile(name, {
    getByteCount: async () => (await stat(path)).size,
    readBytes: () => readFile(path),
  });
}

async function printScan(fileNames: string[]): Promise<void> {
  const {report} = await scanExports({
    files: await Promise.all(fileNames.map(readNamedFile)),
    rangeUrl: process.env.PASSWORD_RANGE_URL || DEFAULT_RANGE_URL,
    userAgent: 'Porchlight',
    // Ids are not printed, so their key need not persist.
    idKey: randomUUID(),
  });
  const {loginCount, uncheckedCount} = report;
  const findings = report.findings.map(
    ({domain, kind, reuseCount, breachCount}) => ({
      domain,
      kind,
      reuseCount,
      breachCount,
    }),
  );
  console.log(JSON.stringify({loginCount, uncheckedCount, findings}, null, 2));

  if (loginCount === 0) {
    console.error('No saved passwords were found, so nothing was checked.');
  } else if (uncheckedCount > 0) {
    console.error(
      `${uncheckedCount} of ${loginCount} logins were not checked for breaches, because the breach database did not answer properly. Try again.`,
    );
  }
}

const fileNames = process.argv.slice(2);
if (fileNames.length === 0) {
  console.error('Usage: npm run -s desktop:scan -- FILE...');
  process.exitCode = USAGE_EXIT_CODE;
} else {
  printScan(fileNames).catch((error: unknown) => {
    if (!(error instanceof ExportsRejectedError)) {
      throw error;
    }
    console.error(error.message);
    process.exitCode = REJECTED_EXIT_CODE;
  });
}
