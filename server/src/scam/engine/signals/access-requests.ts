import {definePhraseSignal} from './phrase-signal.js';

const detectCodeRequest = definePhraseSignal({
  code: 'request_code',
  title: 'It asks for a security code',
  detail: 'Whoever gets that code can get into your account.',
  category: 'account_suspension',
  rules: [
    {
      weight: 4.5,
      overridesReassurance: true,
      anyOf: [
        /(?:send|give|tell|read|text|forward) (?:me|us|back) ~ (?:(?:verification|security|digit|one[- ]time|confirmation|voice) (?:code|pin|passcode|number)|otp|code ~ (?:received?|got|get|sent|texted))/,
        /(?:reply|respond|text back) (?:back )?with (?:the|your|that) ~ (?:(?:verification|security|digit|one[- ]time) (?:code|pin|passcode)|otp|code ~ (?:received?|sent|sending|texted))/,
        /(?:(?:code|otp) ~ (?:by mistake|by accident|accidentally)|(?:by mistake|by accident|accidentally) ~ code) ~~ (?:send|forward|share|text|give)/,
        /(?:send|sent|sending|text|texted) (?:you )?(?:a|the|my) (?:\S+ ){0,3}code ~~ (?:(?:send|read|text|forward|give) (?:it|that) (?:back|to me|to us|over)|tell me|(?:you are|you're|your) real)/,
        /(?:get|got|receive|received) (?:a|the) (?:\S+ ){0,2}code ~~ (?:send|text|read|forward|give) (?:it|that) (?:to (?:me|us)|back|over)/,
        /(?:share|provide|read|give) (?:the|this|that) (?:\w+ )?(?:code|otp) (?:with|to) (?:me|us|our (?:fraud|security) \w+)/,
      ],
    },
  ],
});

const detectCredentialsRequest = definePhraseSignal({
  code: 'request_credentials',
  title: 'It asks you to confirm your account',
  detail: 'Fake sign-in pages are how passwords get stolen.',
  isLure: true,
  rules: [
    {
      weight: 3.5,
      overridesReassurance: true,
      anyOf: [
        /(?:i|we) (?:just |will )?need your ~ (?:password|pin)/,
        /(?:reply|respond|send|text|email) (?:back )?(?:with|us|me) (?:your|the following) ~ (?:password|pin|login details|credentials)/,
      ],
    },
    {
      weight: 1.25,
      anyOf: [
        /(?:re-?)?(?:verify|validate|confirm|update|activate|unlock|restore|authenticate|secure|upgrade) (?:your |ur |my )(?:\w+ ){0,2}(?:account|acct|identity|login|credentials|access|mailbox|ownership)/,
        /(?:log ?in|sign ?in|log ?on|click|tap|visit) ~ to (?:verify|validate|unlock|restore|re-?activate|regain|unblock|secure)/,
        /(?:verify|validate|re-?activate|unlock|restore) (?:now|here|account|access|immediately|yourself)/,
        /(?:update|complete|verify) (?:your |the )?(?:kyc|pan)/,
        /(?:sign|log) ?in (?:with|using) your (?:work )?e-?mail|scan ~ code ~ (?:re-?authenticate|sign in|log ?in)/,
      ],
      // Confirming a new sign-up or a requested change is routine.
      unless:
        /(?:ignore|disregard) this|signing up|signed up|registering|(?:for creating|you created|welcome to)/,
    },
  ],
});

const detectPersonalDetailsRequest = definePhraseSignal({
  code: 'request_personal_details',
  title: 'It asks for personal or card details',
  detail:
    'Those details are all a thief needs to spend your money or pose as you.',
  isLure: true,
  rules: [
    {
      weight: 3,
      overridesReassurance: true,
      anyOf: [
        /(?:reply|respond|text back|get back to (?:me|us)) (?:\w+ ){0,3}with ~~ (?:ssn|social security number|card number|cvv|routing number|bank (?:account|details)|medicare (?:number|id)|account number)/,
        /(?:send|text|give|forward) (?:me|us) ~ your ~ (?:ssn|social security|card (?:number|details)|cvv|routing number|medicare (?:number|id)|driver'?s license|passport)/,
      ],
    },
    {
      weight: 1.25,
      anyOf: [
        /(?:update|confirm|verify|provide|enter|re-?enter|submit|validate|correct|complete|fill (?:in|out)) (?:your |ur |the |a )?(?:\w+ ){0,2}(?:(?:billing|payment|card|bank|banking|personal|account|address|delivery|shipping) (?:info|information|details|method|address)|ssn|social security number|card number|medicare number|date of birth)/,
        /(?:update|confirm|verify|validate|correct) (?:your|ur|the) (?:correct |full |right )?(?:address|details|information|info|billing|payment|records)/,
        /(?:send|provide|forward|reply with) ~ your (?:full names?|bank account|name,? (?:and )?address)/,
      ],
    },
  ],
});

const detectRemoteAccessRequest = definePhraseSignal({
  code: 'request_remote_access',
  title: 'It wants control of your device',
  detail:
    'Remote access lets a stranger see your screen and your bank accounts.',
  category: 'tech_support',
  rules: [
    {
      weight: 3.5,
      overridesReassurance: true,
      anyOf: [
        /(?:install|download|open|run|get) ~ (?:any ?desk|team ?viewer|ultra ?viewer|quick ?support|logmein|screenconnect|quick assist)/,
        /(?:allow|give|grant|need) ~ remote (?:access|control|connection)/,
        /(?:technician|engineer|agent|we) ~ (?:remotely (?:access|connect)|connect (?:remotely )?to your (?:computer|pc|device))/,
      ],
    },
  ],
});

const detectAttachmentRequest = definePhraseSignal({
  code: 'request_attachment',
  title: 'It tells you to open an attachment',
  detail: "Files you weren't expecting can hide fake sign-in pages or viruses.",
  isLure: true,
  rules: [
    {
      weight: 1,
      anyOf: [
        /(?:open|download|view|see|find|check|review) (?:the )?attach(?:ed|ment) ~ (?:form|payment|remittance|swift|purchase order|slip|html|verify|update|complete)/,
        /(?:open|download) the attach(?:ed|ment)/,
      ],
    },
  ],
});

export const ACCESS_REQUEST_DETECTORS = [
  detectCodeRequest,
  detectCredentialsRequest,
  detectPersonalDetailsRequest,
  detectRemoteAccessRequest,
  detectAttachmentRequest,
];
