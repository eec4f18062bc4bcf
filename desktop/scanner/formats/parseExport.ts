import {legacyHookDecode} from '@exodus/bytes/encoding-lite.js';
import {assertFileSize} from '../limits';
import {UnreadableExportError} from '../rejections';
import type {ExportFile, RejectionCode} from '../types';
import {parseCsv} from './csv/parseCsv';
import {isLogin, type ParsedExport} from './entries';
import {parseJson} from './json/parseJson';
import {parseKeePassXml} from './parseKeePassXml';
import {readDataMembers} from './zipMembers';

const ZIP_SIGNATURE = [0x50, 0x4b, 0x03, 0x04];
const KEEPASS_DATABASE_SIGNATURE = [0x03, 0xd9, 0xa2, 0x9a];

/** The decoder's replacement character, or an unpaired surrogate from a JSON escape. */
const UNDECODABLE_PATTERN = /[\uFFFD\p{Surrogate}]/u;

/** A ZIP member rejected for one of these reasons is not an export, such as Safari's history. */
const UNRELATED_MEMBER_CODES: RejectionCode[] = [
  'empty',
  'noPasswordColumn',
  'unsupportedFormat',
];

/** Detects the format from the content. Throws `UnreadableExportError`. */
export function parseExport({name, bytes}: ExportFile): ParsedExport {
  assertFileSize(bytes.length);
  if (hasSignature(bytes, KEEPASS_DATABASE_SIGNATURE)) {
    throw new UnreadableExportError(
      'encrypted',
      'This is an encrypted KeePass database, not an export. Open it in KeePass or KeePassXC and export it as XML or CSV.',
    );
  }
  // Dashlane's archive has no documented signature.
  if (name.toLowerCase().endsWith('.dash')) {
    throw new UnreadableExportError(
      'encrypted',
      'This is an encrypted Dashlane archive. Export again and choose CSV.',
    );
  }
  const parsed = hasSignature(bytes, ZIP_SIGNATURE)
    ? parseZip(bytes)
    : parseText(bytes);
  assertPasswordsDecoded(parsed);
  return parsed;
}

function hasSignature(bytes: Uint8Array, signature: number[]): boolean {
  return signature.every((byte, index) => bytes[index] === byte);
}

function parseZip(archive: Uint8Array): ParsedExport {
  const members = readDataMembers(archive).flatMap(bytes => {
    try {
      return [parseText(bytes)];
    } catch (error) {
      if (
        error instanceof UnreadableExportError &&
        UNRELATED_MEMBER_CODES.includes(error.code)
      ) {
        return [];
      }
      throw error;
    }
  });
  if (members.length === 0) {
    throw new UnreadableExportError(
      'unsupportedFormat',
      'This ZIP file or spreadsheet holds no password export that Porchlight can read. Export or save your passwords as CSV.',
    );
  }
  return {
    format: [...new Set(members.map(member => member.format))].join(', '),
    entries: members.flatMap(member => member.entries),
  };
}

function parseText(bytes: Uint8Array): ParsedExport {
  const text = legacyHookDecode(bytes);
  const content = text.trimStart();
  if (content === '') {
    throw new UnreadableExportError(
      'empty',
      'This file is empty. Export your passwords again.',
    );
  }
  if (content.startsWith('-----BEGIN PGP MESSAGE-----')) {
    throw new UnreadableExportError(
      'encrypted',
      'This export is encrypted with PGP. Export again without PGP encryption.',
    );
  }
  if (content.includes('\0')) {
    throw new UnreadableExportError(
      'unsupportedFormat',
      'This file isn’t readable text. Choose a CSV, JSON, XML or ZIP export, saved as UTF-8.',
    );
  }
  if (/^(?:\{\s*["}]|\[\s*[{\]])/.test(content)) {
    return parseJson(content);
  }
  return /^<[?!a-z]/i.test(content) ? parseKeePassXml(content) : parseCsv(text);
}

function assertPasswordsDecoded({entries}: ParsedExport): void {
  const entryIndex = entries.findIndex(
    entry => isLogin(entry) && UNDECODABLE_PATTERN.test(entry.password),
  );
  if (entryIndex !== -1) {
    throw new UnreadableExportError(
      'undecodablePassword',
      `The password in entry ${entryIndex + 1} has characters that can’t be read in this file’s encoding. Export the file again, or save it as UTF-8.`,
    );
  }
}
