import type {AdvisorReply} from '../advisor.schemas.js';
import {createRefusal} from '../refusals.js';
import {limitWords} from '../text/limit-words.js';
import type {Completion} from './language-model.js';
import {HARMFUL_MARKER, OFF_TOPIC_MARKER} from './prompt.js';

/** Models add Markdown despite the instructions, and the phone shows text as it is. */
function removeMarkdown(text: string): string {
  return text
    .replace(/\r/g, '')
    .replace(/\*\*|`/g, '')
    .replace(/^ *(#+|>) +/gm, '')
    .replace(/^ *[-*•] +/gm, '')
    .replace(/^ *(\d+)[.)] +/gm, '$1. ')
    .replace(/(^|\s)\*(\S[^*\n]*)\*/g, '$1$2')
    .replace(/\[([^[\]\n]+)\]\(([^()\s]+)\)/g, '$1 ($2)')
    .replace(/\n{3,}/g, '\n\n')
    .trim();
}

export function readModelReply(completion: Completion): AdvisorReply {
  if (
    completion.kind === 'refusal' ||
    completion.text.includes(HARMFUL_MARKER)
  ) {
    return createRefusal('harmful', 'model');
  }
  if (completion.text.includes(OFF_TOPIC_MARKER)) {
    return createRefusal('off_topic', 'model');
  }
  return {
    answer: limitWords(removeMarkdown(completion.text)),
    answerSource: 'model',
    isRefusal: false,
  };
}
