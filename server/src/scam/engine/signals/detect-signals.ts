import type {Message} from '../message/parse-message.js';
import type {SignalCode} from '../scam-analysis.js';
import {ACCESS_REQUEST_DETECTORS} from './access-requests.js';
import {ACCOUNT_PRETEXT_DETECTORS} from './account-pretexts.js';
import {CONTACT_REQUEST_DETECTORS} from './contact-requests.js';
import type {Finding} from './finding.js';
import {
  detectBrandMismatch,
  detectLinkRisks,
  detectUnverifiedLink,
} from './link-signals.js';
import {OFFER_PRETEXT_DETECTORS} from './offer-pretexts.js';
import {OFFICIAL_PRETEXT_DETECTORS} from './official-pretexts.js';
import {PAYMENT_REQUEST_DETECTORS} from './payment-requests.js';
import {PERSONAL_PRETEXT_DETECTORS} from './personal-pretexts.js';
import type {SignalDetector} from './phrase-signal.js';
import {PRESSURE_DETECTORS} from './pressure.js';
import {REASSURANCE_DETECTORS} from './reassurances.js';
import {
  detectUnverifiedSender,
  SENDER_ADDRESS_DETECTORS,
} from './sender-address-signals.js';
import {SENDER_DETECTORS} from './sender-signals.js';
import {detectObfuscation} from './wording-signals.js';

const RISK_DETECTORS: SignalDetector[] = [
  detectBrandMismatch,
  ...SENDER_DETECTORS,
  ...SENDER_ADDRESS_DETECTORS,
  ...PAYMENT_REQUEST_DETECTORS,
  ...ACCESS_REQUEST_DETECTORS,
  ...CONTACT_REQUEST_DETECTORS,
  ...OFFICIAL_PRETEXT_DETECTORS,
  ...ACCOUNT_PRETEXT_DETECTORS,
  ...OFFER_PRETEXT_DETECTORS,
  ...PERSONAL_PRETEXT_DETECTORS,
  ...PRESSURE_DETECTORS,
  detectObfuscation,
];

function runDetectors(
  detectors: SignalDetector[],
  message: Message,
): Finding[] {
  return detectors
    .map(detect => detect(message))
    .filter(finding => finding !== undefined);
}

/** Keeps the strongest finding of each code, strongest first. */
function deduplicateFindings(findings: Finding[]): Finding[] {
  const findingsByCode = new Map<SignalCode, Finding>();
  for (const finding of findings.toSorted(
    (first, second) => Math.abs(second.weight) - Math.abs(first.weight),
  )) {
    if (!findingsByCode.has(finding.code)) {
      findingsByCode.set(finding.code, finding);
    }
  }
  return [...findingsByCode.values()];
}

export function detectRisks(message: Message): Finding[] {
  const findings = [
    ...detectLinkRisks(message),
    ...runDetectors(RISK_DETECTORS, message),
  ];
  const dependentFindings = [
    detectUnverifiedLink(message, findings),
    detectUnverifiedSender(message, findings),
  ].filter(finding => finding !== undefined);
  return deduplicateFindings([...findings, ...dependentFindings]);
}

export function detectReassurances(message: Message): Finding[] {
  return deduplicateFindings(runDetectors(REASSURANCE_DETECTORS, message));
}
