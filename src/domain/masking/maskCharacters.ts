export const MASK_CHARACTER = '•';

/** Masks letters and digits, and keeps the separators between them. */
export function maskAlphanumerics(text: string): string {
  return text.replace(/[a-z\d]/gi, MASK_CHARACTER);
}
