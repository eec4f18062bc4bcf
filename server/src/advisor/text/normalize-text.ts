/** Lower-case ASCII words separated by single spaces. Apostrophes are dropped: "don't" is "dont". */
export function normalizeText(text: string): string {
  return text
    .normalize('NFKD')
    .toLowerCase()
    .replace(/['‘’\p{Mark}\p{Format}]/gu, '')
    .replace(/\$ ?\d[\d,.]*k?/g, ' money ')
    .replace(/[^a-z0-9]+/g, ' ')
    .trim();
}

export function splitWords(text: string): string[] {
  return text.match(/\S+/g) ?? [];
}

/** Matches any of the regular-expression `alternatives` as whole words of normalized text. */
export function createWordPattern(
  alternatives: readonly string[],
  flags = '',
): RegExp {
  return new RegExp(`\\b(?:${alternatives.join('|')})\\b`, flags);
}
