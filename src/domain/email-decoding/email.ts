/** The headers that the scam engine reads, in output order. */
export const HEADER_NAMES = [
  'From',
  'Reply-To',
  'Subject',
  'Authentication-Results',
] as const;
export type HeaderName = (typeof HEADER_NAMES)[number];

export type Email = {
  headers: Partial<Record<HeaderName, string>>;
  body: string;
};

/** Returns one line per header, a blank line, then the body. */
export function formatEmail({headers, body}: Email): string {
  const headerLines = HEADER_NAMES.flatMap(name => {
    const value = headers[name]?.replace(/\s+/g, ' ').trim();
    return value ? `${name}: ${value}` : [];
  });
  return `${headerLines.join('\n')}\n\n${body.trim()}`.trim();
}
