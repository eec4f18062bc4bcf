import {UnreadableExportError} from '../../rejections';
import {findColumns, hasColumn, isHeader} from './columns';
import type {Layout} from './layout';

/** Drops repeats of the header, and rejects an appended export whose columns differ. */
export function dropBodyHeaders(rows: string[][], layout: Layout): string[][] {
  const {header, columns} = layout;
  if (header.length === 0) {
    return rows;
  }
  return rows.filter(row => {
    if (header.every((name, index) => row[index] === name)) {
      return false;
    }
    if (!isExportHeader(row)) {
      return true;
    }
    if (JSON.stringify(findColumns(row)) !== JSON.stringify(columns)) {
      throw new UnreadableExportError(
        'malformed',
        'This file joins exports that have different columns, so its passwords can’t be read reliably. Choose the original files together instead.',
      );
    }
    return false;
  });
}

/** Stricter than `isHeader`, because a login's values can be "username" and "password". */
function isExportHeader(row: string[]): boolean {
  return hasColumn(row, 'url') && hasColumn(row, 'password') && isHeader(row);
}
