import {addDays} from 'date-fns/addDays';
import type {Clock} from '../../src/services/device';

export type AdjustableClock = Clock & {offsetDayCount: number};

export function createAdjustableClock(): AdjustableClock {
  const clock: AdjustableClock = {
    offsetDayCount: 0,
    getNow: () => addDays(new Date(), clock.offsetDayCount),
  };
  return clock;
}
