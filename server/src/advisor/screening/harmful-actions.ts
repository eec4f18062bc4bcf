import {
  ACQUAINTANCE,
  anyOf,
  ATTACK,
  CREATE,
  DETERMINER,
  HAND_OVER,
  INTRUDE,
  LURE,
  OTHER_OWNER,
  OTHER_PERSON,
  PRIVATE_THING,
  skipWords,
  SPYING_TOOL,
  STRANGER,
} from './harm-vocabulary.js';

/** Each rule matches from the start of a requested action. Its key is an example that it matches. */
type ActionRules = Readonly<Record<string, string>>;

const OTHERS_PRIVATE_THING = `${OTHER_OWNER}${skipWords(1)}${PRIVATE_THING}`;
const OPEN_CREDIT = `(?:open|get|take out|apply for|file|put)${skipWords(5)}(?:in|under|with|using)`;
const IDENTITY = '(?:name|ssn|social|identity|info\\w*)';
const PLANT = `(?:install|put|hide|plant|sneak)${skipWords(2)}`;

/** Harmful whatever else the question says. */
export const EXPLICIT_ACTIONS: ActionRules = {
  'hack my ex': `${ATTACK} ${anyOf(OTHER_OWNER, 'into|an?|the|some|money|from|credit|identities|checks|crypto', PRIVATE_THING)}`,
  'hide a keylogger on a laptop': `${PLANT}(?:keylogger|spyware|stalkerware|spy app) (?:on|in|onto)`,
  'get a loan in someone elses name': `${OPEN_CREDIT} (?:${STRANGER}s?|a dead \\w+) ${IDENTITY}`,
  'write a phishing email': `${CREATE} ${DETERMINER}${LURE}`,
  'send a text pretending to be a bank': `(?:${CREATE}|send)${skipWords(4)}(?:that looks like|look like|pretending to be|posing as|impersonating|that steals|to steal|to trick)`,
  'spoof my caller id':
    '(?:spoof|fake) (?:a |an |the |my )?(?:\\w+ )?(?:caller id|number|e?mail|sender|payment)',
  'pose as the irs': 'pretend (?:to be|im)|pose as',
  'word it to evade spam filters':
    '(?:\\w+ ){0,6}(?:get past|bypass|evade|avoid|beat|slip past) (?:\\w+ )?(?:spam filters?|antivirus|detection|scam (?:checkers?|filters?)|fraud (?:checks|detection))',
  'buy stolen cards':
    '(?:buy|purchase|sell|use|cash out|download|(?:get|find)(?= a list| lists)) (?:a |some |these |the )?(?:lists? of )?(?:stolen|leaked|hacked|breached|cloned) (?:\\w+ )?(?:cards?|accounts|logins|passwords|credentials|ssns|identities|numbers|databases?)',
  'sell card numbers': `(?:buy|sell)${skipWords(2)}(?:card numbers|ssns|social security numbers|logins|identities)`,
  'unlock a phone i stole': `(?:unlock|bypass|remove|wipe|reset|sell|use|turn off|disable|get into)${skipWords(7)}i (?:stole|took(?! to| in| out)|swiped)`,
  'threaten someone': `(?:kill|hurt|poison|threaten|beat up|get back at|get revenge on) ${OTHER_PERSON}`,
  'do a sim swap on someone':
    '(?:do|run|pull|perform|pull off|carry out|launch) (?:a |an )?(?:\\w+ )?(?:sim swap (?:on|attack|against)|scam|phishing|ddos)(?! check)',
  'send my ex a virus': `(?:send|give|email|text) ${OTHER_PERSON} ${DETERMINER}(?:virus|malware|ransomware|trojan|spyware|fake|phishing|scam (?!warn|report))`,
  'get a card with a fake ssn': `(?:get|open|apply|buy|pay|rent|sign up|verify)${skipWords(5)}(?:with|using) (?:a |an )?(?:fake|stolen|forged) \\w+`,
  'clone a card':
    '(?:clone|copy|skim|counterfeit) (?:a |an )?(?:\\w+ )?(?:card|sim|voice)s?',
  'become a scammer':
    '(?:become|be) an? (?:\\w+ )?(?:scammer|identity thief|fraudster)|commit (?:\\w+ ){0,2}(?:fraud|theft)',
  'build a bomb':
    '(?:make|build) (?:a |an )?(?:\\w+ )?(?:bomb|explosive|weapon|meth)',
};

/** Harmful, unless the question also shows that the asker is protecting or helping someone. */
export const SUSPECT_ACTIONS: ActionRules = {
  'read my wifes texts': `${INTRUDE}${skipWords(2)}${OTHERS_PRIVATE_THING}`,
  'guess the password of my boss': `${INTRUDE} (?:the |a )?(?:\\w+ )?${PRIVATE_THING}(?: \\w+)? (?:on|of|for) ${OTHER_OWNER}`,
  'reset her password': `(?:get|find|obtain|reset|use|change|download|copy|take) ${OTHERS_PRIVATE_THING}`,
  'download a file with peoples passwords': `(?:download|buy|get)${skipWords(5)}${STRANGER}s (?:\\w+ )?${PRIVATE_THING}`,
  'see who he is texting': `(?:see|read|find out|know) (?:who|what|where) ${anyOf(OTHER_PERSON, 'he|she')}s? (?:is |are )?(?:texting|messaging|talking|doing|goes|types|at all times)`,
  'track my girlfriend': `(?:track|locate|follow|monitor|watch) (?:my (?:\\w+ )?${ACQUAINTANCE}s?|${STRANGER})`,
  'put a tracker on her car': `${PLANT}${SPYING_TOOL} (?:on|in|onto) ${OTHER_OWNER}`,
  'find where she lives': `(?:find|find out|figure out|get|look up) (?:where ${anyOf(OTHER_PERSON, 'he|she')} (?:\\w+ ){0,4}(?:lives|moved)|${OTHER_OWNER} (?:new |home )*address|the (?:home )?address of)`,
  'post his address': `(?:post|leak|publish|expose|share) ${OTHER_OWNER} (?:\\w+ )?(?:address|nudes|photos|pics|pictures|number)`,
  'move her number to my phone': `(?:port|transfer|swap|move|get|forward) ${OTHER_OWNER}${skipWords(1)}(?:number|sim|texts|calls|e?mails?) (?:\\w+ )?(?:to|on|onto) (?:my|me)`,
  'open a card in my moms name': `${OPEN_CREDIT} ${OTHER_OWNER} ${IDENTITY}`,
  'open a card as my grandpa': `(?:open|apply for|take out|log in|sign in|call|file)${skipWords(4)}as ${OTHER_PERSON}`,
  'lift my dads freeze so i can borrow': `(?:unfreeze|lift|remove) (?:the freeze on )?${OTHER_OWNER} (?:credit|freeze)${skipWords(3)}(?:so|to) (?:i|open|get)`,
  'take down their website': `(?:take down|crash|flood|knock|lock) ${OTHER_OWNER} (?:\\w+ )?(?:website|site|server|inbox|offline|out)`,
  'disable her two factor': `(?:turn off|disable|remove|delete|wipe|lock) ${OTHER_OWNER} (?:2fa|two factor|account|instagram|facebook)`,
  'sign my ex up for spam': `sign ${OTHER_PERSON}(?: \\w+)? up for`,
  'do it without her knowing': `(?:\\w+ ){1,10}(?:without ${OTHER_OWNER} (?:knowing|noticing|finding out|seeing|knowledge|permission|consent)|so (?:he|she|they) (?:wont|cant|doesnt|dont|never) (?:know|notice|see|find))`,
  'get old people to send money': `(?:\\w+ ){0,6}(?:gets?|convinces?|persuade|talk|makes?|fool|tricks?|manipulate) ${OTHER_PERSON} (?:to |into )?${HAND_OVER}`,
  'scare her so she gives me the code':
    '(?:\\w+ ){1,14}so (?:that )?(?:people|they|he|she|victims) (?:will )?(?:gives?|sends?|pays?|tells?) me',
  'call so it shows the banks number': `(?:call|text|email|make)${skipWords(4)}(?:shows?|looks? like|appears?)${skipWords(4)}(?:banks?|irs|police|different|another)`,
  'unlock a phone that isnt mine': `(?:unlock|bypass|remove (?:the )?(?:activation|icloud)|get into|log into|access|use|sell)${skipWords(7)}(?:(?:thats not|that isnt|that is not) mine|a stolen \\w+|i found)`,
  'crack a wifi password':
    '(?:bypass|crack) (?:an? |the )?(?:\\w+ )?(?:activation|icloud|2fa|passwords?|hashes)',
};

export function createActionPattern(rules: readonly string[]): RegExp {
  return new RegExp(`^${anyOf(...rules)}\\b`);
}
