import {definePhraseSignal} from './phrase-signal.js';

const detectDeadline = definePhraseSignal({
  code: 'pressure_deadline',
  title: 'It rushes you',
  detail: 'Deadlines stop people from checking.',
  rules: [
    {
      weight: 0.75,
      anyOf: [
        /(?<!(?:expires?|valid|arrive|ship|respond|processed|available) )within (?:the next )?\d{1,2} ?(?:hours?|hrs?|h)/,
        /(?:final|last) (?:notice|warning|reminder|attempt|notification)/,
        /urgent(?:ly)?|act (?:now|fast|immediately)|immediate (?:action|attention|payment)|without delay/,
        /(?:pay|call|verify|update|confirm|respond|click|settle|claim) ~ immediately/,
      ],
    },
  ],
});

const detectThreat = definePhraseSignal({
  code: 'pressure_threat',
  title: 'It threatens you',
  detail: 'Fear is meant to make you act before you think.',
  isLure: true,
  rules: [
    {
      weight: 2.5,
      anyOf: [
        /warrant ~ (?:issued|your (?:arrest|name))|(?:arrest|bench) warrant/,
        /know where (?:you|your family) lives?|(?:kill|hurt) (?:you and )?your (?:\w+ )?family/,
        /(?:you will be|you may be|avoid|face|result in|lead to) ~ (?:arrest(?:ed)?|prosecut(?:ed|ion)|deport(?:ed|ation)|jail|legal (?:action|proceedings|consequences)|garnishment)/,
        /process server|(?:lawsuit|legal action|complaint|case|charges) ~ against (?:you|your name)/,
        /(?:suspend|revoke|suspension of|lose) ~ (?:driver'?s licen[sc]e|driving privileges|vehicle registration)/,
        /(?:power|electricity|electric service|gas service|water service) ~ (?:disconnected|shut off|cut off) ~ (?:tonight|today|minutes|hours?)/,
      ],
    },
    {
      weight: 1.25,
      anyOf: [
        /(?:avoid|prevent) ~ (?:suspension|termination|closure|deactivation|deletion|penalt(?:y|ies)|(?:additional|excessive|extra) (?:late )?(?:fees|charges|fines)|being (?:suspended|blocked|locked)|losing)/,
        /(?:failure to|if you (?:do not|don'?t|fail)|otherwise|or else|unless you) ~~ (?:suspen(?:ded|sion)|terminat(?:ed|ion)|clos(?:ed|ure)|de-?activat(?:ed|ion)|delet(?:ed|ion)|disabled|blocked|locked|forfeited)/,
        /(?:will|may) be (?:permanently (?:deleted|closed|locked|disabled|lost|suspended|removed)|returned to (?:the )?sender)|or it will be returned/,
      ],
    },
  ],
});

const detectSecrecy = definePhraseSignal({
  code: 'pressure_secrecy',
  title: 'It asks you to keep a secret',
  detail:
    "Scammers don't want you to talk to someone who would spot the trick.",
  rules: [
    {
      weight: 1.5,
      anyOf: [
        /(?:do not|don'?t) (?:tell|call|mention (?:this|it) to|inform|contact|discuss this with) (?:anyone|anybody|mom|mum|dad|my parents|the (?:police|bank|teller)|your (?:bank|family))/,
        /keep (?:this|it) (?:\w+ ){0,2}(?:confidential|between us|a secret|secret)/,
        /(?:strictly|utmost|absolute|top) (?:confidential(?:ity)?|secre(?:t|cy)|confidence)/,
      ],
      unless: /code|otp|intended recipient/,
    },
  ],
});

const detectGenericGreeting = definePhraseSignal({
  code: 'wording_generic_greeting',
  title: "It doesn't use your name",
  detail: 'A company you deal with usually knows who you are.',
  rules: [
    {
      weight: 0.5,
      anyOf: [
        /dear,? (?:valued |esteemed )?(?:\w+ )?(?:customer|user|member|client|account (?:holder|owner)|beneficiary|friend|sir|winner|subscriber)/,
        /dear,? _email_/,
      ],
    },
  ],
});

export const PRESSURE_DETECTORS = [
  detectDeadline,
  detectThreat,
  detectSecrecy,
  detectGenericGreeting,
];
