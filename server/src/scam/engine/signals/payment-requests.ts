import {definePhraseSignal} from './phrase-signal.js';

const detectFeeRequest = definePhraseSignal({
  code: 'request_fee',
  title: 'It asks for a fee',
  detail:
    'A fee to release something is a way to get your money or card number.',
  isLure: true,
  rules: [
    {
      weight: 2,
      anyOf: [
        /(?:pay|cover|settle|send|submit) ~ (?:re-?delivery|shipping|delivery|customs|handling|processing|clearance|release|activation|insurance|transfer|postage|courier|small|registration) (?:fees?|charges?|costs?|duty|duties)/,
        /(?:pay|cover|settle) (?:a |an |the )?(?:fee of )?_amount_small(?: \w+)? (?:fee|shipping|postage|for shipping)/,
        /(?:unpaid|outstanding|insufficient) (?:\w+ ){0,2}(?:postage|(?:shipping|customs|delivery) (?:fees?|charges?|duty))/,
        /(?:re-?delivery|customs|clearance|release|processing) (?:fee|charge|duty) ~ (?:required|due|must be paid|needed|owed|to (?:release|receive|claim))/,
        /confirm the (?:settlement|payment) ~ _amount_small|payment of (?:customs|shipping|delivery)/,
        /(?:fee|insurance|deposit|tax)(?: payment)? (?:is |must be )?(?:needed|required|paid) (?:first|up ?front)/,
        /(?:just|only) (?:pay|cover) (?:for |the )?(?:shipping|postage|s&h)/,
      ],
    },
  ],
});

const detectPaymentRequest = definePhraseSignal({
  code: 'request_payment',
  title: 'It tells you to pay',
  detail:
    'Check any bill in the app or website you already use, not through this message.',
  isLure: true,
  rules: [
    {
      weight: 0.75,
      anyOf: [
        /pay (?:it )?(?:now|immediately|promptly|right away)/,
        /(?:settle|pay|clear) (?:your|the|this) (?:outstanding|overdue|unpaid)(?: \w+)?/,
        /(?:settle|complete) (?:your|the) (?:balance|payment)/,
      ],
    },
  ],
});

const detectMoneyRequest = definePhraseSignal({
  code: 'request_money',
  title: 'It asks you to send money',
  detail: 'Money sent by wire or payment app is almost impossible to get back.',
  rules: [
    {
      weight: 4,
      overridesReassurance: true,
      anyOf: [
        /(?:move|transfer|send|withdraw) ~ (?:money|funds|balance|savings) ~ (?:safe|secure|protected|holding|safety|government) (?:account|wallet|locker|vault)/,
        /(?:send|zelle|transfer) ~ to yourself/,
        /(?:courier|agent|officer) ~ (?:pick up|collect) ~ (?:cash|gold|your (?:debit )?card)/,
      ],
    },
    {
      weight: 3,
      anyOf: [
        /(?:accidentally|mistakenly|by mistake|by accident|overpaid|over-?payment) ~~ (?:send|return|refund|wire|pay) (?:it |the \w+ |me )?(?:back|difference|the difference)/,
        /(?:send|mail|overnight) ~ (?:cashier'?s|certified) (?:check|cheque) ~~ (?:movers?|shipper|extra|difference|remaining)/,
        /(?:our|my) (?:bank|banking|wire|wiring|ach|remittance) (?:account )?(?:details|information|instructions) ~ (?:changed|updated)/,
        /(?:updated|new|revised) (?:wire|wiring) instructions/,
        /(?:change|update) my (?:direct deposit|payroll|bank(?:ing)? (?:details|information))/,
        /(?:upgrade|expand) ~ business (?:account|user) ~~ (?:receive|release|credited|send)/,
      ],
    },
    {
      weight: 1.5,
      anyOf: [
        /(?:send|wire|transfer|lend|loan|zelle) (?:me|us|him|her) (?:some |the |about )?(?:money|funds|cash|_amount_(?:medium|large))/,
        /(?:please|you|must|to) (?:send|wire|transfer) (?:some |the |about )?(?:money|funds|cash|_amount_(?:medium|large))/,
        /(?:help me|can you|could you|need you to) (?:\w+ )?(?:pay|cover|make a (?:payment|transfer)|process a (?:wire|payment))/,
        /(?:by|via|through) (?:western union|moneygram|wire transfer)/,
        /i (?:urgently |really |just )?need (?:about |to borrow )?(?:money|_amount_\w+)/,
      ],
      unless: /(?:you|we) (?:sent|received)|send money (?:in|fast)/,
    },
  ],
});

const detectGiftCardRequest = definePhraseSignal({
  code: 'request_gift_card',
  title: 'It asks for gift cards',
  detail: 'Anyone who asks you to pay with gift cards is a scammer.',
  rules: [
    {
      weight: 4.5,
      overridesReassurance: true,
      anyOf: [
        /(?:need|want|can|could|help|like) (?:you|me|u) ~ (?:buy|purchase|get|pick up|grab|order) ~ (?:e?-?gift ?cards?|(?:itunes|steam|google play|apple|vanilla|razer gold) cards?)/,
        /i need (?:\S+ ){1,3}(?:gift ?cards|(?:itunes|steam|google play|apple|ebay) cards?)/,
        /(?:gift ?|itunes |steam |google play |prepaid )cards? ~~ (?:scratch|(?:send|text|read|email) (?:me|us) ~ (?:codes?|numbers?|pictures?|photos?|pins?))/,
        /(?:must|should|has to|need to) (?:be )?(?:pay|paid|settled|made) ~ (?:gift|prepaid) ?cards/,
        /(?:send|buy|get) me (?:an? |some )?(?:\w+ ){0,2}(?:gift ?|steam |itunes |apple )cards?/,
      ],
    },
  ],
});

const detectCryptoRequest = definePhraseSignal({
  code: 'request_crypto',
  title: 'It asks for cryptocurrency or wallet access',
  detail: "Crypto payments can't be undone, so scammers prefer them.",
  category: 'investment',
  isLure: true,
  rules: [
    {
      weight: 3.5,
      overridesReassurance: true,
      anyOf: [
        /(?:enter|provide|confirm|verify|submit|send|import|validate) ~ (?:(?:seed|recovery|secret) phrase|12[- ]word)/,
        /(?:send|pay|transfer|deposit) ~ (?:bitcoins?|btc|usdt|eth|ethereum|crypto) (?:\w+ ){0,2}to (?:this|my|the following|the (?:address|wallet))/,
        /(?:go to|find|use|at|into) ~ (?:bitcoin|crypto) (?:atm|machine|kiosk)/,
        /(?:my|our) (?:bitcoin|btc) (?:wallet|address)/,
      ],
    },
    {
      weight: 2,
      anyOf: [
        /(?:connect|verify|validate|sync|migrate|restore|re-?activate) your (?:\w+ )?wallet/,
        /(?:claim|eligible|qualif(?:y|ies)) ~ (?:airdrop|tokens|nft)/,
      ],
    },
  ],
});

export const PAYMENT_REQUEST_DETECTORS = [
  detectFeeRequest,
  detectPaymentRequest,
  detectMoneyRequest,
  detectGiftCardRequest,
  detectCryptoRequest,
];
