import {Unzip, type UnzipFileInfo, UnzipInflate, unzipSync} from 'fflate';
import {MAX_FILE_BYTES, MAX_FILE_MEGABYTES} from '../limits';
import {UnreadableExportError} from '../rejections';

/** The data members of Bitwarden, Proton Pass, 1Password and Dashlane archives. */
const DATA_MEMBER_PATTERN =
  /(?:^|\/)(?:data\.json|data\.pgp|export\.data|credentials\.csv)$/i;
/** Safari translates its member names, and users compress exports themselves. */
const TEXT_MEMBER_PATTERN = /\.(?:csv|json|xml)$/i;
const ATTACHMENT_PATTERN = /(?:^|\/)(?:attachments|files|__MACOSX)\//;

const FLAGS_OFFSET = 6;
/** DEFLATE expands at most 1,032 times, so one chunk gives at most 17 MB. */
const CHUNK_BYTES = 16 * 1024;

/** Decompresses only the members that can hold logins. */
export function readDataMembers(archive: Uint8Array): Uint8Array[] {
  // The lowest flag bit marks an encrypted member.
  if ((archive[FLAGS_OFFSET] ?? 0) % 2 === 1) {
    throw new UnreadableExportError(
      'encrypted',
      'This ZIP file is encrypted with a password. Unzip it first, then choose the export inside.',
    );
  }
  try {
    const members = selectDataMembers(listMembers(archive));
    assertWithinLimit(
      members.reduce((sum, member) => sum + member.originalSize, 0),
    );
    return inflateMembers(archive, members);
  } catch (error) {
    if (error instanceof UnreadableExportError) {
      throw error;
    }
    throw new UnreadableExportError(
      'malformed',
      'This ZIP file is damaged, incomplete or protected with a password. Export it again.',
    );
  }
}

function listMembers(archive: Uint8Array): UnzipFileInfo[] {
  const members: UnzipFileInfo[] = [];
  unzipSync(archive, {
    filter: member => {
      members.push(member);
      return false;
    },
  });
  return members;
}

function selectDataMembers(members: UnzipFileInfo[]): UnzipFileInfo[] {
  const candidates = members.filter(({name}) => !ATTACHMENT_PATTERN.test(name));
  const dataMembers = candidates.filter(({name}) =>
    DATA_MEMBER_PATTERN.test(name),
  );
  return dataMembers.length > 0
    ? dataMembers
    : candidates.filter(({name}) => TEXT_MEMBER_PATTERN.test(name));
}

/** Streams the archive and counts the output, because a ZIP bomb can understate its size. */
function inflateMembers(
  archive: Uint8Array,
  members: UnzipFileInfo[],
): Uint8Array[] {
  const outputs = new Map(
    members.map(({name, originalSize}) => [
      name,
      {bytes: new Uint8Array(originalSize), byteCount: 0},
    ]),
  );
  const unzip = new Unzip(file => {
    const output = outputs.get(file.name);
    if (!output) {
      return;
    }
    file.ondata = (error, chunk) => {
      if (error) {
        throw error;
      }
      if (output.byteCount + chunk.length > output.bytes.length) {
        throw new UnreadableExportError(
          'tooLarge',
          'This ZIP file unpacks to a larger size than it declares, so it isn’t safe to open. Export it again.',
        );
      }
      output.bytes.set(chunk, output.byteCount);
      output.byteCount += chunk.length;
    };
    file.start();
  });
  unzip.register(UnzipInflate);
  for (let offset = 0; offset < archive.length; offset += CHUNK_BYTES) {
    const endOffset = offset + CHUNK_BYTES;
    unzip.push(
      archive.subarray(offset, endOffset),
      endOffset >= archive.length,
    );
  }
  return [...outputs.values()].map(({bytes, byteCount}) => {
    if (byteCount !== bytes.length) {
      throw new Error(`Expected ${bytes.length} bytes, inflated ${byteCount}.`);
    }
    return bytes;
  });
}

function assertWithinLimit(byteCount: number): void {
  if (byteCount > MAX_FILE_BYTES) {
    throw new UnreadableExportError(
      'tooLarge',
      `This ZIP file is too large: it unpacks to more than the limit of ${MAX_FILE_MEGABYTES} MB. Export your passwords as CSV instead.`,
    );
  }
}
