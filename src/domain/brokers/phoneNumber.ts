const EXTENSION = /(?:extension|ext\.?|x|#)\s*\d+\s*$/i;
/** Includes the direction marks that a number copied from Contacts carries. */
const SEPARATORS = /[\s()./\p{Pd}\p{Cf}]/gu;
const US_NUMBER = /^(?:\+?1)?([2-9]\d{2})(\d{3})(\d{4})$/;

/** Returns "(415) 555-0132", or undefined when `text` is not a US number. */
export function formatUsPhoneNumber(text: string): string | undefined {
  const digits = text.replace(SEPARATORS, '').replace(EXTENSION, '');
  return US_NUMBER.test(digits)
    ? digits.replace(US_NUMBER, '($1) $2-$3')
    : undefined;
}
