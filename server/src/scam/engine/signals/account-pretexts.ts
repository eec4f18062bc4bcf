import {definePhraseSignal} from './phrase-signal.js';

const detectBankAlert = definePhraseSignal({
  code: 'pretext_bank_alert',
  title: 'It warns about your card or money',
  detail:
    'Fake fraud alerts look just like real ones, so call the number on your card.',
  category: 'bank_alert',
  isLure: true,
  rules: [
    {
      weight: 1.25,
      anyOf: [
        /(?:card|atm|banking|bank account|checking) ~ (?:locked|blocked|suspended|restricted|de-?activated|frozen|disabled|compromised|on hold)/,
        /(?:locked|blocked|suspended|restricted|frozen) your (?:\w+ ){0,2}(?:card|banking)/,
        /new (?:payee|recipient|beneficiary)/,
        /(?:payment|transfer|transaction|charge|purchase|withdrawal|zelle|wire|_amount_\w+) ~~ (?:not you|(?:wasn'?t|isn'?t|was not) (?:you|made by you)|did(?: not|n'?t) (?:make|authori[sz]e|initiate|attempt)|(?:do not|don'?t) recogni[sz]e|not (?:authori[sz]ed|recogni[sz]ed))/,
        /did you (?:just )?(?:attempt|authori[sz]e|make|try|approve|send) ~ (?:_amount_\w+|payment|purchase|transfer|transaction|charge)/,
        /(?:unusual|suspicious|unauthori[sz]ed|fraudulent) (?:transactions?|charges?|payments?|transfers?|purchases?|withdrawals?)/,
      ],
    },
  ],
});

const detectAccountProblem = definePhraseSignal({
  code: 'pretext_account_problem',
  title: 'It warns about your account',
  detail: 'Open the app or website yourself to see if anything is wrong.',
  category: 'account_suspension',
  isLure: true,
  rules: [
    {
      weight: 1.25,
      anyOf: [
        /(?:account|acct|a\/c|id|access|profile|wallet|membership|subscription|service|sim|page) ~ (?:suspend(?:ed)?|locked|blocked|be block|restricted|limited(?! time)|disabled|de-?activated?|frozen|terminated|on hold|compromised|flagged|shut ?down)/,
        /(?:suspend(?:ed)?|lock(?:ed)?|block(?:ed)?|restrict(?:ed)?|limited|disabled?|de-?activated?|terminated?|hold on) (?:access to )?your (?:\w+ ){0,2}(?:account|access|id|wallet|membership)/,
        /(?:unusual|suspicious|unauthori[sz]ed|irregular|abnormal|unrecogni[sz]ed) (?:activit(?:y|ies)|log-? ?ins?|sign-? ?ins?|access|attempts?)/,
        /(?:payment|billing|renewal) (?:\w+ ){0,3}(?:failed|declined|unsuccessful|problem|issue|error)/,
        /(?:unable to|could ?not|couldn'?t|cannot|can'?t|failed to|trouble with|problem with|issue with) (?:\w+ ){0,3}(?:payment|billing|renew|your (?:account|information))/,
        /(?:storage|cloud|icloud) ~ (?:full|limit|expired?|exceeded)|your (?:photos|videos|files) ~ (?:deleted|removed|lost|at risk)/,
        /(?:page|account|content) ~ (?:violat(?:ed|es|ing|ion)|infring(?:es|ement)|scheduled for (?:removal|deletion))/,
        /(?:subscription|membership|protection|licen[sc]e) (?:has |is )?(?:expired|could not be renewed)/,
      ],
    },
    {
      weight: 0.75,
      anyOf: [
        /(?:log-? ?in|sign(?:ed)?-? ?in|logged in|device|password) ~~ (?:not you|wasn'?t you|did(?: not|n'?t) (?:request|do|make))/,
      ],
    },
  ],
});

const detectMailboxProblem = definePhraseSignal({
  code: 'pretext_mailbox',
  title: 'It says your email needs fixing',
  detail: 'This story is used to steal email passwords.',
  category: 'account_suspension',
  isLure: true,
  rules: [
    {
      weight: 2,
      anyOf: [
        /(?:e-?mail|mail) (?:quota|password) ~ (?:expire[sd]?|exceeded|validation)|(?:mail ?box|web ?mail|e-?mail account|mail account) ~ (?:full|quota|exceeded|upgraded?|expire[sd]?|de-?activat(?:ed|ion)|shut ?down|closed|suspended|re-?validat(?:e|ion))/,
        /(?:upgrade|validate|re-?validate|verify) your (?:mail ?box|webmail|e-?mail account)/,
        /(?:pending|undelivered|held|quarantined|incoming) (?:incoming )?(?:e-?mails|mails|messages) ~~ (?:release|retrieve|recover|restore|click|review)/,
        /(?:keep|retain|continue (?:with|using)) (?:the |your |my )?(?:same|current) password/,
        /password ~ (?:expires|will expire|is set to expire|has expired) (?:today|in (?:24|48) ?h\w{0,4}|in [1-4] days?)/,
      ],
      unless:
        /mailer-daemon|delivery status|could not be delivered to|undeliverable|smtp|password reset|reset your password/,
    },
  ],
});

const detectSharedDocument = definePhraseSignal({
  code: 'pretext_shared_document',
  title: 'It says a file or voicemail is waiting',
  detail:
    "If you weren't expecting it, the link may lead to a fake sign-in page.",
  isLure: true,
  rules: [
    {
      weight: 0.75,
      anyOf: [
        /(?:shared|sent you|received|you have) ~ (?:(?:secured?|confidential|important) (?:document|file|message)|documents?|docs|fax|voice ?mail|voice message|encrypted message)/,
        /(?:is (?:this|that) you|you(?:'re| are)) in (?:this|the|these) (?:video|photo|picture)s?|look who (?:just )?died/,
      ],
    },
  ],
});

const detectInvoiceCallback = definePhraseSignal({
  code: 'pretext_invoice',
  title: 'It wants you to call about a charge',
  detail:
    'Fake bills get you on the phone, so check your real statement instead.',
  category: 'invoice_callback',
  rules: [
    {
      weight: 3,
      minCueCount: 4,
      requires: [
        /_phone_/,
        /cancel(?:lation)?|refund|dispute/,
        /_amount_medium/,
      ],
      unless: /_link_|appointment|reservation|ending in/,
      maxLength: 2000,
      anyOf: [
        /auto[- ]?(?:renew(?:al|ed)?|debit(?:ed)?)|renew(?:ed|al|s)|has been (?:charged|debited|deducted)|will be (?:charged|debited|deducted)/,
        /_amount_medium/,
        /cancel(?:lation)?|refund|dispute|did(?: not|n'?t) (?:make|authori[sz]e)/,
        /(?:billing|support|help|cancellation|refund) (?:department|team|desk|line)|helpline|toll[- ]free|customer care/,
        /within (?:24|12|48) ?h\w{0,4}|after \d\d hours|immediately|right away/,
      ],
    },
    {
      weight: 3.5,
      anyOf: [
        /(?:cancel|cancellation|refunds?|dispute|reversal|did(?: not|n'?t) (?:make|authori[sz]e|place|request|approve)|not you) ~~ _phone_/,
        /_phone_ ~ (?:cancel|refund|dispute|opt out)/,
      ],
      requires: [
        /norton|mcafee|geek ?squad|lifelock|anti-?virus|firewall|defender|webroot|(?:pc|network|total) (?:protection|security)|bitcoin|btc|ethereum/,
        /_amount_medium/,
      ],
    },
    {
      weight: 2.25,
      anyOf: [
        /(?:not you|(?:wasn'?t|isn'?t|was not) (?:you|(?:made|done|placed|authori[sz]ed) by you)|(?:did|do|have)(?: not|n'?t) (?:make|made|authori[sz]ed?|placed?|order(?:ed)?|recogni[sz]e)|unauthori[sz]ed) ~~ _phone_/,
        /(?:to cancel|cancellation|(?:a|full|for) refund|to dispute|stop (?:this|the)) ~ _phone_/,
        /_phone_ ~ (?:to (?:cancel|dispute|stop)|refund)/,
      ],
      requires: [
        /_amount_medium/,
        /order(?:ed)?|invoice|purchased?|renew(?:ed|al)?|subscription|charged|auto-?debit(?:ed)?|apple (?:pay|store)|paypal|zelle|venmo/,
      ],
      unless:
        /(?:card|acct|account|a\/c|visa|mastercard) ~ (?:ending|ends)|x{1,12}\d{3,4}|back of your (?:\w+ )?card|appointment|reservation|see you/,
    },
  ],
});

const detectTechSupport = definePhraseSignal({
  code: 'pretext_tech_support',
  title: 'It says your device is infected or hacked',
  detail:
    "Real companies don't send warnings like this with a number or link to fix it.",
  category: 'tech_support',
  isLure: true,
  rules: [
    {
      weight: 2.25,
      minCueCount: 3,
      maxLength: 900,
      requires: [
        /virus(?:es)?|malware|trojans?|spyware|hackers?|hacked|infected|antivirus/,
      ],
      anyOf: [
        /virus(?:es)?|malware|trojans?|spyware|hackers?|hacked|infected|threats? (?:detected|found)/,
        /your (?:\w+ )?(?:computer|pc|device|phone|iphone|ip address|data|files)/,
        /(?:call|contact|dial) ~ _phone_|technician|(?:scan|clean|remove|renew|protect) (?:it |them )?now/,
        /expired|at risk|unprotected|warning|alert/,
      ],
    },
    {
      weight: 2.75,
      anyOf: [
        /your (?:\w+ )?(?:computer|pc|device|phone|iphone|mac|laptop|system|ip address|router|network) (?:has been|is|was|may be|might be) (?:\w+ )?(?:infected|hacked|compromised|blocked|damaged|at risk|unprotected)/,
        /(?:virus(?:es)?|malware|trojans?|spyware) ~ (?:detected|found) (?:on|in) your/,
        /(?:detected|found) ~ (?:virus(?:es)?|malware|trojans?|spyware) ~ your/,
        /(?:do not|don'?t) (?:restart|shut ?down|turn off) ~ (?:computer|pc) ~~ call/,
      ],
    },
  ],
});

export const ACCOUNT_PRETEXT_DETECTORS = [
  detectBankAlert,
  detectAccountProblem,
  detectMailboxProblem,
  detectSharedDocument,
  detectInvoiceCallback,
  detectTechSupport,
];
