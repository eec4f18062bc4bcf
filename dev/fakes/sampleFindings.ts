import type {BareFinding} from './standInDesktop';

const LEAKED_GROUP = {
  reuseGroupId: 'leaked',
  reuseCount: 2,
  breachCount: 17043,
};
const SHARED_GROUP = {reuseGroupId: 'shared', reuseCount: 3};

/** Seven accounts. Two have both findings, and one has no site. */
export const SAMPLE_FINDINGS: BareFinding[] = [
  {
    domain: 'example-shop.test',
    kind: 'breached',
    reuseCount: 0,
    breachCount: 83129,
  },
  {domain: 'trailmap.test', kind: 'breached', ...LEAKED_GROUP},
  {domain: 'trailmap.test', kind: 'reused', ...LEAKED_GROUP},
  {domain: 'quiz-corner.test', kind: 'breached', ...LEAKED_GROUP},
  {domain: 'quiz-corner.test', kind: 'reused', ...LEAKED_GROUP},
  {domain: '', kind: 'breached', reuseCount: 0, breachCount: 12},
  {domain: 'recipe-club.test', kind: 'reused', ...SHARED_GROUP},
  {domain: 'bluebird-air.test', kind: 'reused', ...SHARED_GROUP},
  {domain: 'city-library.test', kind: 'reused', ...SHARED_GROUP},
];

/** Reused findings of distinct sites, in groups of five. */
export function createFindings(findingCount: number): BareFinding[] {
  return Array.from({length: findingCount}, (_, index) => ({
    domain: `site-${index}.test`,
    kind: 'reused',
    reuseCount: 5,
    reuseGroupId: `group-${Math.floor(index / 5)}`,
  }));
}
