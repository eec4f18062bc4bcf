import {
  BUREAUS,
  getEffectiveFreezeState,
  type TaskArea,
} from '../../../core/records';
import type {AppData} from '../appData';

export const MAXIMUM_SCORE = 100;

export const SCORE_FACTORS = [
  'breachTasks',
  'unfrozenBureaus',
  'findings',
  'brokerListings',
  'weakSignIns',
] as const;
export type ScoreFactor = (typeof SCORE_FACTORS)[number];

export const POINTS_BY_FACTOR: Record<ScoreFactor, number> = {
  breachTasks: 10,
  unfrozenBureaus: 8,
  findings: 6,
  brokerListings: 5,
  weakSignIns: 5,
};

const POINTS_BY_AREA: Record<TaskArea, number> = {
  email: POINTS_BY_FACTOR.breachTasks,
  site: POINTS_BY_FACTOR.breachTasks,
  freeze: POINTS_BY_FACTOR.unfrozenBureaus,
  password: POINTS_BY_FACTOR.findings,
  broker: POINTS_BY_FACTOR.brokerListings,
  mfa: POINTS_BY_FACTOR.weakSignIns,
  scam: 0,
};

export type FactorCounts = Record<ScoreFactor, number>;

export type ScoredData = Pick<
  AppData,
  'tasks' | 'freezes' | 'findings' | 'brokerRecords' | 'sites'
>;

export function countScoreFactors(
  data: ScoredData,
  today: string,
): FactorCounts {
  return {
    breachTasks: Object.values(data.tasks).filter(
      ({area, state}) =>
        (area === 'email' || area === 'site') && state !== 'done',
    ).length,
    unfrozenBureaus: BUREAUS.filter(
      bureau =>
        getEffectiveFreezeState(data.freezes[bureau], today) !== 'frozen',
    ).length,
    findings: Object.values(data.findings).filter(({fixed}) => !fixed).length,
    brokerListings: Object.values(data.brokerRecords).filter(
      ({status}) => status === 'listed',
    ).length,
    weakSignIns: Object.values(data.sites).filter(
      ({signInMethod}) => signInMethod === 'none',
    ).length,
  };
}

export function getPenalty(counts: FactorCounts): number {
  return SCORE_FACTORS.reduce(
    (sum, factor) => sum + counts[factor] * POINTS_BY_FACTOR[factor],
    0,
  );
}

export function getScore(penalty: number): number {
  return Math.max(0, MAXIMUM_SCORE - penalty);
}

/** Returns the points that finishing one fix really adds, which the floor of 0 can reduce. */
export function getScoreGain(area: TaskArea, penalty: number): number {
  return getScore(penalty - POINTS_BY_AREA[area]) - getScore(penalty);
}
