import {MASK_CHARACTER} from './maskCharacters';

// U+FFFC stands for a link, which is never part of a password.
const LABELLED_PASSWORD =
  /(\b(?:password|passphrase|passwd|pwd|pw)(?: (?:for|to|on)(?: [^\s:]{1,40}){1,3}?)?(?:(?: is| was)? ?[:=]\s{0,4}| (?:is|was)\s{1,4}))("[^"\n]{1,64}"|“[^”\n]{1,64}”|[^\s\ufffc[]{0,127}[^\s\ufffc[.,;])(?=([.,;]?\s?[a-z]?))/gi;
const PLAIN_WORD = /^[A-Za-z][a-z'-]*[!?:]?$/;
/** Words that continue a sentence about a password, as in "your password is expiring". */
const SENTENCE_WORD =
  /^(?:\w+(?:ed|ing)|click|confirm|tap|go|visit|please|use|enter|follow|call|reply|the|a|to|your|you|we|if|not|no|now|about|set|due|reset|safe|secure|weak|strong|wrong|correct|incorrect|valid|invalid|stolen|unsafe|private|ready)[!?:]?$/i;

function isPassword(label: string, value: string, following: string): boolean {
  if (!PLAIN_WORD.test(value)) {
    return true;
  }
  const endsClause = !/^ [a-z]/i.test(following);
  return !SENTENCE_WORD.test(value) && (endsClause || /[:=]/.test(label));
}

export function maskPasswords(text: string): string {
  return text.replace(
    LABELLED_PASSWORD,
    (match, label: string, value: string, following: string) =>
      isPassword(label, value, following)
        ? label + MASK_CHARACTER.repeat(value.length)
        : match,
  );
}
