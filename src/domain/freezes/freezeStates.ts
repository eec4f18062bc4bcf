import {
  getEffectiveFreezeState,
  type Bureau,
  type FreezeState,
} from '../../../core/records';
import type {AppData} from '../appData';

export type FreezeStates = Record<Bureau, FreezeState>;

export function getFreezeStates(
  {freezes}: AppData,
  today: string,
): FreezeStates {
  return {
    equifax: getEffectiveFreezeState(freezes.equifax, today),
    experian: getEffectiveFreezeState(freezes.experian, today),
    transunion: getEffectiveFreezeState(freezes.transunion, today),
    innovis: getEffectiveFreezeState(freezes.innovis, today),
  };
}
