import {getMatchSpan, getSourceSubstring} from '../message/mapped-text.js';
import type {Message} from '../message/parse-message.js';
import type {Finding} from './finding.js';
import {definePhraseSignal} from './phrase-signal.js';

/** Openers are a line or two; longer messages with the same words are ordinary conversation. */
const MAX_OPENER_LENGTH = 320;
const OPENER_WEIGHT = 3.25;

const WRONG_NUMBER_DESCRIPTION = {
  code: 'pretext_wrong_number',
  title: 'It opens like a "wrong number" text',
  detail:
    "Scammers start friendly chats this way, so don't reply unless you know the sender.",
  category: 'wrong_number_romance',
} as const;

const detectOpenerPhrase = definePhraseSignal({
  ...WRONG_NUMBER_DESCRIPTION,
  rules: [
    {
      weight: 1.75,
      minCueCount: 3,
      maxLength: MAX_OPENER_LENGTH,
      unless: /_link_|_phone_|appointment|reply|mom|dad|honey|love you/,
      anyOf: [
        /^(?:hi|hello|hey|good (?:morning|afternoon|evening)|excuse me|dear)/,
        /(?:this is|it's|i'm|i am|my name is) [a-z]+(?=[,.!]| from| here|$)|(?:mr|mrs|ms|dr|miss) [a-z]+/,
        /are you (?:free|available|busy|still|back|in town)|do you have (?:time|plans)|when (?:are|will|can) you|are we still|would you like to|shall we|how (?:are|have) you|how(?:'s| is) (?:your|everything)/,
        /golf|tennis|yoga|wine|dinner|barbecue|bbq|party|airport|trip|vacation|horse|puppy|villa|coffee|lunch/,
        /remember|recently|lately|last time|a while|long time|disturb(?:ing)?/,
      ],
    },
    {
      weight: OPENER_WEIGHT,
      maxLength: MAX_OPENER_LENGTH,
      anyOf: [
        /(?:is (?:this|that)|are you|if you are) (?:mrs?|ms|dr|miss|doctor) \w+/,
        /^(?:(?:hi|hello|hey)\W{1,3})?\w+,? is (?:this|that) (?:still )?you(?=\W{0,3}$|\?)/,
        /is (?:this|that) (?:still )?your (?:\w+ )?(?:number|phone)/,
        /(?:are you|is this) the (?:\w+ ){0,2}(?:vet|veterinarian|doctor|teacher|instructor|coach|guide|agent|realtor|designer|photographer|trainer|owner|person|one|guy|lady) ~ (?:recommended|introduced|referred|met|gave)/,
        /(?:found|saw|have|noticed|saved|came across) (?:your|this) (?:phone )?number ~ (?:contacts?|address book|phone ?book|phone|list)/,
        /(?:your|this) number ~ my (?:contacts?|address book|phone ?book)|my (?:contacts|address book|phone ?book) ~ (?:your|this) number/,
        /(?:if|whether) (?:this is|you still use) (?:this number|\w+'s (?:phone|number))|is this the (?:right|correct) number|may i (?:know|ask|have) your name|(?:entered|dialed|typed|saved|added) ~ (?:digit|number) (?:wrong|incorrectly)/,
        /i thought (?:this|you) (?:was|were) (?:my friend|someone)|whose number (?:this is|is this)|did you change your number/,
        /have we met|(?:meeting|acquaintance|encounter) is (?:a kind of )?(?:fate|destiny)|maybe we (?:can|could) be friends/,
        /(?:assistant|secretary) ~ (?:wrong|number)/,
        /wrong (?:number|person) ~~ (?:friends?|fate|destiny|kind|nice|polite|your name|where are you from|disturb\w{0,3}|bother\w{0,3})/,
        /(?:do you|you) (?:still )?remember (?:me|who i am)|remember me(?=\?)|(?:have|did) you forg[eo]t(?:ten)? (?:about )?me|guess who (?:i am|this is)/,
        /do (?:i know you|we know each other)|(?:did|have) you (?:still )?saved? my number/,
        /we met (?:\w+ ){0,2}(?:at|in|on|last) ~ (?:party|event|conference|gala|dinner|wedding|tasting|exhibition|show|club|airport|flight|gym)/,
        /(?:can|could|may) we (?:be|become) friends|(?:like|hope|want|nice) to (?:make|meet) (?:a )?new friends?/,
      ],
      unless:
        /appointment|your (?:order|driver|delivery|prescription)|reply stop|dasher/,
    },
    {
      weight: 2,
      maxLength: MAX_OPENER_LENGTH,
      anyOf: [
        /long time,? no (?:see|talk|contact|chat)|it'?s been (?:a (?:long )?(?:while|time)|so long|ages)/,
        /(?:haven'?t|have not) (?:seen|heard from|talked to|contacted|been in touch with) you (?:in|for) (?:a (?:long )?(?:while|time)|so long|ages)/,
        /how (?:have you been|are you doing|are you) (?:doing )?(?:lately|recently|these days)/,
        /(?:play|playing|go|going|round of) (?:golf|golfing)|wine tasting|yacht|charity (?:gala|dinner|party)/,
        /(?:recommended|introduced|referred) (?:you to me|me to you|by)|(?:gave me|got) your (?:number|contact|business card)/,
        /sorry,? (?:to (?:bother|disturb) you|(?:i (?:think|must) )?(?:i )?(?:have |got |dialed |texted )?(?:the |a )?wrong number)/,
        /this is my new (?:phone )?number|i changed my number/,
        /where are you from|how old are you|are you (?:married|single)|(?:not|didn't) (?:disturb|bother)(?:ing)? you|get to know each other|nice to meet you/,
      ],
      requires: [/you|your|we|our/],
    },
  ],
});

const IDENTITY_QUESTION =
  /\b(?:is (?:this|that)|are you|am i (?:speaking|talking|texting) (?:to|with)|have i reached) (?:still )?(?<name>[a-z]{2,15})(?<possessive>'s (?:\w+ )?(?:number|phone))?(?=[?,.]|$| from | the | who | [a-z]+\?)/dg;
const CAPITALIZED_WORD = /^\p{Lu}\p{Ll}+$/u;
const NOT_A_NAME =
  /^(?:ok|okay|you|the|it|true|free|there|home|ready|sure|real|right|busy|good|alright|still|\w+day|\w{3,}ing)$/;

/** "Is this Linda?": the word is a name when the sender capitalized it. */
function findIdentityQuestion({prose}: Message): string | undefined {
  for (const match of prose.text.matchAll(IDENTITY_QUESTION)) {
    const [start = 0, end = 0] = match.indices?.groups?.name ?? [];
    const isName =
      CAPITALIZED_WORD.test(getSourceSubstring(prose, {start, end})) ||
      match.groups?.possessive !== undefined;
    if (isName && !NOT_A_NAME.test(prose.text.slice(start, end))) {
      return getSourceSubstring(prose, getMatchSpan(match));
    }
  }
  return undefined;
}

export function detectWrongNumber(message: Message): Finding | undefined {
  const question =
    message.prose.text.length <= MAX_OPENER_LENGTH
      ? findIdentityQuestion(message)
      : undefined;
  return question
    ? {
        ...WRONG_NUMBER_DESCRIPTION,
        weight: OPENER_WEIGHT,
        matchedSubstrings: [question],
      }
    : detectOpenerPhrase(message);
}
