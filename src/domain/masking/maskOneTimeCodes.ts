import {maskAlphanumerics} from './maskCharacters';

// The lookarounds exclude short codes and parts of phone numbers, amounts, dates and times.
const CANDIDATE =
  /(?<![\w$£€+/•]|[\d•][.,:-]|\d{3}\)? |\bto )(?:\d{3}[ -]\d{3}|\d{4}[ -]\d{4}|\d{4,8}|(?=[A-Z]{0,7}\d)[A-Z\d]{5,8})(?![\w/@]|[.,:-]\d| \d{3})/g;
const LABEL_BEFORE =
  /\b(?:(?<!(?:zip|postal|post|area|promo|coupon|discount|error|tracking|dress|qr|offer) )code|otp|pin|passcode|one[- ]time password|2fa|verification number|security token)\b(?:[^.!?\d•]{0,60}(?:\bis|\bwas|[:=#-]|\n))?[\s"'*(]{0,6}$/i;
const INSTRUCTION_BEFORE = /\b(?:use|enter) $/i;
const LABEL_AFTER =
  /^["'*)]?\s(?:(?:is|as) (?:your|the)\b[^.!?]{0,50}\b(?:code|otp|pin|passcode|password)|to (?:verify|authenticate|log ?in|sign ?in))\b/i;
const CARD_SECURITY_CODE =
  /(\b(?:cvv|cvc|security code)2?(?: is)?:? {0,2})(\d{3,4})(?![ -]?\d)/gi;
/** The last line of an autofill text repeats the code, as in "@chase.com #482913". U+FFFC stands for the host. */
const AUTOFILL_LINE_BEFORE = /@\ufffc{1,80} #$/;
const CONTEXT_LENGTH = 90;

export function maskOneTimeCodes(text: string): string {
  return text
    .replace(CANDIDATE, (candidate: string, index: number, source: string) => {
      const end = index + candidate.length;
      const textBefore = source.slice(
        Math.max(0, index - CONTEXT_LENGTH),
        index,
      );
      const isLabelled =
        LABEL_BEFORE.test(textBefore) ||
        INSTRUCTION_BEFORE.test(textBefore) ||
        AUTOFILL_LINE_BEFORE.test(textBefore) ||
        LABEL_AFTER.test(source.slice(end, end + CONTEXT_LENGTH));
      return isLabelled ? maskAlphanumerics(candidate) : candidate;
    })
    .replace(
      CARD_SECURITY_CODE,
      (_match, label: string, digits: string) =>
        label + maskAlphanumerics(digits),
    );
}
