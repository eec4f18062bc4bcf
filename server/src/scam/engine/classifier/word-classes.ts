import {stemmer} from 'stemmer';
import {splitWords} from '../split-words.js';

/** Words that play the same role in a message. What is learned about one then applies to the rest. */
const WORDS_BY_CLASS: Record<string, string> = {
  restriction: `suspend suspension lock locked block restrict restriction disable deactivate frozen freeze
    terminate hold held paused flagged limited closure revoked detained seized expired erased wiped`,
  verification: `verify verification validate confirm authenticate update reactivate restore unlock recover
    rectify resolve fix regain reconfirm submit provide`,
  problem: `unable failed failure couldnt cannot unsuccessful declined incomplete incorrect invalid error
    problem issue trouble missing wrong mismatch`,
  intrusion: `unusual suspicious unauthorized irregular fraudulent compromised hacked hacker breach virus
    infected malware trojan spyware`,
  identity: `details information info identity credentials password pin ssn username billing profile`,
  urgency: `urgent immediately asap final deadline midnight hurry promptly quickly instantly`,
  penalty: `avoid prevent penalty fines arrest warrant lawsuit court legal prosecution collections lien
    violation citation summons enforcement forfeited`,
  debt: `unpaid outstanding overdue owe delinquent unsettled settle debt toll fee`,
  prize: `won winner winnings prize jackpot raffle lottery giveaway sweepstakes lucky selected chosen picked
    congratulations congrats awarded complimentary`,
  gift: `gift reward bonus voucher surprise present freebie perk`,
  claim: `claim unclaimed collect redeem eligible qualify entitled reserved awaiting approved`,
  payout: `refund rebate reimbursement compensation grant stimulus payout allowance relief settlement loan funds`,
  transfer: `wire transfer money cash bail bond lend borrow repay reimburse`,
  crypto: `bitcoin btc usdt eth ethereum crypto cryptocurrency wallet token airdrop coin blockchain presale mining`,
  investing: `invest investment investor trading trader stock forex profit gains analyst mentor capital wealth`,
  job: `job position role hiring recruiter recruiting recruitment resume salary commission vacancy
    opportunity employer shortlisted tasks earn income`,
  ease: `remote flexible simple easy daily guaranteed spare anywhere`,
  parcel: `package shipment delivery deliver courier shipping warehouse depot customs redelivery postage`,
  click: `click tap visit link follow login logon`,
  call: `call dial helpline hotline contact`,
  greeting: `hi hello hey excuse greetings`,
  acquaintance: `remember met recommended introduced acquaintance stranger lately recently contacts fate
    disturb bother mistake assistant`,
  leisure: `golf tennis yoga wine yacht villa horse horseback spa gala barbecue exhibition sushi hiking`,
  affection: `darling sweetheart handsome beautiful lonely single dating gentleman queen soulmate sexy widow`,
  relative: `mom dad grandma grandpa grandson granddaughter son daughter auntie nana`,
  exposure: `webcam camera recording footage screenshots nudes porn leak expose`,
  government: `tax benefits federal government officer agent sheriff police investigation ebt dmv medicaid`,
  survey: `survey feedback opinion questionnaire poll questions loyal loyalty`,
  mailbox: `mailbox webmail inbox storage quota server administrator`,
  renewal: `renew renewal subscription membership invoice charged billed debited`,
  favor: `favor favour errand help kindly need`,
  secrecy: `confidential secret discreet discreetly quietly private privately`,
  schedule: `appointment reservation scheduled reminder tomorrow monday tuesday wednesday thursday friday
    saturday sunday pm`,
  completion: `delivered shipped posted credited processed completed confirmed receipt successfully ready`,
  discount: `sale off coupon promo discount deals save shop clearance`,
  subscription: `stop unsubscribe opt rates preferences`,
  dismissal: `ignore disregard safely never`,
};

export const WORD_CLASSES_BY_STEM: ReadonlyMap<string, string> = new Map(
  Object.entries(WORDS_BY_CLASS).flatMap(([wordClass, words]) =>
    splitWords(words).map(word => [stemmer(word), wordClass] as const),
  ),
);
