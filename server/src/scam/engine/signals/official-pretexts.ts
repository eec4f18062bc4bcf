import {definePhraseSignal} from './phrase-signal.js';

const detectParcelProblem = definePhraseSignal({
  code: 'pretext_parcel',
  title: 'It says a package needs your attention',
  detail: "Look up the tracking number on the carrier's own website instead.",
  category: 'parcel',
  isLure: true,
  rules: [
    {
      weight: 0.5,
      maxLength: 400,
      anyOf: [
        /(?:your|a|the) (?:\w+ )?(?:package|parcel|shipment) ~~ (?:confirm|update|verify|claim|schedule|arrange|settled?|fee|action|attention)/,
      ],
    },
    {
      weight: 2.25,
      anyOf: [
        /(?:incomplete|incorrect|invalid|wrong|missing|unclear|insufficient|damaged) (?:\w+ ){0,2}(?:address|zip ?code|post ?code|(?:house|street) number)/,
        /(?:address|zip ?code|(?:house|street) number)(?: \w+){0,3} (?:incomplete|incorrect|invalid|wrong|missing|unclear|error|(?:does not|doesn't) match)/,
        /(?:problems?|issues?|errors?) with your (?:shipping |delivery )?address/,
      ],
      requires: [
        /packages?|parcels?|shipments?|shipping|courier|warehouse|usps|fedex|dhl|postal/,
      ],
    },
    {
      weight: 1.25,
      anyOf: [
        /(?:package|parcel|shipment|delivery|item|goods) ~ (?:on hold|held|suspended|stopped|blocked|sent back|detained|stuck|undeliverable|unclaimed|pending|awaiting|(?:cannot|can'?t|could ?not|couldn'?t|unable to) be (?:delivered|shipped))/,
        /(?:unable to|could ?not|couldn'?t|cannot|failed to|tried to|attempted to) (?:deliver|complete (?:the |your )?delivery)/,
        /(?:package|parcel|shipment|delivery) ~ failed/,
        /(?:failed|missed|unsuccessful|attempted) (?:\w+ )?delivery|re-?deliver(?:y)?|(?:re-?schedule|rebook) ~ delivery/,
        /(?:found|have) (?:a|1|one) (?:\w+ )?(?:package|parcel) ~ (?:you|your name|from)/,
      ],
      unless:
        /mailer-daemon|smtp|recipients?\W{1,3}_email_|mail (?:system|server|delivery)|your message|these recipients/,
    },
  ],
});

const detectTollDebt = definePhraseSignal({
  code: 'pretext_toll',
  title: 'It says you owe a toll or ticket',
  detail: 'Toll agencies and the DMV send fines by mail, not by surprise text.',
  category: 'toll',
  isLure: true,
  rules: [
    {
      weight: 2.5,
      anyOf: [
        /(?:unpaid|outstanding|overdue|unsettled|delinquent|past[- ]due|unresolved|owe|not paid|pending) ~ (?:tolls?(?![- ]free)|(?:traffic|parking|speeding) (?:tickets?|fines?|violations?|citations?|invoice))/,
        /(?:tolls?(?![- ]free)|(?:traffic|parking|speeding) (?:tickets?|fines?|violations?|citations?)) ~ (?:unpaid|outstanding|overdue|unsettled|past due|not been (?:paid|settled)|evasion)/,
        /(?:dmv|motor vehicles?) ~~ (?:final notice|enforcement|penalt(?:y|ies))/,
      ],
    },
  ],
});

const detectGovernmentClaim = definePhraseSignal({
  code: 'pretext_government',
  title: "It's about taxes, benefits or the law",
  detail:
    "Government agencies don't use surprise messages to offer money or make demands.",
  category: 'tax_benefits',
  isLure: true,
  rules: [
    {
      weight: 3,
      anyOf: [
        /(?:social security(?: number| benefits| account)?|ssn|medicare(?: card| coverage)?|ebt(?: card)?|snap benefits) ~ (?:suspended|suspension|blocked|locked|frozen|terminated|cancell?ed|de-?activated|criminal|illegal|investigation)/,
        /(?:missed|failed to (?:appear|report) for) (?:\w+ )?jury (?:duty|service)/,
        /(?:eligible|qualify|qualified|approved|selected|entitled|claim|unclaimed) ~ (?:stimulus|(?:government|federal|hardship|relief|free) (?:grant|money|payment|check|funds?)|tariff (?:rebate|dividend|check))/,
      ],
    },
    {
      weight: 1.5,
      anyOf: [
        /(?:eligible|qualify|entitled|claim|unclaimed|pending|owed|outstanding|due|receive) ~ (?:tax (?:refund|rebate|credit|return)|(?:inflation|energy|covid(?:-19)?) (?:relief|refund|rebate|payment|support)|economic impact payment|subsidy)/,
        /(?:tax|irs) (?:refund|rebate) ~ (?:pending|on hold|waiting|ready|approved|available|claim|expire)/,
        /(?:federal|government) grant|(?:back|unpaid|overdue) taxes|tax (?:debt|lien|evasion|fraud)/,
        /new (?:\w+ )?medicare card|(?:grocery|food|spending|flex) (?:allowance|card|benefit) ~~ (?:medicare|seniors?|qualify|claim)/,
      ],
    },
  ],
});

const detectRefundOffer = definePhraseSignal({
  code: 'pretext_refund',
  title: 'It says money is waiting for you',
  detail: 'A real refund goes back to your card without you doing anything.',
  isLure: true,
  rules: [
    {
      weight: 1.5,
      anyOf: [
        /(?:claim|collect|accept) (?:your|the|this) (?:\w+ ){0,2}(?:refund|reimbursement|compensation|funds|money|payout|settlement|rebate|deposit)/,
        /(?:eligible for|entitled to|owed|owe you|due) (?:an? )?(?:\w+ ){0,2}(?:refund|reimbursement|compensation|payout)/,
        /(?:overcharged|overpaid|charged twice)|unclaimed (?:money|funds|assets|refund|property|balance)/,
        /(?:refund|payout|deposit|funds|_amount_\w+) (?:\w+ ){0,3}(?:is |are )?(?:waiting|awaiting|pending your)/,
        /(?:recalled|recall notice|safety recall) ~~ refund/,
      ],
    },
  ],
});

export const OFFICIAL_PRETEXT_DETECTORS = [
  detectParcelProblem,
  detectTollDebt,
  detectGovernmentClaim,
  detectRefundOffer,
];
