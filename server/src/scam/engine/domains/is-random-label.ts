const VOWELS = /[aeiouy]/g;
const DIGRAPH = /[cgpst]h|ck|ng/g;
const LONG_CONSONANT_RUN = /[bcdfghjklmnpqrstvwxz]{6}/;
const RARE_LETTER_PAIR =
  /q[^u]|[bcfghjkmpvwz]x|x[bdgjkqrvwz]|[bcdfghjkpstvwx]z|z[bcdfgjkpqrsv]|j[bcdfghjklmnqrstvwyz]|v[bcdfghjkmnpqtw]|[cfghkpvw][jq]|[cfgpw]v|[fg]k|uu|yy/g;
const DIGIT_BEFORE_LETTER = /\d[a-z]/g;

/** Whether a domain label or mailbox name looks machine-generated, as "xkq7vz" does. */
export function isRandomLabel(label: string): boolean {
  return label.split(/[-._]/).some(part => {
    if (part.length < 5) {
      return part.length === 4 && /[a-z]\d[a-z]/.test(part);
    }
    const letterCount = part.replace(/\d/g, '').length;
    const vowelCount = part.match(VOWELS)?.length ?? 0;
    const rarePairCount = part.match(RARE_LETTER_PAIR)?.length ?? 0;
    const digitRunCount = part.match(DIGIT_BEFORE_LETTER)?.length ?? 0;
    return (
      LONG_CONSONANT_RUN.test(part.replace(DIGRAPH, 's')) ||
      (letterCount >= 5 && vowelCount === 0) ||
      rarePairCount + digitRunCount >=
        (part.length <= 7 && vowelCount <= 1 ? 1 : 2) ||
      /\d{5}/.test(part)
    );
  });
}
