/** Splits a whitespace-separated table literal. */
export function splitWords(list: string): string[] {
  return list.split(/\s+/).filter(word => word !== '');
}
