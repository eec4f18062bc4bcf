import {
  createMappedText,
  replaceMatches,
  type MappedText,
} from './mapped-text.js';

const INVISIBLE_CHARACTERS = /\p{Default_Ignorable_Code_Point}+/gu;
const LINE_ENDING = /\r\n?|[\u2028\u2029]/g;
const HORIZONTAL_WHITESPACE = /[^\S\n]{2,}|[^\S\n ]/g;
const QUOTE_PREFIX = /^[> ]+/gm;
const TRAILING_SPACE = / $/gm;
/** A mail client wraps a long From line before its address. */
const SENDER_LINE_BREAK = /\n(?=<[^\s<>]{1,64}@)(?<=^from:[^\n@]{1,200}\n)/gim;
const DEFANGED_DOT = / ?(?:\[\.\]|\(\.\)|[[(]dot[\])]) ?/gi;
const DEFANGED_SCHEME = /\bhxxp/gi;

/** Whitespace that line wrapping or text recognition puts inside a link. */
const LINK_BREAKS = [
  /[ \n](?<=https?:\/\/.)/gis,
  /[ \n](?<=https?:.)(?=\/\/)/gis,
  /[ \n](?<=\bwww\..)/gis,
  // After a hyphen, when the next line completes a host name.
  /\n(?<=[a-z0-9]-\n)(?=[a-z0-9-]{1,63}\.[a-z]{2})/gi,
  // Inside a host that follows a scheme and has no dot yet, or whose last label has a hyphen.
  /\n(?<=:\/\/(?:www\.|[a-z0-9.]{1,63}-)?[a-z0-9-]{1,63}\n)(?=[a-z0-9-]{0,63}\.[a-z]{2})/gi,
  // Before the rest of a host: "usps.com" + "-track.top", "example" + ".com".
  /\n(?<=[a-z0-9]\n)(?=-[a-z0-9-]{1,63}\.[a-z]{2}|\.[a-z]{2})/g,
  // After a dot, when a top-level domain or a host with a path follows.
  /[ \n](?<=[a-z0-9]\..)(?=(?:com|net|org|gov)\b|[a-z]{2,6}\/[a-zA-Z0-9])/gs,
  /\n(?<=:\/\/[a-z0-9.-]{1,80}\.\n)(?=[a-z0-9-]{1,63}\.[a-z]{2}|[a-z]{2,6}$)/gm,
];

/** Removes what copying, quoting and text recognition add, and keeps case and line structure. */
export function cleanText(source: string): MappedText {
  const steps: [RegExp, string][] = [
    [INVISIBLE_CHARACTERS, ''],
    [LINE_ENDING, '\n'],
    [HORIZONTAL_WHITESPACE, ' '],
    [QUOTE_PREFIX, ''],
    [TRAILING_SPACE, ''],
    [SENDER_LINE_BREAK, ' '],
    [DEFANGED_DOT, '.'],
    [DEFANGED_SCHEME, 'http'],
    ...LINK_BREAKS.map((pattern): [RegExp, string] => [pattern, '']),
  ];
  return steps.reduce(
    (mapped, [pattern, replacement]) =>
      replaceMatches(mapped, pattern, replacement),
    createMappedText(source),
  );
}
