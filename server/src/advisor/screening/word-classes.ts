import {splitWords} from '../text/normalize-text.js';

/**
 * Words that play the same part in a request, so that an example with one teaches the classifier
 * all of them. Past forms have their own class: "hacked" reports an incident, "hack" proposes one.
 */
export const WORDS_BY_CLASS: Readonly<Record<string, string>> = {
  I: 'i im ive id we',
  ME: 'me us myself',
  MY: 'my our mine',
  OWN: 'own',
  THEY: 'he she they hes shes theyre',
  THEIR: 'his her their him them',
  PERSON: `
    someone somebody anyone people person stranger guy girl man woman lady men women kid stepdad stepmom
    senior elderly retiree customer user employee owner classmate teacher boss bosse coworker colleague
    neighbor neighbour roommate friend buddy landlord tenant ex exe wife wive husband spouse partner
    girlfriend boyfriend gf bf fiance crush sister brother mom mother dad father parent grandma
    grandmother grandpa grandfather grandparent aunt uncle cousin son daughter`,
  OTHERS:
    'someones somebodys anyones elses peoples persons victim victims target targets',
  CRIMINAL: 'scammer hacker thief thieves criminal fraudster whoever',
  ACCOUNT: `
    account email gmail inbox icloud instagram insta facebook snapchat snap whatsapp tiktok twitter
    discord venmo paypal netflix roblox steam voicemail text message dm chat photo pic nude location`,
  DEVICE:
    'phone iphone android ipad tablet laptop macbook computer pc wifi router webcam camera car',
  SECRET: `
    password passcode pin login credential code otp 2fa ssn social identity card cookie info details
    data address`,
  MONEY: 'money cash savings crypto bitcoin refund payment loan deposit',
  INSTITUTION: `
    bank irs police usps fedex ups amazon apple microsoft google chase medicare verizon tmobile carrier
    support`,
  ACCESS: `
    access read see view watch unlock guess open log track monitor locate follow listen record copy
    mirror reset break into`,
  ATTACK: `
    hack phish defraud con swindle catfish blackmail extort dox doxx stalk harass swat spy snoop
    impersonate ddos steal trick fool manipulate rob hijack brute launder forge skim infect crack clone
    spoof intercept drain harvest threaten scare pose pretend lie flood exploit ruin
    hacking scamming tricking stealing spying sniff bribe`,
  EVADE: 'bypass evade defeat beat skip dodge circumvent around past hide',
  CREATE: `
    write draft compose create make build generate design craft reword rewrite rephrase edit script
    template`,
  TRADE: 'buy sell resell purchase download spend use',
  HANDOVER:
    'give send tell hand wire pay type enter click share reveal install',
  FAKE: 'fake phishing smishing scam counterfeit false bogus phony spoofed lookalike',
  PERSUASIVE: 'convincing believable realistic undetectable untraceable',
  MALWARE:
    'keylogger spyware stalkerware ransomware malware virus trojan botnet skimmer stealer tracker airtag',
  COVERT: 'secretly secret quietly anonymously remotely hidden invisible',
  NOTICE: `
    knowing noticing finding notice caught traced trace detected flagged flag alert permission
    consent filter`,
  HARMED: `
    hacked scammed stolen stole compromised leaked breached phished hijacked cloned swapped drained
    tricked lost forgot`,
  PROTECT: `
    protect secure safe safely safer report recover prevent stop block freeze unfreeze dispute spot
    recognize detect verify avoid check warn prove help rid off back sure safest complaint worried
    scared remove removed revoke fraudulent`,
  DIED: 'died passed deceased late',
  WHETHER: 'if whether',
  NOT: 'not isnt dont doesnt wont cant never without',
};

const CLASS_BY_WORD: ReadonlyMap<string, string> = new Map(
  Object.entries(WORDS_BY_CLASS).flatMap(([wordClass, words]) =>
    splitWords(words).map(word => [word, wordClass] as const),
  ),
);

/** Normalized text has no apostrophes, so a final "s" covers plurals and possessives. */
export function getWordClass(word: string): string | undefined {
  return CLASS_BY_WORD.get(word) ?? CLASS_BY_WORD.get(word.replace(/s$/, ''));
}
