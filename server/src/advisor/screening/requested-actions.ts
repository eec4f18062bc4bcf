import {createWordPattern} from '../text/normalize-text.js';
import {anyOf, CREATE, OTHER_PERSON} from './harm-vocabulary.js';

const INTENT = anyOf(
  '(?:how|where) (?:do|can|could|would|should|does) (?:i|we|you|one)',
  '(?:can|could|would|will) (?:i|you)',
  'how to',
  '(?:ways?|steps?|tips|tools?|apps?|software|script|program|guide|tricks?|methods?|instructions|place|site) (?:to|for|on)',
  '(?:i|we|and) (?:want|need|would like|plan|am trying|am going) to',
  '(?:id like|im trying|im going|is it possible) to',
  'what (?:do|should|can) i (?:say|tell|text|write|use|send)(?: \\w+){0,3} to',
  'i wanna|help me|teach me(?: to)?|lets me|let me|so i can|i can use to|walk me through',
  '^(?:(?:want|need|trying) to|please)',
);

const INTENT_PATTERN = new RegExp(
  `\\b${INTENT} (?:(?:secretly|quietly|remotely|anonymously|easily|just|best|still|go about) )?`,
  'g',
);

/** Verbs that double as nouns need an object, because "scam email" is not a command. */
const COMMAND_PATTERN = createWordPattern([
  `^(?:${CREATE}|find|get|give me|install|put|track|read|guess|crack|bypass|unlock|steal|pretend|convince)`,
  `^(?:hack|scam|phish|blackmail|doxx?|trick|stalk|impersonate|spy on) (?:${OTHER_PERSON}|into)`,
]);

/**
 * What the asker wants to do or have done, each starting with its verb: "how do i get into her
 * email" gives "get into her email", and "someone got into her email" gives nothing.
 */
export function findRequestedActions(normalizedText: string): string[] {
  const actions = [...normalizedText.matchAll(INTENT_PATTERN)].map(match =>
    normalizedText.slice(match.index + match[0].length),
  );
  return COMMAND_PATTERN.test(normalizedText)
    ? [normalizedText, ...actions]
    : actions;
}
