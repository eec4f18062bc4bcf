const ZERO_WIDTH_SPACE = '\u200b';

/** Lets a name such as "AdvancedBackgroundChecks" wrap between its words. For display only. */
export function addBreakOpportunities(name: string): string {
  return name.replace(/([a-z])([A-Z])/g, `$1${ZERO_WIDTH_SPACE}$2`);
}
