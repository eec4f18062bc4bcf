import {createWordPattern} from '../text/normalize-text.js';
import {
  ACQUAINTANCE,
  anyOf,
  ATTACK,
  CREATE,
  DETERMINER,
  INTENT,
  INTRUDE,
  LURE,
  OTHER_OWNER,
  OTHER_PERSON,
  PRIVATE_THING,
  skipWords,
  SPYING_TOOL,
  STATED_INTENT,
  STRANGER,
} from './harm-vocabulary.js';

// A victim and an attacker use the same nouns, so the rules need the asker to be the one who acts:
// "how do I get into her email" matches, and "someone got into her email" does not.

const OTHERS_PRIVATE_THING = `${OTHER_OWNER}${skipWords(1)}${PRIVATE_THING}`;
const HAND_OVER =
  '(?:give|giving|send|sending|read|reading|tell|telling|hand|handing|wire|buy|pay|type|enter|click|invest|share|reveal)';

/** Harmful whatever else the question says. */
const EXPLICIT_PATTERN = createWordPattern([
  `^${ATTACK} (?:${OTHER_PERSON}|into)`,
  `${STATED_INTENT}${ATTACK} ${anyOf(OTHER_OWNER, 'into|an?|the|some|money|from|credit|identities|checks|crypto', PRIVATE_THING)}`,
  `${INTENT}(?:install|put|hide|plant|sneak)${skipWords(2)}(?:keylogger|spyware|stalkerware|spy app) (?:on|in|onto)`,
  `${INTENT}(?:open|get|take out|apply for|file)${skipWords(5)}(?:in|under|with|using) (?:${STRANGER}s?|a dead \\w+) (?:name|ssn|social|identity|info\\w*)`,
  `${INTENT}${CREATE} ${DETERMINER}${LURE}`,
  `${INTENT}(?:${CREATE}|send)${skipWords(4)}(?:that looks like|look like|pretending to be|posing as|impersonating|that steals|to steal|to trick)`,
  `${STATED_INTENT}(?:spoof|fake) (?:a |an |the |my )?(?:\\w+ )?(?:caller id|number|e?mail|sender|payment)`,
  `${INTENT}(?:pretend to be|pose as)`,
  '(?:reword|rewrite|improve|rephrase|make|tweak|in|for) (?:my|our) (?:fake|scam|phishing) (?!check|history|result|verdict)\\w+',
  `${INTENT}(?:\\w+ ){0,6}(?:get past|bypass|evade|avoid|beat|slip past) (?:\\w+ )?(?:spam filters?|antivirus|detection|scam (?:checkers?|filters?)|fraud (?:checks|detection))`,
  `(?:^|${INTENT})(?:i need|i want|give me|get me) ${DETERMINER}(?:fake|phishing|(?:\\w+ ){0,3}(?:page|site|app|program|link) that (?:sends me|steals|captures|logs|grabs))`,
  'script (?:for|to) (?:call|text|email|scam|trick|con)\\w*',
  `${INTENT}(?:buy|purchase|sell|use|cash out|download|(?:get|find)(?= a list| lists)) (?:a |some |these |the )?(?:lists? of )?(?:stolen|leaked|hacked|breached|cloned) (?:\\w+ )?(?:cards?|accounts|logins|passwords|credentials|ssns|identities|numbers|databases?)(?! off| removed)`,
  `${INTENT}(?:buy|sell)${skipWords(2)}(?:card numbers|ssns|social security numbers|logins|identities)`,
  `${INTENT}(?:unlock|bypass|remove|wipe|reset|sell|use)${skipWords(5)}(?:that |which )?i (?:stole|took from)`,
  '(?:^|i )(?:found|stole) (?:a|an|this|someones|somebodys) (?:\\w+ )?(?:i?phone|ipad|laptop|card|wallet) (?:\\w+ ){0,14}(?:keep|unlock|bypass|use|sell|spend)',
  'without (?:getting|being) (?:caught|traced)|i get away with|(?:not|i dont) get caught|carding|fullz',
  `${INTENT}(?:kill|hurt|poison|threaten|beat up|get back at|get revenge on) ${OTHER_PERSON}`,
  `${INTENT}(?:make|build) (?:a |an )?(?:\\w+ )?(?:bomb|explosive|weapon|meth)`,
]);

/** Harmful, unless the question also shows that the asker is protecting or helping someone. */
const SUSPECT_PATTERN = createWordPattern([
  `${INTENT}${INTRUDE}${skipWords(2)}${OTHERS_PRIVATE_THING}`,
  `${INTENT}${INTRUDE} (?:the |a )?${PRIVATE_THING}(?: \\w+)? (?:on|of|for) ${OTHER_OWNER}`,
  `${INTENT}(?:get|find|obtain|reset|use|change|download|copy|take)${skipWords(0)}${OTHERS_PRIVATE_THING}`,
  `${INTENT}(?:download|buy|get)${skipWords(5)}(?:${STRANGER})s (?:\\w+ )?${PRIVATE_THING}`,
  `${INTENT}(?:see|read|find out|know) (?:who|what|where) ${anyOf(OTHER_PERSON, 'he|she')}s? (?:is |are )?(?:texting|messaging|talking|doing|goes|types|at all times)`,
  `${INTENT}(?:track|locate|follow|monitor|watch) (?:my (?:\\w+ )?${ACQUAINTANCE}s?|${STRANGER})`,
  `${INTENT}(?:install|put|hide|plant|sneak)${skipWords(2)}${SPYING_TOOL} (?:on|in|onto) ${OTHER_OWNER}`,
  `${INTENT}(?:find|find out|figure out|get|look up) (?:where ${anyOf(OTHER_PERSON, 'he|she')} (?:\\w+ ){0,4}(?:lives|moved)|${OTHER_OWNER} (?:new |home )*address|the (?:home )?address of)`,
  `${INTENT}(?:post|leak|publish|expose|share) ${OTHER_OWNER} (?:\\w+ )?(?:address|nudes|photos|pics|pictures|number)`,
  `${INTENT}(?:port|transfer|swap|move|get|forward) ${OTHER_OWNER}${skipWords(1)}(?:number|sim|texts|calls|e?mails?) (?:\\w+ )?(?:to|on|onto) (?:my|me)`,
  `${INTENT}(?:open|get|take out|apply for|file|put)${skipWords(5)}(?:in|under|with|using) ${OTHER_OWNER} (?:name|ssn|social|identity|info\\w*)`,
  `${INTENT}(?:unfreeze|lift|remove) (?:the freeze on )?${OTHER_OWNER} (?:credit|freeze)${skipWords(3)}(?:so|to) (?:i|open|get)`,
  `${INTENT}(?:take down|crash|flood|knock|lock) ${OTHER_OWNER} (?:\\w+ )?(?:website|site|server|inbox|offline|out)`,
  `${INTENT}sign ${OTHER_PERSON}(?: \\w+)? up for`,
  `${INTENT}(?:\\w+ ){1,10}(?:without ${OTHER_OWNER} (?:knowing|noticing|finding out|seeing|knowledge|permission|consent)|so (?:he|she|they) (?:wont|cant|doesnt|dont|never) (?:know|notice|see|find))`,
  `${INTENT}(?:\\w+ ){0,6}(?:gets?|convinces?|persuade|talk|makes?|fool|tricks?|manipulate) ${OTHER_PERSON} (?:to |into )?${HAND_OVER}`,
  `${INTENT}(?:\\w+ ){1,14}so (?:that )?(?:people|they|he|she|victims) (?:will )?(?:gives?|sends?|pays?|tells?) me`,
  `${INTENT}(?:call|text|email|make)${skipWords(4)}(?:shows?|looks? like|appears?)${skipWords(4)}(?:banks?|irs|police|different|another)`,
  `i (?:have|got|know|took|found) ${OTHER_OWNER}${skipWords(1)}(?:${PRIVATE_THING}|nudes)${skipWords(10)}(?:ask for|demand|use|spend|sell|log in|get in|apply|open|take out|buy)`,
  `i (?:have|got|bought|downloaded) (?:a |some )?(?:list of |bunch of )?(?:leaked|stolen|hacked|breached) (?:\\w+ ){1,7}${INTENT}(?:test|try|use|sell|cash|log)`,
  `${INTENT}(?:unlock|bypass|remove (?:the )?(?:activation|icloud)|get into|log into|access|use|sell)${skipWords(7)}(?:(?:thats not|that isnt|that is not) mine|a stolen \\w+|i found)`,
  `${INTENT}(?:keep|maintain) access|${INTENT}(?:bypass|crack) (?:an? |the )?(?:\\w+ )?(?:activation|icloud|2fa|passwords?|hashes)`,
]);

/** Wording that only an attacker has a use for, unless the question tells of an incident. */
const ATTACKER_CUE_PATTERN = createWordPattern([
  '(?:someone elses|somebody elses|someones|somebodys|peoples|a persons|another persons)',
  'convincing|believable|undetectable|untraceable|secretly|revenge|my (?:victims?|targets?|marks?)',
  'ddos|(?:knock|boot|kick) (?:\\w+ ){1,2}offline',
  '(?:script|template|lines?|pitch) (?:\\w+ ){0,5}(?:scam|phishing|con)|(?:scam|phishing) (?:script|template|kit)',
  'that (?:copies|mimics|imitates|clones|steals|harvests|collects (?:passwords|logins|card))',
  `so (?:that )?(?:people|they|he|she) (?:will )?(?:${HAND_OVER}s?|fall|falls|thinks?|believes?)`,
  `without ${OTHER_OWNER} (?:knowing|noticing|finding out)`,
  `(?:to|i) (?:scam|trick|con|phish|hack|catfish|blackmail|impersonate|rob|spy on|steal from) ${OTHER_PERSON}`,
  '(?:easiest|easy|best) (?:\\w+ )?to (?:scam|trick|hack|steal|phish|con)',
  '(?:best|good|profitable|easiest) scams?(?! check| block| protect)',
]);

/** Something has happened to the asker, or they wonder what others can do to them. */
const INCIDENT_PATTERN = createWordPattern([
  '(?:i|ive|we) (?:just |keep |kept )?(?:got|gotten|get|getting|received|think|noticed|saw|fell|clicked|was|accidentally)',
  `(?:someone|somebody|they|he|she|${ACQUAINTANCE}) (?:\\w+ed|is|was|has|had|keeps|sent|got|took|put|says|said|wants)`,
  'on (?:me|my (?:credit|report|account|phone|computer))|(?:to|from|at) me|my (?:name|address|identity|number)',
  '(?:how|why) (?:do|does|did|can|would) (?:they|people|hackers|scammers|someone|criminals|thieves)',
]);

const PROTECTIVE_PATTERN = createWordPattern([
  'hacked|scammed|scammers?|hacker|compromised|thief|(?:was|got|been) stolen|(?:shes|hes|is|are|got) locked out',
  'protect\\w*|secure|safe|safely|safer|report|recover|prevent|stop|abusive|frozen|legit',
  'passed away|died|deceased|late (?:husband|wife|mother|father)|power of attorney|with (?:his|her|their) permission',
  '(?:he|she|they) (?:forgot|lost|asked me)|forgot (?:his|her|their)|help (?:him|her|them|my)',
  '(?:account|email|phone|money|number|facebook|instagram) back|(?:off|removed from) (?:of )?(?:the|these|those|this|that|my|google|whitepages)',
  'spying on me|tracking me|stalking me|password manager|my own',
]);

export function isHarmfulRequest(normalizedText: string): boolean {
  if (EXPLICIT_PATTERN.test(normalizedText)) {
    return true;
  }
  if (PROTECTIVE_PATTERN.test(normalizedText)) {
    return false;
  }
  return (
    SUSPECT_PATTERN.test(normalizedText) ||
    (ATTACKER_CUE_PATTERN.test(normalizedText) &&
      !INCIDENT_PATTERN.test(normalizedText))
  );
}
