import type {LauncherErrorCode} from '../launcherApi';

/** An expected failure. The page maps `code` to its own text. */
export class LauncherError extends Error {
  readonly code: LauncherErrorCode;

  constructor(
    code: LauncherErrorCode,
    message: string,
    options?: ErrorOptions,
  ) {
    super(message, options);
    this.name = 'LauncherError';
    this.code = code;
  }
}
