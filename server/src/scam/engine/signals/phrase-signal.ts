import {getMatchSpan, getSourceSubstring} from '../message/mapped-text.js';
import type {Message} from '../message/parse-message.js';
import type {Finding} from './finding.js';

/** One way in which a signal can appear. */
interface PhraseRule {
  weight: number;
  /** At least one must match `Message.prose`. */
  anyOf: RegExp[];
  /** How many of `anyOf` must match, for patterns that are weak cues on their own. The default is 1. */
  minCueCount?: number;
  /** Each must also match somewhere. */
  requires?: RegExp[];
  /** The rule does not apply when this matches anywhere. */
  unless?: RegExp;
  /** The rule does not apply to longer prose. */
  maxLength?: number;
  overridesReassurance?: boolean;
}

interface PhraseSignalDefinition extends Pick<
  Finding,
  'code' | 'title' | 'detail' | 'category' | 'isLure'
> {
  /** The matching rule with the highest weight applies. */
  rules: PhraseRule[];
}

export type SignalDetector = (message: Message) => Finding | undefined;

const SENTENCE_GAP = String.raw`\b[^.!?\n]{0,45}?\b`;
const PARAGRAPH_GAP = String.raw`\b[^]{0,120}?\b`;
const WARNING_CONTEXT_LENGTH = 110;
const MAX_QUOTE_COUNT = 3;

/**
 * Ends the text before a phrase that is negated or that describes what scammers do.
 * "If you did not request this" is a condition, not a warning.
 */
const WARNING_CONTEXT =
  /(?:(?<!\byou |\bu |why )\b(?:do not|don'?t|never|not to|no need to|no) (?:ever )?|\b(?:never|(?<!\b(?:did|have|you do) )not|won't|(?<!\byou )don't|doesn't|nobody|no one)\b[^.!?\n]{0,40}\b(?:ask|request|require|demand)(?:s|ing)?\b[^.!?\n]*|\bnever (?:share|give|send|call|text)\b[^.!?\n]*|\b(?:scammers?|fraudsters?|beware of|(?:any|some)one (?:who )?(?:asks|asking|calls))\b[^.!?\n]*)$/;

/**
 * Joins patterns into one that matches whole words. In a pattern, " ~ " skips a few words of one sentence
 * and " ~~ " may cross sentences. Both gaps are bounded, which keeps matching linear.
 */
export function compilePhrases(patterns: RegExp[]): RegExp {
  const sources = patterns.map(({source}) =>
    source.replaceAll(' ~~ ', PARAGRAPH_GAP).replaceAll(' ~ ', SENTENCE_GAP),
  );
  return new RegExp(String.raw`\b(?:${sources.join('|')})(?!\w)`, 'g');
}

/** Returns the source text of the first few matches that are not part of a warning. */
export function findPhrases({prose}: Message, pattern: RegExp): string[] {
  const phrases: string[] = [];
  // `matchAll` copies the pattern, which costs more than a failed search of a short text.
  if (prose.text.search(pattern) < 0) {
    return phrases;
  }
  for (const match of prose.text.matchAll(pattern)) {
    const context = prose.text.slice(
      Math.max(0, match.index - WARNING_CONTEXT_LENGTH),
      match.index,
    );
    if (!WARNING_CONTEXT.test(context)) {
      phrases.push(getSourceSubstring(prose, getMatchSpan(match)));
    }
    if (phrases.length === MAX_QUOTE_COUNT) {
      break;
    }
  }
  return phrases;
}

export function definePhraseSignal({
  rules,
  ...description
}: PhraseSignalDefinition): SignalDetector {
  const compiledRules = rules
    .map(rule => ({
      ...rule,
      cuePatterns: rule.minCueCount
        ? rule.anyOf.map(cue => compilePhrases([cue]))
        : [compilePhrases(rule.anyOf)],
      requiredPatterns: (rule.requires ?? []).map(pattern =>
        compilePhrases([pattern]),
      ),
      excludedPattern: rule.unless && compilePhrases([rule.unless]),
    }))
    .sort((first, second) => second.weight - first.weight);

  return message => {
    const {text} = message.prose;
    for (const rule of compiledRules) {
      if (text.length > (rule.maxLength ?? Infinity)) {
        continue;
      }
      const cues = rule.cuePatterns
        .map(pattern => findPhrases(message, pattern))
        .filter(phrases => phrases.length > 0);
      const matchedSubstrings = rule.minCueCount
        ? cues.flatMap(phrases => phrases.slice(0, 1))
        : cues.flat();
      if (
        cues.length >= (rule.minCueCount ?? 1) &&
        rule.requiredPatterns.every(pattern => text.search(pattern) >= 0) &&
        !(rule.excludedPattern && text.search(rule.excludedPattern) >= 0)
      ) {
        return {
          ...description,
          matchedSubstrings,
          weight: rule.weight,
          overridesReassurance: rule.overridesReassurance,
        };
      }
    }
    return undefined;
  };
}
