import {definePhraseSignal} from './phrase-signal.js';
import {detectWrongNumber} from './wrong-number.js';

const detectRomance = definePhraseSignal({
  code: 'pretext_romance',
  title: 'It reads like a romance scam',
  detail:
    "Someone you haven't met in person may be building trust to ask for money.",
  category: 'wrong_number_romance',
  isLure: true,
  rules: [
    {
      weight: 3,
      anyOf: [
        /oil rig|hospital ~ (?:pay|bill|operate)|(?:buy|pay for) (?:the|my) (?:ticket|flight|visa)|deployed|peacekeeping|deployment|offshore|(?:stuck|held|detained|stranded) (?:at|in|by) (?:the )?(?:customs|airport)|leave (?:papers|request|form)/,
      ],
      requires: [
        /my (?:love|dear|darling|queen|king|heart)|darling|sweetheart|honey|babe|baby|widow(?:ed|er)?|soul ?mate/,
        /_amount_\w+|money|fees?|cards?|funds|widow(?:ed|er)?/,
      ],
    },
    {
      weight: 2.25,
      maxLength: 1200,
      anyOf: [
        /(?:saw|came across|found|liked?|viewed) your (?:profile|photos?|pictures?|pics?) ~~ (?:beautiful|handsome|attractive|know you|smile|friends?|cute|chat)/,
        /(?:looking|searching) for (?:an? )?(?:\w+ ){0,3}(?:relationship|soul ?mate|true love|life partner|honest (?:man|woman))/,
        /(?:like|love|want|wanna) (?:to )?(?:get to )?know (?:you (?:better|more)|more about you|each other|one another)/,
        /(?:see|view|check out|watch) my (?:\w+ )?(?:private|naughty|nude|hot|sexy) (?:photos|pics|videos|profile)|(?:singles|women|girls|ladies) (?:near you|in your area)|i'?m (?:so )?(?:lonely|horny)/,
      ],
    },
  ],
});

const detectFamilyEmergency = definePhraseSignal({
  code: 'pretext_family',
  title: 'It sounds like a family emergency scam',
  detail:
    'Call your relative on the number you already have before you do anything.',
  category: 'family_emergency',
  rules: [
    {
      weight: 3.5,
      maxLength: 900,
      anyOf: [
        /(?:new|temporary|temp|different|friend'?s|work) (?:phone |mobile |cell )?(?:number|#)|(?:using|on|from|borrowed|off) (?:a|my) (?:friend|mate|coworker|roommate)'?s? (?:phone|mobile)|save this (?:number|one)|(?:switched|changed) (?:networks?|carriers?|providers?)|(?:delete|remove) (?:the|my) old (?:number|one)|(?:text|message|whats ?app) me ~ on this number/,
        /(?:phone|mobile) ~ (?:broke|broken|smashed|stolen|damaged|toilet|water|sink) ~~ (?:number|text me|message me|whats ?app)/,
        /(?:broke|smashed|dropped|lost|cracked|changed) my (?:phone|mobile|number|provider) ~~ (?:number|text me|message me|whats ?app|old one)/,
      ],
      requires: [
        /^\W{0,3}(?:(?:hi|hey|hello|hiya|morning|good \w+)\W{1,3})?(?:mom|mum|mommy|mummy|mama|dad|daddy|grandma|grandpa|nana|granny|papa|auntie)|(?:it'?s|this is) your (?:\w+ )?(?:son|daughter|child|grandson|granddaughter)/,
      ],
    },
    {
      weight: 3.25,
      maxLength: 900,
      anyOf: [
        /in jail|in custody|police station|arrested|bail|(?:car |an )accident|in (?:big )?trouble|kidnapped|we have your|(?:been|got|was) (?:mugged|robbed)|stranded|i'm stuck|can't (?:log ?in to|access|get in(?:to)?) my (?:online )?bank(?:ing)?/,
      ],
      requires: [
        /mom|mum|dad|grandma|grandpa|nana|granny|grandson|granddaughter|son|daughter|nephew|niece|auntie|your (?:oldest|youngest|eldest)|it'?s me|my (?:wallet|bag|passport)/,
        /_amount_\w+|money|bail|bond|wire|cash|ransom|pay|loan/,
      ],
    },
  ],
});

const detectSextortion = definePhraseSignal({
  code: 'pretext_sextortion',
  title: 'It threatens to expose you',
  detail:
    "These threats are sent in bulk and are almost always a bluff, so don't pay.",
  category: 'sextortion',
  rules: [
    {
      weight: 3.5,
      maxLength: 600,
      anyOf: [
        /(?:_amount_\w+|pay me|pay up) ~ or (?:else )?(?:i'?ll|i will|your (?:wife|husband|boss|family|friends)|everyone)/,
      ],
      requires: [/screenshots|pictures|pics|photos|videos?|nudes/],
    },
    {
      weight: 5,
      minCueCount: 4,
      overridesReassurance: true,
      requires: [
        /_amount_\w+|\d ?(?:btc|bitcoins?)/,
        /i (?:have|will|know|am|put|installed|get)/,
      ],
      maxLength: 6000,
      anyOf: [
        /webcam|your camera|pegasus|spyware|trojan|malware|keylogger|hacked|access to your (?:devices?|e-?mail|accounts?)/,
        /porn\w{0,8}|adult (?:web)?(?:sites?|videos?|content)|masturbat\w{0,3}|nudes?|naked|intimate|embarrassing|dirty|pervert/,
        /(?:video|videos|recording|footage|clips?|photos) of you|recorded|the (?:recording|footage)|split[- ]screen/,
        /bitcoins?|btc|litecoin|monero|my (?:\w+ )?wallet/,
        /your (?:\w+ )?(?:contacts|friends|family|relatives|colleagues|reputation)|my silence|everyone you know/,
      ],
    },
    {
      weight: 6,
      overridesReassurance: true,
      anyOf: [
        /(?:send|share|leak|release|post|publish|forward|sent|show|expose|go out) ~~ (?:your (?:\w+ )?(?:contacts|friends|family|relatives|colleagues|followers|coworkers|wife|husband|employer)|everyone you know)/,
        /i (?:have )?(?:recorded|filmed|hacked|been (?:watching|monitoring)|(?:gained|got|have) (?:full )?access to) (?:you|your)/,
      ],
      requires: [
        /webcam|your camera|porn\w{0,8}|adult (?:web)?(?:sites?|videos?|content)|masturbat\w{0,3}|nudes?|naked|intimate|explicit|compromising|pegasus|private (?:photos|videos|pictures)|embarrassing/,
        /bitcoins?|btc|litecoin|crypto\w{0,8}|pay|_amount_\w+/,
        /i (?:will|have|am going)|i'll/,
        /(?:video|videos|recording|footage|photos|pictures|pics|nudes) of you(?:rs)?|recorded you|your (?:\w+ )?(?:nudes|webcam|camera|photos|pictures|pics|videos?|devices?)/,
      ],
    },
  ],
});

export const PERSONAL_PRETEXT_DETECTORS = [
  detectWrongNumber,
  detectRomance,
  detectFamilyEmergency,
  detectSextortion,
];
