export const MAX_FILE_MEGABYTES = 100;

/** Applies to a file and to the data read from a ZIP archive after decompression. */
export const MAX_FILE_BYTES = MAX_FILE_MEGABYTES * 1024 * 1024;

/** Applies to all files of one scan together. */
export const MAX_LOGIN_COUNT = 100_000;
