import {isLogin, type Login} from './formats/entries';
import {parseExport} from './formats/parseExport';
import {assertLoginCount} from './limits';
import {ExportsRejectedError, UnreadableExportError} from './rejections';
import type {
  CheckOptions,
  ExportFile,
  FileResult,
  Rejection,
  SkipReason,
} from './types';

/** Parses every file, so that `ExportsRejectedError` lists all the unreadable ones. */
export function readExports(
  files: ExportFile[],
  {signal, onProgress}: CheckOptions,
): {fileResults: FileResult[]; logins: Login[]} {
  const fileResults: FileResult[] = [];
  const rejections: Rejection[] = [];
  let logins: Login[] = [];

  for (const [fileIndex, file] of files.entries()) {
    signal?.throwIfAborted();
    onProgress?.({
      phase: 'reading',
      completedCount: fileIndex,
      totalCount: files.length,
    });
    try {
      const {format, entries} = parseExport(file);
      const fileLogins = entries.filter(isLogin);
      assertLoginCount(logins.length + fileLogins.length);
      logins = logins.concat(fileLogins);
      const countSkipped = (reason: SkipReason): number =>
        entries.filter(entry => entry === reason).length;
      fileResults.push({
        name: file.name,
        format,
        loginCount: fileLogins.length,
        skippedCounts: {
          noPassword: countSkipped('noPassword'),
          notLogin: countSkipped('notLogin'),
          deleted: countSkipped('deleted'),
        },
      });
    } catch (error) {
      if (!(error instanceof UnreadableExportError)) {
        throw error;
      }
      const {code, message} = error;
      rejections.push({fileName: file.name, code, message});
    }
  }
  if (rejections.length > 0) {
    throw new ExportsRejectedError(rejections);
  }
  return {fileResults, logins};
}
