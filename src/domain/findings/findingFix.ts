import type {ScanSummary} from '../../../core/sync/syncState';
import type {GuideStep} from '../../content/guideStep';
import {findSignInSite} from '../../content/sign-in/signInSites';
import type {AppData} from '../appData';
import type {PasswordFinding} from '../records';
import type {TaskContent, TaskRef} from '../tasks/taskRecord';
import {getOtherReuseDomains} from './reuseGroups';

const MAX_NAMED_DOMAIN_COUNT = 8;

const KIND_CONTENT = {
  breached: {subject: 'Found in a breach', minutes: 5},
  reused: {subject: 'Used more than once', minutes: 3},
};

export function getFindingTaskRef(findingId: string): TaskRef {
  return {area: 'password', refId: findingId};
}

/** "a.test", "a.test and b.test", "a.test, b.test and 4 more" */
function formatDomains(domains: string[]): string {
  const names = domains.slice(0, MAX_NAMED_DOMAIN_COUNT);
  const remainingCount = domains.length - names.length;
  const lastName = remainingCount > 0 ? `${remainingCount} more` : names.pop();
  return [names.join(', '), lastName].filter(Boolean).join(' and ');
}

function describeReuse(
  findings: AppData['findings'],
  finding: PasswordFinding,
): string {
  const domains = getOtherReuseDomains(findings, finding);
  if (domains.length > 0) {
    return `The scan found the same password on ${formatDomains(domains)}.`;
  }
  return finding.reuseCount > 1
    ? `The scan found this password on ${finding.reuseCount} of your accounts.`
    : 'The scan found this password on more than one of your accounts.';
}

export function createFindingSummary(
  findings: AppData['findings'],
  finding: PasswordFinding,
  lastScan: ScanSummary | null,
): string {
  const isBreached = finding.kind === 'breached';
  return [
    lastScan?.isSample && 'This is a sample result.',
    isBreached &&
      'This password is on lists of leaked passwords, which thieves try first.',
    (!isBreached || finding.reuseCount > 1) && describeReuse(findings, finding),
    !isBreached && 'If one site leaks it, thieves can get into the others.',
  ]
    .filter(Boolean)
    .join(' ');
}

/**
 * The companion may have derived `domain` from an app's package name, which
 * proves no ownership. Only a URL from the sign-in guides becomes a link.
 */
function createChangeStep(domain: string): GuideStep {
  if (domain === '') {
    return {
      text: 'Open Porchlight on your computer to see which login this is. Then change its password to one you use nowhere else.',
    };
  }
  const site = findSignInSite(domain);
  if (site?.links.changePassword) {
    return {
      text: `Sign in to ${site.name} and change your password to one you use nowhere else.`,
      link: {label: `Open ${site.name}`, url: site.links.changePassword},
    };
  }
  return {
    text: 'Open this account the way you usually do, in its app or from your password manager. Change the password to one you use nowhere else.',
  };
}

function createSteps({domain, kind}: PasswordFinding): GuideStep[] {
  const reviewStep = {
    text: "Sign out of other devices, and look for activity you don't recognize.",
  };
  return [
    createChangeStep(domain),
    {text: 'Save the new password in your password manager.'},
    ...(kind === 'breached' ? [reviewStep] : []),
    {text: 'Turn on two-step sign-in or a passkey, if the account offers one.'},
  ];
}

export function createFindingTaskContent(
  data: AppData,
  finding: PasswordFinding,
): TaskContent {
  return {
    ...KIND_CONTENT[finding.kind],
    title:
      finding.domain === ''
        ? 'Change a password saved without a site'
        : `Change your ${finding.domain} password`,
    summary: createFindingSummary(
      data.findings,
      finding,
      data.sync.pairing?.lastScan ?? null,
    ),
    priority: 'password',
    steps: createSteps(finding),
  };
}
