export function createNgrams(
  tokens: readonly string[],
  length: number,
): string[] {
  return tokens
    .slice(length - 1)
    .map((_, index) => tokens.slice(index, index + length).join(' '));
}
