import {format} from 'date-fns/format';
import {isValid} from 'date-fns/isValid';
import {parseISO} from 'date-fns/parseISO';
import {
  SITELESS_BREACH_GUIDES,
  UNVERIFIED_BREACH_EXPLANATION,
  type SitelessBreachKind,
} from '../content/data-classes/breachKinds';
import {
  createBreachStep,
  getBreachStepMinutes,
  type BreachStepId,
} from '../content/data-classes/breachSteps';
import {
  getDataClassGuide,
  GROUP_RISKS,
} from '../content/data-classes/dataClassGuides';
import {
  DATA_CLASS_GROUPS,
  SERIOUS_GROUPS,
  SEVERITIES,
  type DataClassGuide,
  type Severity,
} from '../content/data-classes/types';
import type {GuideStep} from '../content/guideStep';
import type {Breach} from './records';

export type BreachFix = {
  title: string;
  /** Does not claim that the user's own data leaked, so it also holds for a watched site. */
  summary: string;
  minutes: number;
  severity: Severity;
  priority: 'identity' | 'password' | 'routine';
  steps: GuideStep[];
};

type BreachKind = 'site' | SitelessBreachKind;

/** Optional steps fill a fix up to this count. Required steps may exceed it. */
const TARGET_STEP_COUNT = 6;

/** Returns one guide per distinct data class, most serious first. */
export function getLeakedItems(breach: Breach): DataClassGuide[] {
  const hasSite = getBreachKind(breach) === 'site';
  const guideByLabel = new Map(
    breach.dataClasses
      .map(getDataClassGuide)
      .map(guide => [guide.label, guide]),
  );
  return [...guideByLabel.values()]
    .sort(compareSeriousness)
    .map(guide =>
      hasSite
        ? guide
        : {...guide, action: guide.actionWithoutSite ?? guide.action},
    );
}

/** Returns undefined for a verified breach of one site, which needs no explanation. */
export function getBreachExplanation(breach: Breach): string | undefined {
  const kind = getBreachKind(breach);
  if (kind === 'site') {
    return breach.isVerified ? undefined : UNVERIFIED_BREACH_EXPLANATION;
  }
  const {explanation} = SITELESS_BREACH_GUIDES[kind];
  return breach.isVerified || kind === 'fabricated'
    ? explanation
    : `${explanation} ${UNVERIFIED_BREACH_EXPLANATION}`;
}

export function createBreachFix(breach: Breach): BreachFix {
  const kind = getBreachKind(breach);
  // The data classes of a fabricated breach are no evidence of exposure.
  const items = kind === 'fabricated' ? [] : getLeakedItems(breach);
  const stepIds = selectStepIds(kind, items);
  const site = {
    title: breach.title,
    domain: kind === 'site' ? breach.domain : '',
  };
  const isDeviceAtRisk = kind === 'malware' || kind === 'stealerLog';
  return {
    title: createTitle(breach, kind, items),
    summary: createSummary(breach, kind, items),
    minutes: stepIds.reduce(
      (total, stepId) => total + getBreachStepMinutes(stepId),
      0,
    ),
    severity: isDeviceAtRisk ? 'critical' : (items[0]?.severity ?? 'low'),
    priority: getPriority(items, isDeviceAtRisk),
    steps: stepIds.map(stepId => createBreachStep(stepId, site)),
  };
}

function getBreachKind(breach: Breach): BreachKind {
  if (breach.isFabricated) {
    return 'fabricated';
  }
  if (breach.isStealerLog) {
    return 'stealerLog';
  }
  // A spam botnet has both flags; its list holds recipients, not infected devices.
  if (breach.isSpamList) {
    return 'spamList';
  }
  if (breach.isMalware) {
    return 'malware';
  }
  if (breach.domain !== '') {
    return 'site';
  }
  const hasPasswords = breach.dataClasses.some(
    dataClass => dataClass.toLowerCase() === 'passwords',
  );
  return hasPasswords ? 'credentialList' : 'unknownSite';
}

function compareSeriousness(
  left: DataClassGuide,
  right: DataClassGuide,
): number {
  return (
    SEVERITIES.indexOf(left.severity) - SEVERITIES.indexOf(right.severity) ||
    DATA_CLASS_GROUPS.indexOf(left.group) -
      DATA_CLASS_GROUPS.indexOf(right.group)
  );
}

function isUrgent({severity}: DataClassGuide): boolean {
  return severity === 'critical' || severity === 'high';
}

function getRequiredStepIds(item: DataClassGuide): readonly BreachStepId[] {
  if (isUrgent(item)) {
    return item.stepIds;
  }
  return SERIOUS_GROUPS.includes(item.group) ? item.stepIds.slice(0, 1) : [];
}

function selectStepIds(
  kind: BreachKind,
  items: DataClassGuide[],
): BreachStepId[] {
  const {firstStepIds = [], lastStepIds = []} =
    kind === 'site' ? {} : SITELESS_BREACH_GUIDES[kind];
  const orderedIds = [
    ...new Set([
      ...firstStepIds,
      ...items.flatMap(item => item.stepIds),
      ...lastStepIds,
    ]),
  ];
  if (orderedIds.length === 0) {
    return ['ignoreFakeMessages'];
  }
  const selectedIds = new Set([
    ...firstStepIds,
    ...items.flatMap(getRequiredStepIds),
  ]);
  for (const stepId of orderedIds) {
    if (selectedIds.size < TARGET_STEP_COUNT) {
      selectedIds.add(stepId);
    }
  }
  return orderedIds.filter(stepId => selectedIds.has(stepId));
}

function getPriority(
  items: DataClassGuide[],
  isDeviceAtRisk: boolean,
): BreachFix['priority'] {
  const urgentGroups = items.filter(isUrgent).map(item => item.group);
  if (
    urgentGroups.includes('governmentId') ||
    urgentGroups.includes('financial')
  ) {
    return 'identity';
  }
  return isDeviceAtRisk || urgentGroups.includes('credentials')
    ? 'password'
    : 'routine';
}

function createTitle(
  breach: Breach,
  kind: BreachKind,
  items: DataClassGuide[],
): string {
  if (kind !== 'site') {
    return `${SITELESS_BREACH_GUIDES[kind].heading}: ${breach.title}`;
  }
  // Without credentials the user may have no account there, as with a marketing database.
  return items.some(item => item.group === 'credentials')
    ? `Secure your ${breach.title} account`
    : `Protect yourself after the ${breach.title} leak`;
}

function createSummary(
  breach: Breach,
  kind: BreachKind,
  items: DataClassGuide[],
): string {
  if (kind === 'fabricated') {
    return SITELESS_BREACH_GUIDES.fabricated.explanation;
  }
  const {label, group} = items[0] ?? {
    label: 'Personal details',
    group: 'contact',
  };
  const subject = items.length > 1 ? `${label} and other information` : label;
  const verb = breach.isVerified ? 'leaked' : 'may have leaked';
  const source = kind === 'site' ? ` from ${breach.title}` : '';
  const date = parseISO(breach.breachDate);
  const month = isValid(date) ? ` in ${format(date, 'MMMM yyyy')}` : '';
  const risk =
    kind === 'site'
      ? GROUP_RISKS[group]
      : SITELESS_BREACH_GUIDES[kind].explanation;
  return `${subject} ${verb}${source}${month}. ${risk}`;
}
