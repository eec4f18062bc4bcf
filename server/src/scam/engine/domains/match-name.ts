import {splitWords} from '../split-words.js';
import type {Host} from './parse-host.js';

/** Words that a scammer can put in both a sender name and a domain without naming any business. */
const GENERIC_WORDS = new Set(
  splitWords(`
    alert alerts notice urgent final security secure account support bank delivery package parcel postal
    toll tolls parking invoice domain admin service services payment customer reminder important update
    warning fraud billing cloud storage reward rewards refund online your mail post team help desk
    the my us fund funds recovery legal notification notifications customers member office
  `),
);
const MIN_NAME_LENGTH = 4;
const MIN_ABBREVIATION_LENGTH = 3;

/** Returns the lower-case words of `name` that could identify a business. */
export function getNameWords(name: string): string[] {
  return name
    .toLowerCase()
    .replaceAll("'", '')
    .split(/[^a-z0-9]+/)
    .filter(word => word !== '' && !GENERIC_WORDS.has(word));
}

export function containsName({label}: Host, name: string): boolean {
  return getNameWords(name).some(word =>
    word.length >= MIN_NAME_LENGTH
      ? label.includes(word)
      : label.split('-').includes(word),
  );
}

/** Whether the domain is exactly `name`, as "oakdental.com" is for "Oak Dental". */
export function spellsName({label}: Host, name: string): boolean {
  return label === name.toLowerCase().replace(/[^a-z0-9]/g, '');
}

/** Whether the domain is `name` with letters left out, as "cspr.co" is for "Casper". */
export function abbreviatesName({label}: Host, name: string): boolean {
  const letters = getNameWords(name).join('');
  let matchedCount = 0;
  for (const letter of letters) {
    matchedCount += letter === label[matchedCount] ? 1 : 0;
  }
  return (
    label.length >= MIN_ABBREVIATION_LENGTH &&
    label[0] === letters[0] &&
    matchedCount === label.length
  );
}
