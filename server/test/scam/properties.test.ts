import fc from 'fast-check';
import {describe, expect, it} from 'vitest';
import {readAuthoredExamples} from '../../scripts/scam/datasets.js';
import {
  analyzeMessage,
  analyzeMessageWithModel,
} from '../../src/scam/engine/analyze-message.js';
import {TRAINED_MODEL} from '../../src/scam/engine/classifier/trained-model.js';
import {
  MAX_TEXT_LENGTH,
  scamResponseSchema,
} from '../../src/scam/scam.schemas.js';
import {ADVERSARIAL_FRAGMENTS, repeatToLength} from './adversarial-text.js';

const OPTIONS = {seed: 20_270_110, numRuns: 300};

const exampleText = fc.constantFrom(
  ...readAuthoredExamples().map(({text}) => text),
);
const adversarialFragment = fc.constantFrom(...ADVERSARIAL_FRAGMENTS);
const mixedText = fc
  .array(
    fc.oneof(exampleText, adversarialFragment, fc.string({unit: 'binary'})),
    {maxLength: 6},
  )
  .map(parts => parts.join(''));

describe('for any text', () => {
  it('returns a response that fits the schema and has a reason', () => {
    fc.assert(
      fc.property(mixedText, text => {
        expect(
          scamResponseSchema.parse(analyzeMessage(text)).reasons,
        ).not.toEqual([]);
      }),
      OPTIONS,
    );
  });

  it('quotes only exact substrings', () => {
    fc.assert(
      fc.property(mixedText, text => {
        const quotes = analyzeMessage(text).signals.flatMap(
          ({matchedSubstrings}) => matchedSubstrings,
        );
        expect(quotes.filter(quote => !text.includes(quote))).toEqual([]);
      }),
      OPTIONS,
    );
  });

  it('explains a flagged verdict with a risk or a limitation', () => {
    fc.assert(
      fc.property(mixedText, text => {
        const {verdict, signals} = analyzeMessage(text);
        expect(signals[0]?.kind === 'reassurance').toBe(verdict === 'safe');
      }),
      OPTIONS,
    );
  });

  it('calls inconclusive text suspicious and says why', () => {
    fc.assert(
      fc.property(mixedText, text => {
        const {verdict, isConclusive, signals} = analyzeMessage(text);
        fc.pre(!isConclusive);
        expect(verdict).toBe('suspicious');
        expect(signals.map(({kind}) => kind)).toContain('limitation');
      }),
      {...OPTIONS, numRuns: 50},
    );
  });

  it('gives the same verdict when every line is quoted', () => {
    fc.assert(
      fc.property(exampleText, text => {
        expect(analyzeMessage(text.replace(/^/gm, '> ')).verdict).toBe(
          analyzeMessage(text).verdict,
        );
      }),
      OPTIONS,
    );
  });
});

// Backtracking at this length would outlast the test runner's timeout; bench/scam.bench.ts measures growth.
it('analyzes repeated adversarial fragments at the size limit', () => {
  fc.assert(
    fc.property(
      fc.array(adversarialFragment, {minLength: 1, maxLength: 3}),
      fragments => {
        expect(
          analyzeMessage(repeatToLength(fragments.join(''), MAX_TEXT_LENGTH))
            .reasons,
        ).not.toEqual([]);
      },
    ),
    {...OPTIONS, numRuns: 12},
  );
});

it('reaches only suspicious when the classifier alone is certain', () => {
  const certainModel = {...TRAINED_MODEL, bias: 100};
  expect(
    analyzeMessageWithModel('The garden looks lovely this year.', certainModel),
  ).toMatchObject({
    verdict: 'suspicious',
    signals: [{code: 'wording_resembles_scams'}],
  });
});
