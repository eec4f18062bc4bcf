const TITLE = /^(?:mr|mrs|ms|miss|dr|rev)\.?$/i;
const SUFFIX = /^(?:jr|sr|ii|iii|iv|m\.?d|ph\.?d|esq)\.?$/i;
const SURNAME_PARTICLE = /^(?:da|de|del|della|di|du|la|le|st\.?|van|von)$/i;

/** Turns "Smith, John" into "John Smith". A comma after a given name, as in "John Smith, Jr.", changes nothing. */
function moveSurnameLast(fullName: string): string {
  const [surname = '', givenNames = ''] = fullName
    .split(',')
    .map(part => part.trim());
  const hasGivenName = surname
    .split(' ')
    .slice(0, -1)
    .some(word => !SURNAME_PARTICLE.test(word));
  return givenNames === '' || hasGivenName
    ? fullName
    : `${givenNames} ${surname}`;
}

/** Leaves out titles, suffixes and middle names, which search pages do not expect. */
export function splitFullName(fullName: string): {first: string; last: string} {
  let words = moveSurnameLast(fullName)
    .split(/[\s,]+/)
    .filter(word => word !== '');
  if (words.length > 2 && TITLE.test(words[0] ?? '')) {
    words = words.slice(1);
  }
  while (words.length > 2 && SUFFIX.test(words[words.length - 1] ?? '')) {
    words = words.slice(0, -1);
  }
  const [first = '', ...otherWords] = words;
  const particleIndex = otherWords.findIndex(word =>
    SURNAME_PARTICLE.test(word),
  );
  const lastWords =
    particleIndex < 0 ? otherWords.slice(-1) : otherWords.slice(particleIndex);
  return {first, last: lastWords.join(' ')};
}
