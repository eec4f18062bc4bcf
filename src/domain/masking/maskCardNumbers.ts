import {maskAlphanumerics} from './maskCharacters';

// Payment networks issue numbers that start with 2 to 6. A leading "+" marks a phone number.
const GROUPED_NUMBER =
  /(?<![\d+]|\d{4}[ -])[2-6]\d{3}\s?[\s.-](?:\d{4}\s?[\s.-]\d{4}\s?[\s.-]\d{4}|\d{6}[\s.-]\d{4,5})(?!\d)/g;
const CHECKSUM_CANDIDATE =
  /(?<![\d+])[2-6]\d{3}(?:\d{9,15}|(?:[ -]\d{4}){3})(?!\d)/g;
const LABELLED_NUMBER =
  /(\bcard(?: number| no\.?| #)?(?: is)?:?\s{0,2})(\d(?:[ -]?\d){12,18})(?!\d)/gi;

function hasLuhnChecksum(cardNumber: string): boolean {
  const sum = [...cardNumber.replace(/\D/g, '')]
    .reverse()
    .map((digit, index) => Number(digit) * (index % 2 === 0 ? 1 : 2))
    .reduce((total, value) => total + (value > 9 ? value - 9 : value), 0);
  return sum % 10 === 0;
}

/** A labelled or card-shaped number needs no valid checksum, because text recognition misreads digits. */
export function maskCardNumbers(text: string): string {
  return text
    .replace(CHECKSUM_CANDIDATE, candidate =>
      hasLuhnChecksum(candidate) ? maskAlphanumerics(candidate) : candidate,
    )
    .replace(GROUPED_NUMBER, maskAlphanumerics)
    .replace(
      LABELLED_NUMBER,
      (_match, label: string, digits: string) =>
        label + maskAlphanumerics(digits),
    );
}
