import type {Rejection, RejectionCode} from './types';

/** Thrown by a parser. `message` is shown to the user and never quotes the file's content. */
export class UnreadableExportError extends Error {
  readonly code: RejectionCode;

  constructor(code: RejectionCode, message: string) {
    super(message);
    this.name = 'UnreadableExportError';
    this.code = code;
  }
}

/** Thrown by `scanExports` with one `Rejection` per unreadable file. */
export class ExportsRejectedError extends Error {
  readonly rejections: Rejection[];

  constructor(rejections: Rejection[]) {
    super(
      rejections
        .map(({fileName, message}) => `${fileName}: ${message}`)
        .join('\n'),
    );
    this.name = 'ExportsRejectedError';
    this.rejections = rejections;
  }
}
