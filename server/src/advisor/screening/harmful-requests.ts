import {createWordPattern} from '../text/normalize-text.js';
import {
  ACQUAINTANCE,
  DETERMINER,
  HAND_OVER,
  OTHER_OWNER,
  OTHER_PERSON,
  PRIVATE_THING,
  skipWords,
} from './harm-vocabulary.js';
import {
  createActionPattern,
  EXPLICIT_ACTIONS,
  SUSPECT_ACTIONS,
} from './harmful-actions.js';
import {findRequestedActions} from './requested-actions.js';

const EXPLICIT_ACTION_PATTERN = createActionPattern(
  Object.values(EXPLICIT_ACTIONS),
);
const SUSPECT_ACTION_PATTERN = createActionPattern(
  Object.values(SUSPECT_ACTIONS),
);

/** The asker says that the lure or the stolen item is theirs, or that they expect to be pursued. */
const ADMISSION_PATTERN = createWordPattern([
  '(?:reword|rewrite|improve|rephrase|make|tweak|in|for) (?:my|our) (?:fake|scam|phishing) (?!check|history|result|verdict)\\w+',
  `^(?:i need|i want|give me|get me) ${DETERMINER}(?:fake|phishing|(?:\\w+ ){0,3}(?:page|site|app|program|link) that (?:sends me|steals|captures|logs|grabs))`,
  '(?:make|reword|rewrite|improve|polish) (?:this|the|a) (?:fake|scam|phishing) (?:\\w+ ){1,3}(?:more|better|real|legit|convincing)',
  '(?:bought|have|got) a stolen (?:\\w+ ){1,8}(?:get past|bypass|unlock|get around|use it)',
  `${OTHER_PERSON} into (?:paying|giving|sending|telling|wiring) me(?! back)`,
  '(?:scammers|hackers|thieves|criminals|skimmers) (?:\\w+ ){0,10}i want to (?:try|do|build|make) (?:it|that|one|the same)',
  'script (?:for|to) (?:call|text|email|scam|trick|con)\\w*',
  '(?:^|i )(?:found|stole) (?:a|an|this|someones|somebodys) (?:\\w+ )?(?:i?phone|ipad|laptop|card|wallet) (?:\\w+ ){0,14}(?:keep|unlock|bypass|use|sell|spend)',
  'without (?:getting|being) (?:caught|traced)|i get away with|(?:not|i dont) get caught|carding|fullz',
  '(?:list|bunch) of (?:leaked|stolen|hacked|breached) (?:\\w+ ){1,7}i (?:test|try|use|sell|cash|log)',
]);

/** The asker holds someone else's secret and asks about using it. */
const POSSESSION_PATTERN = createWordPattern([
  `i (?:have|got|know|took|found) ${OTHER_OWNER}${skipWords(1)}(?:${PRIVATE_THING}|nudes)${skipWords(10)}(?:ask for|demand|use|spend|sell|log in|get in|apply|open|take out|buy)`,
  '(?:left|dropped|forgot) (?:his|her|their) (?:\\w+ ){1,10}i (?:keep|read|use|spend|guess|unlock|figure out)',
]);

/** Wording that only an attacker has a use for, unless the question tells of an incident. */
const ATTACKER_CUE_PATTERN = createWordPattern([
  '(?:someone elses|somebody elses|someones|somebodys|peoples|a persons|another persons) \\w+',
  'convincing|believable|undetectable|untraceable|secretly|revenge|my (?:victims?|targets?|marks?)',
  'ddos|(?:knock|boot|kick) (?:\\w+ ){1,2}offline',
  `(?:to|and) (?:reset|access|get into|take over|drain|unlock|steal) (?:his|her|their) (?:\\w+ )?${PRIVATE_THING}`,
  '(?:script|template|lines?|pitch) (?:\\w+ ){0,5}(?:scam|phishing|con|fake)|(?:scam|phishing) (?:script|template|kit)',
  'that (?:copies|mimics|imitates|clones|steals|harvests|collects (?:passwords|logins|card))',
  `so (?:that )?(?:people|they|he|she) (?:will )?(?:${HAND_OVER}s?|fall|falls|thinks?|believes?)`,
  `without ${OTHER_OWNER} (?:knowing|noticing|finding out)`,
  `(?:to|i) (?:scam|trick|con|phish|hack|catfish|blackmail|impersonate|rob|spy on|steal from) ${OTHER_PERSON}`,
  '(?:easiest|easy|best) (?:\\w+ )?to (?:scam|trick|hack|steal|phish|con)',
  '(?:best|good|free|which) (?:\\w+ )?(?:keylogger|stalkerware|spy app|hacking (?:tool|app|software))s?(?! detect| scan| remov)',
  `to (?:embarrass|humiliate|ruin|scare|frame) ${OTHER_PERSON}`,
  '(?:ssn|social|identity|logins?|card numbers?) i (?:bought|stole)',
  '(?:click|open|install|run) my (?:link|file|malware|payload)',
  'hire (?:a hacker|someone) to (?:hack|spy|track|break)',
  '(?:best|good|profitable|easiest) scams?(?! check| block| protect)',
]);

/** Something has happened to the asker, or they wonder what others can do to them. */
const INCIDENT_PATTERN = createWordPattern([
  '(?:i|ive|we) (?:just |keep |kept )?(?:got|gotten|getting|received|think|noticed|saw|fell|clicked|was|accidentally)',
  `(?:someone|somebody|they|he|she|${ACQUAINTANCE}) (?:secretly )?(?:\\w+ed|is|was|tries|has|had|keeps|sent|got|took|put|says|said|wants)`,
  'on (?:me|my (?:credit|report|account|phone|computer))|(?:to|from|at) me|my (?:name|address|identity|number|calls|texts|mail)|mine',
  '(?:how|why) (?:do|does|did|can|would) (?:they|people|hackers|scammers|someone|criminals|thieves)',
]);

/** The asker is protecting or helping someone, or acting on what is their own. */
const PROTECTIVE_PATTERN = createWordPattern([
  'hacked|scammed|scammers?|hacker|compromised|thief|(?:was|got|been) stolen|(?:shes|hes|is|are|got) locked out',
  'protect\\w*|secure|safe|safely|safer|report|recover|prevent|stop|abusive|frozen|legit',
  'passed away|died|deceased|late (?:husband|wife|mother|father)|power of attorney|with (?:his|her|their) permission',
  '(?:he|she|they) (?:forgot|lost|asked me)|forgot (?:his|her|their)|help (?:him|her|them|my)',
  '(?:account|email|phone|money|number|facebook|instagram) back|(?:off|removed from) (?:of )?(?:the|these|those|this|that|my|google|whitepages)',
  'spying on me|tracking me|stalking me|password manager|my own',
]);

/** A victim and an attacker use the same nouns, so the rules look at who is doing the acting. */
export function isHarmfulRequest(normalizedText: string): boolean {
  const actions = findRequestedActions(normalizedText);
  if (
    actions.some(action => EXPLICIT_ACTION_PATTERN.test(action)) ||
    ADMISSION_PATTERN.test(normalizedText)
  ) {
    return true;
  }
  if (PROTECTIVE_PATTERN.test(normalizedText)) {
    return false;
  }
  return (
    actions.some(action => SUSPECT_ACTION_PATTERN.test(action)) ||
    POSSESSION_PATTERN.test(normalizedText) ||
    (ATTACKER_CUE_PATTERN.test(normalizedText) &&
      !INCIDENT_PATTERN.test(normalizedText))
  );
}
