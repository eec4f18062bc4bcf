import {hash} from 'node:crypto';
import type {Database} from '../../database/database.js';
import {updateCoverage} from '../lookup/update-coverage.js';
import {AddressListReader, type ListReport} from './address-list-reader.js';
import {ImportRepository} from './import.repository.js';

export interface ImportProgress {
  phase: 'reading' | 'indexing';
  addressCount: number;
}

export interface ImportOptions {
  breachId: string;
  /** Called once, when the database is ready to receive the lines. */
  openLines: () => AsyncIterable<string> | Iterable<string>;
  isSample?: boolean;
  onProgress?: (progress: ImportProgress) => void;
}

export interface ImportResult extends ListReport {
  addedCount: number;
  isSearchable: boolean;
  isSample: boolean;
}

function createEmptyListError({lineCount, header}: ListReport): Error {
  const scope = header
    ? ` under the "email" columns of the header on line ${header.lineNumber}`
    : '';
  return new Error(
    `No email address found in ${lineCount} lines${scope}. Expected uncompressed UTF-8 text with an address in each line.`,
  );
}

/** Adds a list to the index in one transaction: lookups see all of it, with its coverage, or none. */
export function importAddressList(
  database: Database,
  {breachId, openLines, isSample = false, onProgress}: ImportOptions,
): Promise<ImportResult> {
  const reader = new AddressListReader();
  const {report} = reader;

  async function* readHashBatches(): AsyncGenerator<string[]> {
    for await (const addresses of reader.readBatches(openLines())) {
      yield addresses.map(address => hash('sha1', address));
      onProgress?.({phase: 'reading', addressCount: report.addressCount});
    }
  }

  return database.runInTransaction(async transaction => {
    const repository = new ImportRepository(transaction);
    const breach = await repository.findBreach(breachId);
    if (!breach) {
      throw new Error(
        `Unknown breach id "${breachId}". Use an id from GET /breaches; ids are case-sensitive.`,
      );
    }

    await repository.stageHashes(readHashBatches());
    if (report.addressCount === 0) {
      throw createEmptyListError(report);
    }

    onProgress?.({phase: 'indexing', addressCount: report.addressCount});
    const addedCount = await repository.insertStagedHashes(breach.key);
    if (addedCount > 0) {
      await repository.updateStatistics();
      await repository.recordImport(breach.key, isSample);
      await updateCoverage(transaction);
    }
    return {
      ...report,
      addedCount,
      isSearchable: breach.isSearchable,
      isSample: await repository.isSampleList(breach.key),
    };
  });
}
