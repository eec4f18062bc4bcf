import fc from 'fast-check';
import type {ScamSignal} from '../scamRecords';
import {splitByEvidence} from '../splitByEvidence';

function createSignal(
  matchedSubstrings: string[],
  kind: ScamSignal['kind'] = 'risk',
): ScamSignal {
  return {code: 'request_fee', kind, title: '', detail: '', matchedSubstrings};
}

function formatSegments(text: string, signal: ScamSignal) {
  return splitByEvidence(text, [signal])
    .map(segment => (segment.isEvidence ? `[${segment.text}]` : segment.text))
    .join('');
}

test('highlights a whole word rather than the tail of another', () => {
  expect(formatSegments('coffee fee', createSignal(['fee']))).toBe(
    'coffee [fee]',
  );
});

test('does not highlight reassuring evidence', () => {
  expect(
    formatSegments('usps.com', createSignal(['usps.com'], 'reassurance')),
  ).toBe('usps.com');
});

test('the segments always join to the text', () => {
  const shortText = fc.stringMatching(/^[ab ]{0,12}$/);
  fc.assert(
    fc.property(shortText, fc.array(shortText), (text, substrings) => {
      const segments = splitByEvidence(text, [createSignal(substrings)]);
      expect(segments.map(segment => segment.text).join('')).toBe(text);
    }),
    {seed: 3},
  );
});
