import {isOpen} from './accountRows';
import type {AccountRow} from './accountRows';

export const FILTERS = {
  toFix: isOpen,
  breached: row => row.status === 'breached',
  reused: row => isOpen(row) && row.reuseCount > 0,
  unchecked: row => !row.isChecked,
  fixed: row => row.status === 'fixed',
  all: () => true,
} satisfies Record<string, (row: AccountRow) => boolean>;

export type FilterName = keyof typeof FILTERS;

export function countRows(rows: AccountRow[], filterName: FilterName): number {
  return rows.filter(FILTERS[filterName]).length;
}

export function filterRows(
  rows: AccountRow[],
  filterName: FilterName,
  searchText: string,
): AccountRow[] {
  const query = searchText.trim().toLowerCase();
  return rows
    .filter(FILTERS[filterName])
    .filter(row =>
      `${row.name} ${row.username ?? ''}`.toLowerCase().includes(query),
    );
}
