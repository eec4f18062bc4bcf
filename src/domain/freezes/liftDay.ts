import {isValid} from 'date-fns/isValid';
import {parseISO} from 'date-fns/parseISO';
import {is} from 'valibot';
import {daySchema} from '../../../core/records';

export type LiftDayProblem = 'invalid' | 'past';

/** `liftUntil` is the last day of the lift, so it may equal `today`. */
export function getLiftDayProblem(
  liftUntil: string,
  today: string,
): LiftDayProblem | undefined {
  if (!is(daySchema, liftUntil) || !isValid(parseISO(liftUntil))) {
    return 'invalid';
  }
  return liftUntil < today ? 'past' : undefined;
}
