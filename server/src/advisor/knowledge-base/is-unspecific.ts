import {extractTerms} from '../text/extract-terms.js';
import {createWordPattern} from '../text/normalize-text.js';

const UNSPECIFIC_TERMS: ReadonlySet<string> = new Set(
  extractTerms(
    'bad begin explain finish first fix important matter mean next screen serious start step through walk work worry',
  ),
);

const UNSPECIFIC_QUESTION_PATTERN = createWordPattern([
  '(?:what|where|how|why) (?:should|do|does|can|is this|now|next)',
  'help|explain|walk me|is this|should i',
]);

/** True for a question without a subject, such as "what should I do?". */
export function isUnspecificQuestion(normalizedText: string): boolean {
  return (
    UNSPECIFIC_QUESTION_PATTERN.test(normalizedText) &&
    extractTerms(normalizedText).every(term => UNSPECIFIC_TERMS.has(term))
  );
}
