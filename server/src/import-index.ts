import {open} from 'node:fs/promises';
import {resolve} from 'node:path';
import {createInterface} from 'node:readline';
import {BUNDLED_BREACHES} from './breaches/catalogue/bundled-snapshot.js';
import {CatalogueRepository} from './breaches/catalogue/catalogue.repository.js';
import {importAddressList} from './breaches/import/import-address-list.js';
import {
  createProgressPrinter,
  formatImportResult,
} from './breaches/import/import-output.js';
import {parseDatabaseUrl} from './configuration/parse-configuration.js';
import {Database} from './database/database.js';
import {runCommand} from './run-command.js';

await runCommand(async () => {
  const [breachId, path, ...extraArguments] = process.argv.slice(2);
  if (!breachId || !path || extraArguments.length > 0) {
    throw new Error('Usage: npm run index:import -- BREACH_ID FILE');
  }
  const database = new Database({
    connectionString: parseDatabaseUrl(process.env),
  });

  // npm changes the working directory; INIT_CWD is the one where the command was typed.
  const file = await open(resolve(process.env.INIT_CWD ?? '', path));
  const {size} = await file.stat();
  const input = file.createReadStream({encoding: 'utf8'});

  // The server may not have started on this database yet.
  await new CatalogueRepository(database).seedBreaches(BUNDLED_BREACHES);
  const result = await importAddressList(database, {
    breachId,
    openLines: () => createInterface({input, crlfDelay: Infinity}),
    onProgress: createProgressPrinter(() => input.bytesRead / size),
  });
  console.log(formatImportResult(breachId, result));
  await database.close();
});
