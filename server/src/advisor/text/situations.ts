import {createWordPattern} from './normalize-text.js';

/** `first`, then `second` after at most `maxGap` other words. */
function followedBy(first: string, second: string, maxGap: number): string {
  return `(?:${first})(?: \\w+){0,${maxGap}} (?:${second})`;
}

const PHONE = 'i?phone(?! number)|android|pixel|ipad';
const TAKEN = 'stolen|lost|snatched|pickpocketed|took|taken|missing';
const PERSONAL_DETAIL = 'address|name|number|info|house|age|myself|birthday';
const FUNDS = 'money|bank|savings|checking';

/**
 * Situations that are told by several ordinary words together. Each adds its term to the text that
 * matches, in articles and questions alike. The patterns see text after synonyms are merged.
 */
const SITUATIONS: Readonly<Record<string, string[]>> = {
  phonetheft: [
    followedBy(PHONE, TAKEN, 2),
    followedBy(TAKEN, PHONE, 2),
    `left my (?:${PHONE})`,
  ],
  hypothetical: [
    'in case|what if|what happens (?:if|to)|if (?:i|someone|my \\w+) (?:\\w+ )?(?:lost|stolen|dies|breaks)',
  ],
  accounttakeover: [
    followedBy(
      'get',
      '(?:account|email|gmail|facebook|instagram|snapchat) back',
      2,
    ),
    followedBy(
      'account|email|gmail|facebook|instagram|snapchat',
      'hack|hacked|compromised',
      2,
    ),
    followedBy(
      'hack|hacked',
      'account|email|gmail|facebook|instagram|snapchat',
      2,
    ),
    followedBy(
      '(?:they|someone|hack|he|she) changed',
      'email|password|recovery',
      2,
    ),
  ],
  unrequestedcode: [
    followedBy(
      'getting|got|received|receiving',
      'codes?|password reset|reset emails?',
      4,
    ),
    followedBy(
      'trying to|tried to|attempts?',
      'login|get into|access|reset',
      1,
    ),
  ],
  notmine: [
    'not mine|isnt mine|arent mine',
    followedBy(
      'never|didnt|did not',
      'opened|open|applied|apply|lived|had|took out',
      0,
    ),
  ],
  openedbyother: [
    followedBy(
      'opened|took out|taken out|applied for|put|ran up',
      'myname|my ssn',
      7,
    ),
  ],
  listedonline: [
    followedBy(
      PERSONAL_DETAIL,
      '(?:on|off|from|all over) (?:\\w+ ){0,2}(?:internet|sites?|google)|online',
      4,
    ),
    followedBy('googled?|search|searched', 'my name|myself|me', 0),
  ],
  askedformoney: [
    followedBy(
      'asks?|asking|asked|wants?|needs?|demands?|demanding',
      'money|fee|crypto|bitcoin|giftcard',
      3,
    ),
  ],
  alreadyentered: [followedBy('i|ive', 'entered|typed|gave|put in|filled', 2)],
  remotesession: [
    followedBy(
      'let|allowed|gave|were|was',
      '(?:into|in|on|access to|control of?) (?:\\w+ )?(?:computer|laptop)',
      6,
    ),
    'remote access|remoted|anydesk|teamviewer',
  ],
  moneytaken: [
    followedBy(FUNDS, 'emptied|drained|missing|gone|taken|stolen', 3),
    followedBy(
      'emptied|drained|withdrew|stolen|took|spent',
      `${FUNDS}|account`,
      2,
    ),
    'unauthorized',
  ],
  exposurethreat: [
    followedBy(
      'send|sent|post|share|release|breach',
      'unless|if i dont|to (?:all )?(?:my )?(?:everyone|family|friends|contacts|followers)',
      4,
    ),
  ],
  numbertakeover: [
    followedBy(
      'number|sim|esim',
      'ported|transferred|swapped|hack|stolen|cloned|moved',
      2,
    ),
    followedBy(
      'ported|transferred|stolen|move|cloned?',
      'phone number|number|sim',
      1,
    ),
    followedBy('cloned?', PHONE, 1),
    'simswap',
  ],
  lockedout: [
    'locked out|get (?:back )?into my (?:own )?account',
    followedBy(
      'cant|cannot|unable to',
      'login|get in|get into|get back|access',
      1,
    ),
  ],
  claimedidentity: [
    'claiming to be|pretending to be|(?:saying|says|said) (?:they|he|she|theyre|hes|shes) (?:\\w+ )?(?:from|with)',
  ],
};

const SITUATION_PATTERNS = Object.entries(SITUATIONS).map(
  ([term, alternatives]) => ({
    term,
    pattern: createWordPattern(alternatives),
  }),
);

export function findSituationTerms(mergedText: string): string[] {
  return SITUATION_PATTERNS.filter(({pattern}) => pattern.test(mergedText)).map(
    ({term}) => term,
  );
}
