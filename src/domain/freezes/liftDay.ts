import {addDays} from 'date-fns/addDays';
import {isValid} from 'date-fns/isValid';
import {parseISO} from 'date-fns/parseISO';
import {is} from 'valibot';
import {daySchema} from '../../../core/records';
import {toDay} from '../dates';

const DEFAULT_LIFT_DAY_COUNT = 7;

export type LiftDayProblem = 'invalid' | 'past';

export function getDefaultLiftDay(today: string): string {
  return toDay(addDays(parseISO(today), DEFAULT_LIFT_DAY_COUNT));
}

/** `liftUntil` is the last day of the lift, so it may be the current day. */
export function getLiftDayProblem(
  liftUntil: string,
  now: Date,
): LiftDayProblem | undefined {
  if (!is(daySchema, liftUntil) || !isValid(parseISO(liftUntil))) {
    return 'invalid';
  }
  return liftUntil < toDay(now) ? 'past' : undefined;
}
