/** Normalized header names of every supported manager, in order of preference. */
const COLUMN_NAMES = {
  password: ['password', 'loginpassword', 'pwd'],
  username: [
    'username',
    'loginusername',
    'loginname',
    'login',
    'email',
    'username2',
    'username3',
  ],
  url: ['url', 'loginuri', 'website', 'urls', 'hostname', 'matchurl'],
  title: ['title', 'name', 'account'],
  type: ['type'],
  group: ['group'],
} as const;

export type ColumnRole = keyof typeof COLUMN_NAMES;

/** The indexes of the columns that can fill each role, in order of preference. */
export type Columns = Record<ColumnRole, number[]>;

/** Ignores case, spaces and punctuation: `Login Name` and `login_name` are equal. */
export function normalizeName(name: string): string {
  return name.toLowerCase().replace(/[\s_-]/g, '');
}

export function findColumns(header: string[]): Columns {
  const names = header.map(normalizeName);
  const findIndexes = (role: ColumnRole): number[] =>
    COLUMN_NAMES[role].flatMap(columnName =>
      names.flatMap((name, index) => (name === columnName ? [index] : [])),
    );
  return {
    password: findIndexes('password'),
    username: findIndexes('username'),
    url: findIndexes('url'),
    title: findIndexes('title'),
    type: findIndexes('type'),
    group: findIndexes('group'),
  };
}

export function hasColumn(header: string[], role: ColumnRole): boolean {
  const columnNames: readonly string[] = COLUMN_NAMES[role];
  return header.some(name => columnNames.includes(normalizeName(name)));
}

/** Returns the first non-empty value at `indexes`, or an empty string. */
export function getCell(row: string[], indexes: number[]): string {
  return indexes.map(index => row[index]).find(Boolean) ?? '';
}

/**
 * A row of a headerless export can hold the words "username" and "password" as
 * values, so a wide row must name three roles, and no row with a URL qualifies.
 */
export function isHeader(row: string[]): boolean {
  const roleCount = Object.values(findColumns(row)).filter(
    indexes => indexes.length > 0,
  ).length;
  const minRoleCount = row.length > 4 ? 3 : 2;
  return roleCount >= minRoleCount && !row.some(cell => cell.includes('://'));
}
