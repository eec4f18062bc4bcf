import {assertFileSize} from './limits';
import {ExportsRejectedError, UnreadableExportError} from './rejections';
import type {ExportFile} from './types';

type FileAccess = {
  getByteCount(): Promise<number>;
  readBytes(): Promise<Uint8Array>;
};

/** Checks the size before reading. Rejects with `ExportsRejectedError`. */
export async function readExportFile(
  name: string,
  file: FileAccess,
): Promise<ExportFile> {
  try {
    assertFileSize(await file.getByteCount());
    return {name, bytes: await file.readBytes()};
  } catch (error) {
    const {code, message} =
      error instanceof UnreadableExportError
        ? error
        : new UnreadableExportError(
            'unsupportedFormat',
            'This file can’t be opened. Check that it is still there. If it is a folder, choose the export file inside it.',
          );
    throw new ExportsRejectedError([{fileName: name, code, message}]);
  }
}
