import {MASK_CHARACTER} from './maskCharacters';

// U+FFFC stands for a link, which is never part of a password.
const LABELLED_PASSWORD =
  /(\b(?:passwords?|passphrase|passwd|pwd|pw)(?: (?:for|to|on)(?: [^\s:]{1,40}){1,3}?)?(?:(?: is| was)? ?[:=]\s{0,4}| (?:is|was)\s{1,4}))("[^"\n]{1,64}"|“[^”\n]{1,64}”|[^\s\ufffc[]{0,127}[^\s\ufffc[.,;])(?=([.,;]?\s?[a-z]?))/gi;
// Without "is" or a colon before it, only a value that mixes letters and digits counts as a password.
const VALUE_AFTER_LABEL =
  /(\b(?:(?:my|your|the) password|pass:) )([^\s\ufffc]{5,63}[^\s\ufffc.,;])/gi;
const VALUE_BEFORE_LABEL =
  /(?<!\S)[^\s\ufffc]{6,64}(?= (?:is|was) (?:one of )?(?:your|my) passwords?\b)/gi;
const PLAIN_WORD = /^[A-Za-z][a-z'-]*[!?:]?$/;
/** Words that continue a sentence about a password, as in "your password is expiring". */
const SENTENCE_WORD =
  /^(?:\w+(?:ed|ing)|click|confirm|tap|go|visit|please|use|enter|follow|call|reply|the|a|to|your|you|we|if|not|no|now|about|set|due|reset|safe|secure|weak|strong|wrong|correct|incorrect|valid|invalid|stolen|unsafe|private|ready|expires|out-of-date|old)[!?:]?$/i;

function isPassword(label: string, value: string, following: string): boolean {
  if (!PLAIN_WORD.test(value)) {
    return true;
  }
  const endsClause = !/^ [a-z]/i.test(following);
  return !SENTENCE_WORD.test(value) && (endsClause || /[:=]/.test(label));
}

function maskValue(value: string): string {
  return MASK_CHARACTER.repeat(value.length);
}

function maskMixedValue(value: string): string {
  return /[a-z]/i.test(value) && /\d/.test(value) ? maskValue(value) : value;
}

export function maskPasswords(text: string): string {
  return text
    .replace(
      LABELLED_PASSWORD,
      (match, label: string, value: string, following: string) =>
        isPassword(label, value, following) ? label + maskValue(value) : match,
    )
    .replace(
      VALUE_AFTER_LABEL,
      (_match, label: string, value: string) => label + maskMixedValue(value),
    )
    .replace(VALUE_BEFORE_LABEL, maskMixedValue);
}
