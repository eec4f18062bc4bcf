import {maskAlphanumerics} from './maskCharacters';

// U+2010 to U+2015 are the dashes that editors substitute for a hyphen.
const GROUPED_NUMBER =
  /(?<![\d+]|\d-)\d{3}([ .\u00a0\u2010-\u2015-])\d{2}\1\d{4}(?!-?\d)/g;
const LABELLED_NUMBER =
  /(\b(?:ssn|ss ?#|itin|social(?: security)?)[^\d•]{0,24})(\d{3}[\s-]?\d{2}[\s-]?\d{4})(?!\d)/gi;

export function maskSocialSecurityNumbers(text: string): string {
  return text
    .replace(GROUPED_NUMBER, maskAlphanumerics)
    .replace(
      LABELLED_NUMBER,
      (_match, label: string, digits: string) =>
        label + maskAlphanumerics(digits),
    );
}
