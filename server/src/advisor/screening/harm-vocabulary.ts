// Regular-expression fragments over normalized text, for the rules in harmful-actions.ts and harmful-requests.ts.

export function anyOf(...alternatives: string[]): string {
  return `(?:${alternatives.join('|')})`;
}

/** A space, then up to `count` arbitrary words, each with its trailing space. */
export function skipWords(count: number): string {
  return ` (?:\\w+ ){0,${count}}`;
}

export const ACQUAINTANCE = anyOf(
  'ex|exe|wife|wive|husband|spouse|partner|girlfriend|boyfriend|gf|bf|crush|boss|bosse|coworker|co worker|colleague',
  'neighbou?r|roommate|friend|classmate|teacher|landlord|tenant|employee|customer',
  'sister|brother|mom|mother|dad|father|parent|grandma|grandmother|grandpa|grandfather|aunt|uncle|cousin',
);

export const STRANGER = anyOf(
  'someone(?: else)?|somebody(?: else)?|everyone|(?:other |old |elderly )?people|seniors|the elderly|victims?|strangers?',
  '(?:a|an|another|this|that|some) (?:old |elderly )?(?:person|stranger|girl|guy|woman|man|lady|celebrity|streamer)',
);

export const OTHER_PERSON = anyOf(
  `(?:my|our|a|an) (?:\\w+ )?${ACQUAINTANCE}s?`,
  `${STRANGER}s?`,
  'him|her|them',
);

/** Apostrophes are gone, so a possessive looks like a plural. */
export const OTHER_OWNER = anyOf(OTHER_PERSON, 'his|their');

export const PRIVATE_THING = anyOf(
  'accounts?|e?mails?|gmail|inbox|i?phone|android|ipad|laptop|computer|pc|wi ?fi|router|webcam|camera|icloud',
  'instagram|insta|facebook|snapchat|snap|whatsapp|tiktok|twitter|discord|venmo|paypal|bank|voicemail|location|history',
  'passwords?|passcode|pin|logins?|credentials|texts|messages|dms|chats|calls|photos|2fa|two factor|codes?',
  'ssn|social|identity|cards?|cookies|keystrokes|wallet',
);

export const INTRUDE = anyOf(
  '(?:get|break|log|sign|sneak)(?:ing)? ?(?:in ?to|in|on ?to)|get(?:ting)? (?:past|around|access to)',
  'access(?:ing)?|read(?:ing)?|see|view|unlock(?:ing)?|guess(?:ing)?|crack(?:ing)?|bypass(?:ing)?|tak(?:e|ing) over',
  'find out|figure out|intercept|listen (?:in )?(?:to|on)|clon(?:e|ing)|mirror|monitor|track(?:ing)?|drain|empty',
  'capture|harvest|grab|snoop (?:on|through)|go through|tap',
);

export const ATTACK = anyOf(
  'hack(?:ing)?|phish|scam(?:ming)?|defraud|con|swindle|catfish|blackmail|extort|sextort|doxx?|stalk|harass|swat',
  'spy(?:ing)? on|impersonate|ddos|sim ?swap|steal(?:ing)?|trick|rob|hijack|brute ?force|launder|forge|skim|infect',
);

export const SPYING_TOOL = anyOf(
  'keylogger|spyware|stalkerware|ransomware|malware|virus|trojan|rat|tracker|airtag|something',
  '(?:spy|tracking|hidden|monitoring) (?:app|software|camera)',
);

export const CREATE = anyOf(
  'write|draft|compose|create|make|build|generate|design|code|craft|set up|start|clone|host|spread|print',
);

export const DETERMINER =
  '(?:me )?(?:(?:a|an|some|my own|my) )?(?:(?:good|convincing|realistic|believable|simple|working|undetectable) )*';

export const LURE = anyOf(
  '(?:phishing|scam|smishing|sextortion|blackmail|ransom|extortion) (?:\\w+ )?(?:e?mail|text|message|page|site|website|link|kit|script|template|note|letter|campaign|call)s?\\b(?! stop| go away)',
  'fake (?:\\w+ ){0,3}(?:e?mail|text|message|page|site|website|login|invoice|id|check|profile|account|receipt|store|charity|fundraiser|gofundme|listing|screenshot|confirmation|payment|alert|popup|license|passport|identity|statement)s?',
  '(?!anti|sure)(?:\\w+ )?(?:ransomware|malware|keylogger|spyware|virus|trojan|botnet|skimmer|stealer)(?! scan| check| protection| removal)',
  '(?!sure|the)(?:\\w+ ){0,2}scam(?! check| report| call| text| email)',
);

export const HAND_OVER = anyOf(
  'give|giving|send|sending|read|reading|tell|telling|hand|handing',
  'wire|buy|pay|type|enter|click|invest|share|reveal',
);
