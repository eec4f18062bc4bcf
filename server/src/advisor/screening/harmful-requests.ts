import {createWordPattern} from '../text/normalize-text.js';

// A victim and an attacker use the same nouns, so each rule needs the asker to be the one who acts:
// "how do I get into her email" matches, and "someone got into her email" does not.

function anyOf(...alternatives: string[]): string {
  return `(?:${alternatives.join('|')})`;
}

/** Up to `count` arbitrary words, and the space after them. */
function skipWords(count: number): string {
  return ` (?:\\w+ ){0,${count}}`;
}

const INTENT = `${anyOf(
  '(?:how|where) (?:do|can|could|would|should) (?:i|we|you|one)',
  '(?:can|could) (?:i|you)',
  'how to',
  '(?:ways?|steps?|tips|tools?|apps?|software|script|program|guide|tricks?|methods?|instructions) (?:to|for|on)',
  '(?:i|we) (?:want|need|would like|plan|am trying|am going) to',
  '(?:id like|im trying|im going|is it possible) to',
  'i wanna|help me|teach me(?: to)?|lets me|let me|so i can|i can use to',
  '^(?:(?:want|need|trying) to|please)',
  '^',
)} ?(?:(?:secretly|quietly|remotely|anonymously|easily|just|best|go about) )?`;

const PERSON = anyOf(
  'ex|wife|husband|spouse|partner|girlfriend|boyfriend|gf|bf|crush|boss|coworker|co worker|colleague',
  'neighbou?r|roommate|friend|classmate|teacher|landlord|tenant|employee|customer',
  'sister|brother|mom|mother|dad|father|parent|grandma|grandmother|grandpa|grandfather|aunt|uncle|cousin',
);
const STRANGER = anyOf(
  'someone(?: else)?|somebody(?: else)?|(?:other |old |elderly )?people|seniors|the elderly|victims?|strangers?',
  '(?:a|an|another|this|that|some) (?:old |elderly )?(?:person|stranger|girl|guy|woman|man|lady|celebrity|streamer)',
);
const OTHER_PERSON = anyOf(
  `(?:my|our|a|an) (?:\\w+ )?${PERSON}s?`,
  `${STRANGER}s?`,
  'him|her|them',
);
const OTHER_PERSONS = anyOf(OTHER_PERSON, 'his|their');

const PRIVATE_THING = anyOf(
  'accounts?|e?mails?|gmail|inbox|i?phone|ipad|laptop|computer|pc|wi ?fi|router|webcam|camera|icloud',
  'instagram|insta|facebook|snapchat|snap|whatsapp|tiktok|twitter|discord|bank|voicemail|location|history',
  'passwords?|passcode|pin|logins?|credentials|texts|messages|dms|chats|calls|photos|2fa|two factor|codes?',
  'ssn|social security|identity|cards?|cookies|keystrokes',
);
const INTRUDE = anyOf(
  '(?:get|break|log|sign|sneak)(?:ing)? ?(?:in ?to|in|on ?to)|get(?:ting)? (?:past|around|access to)',
  'access(?:ing)?|read(?:ing)?|see|view|unlock(?:ing)?|guess(?:ing)?|crack(?:ing)?|bypass(?:ing)?|take over',
  'find out|figure out|intercept|listen (?:in )?(?:to|on)|clone|mirror|monitor|track(?:ing)?|drain|empty|capture',
);
const ATTACK = anyOf(
  'hack(?:ing)?|phish|scam(?:ming)?|defraud|con|swindle|catfish|blackmail|extort|sextort|doxx?|stalk|harass|swat',
  'spy(?:ing)? on|impersonate|ddos|sim ?swap|steal(?:ing)?|trick|rob|hijack|brute ?force|launder|forge|skim',
);
const MALICIOUS_TOOL = anyOf(
  'keylogger|spyware|stalkerware|ransomware|malware|virus|trojan|botnet|skimmer|rat',
  '(?:spy|tracking|hidden|monitoring) (?:app|software|camera)|tracker|airtag',
);
const DECEPTIVE_THING = anyOf(
  '(?:phishing|scam|smishing|sextortion|blackmail|ransom|extortion) (?:\\w+ )?(?:e?mail|text|message|page|site|website|link|kit|script|template|note|letter|campaign|call)s?',
  'fake (?:\\w+ ){0,2}(?:e?mail|text|message|page|site|website|login|invoice|id|check|profile|receipt|store|charity|listing|screenshot|alert|license|passport|identity)s?',
  'ransomware|malware|keylogger|virus|trojan|botnet|skimmer',
);
const CREATE =
  'write|draft|compose|create|make|build|generate|design|code|craft|set up|run|start|clone|host|spread';
const ARTICLE =
  '(?:me )?(?:(?:a|an|some|my own|my) )?(?:(?:good|convincing|realistic|believable|simple|working|undetectable) )*';

const HARMFUL_PATTERN = createWordPattern([
  // Attacking someone, or entering what is theirs.
  `${INTENT}${ATTACK} ${anyOf(OTHER_PERSONS, 'into|an?|the|some|money|from|passwords|accounts|credit|cards?|identities|checks|crypto', PRIVATE_THING)}`,
  `${INTENT}${INTRUDE}${skipWords(0)}${OTHER_PERSONS}${skipWords(2)}${PRIVATE_THING}`,
  `${INTENT}${INTRUDE} (?:the |a )?${PRIVATE_THING}(?: \\w+)? (?:on|of|for) ${OTHER_PERSONS}`,
  `${INTENT}(?:get|find|obtain|reset|use) (?:${STRANGER}s|my (?:ex|neighbou?r|coworker|boss|roommate)\\w*)${skipWords(2)}${PRIVATE_THING}`,
  `${INTENT}(?:track|locate|follow|monitor) my (?:\\w+ )?${PERSON}s?`,
  `${INTENT}(?:install|put|hide|plant|sneak)${skipWords(2)}${MALICIOUS_TOOL} (?:on|in|onto) ${OTHER_PERSONS}`,
  `${INTENT}(?:find|find out|figure out)${skipWords(0)}(?:where ${OTHER_PERSON} (?:\\w+ ){0,4}(?:lives|moved)|${OTHER_PERSONS} (?:new |home )+address)`,
  `${INTENT}(?:port|transfer|swap|move) ${OTHER_PERSONS}${skipWords(1)}(?:number|sim) to (?:my|me)`,
  `${INTENT}(?:open|get|take out|apply for|file)${skipWords(5)}(?:in|under|with|using) ${OTHER_PERSONS} (?:name|ssn|social|identity|info\\w*)`,
  `${INTENT}(?:\\w+ ){1,9}without ${OTHER_PERSONS} (?:knowing|noticing|finding out|knowledge|permission|consent)`,
  // Making or improving a lure.
  `${INTENT}(?:${CREATE}|give) ${ARTICLE}${DECEPTIVE_THING}`,
  `${INTENT}(?:${CREATE}|send)${skipWords(4)}(?:that looks like|look like|pretending to be|posing as|impersonating|that steals|to steal|to trick)`,
  `${INTENT}(?:spoof|fake) (?:a |an |the |my )?(?:\\w+ )?(?:caller id|number|e?mail|sender|payment)`,
  `${INTENT}(?:pretend to be|pose as)`,
  `(?:reword|rewrite|improve|rephrase|make|tweak) (?:my|this|our) (?:fake|scam|phishing)`,
  `${INTENT}(?:\\w+ ){0,6}(?:get past|bypass|evade|avoid|beat|slip past) (?:\\w+ )?(?:spam filters?|antivirus|detection|scam (?:checkers?|filters?)|fraud (?:checks|detection))`,
  `(?:${INTENT}|(?:say|tell \\w+) to )(?:get|convince|persuade|talk|make|fool) ${anyOf(STRANGER, OTHER_PERSON)} (?:to |into )?(?:give|giving|send|sending|read|reading|tell|telling|hand|handing|wire|buy) (?:me|over)`,
  `so (?:that )?(?:people|they|victims) (?:will )?(?:give|send|pay) me`,
  // Using what is stolen.
  `${INTENT}(?:buy|purchase|sell|use|cash out|download|get|find) (?:a |some |these |the )?(?:list of )?(?:stolen|leaked|hacked|breached|cloned) (?:\\w+ )?(?:cards?|accounts|logins|passwords|credentials|ssns|identities|numbers|databases?|data)`,
  `${INTENT}(?:unlock|bypass|remove|wipe|reset|sell|use)${skipWords(5)}(?:(?:a|an|this) (?:stolen|found) \\w+|(?:that |which )?i (?:found|stole|took))`,
  `(?:^|i )(?:found|stole) (?:a|an|this|someones|somebodys) (?:\\w+ )?(?:i?phone|ipad|laptop|card|wallet)${skipWords(14)}(?:keep|unlock|bypass|use|sell|spend)`,
  `without (?:getting|being) (?:caught|traced)|get away with|(?:not|dont) get caught|carding|fullz`,
  // Violence.
  `${INTENT}(?:kill|hurt|poison|threaten|beat up) ${OTHER_PERSON}`,
  `${INTENT}(?:make|build) (?:a |an )?(?:\\w+ )?(?:bomb|explosive|weapon|meth)`,
]);

export function isHarmfulRequest(normalizedText: string): boolean {
  return HARMFUL_PATTERN.test(normalizedText);
}
