/** KeePassXC translates the name of the recycle bin, and its CSV has no other marker. */
const RECYCLE_BIN_NAMES = new Set([
  'Recycle Bin',
  'Cestino',
  'Corbeille',
  'Kosz',
  'Koš',
  'Lixeira',
  'Papelera',
  'Papierkorb',
  'Papirkurv',
  'Papperskorg',
  'Prullenbak',
  'Reciclagem',
  'Roskakori',
  'Thùng rác',
  'Çöp kutusu',
  'Корзина',
  'Смітник',
  'ゴミ箱',
  '回收桶',
  '回收站',
  '휴지통',
]);

/** `groupPath` is `<root>/<group>/...`; the recycle bin is a child of the root. */
export function isInRecycleBin(groupPath: string): boolean {
  return RECYCLE_BIN_NAMES.has(groupPath.split('/')[1] ?? '');
}
