import type {ScanSummary} from '../../../../core/sync/syncState';
import {formatCount, formatNumber} from '../../formatting';

export type Verdict = {
  title: string;
  detail: string;
  /** True only when every login was checked against real data and nothing is open. */
  isClean: boolean;
};

export function getVerdict(
  {openCount, fixedCount}: {openCount: number; fixedCount: number},
  {loginCount, uncheckedCount, isSample}: ScanSummary,
): Verdict {
  if (openCount > 0) {
    return {
      title: `${formatCount(openCount, 'password')} to change`,
      detail: 'Start at the top. The most urgent ones come first.',
      isClean: false,
    };
  }
  if (uncheckedCount > 0) {
    return {
      title: 'Scan incomplete',
      detail: `We couldn’t check ${formatNumber(uncheckedCount)} of ${formatCount(loginCount, 'login')} for breaches.`,
      isClean: false,
    };
  }
  if (isSample) {
    return {
      title: 'Sample scan finished',
      detail: 'This says nothing about real breaches.',
      isClean: false,
    };
  }
  return fixedCount > 0
    ? {
        title: 'All fixed',
        detail: 'Scan a new export any time to check your new passwords.',
        isClean: true,
      }
    : {
        title: 'No problems found',
        detail: `We checked ${formatCount(loginCount, 'login')} for known breaches and reuse.`,
        isClean: true,
      };
}

/** After a partial or sample scan the count is only a lower bound, and zero would read as safe. */
export function formatBreachedCount(
  count: number,
  {uncheckedCount, isSample}: ScanSummary,
): string {
  if (count === 0 && (uncheckedCount > 0 || isSample)) {
    return 'Unknown';
  }
  return formatNumber(count) + (uncheckedCount > 0 ? '+' : '');
}
