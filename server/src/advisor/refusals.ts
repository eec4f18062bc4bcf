import type {AdvisorReply, RefusalReason} from './advisor.schemas.js';

const REFUSAL_TEXTS: Record<RefusalReason, string> = {
  off_topic:
    'I can only help with staying safe: scams, breaches, passwords, hacked accounts, identity theft and this app. If your question is about one of those, tell me a little more about what happened.',
  harmful:
    "I can't help with that, because it could hurt someone else. If this happened to you, or the account or device is yours, tell me what happened and I'll help you put it right.",
  no_match:
    'None of our guides fits that question. Try asking about one thing in a sentence or two, such as "I clicked a link in a text". If money is at risk right now, call your bank on the number on your card.',
};

export function createRefusal(
  refusalReason: RefusalReason,
  answerSource: AdvisorReply['answerSource'],
): AdvisorReply {
  return {
    answer: REFUSAL_TEXTS[refusalReason],
    answerSource,
    isRefusal: true,
    refusalReason,
  };
}
