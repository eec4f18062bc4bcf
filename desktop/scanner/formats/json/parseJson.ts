import {ValidationError} from 'yup';
import {UnreadableExportError} from '../../rejections';
import type {ParsedExport} from '../entries';
import {readBitwardenEntries} from './bitwarden';
import {readKeeperEntries} from './keeper';
import {readOnePasswordEntries} from './onePassword';
import {readProtonPassEntries} from './protonPass';

const JSON_FORMATS = [
  {rootKey: 'items', format: 'Bitwarden (JSON)', read: readBitwardenEntries},
  {
    rootKey: 'accounts',
    format: '1Password (1PUX)',
    read: readOnePasswordEntries,
  },
  {
    rootKey: 'vaults',
    format: 'Proton Pass (JSON)',
    read: readProtonPassEntries,
  },
  {rootKey: 'records', format: 'Keeper (JSON)', read: readKeeperEntries},
];

/** `text` starts with `{` or `[`. */
export function parseJson(text: string): ParsedExport {
  const json = parseJsonObject(text);
  // A decrypted Proton Pass export has `vaults` and can still carry the flag.
  if (json.encrypted === true && !('vaults' in json)) {
    throw new UnreadableExportError(
      'encrypted',
      'This Bitwarden export is encrypted. Export again and choose .json or .csv, not “.json (Encrypted)”.',
    );
  }
  const jsonFormat = JSON_FORMATS.find(({rootKey}) => rootKey in json);
  if (!jsonFormat) {
    throw new UnreadableExportError(
      'unsupportedFormat',
      'This JSON file isn’t a Bitwarden, 1Password, Proton Pass or Keeper export. Export your passwords as CSV instead.',
    );
  }
  try {
    return {format: jsonFormat.format, entries: jsonFormat.read(json)};
  } catch (error) {
    if (!ValidationError.isError(error)) {
      throw error;
    }
    // `error.message` quotes the value, which can be a password.
    throw new UnreadableExportError(
      'malformed',
      `This looks like a ${jsonFormat.format} export, but “${error.path}” is missing or damaged. Export the file again.`,
    );
  }
}

function parseJsonObject(text: string): Record<string, unknown> {
  try {
    return JSON.parse(text) as Record<string, unknown>;
  } catch {
    // The SyntaxError quotes the text around the error, so it is dropped.
    throw new UnreadableExportError(
      'malformed',
      'This JSON file is damaged or incomplete. Export it again, or export as CSV.',
    );
  }
}
