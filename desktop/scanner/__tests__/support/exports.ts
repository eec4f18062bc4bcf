import {strToU8, zipSync} from 'fflate';
import {isLogin, type Login} from '../../formats/entries';
import {parseExport} from '../../formats/parseExport';
import type {ExportFile} from '../../types';

type Content = string | Uint8Array;

export function createFile(content: Content, name = 'export'): ExportFile {
  return {
    name,
    bytes: typeof content === 'string' ? strToU8(content) : content,
  };
}

export function createZip(members: Record<string, string>): Uint8Array {
  return zipSync(
    Object.fromEntries(
      Object.entries(members).map(([name, text]) => [name, strToU8(text)]),
    ),
  );
}

export function quoteCell(cell: string): string {
  return `"${cell.replaceAll('"', '""')}"`;
}

export function createChromeFile(
  logins: [url: string, username: string, password: string][],
): ExportFile {
  const rows = logins.map(login => ['', ...login, ''].map(quoteCell).join(','));
  return createFile(['name,url,username,password,note', ...rows].join('\n'));
}

export function readLogins(content: Content): Login[] {
  return parseExport(createFile(content)).entries.filter(isLogin);
}

export function readPasswords(content: Content): string[] {
  return readLogins(content).map(login => login.password);
}
