// `npm run dev` runs this first, so that an unreachable database is its only output.
import {runCommand} from '../src/run-command.js';
import {
  createDatabaseIfMissing,
  getLocalDatabaseUrl,
} from './local-database.js';

await runCommand(() => createDatabaseIfMissing(getLocalDatabaseUrl()));
