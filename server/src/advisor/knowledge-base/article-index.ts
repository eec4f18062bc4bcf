import MiniSearch from 'minisearch';
import {extractTerms} from '../text/extract-terms.js';
import {normalizeText} from '../text/normalize-text.js';
import type {Article} from './article.js';

export interface ArticleMatch {
  article: Article;
  score: number;
}

const FIELD_BOOSTS = {title: 1, questions: 2, keywords: 1.5, body: 0.6};

/** Two adjacent terms count for this fraction of a single term. */
const PAIR_BOOST = 0.35;

/** Terms, followed by their adjacent pairs, which carry some word order into the ranking. */
function addTermPairs(terms: readonly string[]): string[] {
  const pairs = terms.slice(1).map((term, index) => `${terms[index]}_${term}`);
  return [...terms, ...pairs];
}

function joinIndexTerms(texts: readonly string[]): string {
  return texts
    .flatMap(text => addTermPairs(extractTerms(normalizeText(text))))
    .join(' ');
}

export class ArticleIndex {
  private readonly index = new MiniSearch({
    fields: Object.keys(FIELD_BOOSTS),
    tokenize: text => text.split(' '),
    searchOptions: {
      boost: FIELD_BOOSTS,
      boostTerm: term => (term.includes('_') ? PAIR_BOOST : 1),
    },
  });

  constructor(private readonly articles: readonly Article[]) {
    this.index.addAll(
      articles.map((article, articleIndex) => ({
        id: articleIndex,
        title: joinIndexTerms([article.title]),
        questions: joinIndexTerms(article.questions),
        keywords: joinIndexTerms(article.keywords.split(' ')),
        body: joinIndexTerms([article.opening, ...article.steps]),
      })),
    );
  }

  /** Best first. */
  searchArticles(terms: readonly string[]): ArticleMatch[] {
    const query = [...new Set(addTermPairs(terms))].join(' ');
    return this.index
      .search(query)
      .map(({id, score, queryTerms}) => ({
        article: this.articles[id as number]!,
        // MiniSearch multiplies by the number of matched terms, which in a long question lets
        // many incidental words outweigh the few that name the subject.
        score: score / queryTerms.length,
      }))
      .sort((left, right) => right.score - left.score);
  }
}
