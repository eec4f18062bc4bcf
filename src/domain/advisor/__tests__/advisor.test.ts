import {createDraft} from '../../../__tests__/support/createDraft';
import {addExchange, sortMessages} from '../advisorHistory';
import {questionSchema} from '../advisorRequest';
import {parseAnswer} from '../parseAnswer';

test('splits an answer into its opening, steps and closing', () => {
  expect(
    parseAnswer(
      'Act now.\n\n1. Call.\nUse the card.\n\n2) Wait.\n\nGood luck.',
    ),
  ).toEqual({
    opening: ['Act now.'],
    steps: ['Call.\nUse the card.', 'Wait.'],
    closing: ['Good luck.'],
  });
});

test('two numbered lists keep their own numbers', () => {
  const lines = ['If you paid:', '1. Call.', 'If not:', '1. Delete it.'];

  expect(parseAnswer(lines.join('\n'))).toEqual({
    opening: lines,
    steps: [],
    closing: [],
  });
});

test('a line that starts with a decimal number is not a step', () => {
  expect(parseAnswer('2.5 million people were affected.').steps).toEqual([]);
});

test.each([
  ['2,000 characters', 'a'.repeat(2000), true],
  ['2,001 characters', 'a'.repeat(2001), false],
  ['only spaces', ' \n ', false],
  [
    'a link that masking lengthens past the limit',
    'https://a.test/?b=c '.padEnd(2000, 'a'),
    false,
  ],
])('validates a question of %s', (_name, question, expected) => {
  expect(questionSchema.isValidSync(question)).toBe(expected);
});

test('history keeps its order when the clock is set back', () => {
  const draft = createDraft();
  const request = {question: 'Question', tab: 'Home'} as const;
  const answer = {
    answer: 'Answer',
    answerSource: 'model',
    isRefusal: false,
  } as const;
  addExchange(
    draft,
    {questionId: 'd', answerId: 'c'},
    request,
    answer,
    new Date(2027, 0, 10),
  );
  addExchange(
    draft,
    {questionId: 'b', answerId: 'a'},
    request,
    answer,
    new Date(2027, 0, 9),
  );

  expect(sortMessages(draft.advisorMessages).map(({id}) => id)).toEqual([
    'd',
    'c',
    'b',
    'a',
  ]);
});
