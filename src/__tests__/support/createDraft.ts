import {createEmptyData, type AppData} from '../../domain/appData';

/** Returns empty data that domain functions can edit in place. */
export function createDraft(): AppData {
  return structuredClone(createEmptyData());
}
