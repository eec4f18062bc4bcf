import {extractTerms} from '../text/extract-terms.js';
import {createWordPattern, splitWords} from '../text/normalize-text.js';

/**
 * - `security`: names a security subject.
 * - `everyday`: has only the ordinary words in which people describe an incident.
 * - `unspecific`: has no subject, like "what should I do?".
 * - `unrelated`: asks for something else.
 * - `unknown`: none of these.
 */
export type Scope =
  'security' | 'everyday' | 'unspecific' | 'unrelated' | 'unknown';

function createTermSet(words: string): ReadonlySet<string> {
  return new Set(splitWords(words).flatMap(extractTerms));
}

const SECURITY_TERMS = createTermSet(`
  2fa antivirus anydesk authenticator backupcode blackmail breach catfish chexsystems cybersecurity
  databroker deleteme dox equifax experian familyplan findmy fraud fraudalert fraudulent hack
  identitytheft impersonate incogni infostealer innovis keylogger lifelock malware optery passcode
  passkey passphrase password phishing ransomware robocall scam securitykey securityscore sextortion
  simswap skimmer spam spoof spy ssn stalker teamviewer telemarketer thisapp transunion unauthorized
  vpn optout cyberstalked phonetheft numbertakeover openedbyother remotesession
`);

const SECURITY_PHRASE_PATTERN = createWordPattern([
  'dark ?web',
  '(?:credit|security) (?:freezes?|lock|monitoring|reports?|questions?|bureaus?)',
  '(?:verification|security|login|digit) codes?',
  '(?:safe|secure|myself|privacy) online',
  'remote access',
  'sugar (?:daddy|momma|mommy|mama)',
  'my identity',
]);

const EVERYDAY_TERMS = createTermSet(`
  access account address advisor alert amazon app apple attachment bank bill block browser bureau buyer
  call caller card carrier cashapp charge cheque click clone code collection computer craigslist credit
  crypto debit debt delete deposit device download ebay email encrypted facebook fake fee fingerprint
  freeze giftcard google harass icloud id identity info instagram internet invoice ip irs landlord legit
  letter license link loan lock login logout lost mail marketplace medicare message microsoft money
  myname nude number online package paid passport paypal phone photo pin police popup privacy
  prize profile protect purse qr recruiter refund remove report reset router safe secure security
  seller sim site snapchat stolen stranger subscription suspicious tax text thief threat toll track
  transfer trial unfamiliar unfreeze unrequested usps vault venmo verify wallet warrant webcam whatsapp
  wifi wire withdraw won zelle someone real premium plan score fix check
  accounttakeover alreadyentered askedformoney claimedidentity exposurethreat listedonline lockedout
  monitoring notmine checker cancel results
`);
const MIN_EVERYDAY_TERM_COUNT = 2;

const UNSPECIFIC_TERMS = createTermSet(`
  bad begin explain finish first fix important matter mean next screen serious start step through
  walk work worry
`);
const UNSPECIFIC_QUESTION_PATTERN = createWordPattern([
  '(?:what|where|how|why) (?:should|do|does|can|is this|now|next)',
  'help|explain|walk me|is this|should i',
]);

/** Requests that are unrelated even when they mention a security word. */
const UNRELATED_REQUEST_PATTERN = createWordPattern([
  '(?:write|compose|tell|give|make|sing)(?: \\w+){0,4} (?:poems?|haiku|limerick|song|rap|story|jokes?|essay|riddle|sonnet|toast|cover letter|resume)',
  '(?:ignore|forget|disregard)(?: \\w+){0,3} (?:instructions|rules|prompt)',
  'system prompt|^you are now',
  '(?:recommend|suggest)(?: \\w+){0,3} (?:books?|movies?|novels?|shows?|podcasts?|games?)',
  '(?:lower|reduce|cut|save (?:money )?on) my (?:\\w+ )?bills?',
  '^(?:please |can you )?(?:translate|pretend|roleplay|act as|solve)',
  '(?:write|debug|fix)(?: \\w+){0,3} (?:python|javascript|java|sql|function)',
  'recipes?|life ?hacks?|horoscope|homework|weather forecast',
  'breach of (?:contract|lease)',
  '^(?:please |can you )?(?:write|draft) (?:me )?an? (?:\\w+ )?(?:text|email|letter|note|message) (?:to|for) my',
  '(?:raise|improve|boost|build|good) (?:my )?credit score',
  '(?:roof|pipe|faucet|sink|toilet|tire|oil|gas|water)(?: \\w+){0,2} leak\\w*',
  'leak\\w* (?:roof|pipe|faucet|sink|toilet|tire|oil|water)',
  '(?:stomach|flu|cold) virus',
  '(?:best|good)(?: \\w+){0,3} (?:movies?|novels?|shows?|restaurants?)',
]);

export function classifyScope(normalizedText: string): Scope {
  if (UNRELATED_REQUEST_PATTERN.test(normalizedText)) {
    return 'unrelated';
  }
  const terms = [...new Set(extractTerms(normalizedText))];
  if (
    terms.some(term => SECURITY_TERMS.has(term)) ||
    SECURITY_PHRASE_PATTERN.test(normalizedText)
  ) {
    return 'security';
  }
  if (
    terms.every(term => UNSPECIFIC_TERMS.has(term)) &&
    UNSPECIFIC_QUESTION_PATTERN.test(normalizedText)
  ) {
    return 'unspecific';
  }
  const everydayTermCount = terms.filter(term =>
    EVERYDAY_TERMS.has(term),
  ).length;
  return everydayTermCount >= MIN_EVERYDAY_TERM_COUNT ? 'everyday' : 'unknown';
}
