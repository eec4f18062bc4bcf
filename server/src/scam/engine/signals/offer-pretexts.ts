import {definePhraseSignal} from './phrase-signal.js';

const detectPrize = definePhraseSignal({
  code: 'pretext_prize',
  title: 'It offers a prize or reward',
  detail: 'Surprise prizes are bait to get your card number or a fee.',
  category: 'prize_survey',
  isLure: true,
  rules: [
    {
      weight: 2.5,
      minCueCount: 3,
      maxLength: 1500,
      unless: /no purchase necessary|terms apply|t&cs?|rates may apply|promo/,
      anyOf: [
        /congrat(?:s|z|ulations?)|lucky|winner|selected|chosen/,
        /prizes?|rewards?|gift|giveaway|voucher|jackpot|raffle|sweepstakes|bonus/,
        /claim|unclaimed|confirm (?:now|your|receipt|where)|confirmation needed/,
        /survey|(?:few|\d|short|quick) questions|your opinion|loyalty program/,
        /brand[- ]new|for free|absolutely free|100% free/,
        /(?:supplies|stock|quantities) (?:is|are) (?:\w+ )?limited|only \d+ (?:left|remaining)|expires? (?:today|soon|tonight)|(?:second|2nd|final) attempt|trying to (?:reach|contact) you/,
      ],
    },
    {
      weight: 2.5,
      anyOf: [
        /(?<!if )(?:you|u)(?:'ve| have| just| has)? (?:just )?won(?!')/,
        /(?:you|u)(?:'re| are| were|'ve been| have been) (?:\w+ ){0,3}(?:winner|finalist)/,
        /(?:number|email|name|address|entry|ticket) ~ (?:won(?!')|(?:was|been) (?:randomly )?(?:drawn|picked|awarded))/,
        /(?:selected|chosen|picked) ~ (?:to (?:receive|win|get|test|claim)|for (?:an? )?(?:free|exclusive|special) (?:reward|gift|prize)|winner)/,
        /(?:claim|collect|unclaimed) (?:your |ur |the |a )?(?:\w+ ){0,2}(?:prize|winnings|award|jackpot)/,
        /(?:came|placed|finished) (?:in )?(?:1st|2nd|3rd|first|second|third) ~ (?:raffle|draw|giveaway|contest|sweepstakes)/,
        /(?:paid|payment|bill) ~~ (?:little|small|free|special) (?:gift|something|thank you|surprise|present|freebie)/,
        /(?:signal|service) (?:issues?|outages?|disruptions?|problems?) ~~ (?:gift|make it up|reward)/,
      ],
      unless:
        /you won (?:the|this|an?) (?:game|match|bet|auction|item|dispute)/,
    },
    {
      weight: 1.5,
      anyOf: [
        /(?:survey|questions|questionnaire|feedback|opinion) ~~ (?:get|receive|claim|win|earn) ~ (?:free|reward|gift|prize|brand[- ]new|_amount_medium)/,
        /(?:claim|collect) (?:your |ur |a |it |yours )?(?:\w+ ){0,3}(?:reward|gift|voucher|bonus|giveaway|iphone|ipad|kit|set)/,
        /(?:reward|gift|prize|surprise|bonus|voucher) (?:card )?(?:is |are )?(?:waiting|awaits?|reserved|pending)/,
        /(?:free|brand[- ]new|win an?) (?:\w+ ){0,2}(?:iphone|ipad|macbook|airpods|dyson|yeti|stanley|ps5|tv|tool ?set|cooler|emergency kit)/,
        /points ~ (?:expire|expiring|about to expire) ~~ redeem/,
        /you(?:'ve| have)? (?:been|were) (?:specially |randomly )?(?:selected|chosen)/,
        /(?:card|voucher|reward|gift) ~ unclaimed|(?:lucky|today'?s) (?:winner|customer|shopper|draw|day)|free spins/,
      ],
    },
  ],
});

const detectJobOffer = definePhraseSignal({
  code: 'pretext_job',
  title: 'It pitches a job',
  detail: 'Fake jobs end with you paying a deposit or cashing a bad check.',
  category: 'job_task',
  isLure: true,
  rules: [
    {
      weight: 3,
      minCueCount: 3,
      maxLength: 1500,
      unless:
        /your application|you applied|thanks for applying|job alert|unsubscribe/,
      anyOf: [
        /recruit(?:er|ers|ing|ment)|hiring|staffing|hr|job|position|role|vacanc(?:y|ies)|openings|opportunity|helpers|merchant|(?:testers?|assistants?) (?:wanted|needed)|looking for work/,
        /remote(?:ly)?|from (?:home|anywhere)|on your phone|minutes (?:a|per) day|online (?:job|work)|part[- ]time|flexible (?:\w+ )?(?:work|hours|schedule)|(?:spare|free) time/,
        /(?:earn|make|paid|pays?|salary|income) ~ _amount_\w+|_amount_\w+ ?(?:\/|per |an? )?(?:hr|hour|day|daily|week|weekly|month|monthly)|extra (?:income|cash|money)|same[- ]day pay|(?:paid|pay is sent|settled) (?:daily|the same day|every (?:day|evening))|commission|_amount_\w+ each/,
        /no (?:experience|interview|skills)|free training|simple tasks?|\d\d (?:years (?:old|of age)|or older|and (?:over|older))|over 2\d/,
        /your (?:resume|cv|profile|background)|whats ?app|telegram/,
        /(?:are you|if you(?:'re| are)) (?:interested|open to)|interested(?=\?)|reply \W?(?:yes|interested)|(?:like|want) (?:more|the) (?:information|details|info)|spots (?:left|available)/,
      ],
    },
    {
      weight: 3.5,
      maxLength: 1500,
      anyOf: [
        /_amount_\w+ ~ (?:(?:per|a|each|every) (?:day|week)|daily|weekly)|_amount_\w+ ?\/ ?(?:day|week)/,
        /(?:daily|weekly) (?:pay|salary|income|earnings?|wages?|commission)/,
        /\d{2,3} minutes (?:a|per|each) day|no experience (?:is )?(?:needed|required|necessary)/,
      ],
      requires: [
        /remote(?:ly)?|from home|online (?:job|work|position|tasks?)|part[- ]time|tasks?|recruit\w{0,6}|hiring|personal assistant|spare time|your phone/,
        /earn(?:ing|ings)?|salary|paid|income|make|job|position|commission|pay/,
      ],
    },
    {
      weight: 3,
      anyOf: [
        /(?:paid|earn|money|commission) ~ (?:lik(?:e|ing)|rat(?:e|ing)|review(?:ing)?|watch(?:ing)?|boost(?:ing)?|optimi[sz](?:e|ing)) (?:\w+ )?(?:videos|products|hotels|apps|movies|posts|listings)/,
        /paid ~ to drive ~ (?:decal|sticker|wrap|logo)|(?:mystery|secret) shopper|(?:car|vehicle) wrap(?:ped|ping)? ~~ (?:paid|_amount_\w+)|wrap your (?:car|vehicle)|re-?ship(?:ping)? packages/,
        /help(?:ing)? ~ merchants ~ (?:data|visibility|ratings?|sales|reviews)/,
        /receiv(?:e|ing) ~ payments ~ your (?:bank )?account ~ forward(?:ing)?/,
        /(?:send|mail) you a check ~~ (?:equipment|supplies|vendor)/,
        /(?:deposit|recharge|top up) ~~ (?:unlock|withdraw|complete) ~ (?:tasks?|commissions?|earnings)/,
      ],
    },
    {
      weight: 1.75,
      maxLength: 900,
      anyOf: [
        /(?:saw|found|came across|reviewed|noticed|received|impressed (?:by|with)) your (?:resume|cv|profile|background)/,
        /your (?:resume|cv|profile|background) ~ (?:recommended|caught|stood out|matches|selected)/,
        /(?:remote|part[- ]time|online|flexible|work[- ]from[- ]home) (?:\w+ ){0,2}(?:job|position|role|opportunit(?:y|ies)|openings?|work) ~~ (?:interested|details|more info\w{0,7}|reply)/,
        /(?:can|may) i (?:share|send|tell|give) ~ (?:job|details|more information)/,
      ],
      requires: [/job|position|role|recruit\w{0,6}|hiring|hr|opening|openings/],
    },
  ],
});

const detectInvestment = definePhraseSignal({
  code: 'pretext_investment',
  title: 'It pitches an investment or easy money',
  detail: 'No real investment can guarantee big returns.',
  category: 'investment',
  isLure: true,
  rules: [
    {
      weight: 2.5,
      minCueCount: 3,
      maxLength: 900,
      unless:
        /past performance|may lose value|member (?:sipc|fdic)|(?:involves|subject to) risk/,
      anyOf: [
        /crypto(?:currency)?|bitcoin|btc|usdt|forex|stocks?|trading|binary options/,
        /profits?|returns|roi|gains|earn(?:s|ed|ing)?|payouts?|win rate/,
        /\d{2,4}%|_amount_\w+ (?:a |per )?(?:day|daily|week|weekly)|\d{1,3}x/,
        /group|mentor|professor|analyst|signals|experts?|vip|assistant|autopilot/,
        /guaranteed?|no risk|risk[- ]free|spots? (?:left|remain)|join (?:for )?free|free to join/,
      ],
    },
    {
      weight: 3,
      anyOf: [
        /(?:guaranteed|risk[- ]free|daily|stable|steady|huge|massive) (?:\w+ )?(?:profits?|returns?|roi|gains)/,
        /(?:double|triple|10x|multiply) your (?:money|investment|bitcoin|btc|crypto|capital|savings)/,
        /\d{2,4}% (?:\w+ )?(?:profits?|returns?|roi|gains?)(?! boost)/,
        /(?:send|deposit) ~ (?:receive|get) (?:back )?(?:double|twice|2x)|\d% (?:daily|a day|per day)/,
        /(?:turn(?:ed)?|invest(?:ed)?|flip) (?:just |my |your )?_amount_\w+ ~ (?:into|get|earn|receive|made|make) _amount_\w+/,
        /(?:join|added|invite|invited) ~ (?:stock|trading|crypto|investment|forex|investors?) (?:\w+ ){0,2}(?:group|club|community|channel)/,
        /(?:uncle|aunt|mentor|professor|analyst|coach|teacher) ~~ (?:trad(?:e|ing)|crypto|gold (?:options|futures)|forex|stock picks)/,
        /(?:teach|show|guide) you ~ (?:trade|trading|invest|crypto|make money)/,
        /(?:located|traced|recovered) your (?:lost |stolen )?(?:funds|crypto|bitcoin)/,
        /(?:recover|get back) ~ (?:lost|stolen) (?:funds|crypto|money|bitcoin|investment)/,
        /(?:password|login code) ~~ (?:balance|remaining value) ~ (?:usdt|_amount_large|\d,\d{3},\d{3})/,
      ],
      requires: [
        /invest\w{0,6}|trad(?:e|es|ing|ers?)|crypto\w{0,8}|bitcoin|btc|usdt|forex|stocks?|mining|profits?|capital|earns?|flip|turn(?:ed)?|funds|login code/,
      ],
      unless:
        /past performance|may lose value|member (?:sipc|fdic)|involves risk/,
    },
    {
      weight: 1.5,
      maxLength: 900,
      anyOf: [
        /(?:trading|stock|crypto|forex) (?:signals|tips|picks|bot|recommendations)|investment opportunity|passive income|financial freedom|insider (?:tip|information)/,
      ],
    },
  ],
});

const detectAdvanceFee = definePhraseSignal({
  code: 'pretext_advance_fee',
  title: 'It dangles a fortune or a big deal',
  detail:
    'In this kind of scam you pay fee after fee, and the money never comes.',
  category: 'advance_fee',
  rules: [
    {
      weight: 3.5,
      minCueCount: 4,
      requires: [
        /_amount_large|millions?|huge (?:sum|amount)/,
        /i am|i'm|my|your funds?|beneficiary/,
      ],
      anyOf: [
        /_amount_large|millions? (?:\w+ ){0,2}(?:dollars|pounds|euros)|huge (?:sum|amount)/,
        /next of kin|inheritance|beneficiary|(?:my )?late (?:client|husband|father|mr)|deceased|widow|orphan|cancer/,
        /(?:the|this|these|your|said) (?:funds?|money|sum)/,
        /confidential(?:ity|ly)?|risk[- ]free|trustworthy|honest|god[- ]fearing|in good faith/,
        /barrister|diplomat(?:ic)?|consignment|security company|central bank|united nations|ministry|foreign (?:partner|account)|attorney/,
        /your (?:assistance|cooperation|share|full names?|(?:private )?(?:tele)?phone (?:and|&) fax|occupation)|\d\d ?% (?:of the|for you)/,
        /(?:urgent|immediate|prompt) (?:reply|response)|get back to me|(?:as a|be) surpris(?:e|ed|ing)|dear (?:friend|beloved|sir)|compliments?/,
      ],
    },
    {
      weight: 3.5,
      anyOf: [
        /next of kin|(?:your|my|this) inheritance|(?:the|a|dear) beneficiary|consignment|(?:late|deceased) (?:client|husband|father|customer)|foreign (?:partner|account)|barrister|(?:trunk|consignment) box(?:es)?|compensation fund|unclaimed (?:funds?|estate|policy)/,
        /(?:donat(?:e|ed|ing|ion)|giv(?:e|ing) away|lottery|powerball|mega millions) ~~ (?:to you|you (?:have been|were|are)|your (?:e-?mail|number|name))/,
        /business (?:proposal|proposition)|your (?:assistance|cooperation) ~ (?:transfer|invest)|(?:transfer|move) ~ (?:into|to) your (?:bank )?(?:account|country)/,
      ],
      requires: [
        /_amount_large|millions? (?:\w+ ){0,2}(?:dollars|pounds|euros)|million usd/,
        /i am|i'm|i have|i won|contact me|my/,
      ],
    },
    {
      weight: 2,
      maxLength: 1200,
      anyOf: [
        /(?:business|lucrative|confidential|profitable) (?:proposal|proposition) ~ (?:you|reply|details)/,
        /(?:donation|grant|compensation|inheritance) (?:\w+ ){0,2}_amount_large|_amount_large (?:\w+ ){0,3}(?:donation|donated|grant|compensation)|(?:my|your) (?:share|fund|check) ~ _amount_large/,
        /same (?:last name|surname)/,
      ],
    },
  ],
});

const detectUnsolicitedOffer = definePhraseSignal({
  code: 'pretext_unsolicited_offer',
  title: 'The offer sounds too good to be true',
  detail:
    'Surprise loans, debt relief and miracle deals are used to collect fees and details.',
  isLure: true,
  rules: [
    {
      weight: 1.75,
      maxLength: 1200,
      anyOf: [
        /pre-?selected ~ loan|(?:loans?|debts?) ~ (?:forgiven(?:ess)?|discharged?|eliminated|erased|wiped|relief|cancell?ation)/,
        /(?:pre-?approved|approved|qualif(?:y|ied)|request|borrow) (?:for )?(?:up to |a )?(?:_amount_\w+ ~ (?:loan|funds|funding|deposit(?:ed)?)|(?:loan|funding) ~ _amount_\w+)/,
        /no credit check|bad credit (?:is )?ok/,
        /(?:car|vehicle|auto)(?:'s)? (?:extended )?warranty ~ (?:expir(?:e|ed|es|ing)|final)/,
        /(?:lose|melt|drop|shed|burn) ~ (?:\d{2} ?(?:lbs|pounds)|belly fat)|(?:keto|cbd) gummies/,
        /(?:50|40|60)% (?:off|discount) ~ (?:monthly )?bill ~~ call|sugar (?:daddy|mommy|baby)|weekly allowance/,
      ],
    },
  ],
});

export const OFFER_PRETEXT_DETECTORS = [
  detectPrize,
  detectJobOffer,
  detectInvestment,
  detectAdvanceFee,
  detectUnsolicitedOffer,
];
