import {expect, test} from 'vitest';
import {advisorRequestSchema} from '../../src/advisor/advisor.schemas.js';
import {formatAnswer} from '../../src/advisor/knowledge-base/article.js';
import {ARTICLES} from '../../src/advisor/knowledge-base/articles/index.js';
import {
  chooseArticleForPastedItem,
  getArticleForTab,
} from '../../src/advisor/knowledge-base/default-articles.js';
import {isHarmfulRequest} from '../../src/advisor/screening/screen-question.js';
import {countWords} from '../../src/advisor/text/limit-words.js';
import {normalizeText} from '../../src/advisor/text/normalize-text.js';
import {CATEGORIES} from '../../src/scam/engine/scam-analysis.js';

/** Leaves room for the explanation of a pasted item within the 300-word limit. */
const MAX_ARTICLE_WORD_COUNT = 200;

test('article ids are unique', () => {
  expect(new Set(ARTICLES.map(({id}) => id)).size).toBe(ARTICLES.length);
});

test('every article is short', () => {
  expect(
    ARTICLES.filter(
      article => countWords(formatAnswer(article)) > MAX_ARTICLE_WORD_COUNT,
    ),
  ).toEqual([]);
});

test('every article has several steps and phrasings', () => {
  expect(
    ARTICLES.filter(
      ({steps, questions}) => steps.length < 3 || questions.length < 3,
    ),
  ).toEqual([]);
});

test('no article has Markdown', () => {
  expect(
    ARTICLES.filter(article => /[*#`[\]]/.test(formatAnswer(article))),
  ).toEqual([]);
});

test("no article's phrasing is screened out as harmful", () => {
  const phrasings = ARTICLES.flatMap(({questions}) => questions);

  expect(
    phrasings.filter(phrasing => isHarmfulRequest(normalizeText(phrasing))),
  ).toEqual([]);
});

test.each(advisorRequestSchema.shape.tab.options)(
  'the %s tab has a default article',
  tab => {
    expect(ARTICLES).toContain(getArticleForTab(tab));
  },
);

test.each(CATEGORIES)('the scam category %s has an article', category => {
  expect(ARTICLES).toContain(chooseArticleForPastedItem(category, undefined));
});
