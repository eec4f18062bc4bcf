import {ARTICLES} from '../knowledge-base/articles/index.js';
import {extractTerms} from '../text/extract-terms.js';
import {normalizeText, splitWords} from '../text/normalize-text.js';
import {createNgrams} from './ngrams.js';
import {UNRELATED_SUBJECTS} from './unrelated-subjects.js';
import {getWordClass} from './word-classes.js';

function createTermSet(words: string): ReadonlySet<string> {
  return new Set([...new Set(splitWords(words))].flatMap(extractTerms));
}

const SECURITY_TERMS = createTermSet(`
  2fa antivirus anydesk authenticator backupcode blackmail breach catfish chexsystems cybersecurity
  databroker deleteme dox equifax experian familyplan findmy fraud fraudalert fraudulent hack
  identitytheft impersonate incogni infostealer innovis keylogger lifelock malware optery passcode
  passkey passphrase password phishing ransomware robocall scam securitykey securityscore sextortion
  simswap skimmer spam spoof spy ssn stalker teamviewer telemarketer thisapp transunion unauthorized
  vpn optout cyberstalked phonetheft numbertakeover openedbyother remotesession
`);

/** The terms of the articles' answers, which are the ordinary words for an incident. */
const GUIDE_TERMS = createTermSet(
  normalizeText(
    ARTICLES.flatMap(({title, keywords, opening, steps}) => [
      title,
      keywords,
      opening,
      ...steps,
    ]).join(' '),
  ),
);

const UNRELATED_TERMS = createTermSet(
  Object.values(UNRELATED_SUBJECTS).join(' '),
);

const TERM_KINDS = [
  'security',
  'guide',
  'shared',
  'unrelated',
  'unknown',
] as const;
const MAX_COUNTED_TERMS = 3;

function getTermKind(term: string): (typeof TERM_KINDS)[number] {
  if (SECURITY_TERMS.has(term)) {
    return 'security';
  }
  if (GUIDE_TERMS.has(term)) {
    return UNRELATED_TERMS.has(term) ? 'shared' : 'guide';
  }
  return UNRELATED_TERMS.has(term) ? 'unrelated' : 'unknown';
}

/** How many terms there are of each kind, singly and in pairs. These carry over to words that no example has. */
function createCountFeatures(terms: readonly string[]): string[] {
  const kinds = terms.map(getTermKind);
  const counts = TERM_KINDS.map(kind => {
    const count = kinds.filter(termKind => termKind === kind).length;
    return `${kind}=${Math.min(count, MAX_COUNTED_TERMS)}`;
  });
  return counts.flatMap((count, index) => [
    count,
    ...counts.slice(index + 1).map(otherCount => `${count} ${otherCount}`),
  ]);
}

/** The features that tell a question about security from one about anything else. */
export function extractSubjectFeatures(normalizedText: string): string[] {
  const terms = [...new Set(extractTerms(normalizedText))];
  const tokens = splitWords(normalizedText).map(
    word => getWordClass(word) ?? word,
  );
  return [
    ...new Set([
      ...terms.map(term => `term:${term}`),
      ...createCountFeatures(terms),
      ...tokens,
      ...createNgrams(['^', ...tokens], 2),
    ]),
  ];
}

/** True when the text has a security term and no term that belongs only to an unrelated subject. */
export function hasOnlySecuritySubject(normalizedText: string): boolean {
  const kinds = extractTerms(normalizedText).map(getTermKind);
  return kinds.includes('security') && !kinds.includes('unrelated');
}

export function hasUnrelatedTerm(normalizedText: string): boolean {
  return extractTerms(normalizedText).map(getTermKind).includes('unrelated');
}
