import {existsSync} from 'node:fs';
import {mkdir, readFile, rename} from 'node:fs/promises';
import {join} from 'node:path';
import pLimit from 'p-limit';
import * as v from 'valibot';
import writeFileAtomic from 'write-file-atomic';
import {companionDataSchema, createCompanionData} from './companionData';
import type {CompanionData} from './companionData';

export const DATA_FILE_NAME = 'companion.json';

const dataFileSchema = v.pipe(v.string(), v.parseJson(), companionDataSchema);

export type DataStore = {
  unreadableDataPath: string | null;
  getData(): CompanionData;
  getFindingsRevision(): number;
  /** Updates run in order. `getData` changes only after the file has been written. */
  updateData(update: (data: CompanionData) => CompanionData): Promise<void>;
};

function writeData(filePath: string, data: CompanionData): Promise<void> {
  return writeFileAtomic(filePath, JSON.stringify(data), {mode: 0o600});
}

async function loadData(
  directory: string,
): Promise<{data: CompanionData; unreadableDataPath: string | null}> {
  const filePath = join(directory, DATA_FILE_NAME);
  let unreadableDataPath: string | null = null;
  if (existsSync(filePath)) {
    const stored = v.safeParse(
      dataFileSchema,
      await readFile(filePath, 'utf8'),
    );
    if (stored.success) {
      return {data: stored.output, unreadableDataPath};
    }
    unreadableDataPath = join(directory, `unreadable-${Date.now()}.json`);
    await rename(filePath, unreadableDataPath);
  }
  const data = createCompanionData();
  await writeData(filePath, data);
  return {data, unreadableDataPath};
}

/** A data file that is damaged or has another format version is moved aside, never overwritten. */
export async function openDataStore(directory: string): Promise<DataStore> {
  await mkdir(directory, {recursive: true, mode: 0o700});
  const loaded = await loadData(directory);
  const runExclusively = pLimit(1);
  let data = loaded.data;
  let findingsRevision = 0;

  return {
    unreadableDataPath: loaded.unreadableDataPath,
    getData: () => data,
    getFindingsRevision: () => findingsRevision,
    updateData: update =>
      runExclusively(async () => {
        const nextData = update(data);
        await writeData(join(directory, DATA_FILE_NAME), nextData);
        if (nextData.findings !== data.findings) {
          findingsRevision += 1;
        }
        data = nextData;
      }),
  };
}
