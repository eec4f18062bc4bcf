import {UnreadableExportError} from './rejections';

export const MAX_FILE_MEGABYTES = 100;

/** Applies to a file and to the data read from a ZIP archive after decompression. */
export const MAX_FILE_BYTES = MAX_FILE_MEGABYTES * 1024 * 1024;

/** Applies to all files of one scan together. */
export const MAX_LOGIN_COUNT = 100_000;

export function assertFileSize(byteCount: number): void {
  if (byteCount > MAX_FILE_BYTES) {
    throw new UnreadableExportError(
      'tooLarge',
      `This file is too large: the limit is ${MAX_FILE_MEGABYTES} MB. Export again without attachments, or as CSV.`,
    );
  }
}

export function assertLoginCount(loginCount: number): void {
  if (loginCount > MAX_LOGIN_COUNT) {
    throw new UnreadableExportError(
      'tooManyLogins',
      `There are too many logins: the limit is ${MAX_LOGIN_COUNT.toLocaleString('en-US')} in one scan. Export one vault or folder at a time.`,
    );
  }
}
