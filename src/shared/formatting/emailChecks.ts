import type {EmailCheck} from '../../domain/records';
import {formatCount} from './counts';

/** A short outcome for a list row. */
export function formatCheckOutcome({
  status,
  breachIds,
  coverage,
}: EmailCheck): string {
  if (status === 'error') {
    return 'not checked';
  }
  if (breachIds.length === 0) {
    return `not in ${formatCount(coverage.breachCount, 'breach', 'breaches')} searched`;
  }
  const prefix = coverage.isSample ? 'sample ' : '';
  return formatCount(breachIds.length, `${prefix}breach`, `${prefix}breaches`);
}
