import {definePhraseSignal} from './phrase-signal.js';

const detectCallbackRequest = definePhraseSignal({
  code: 'request_callback',
  isLure: true,
  title: 'It gives you a number to call',
  detail: "Use the number on your card or the company's website instead.",
  rules: [
    {
      weight: 1.5,
      anyOf: [
        /(?:call|contact|dial|reach|ring|phone|helpline|help ?desk|toll[- ]free) ~ _phone_/,
        /press (?:1|one)/,
      ],
      requires: [
        /not (?:you|made by you|authori[sz]ed?|recogni[sz]e)|(?:wasn't|isn't) you|did(?: not|n'?t) (?:make|authori[sz]e|place|order|request|initiate|attempt|ask|do)|unauthori[sz]ed|suspended|locked|blocked|restricted|de-?activated|frozen|compromised|warrant|lawsuit|legal action|to claim|refund|dispute|disconnected|suspicious|on hold|verify your|will (?:close|be closed)/,
      ],
      // Banks name the card or account that an alert is about; a mass text cannot.
      unless:
        /(?:card|acct|account|a\/c) ~ (?:ending|ends)|x{1,12}\d{3,4}|back of your (?:\w+ )?card|number on your card/,
    },
  ],
});

const detectChatAppRequest = definePhraseSignal({
  code: 'request_chat_app',
  title: 'It moves you to another chat app',
  detail: "Scammers switch to apps where they're harder to block or trace.",
  rules: [
    {
      weight: 2.25,
      anyOf: [
        /(?:add|contact|message|text|reach|chat|talk|dm|join|write|continue|connect|interview) ~ (?:on|via|through|in|using|at|our|my) (?:whats ?app|telegram|wechat|signal app|line app|kik|viber|google chat|hangouts)/,
        /(?:whats ?app|telegram|wechat)(?: (?:me|us|number|id|at|on)){0,2}\W{0,3}(?:_phone_|_link_|@\w+)/,
        /(?:do you (?:have|use)|add my|here is my|here's my|download) (?:whats ?app|telegram|wechat)/,
      ],
      unless: /your whats ?app code|follow us/,
    },
  ],
});

const detectFavorRequest = definePhraseSignal({
  code: 'request_favor',
  title: 'It asks for a favor without saying much',
  detail:
    'Scammers pose as a boss or friend, so call the person on a number you know.',
  rules: [
    {
      weight: 3,
      maxLength: 900,
      anyOf: [
        /(?:need|want|like) you to (?:handle|run|complete|do|take care of|carry out|help (?:me )?with) ~ (?:task|errand|request|favou?r)/,
        /(?:need|ask) (?:you )?(?:a|for a) (?:quick |small |little |big )?favou?r ~~ (?:amazon|e-?mail me|gift|can't (?:talk|call)|meeting|discreet)/,
        /do you (?:have an? (?:account with amazon|amazon account)|(?:order|shop) (?:on|from|with) amazon)/,
        /(?:in|into) a (?:\w+ )?(?:meeting|conference) ~~ (?:can'?t|cannot|unable to) (?:talk|call|take calls) ~~ (?:need|task|favou?r|help|get my text|got this)/,
        /(?:send|drop|give|confirm|share) (?:me )?(?:with )?your (?:personal |available )?(?:cell|mobile|whatsapp) ~~ (?:task|urgent|asap|wait for my|quick)/,
      ],
    },
  ],
});

const detectFilterBypass = definePhraseSignal({
  code: 'link_filter_bypass',
  title: 'It tells you how to switch the link on',
  detail:
    'Your phone turned the link off to protect you, and this trick gets around that.',
  rules: [
    {
      weight: 3.5,
      overridesReassurance: true,
      anyOf: [
        /reply ~ (?:y|1|yes) ~~ (?:re-?open|open (?:it|the \w+) again|activate the link)/,
        /copy ~ link ~ safari/,
      ],
    },
  ],
});

export const CONTACT_REQUEST_DETECTORS = [
  detectCallbackRequest,
  detectChatAppRequest,
  detectFavorRequest,
  detectFilterBypass,
];
