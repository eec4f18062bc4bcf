import MiniSearch from 'minisearch';
import {splitWords} from '../text/normalize-text.js';
import type {Article} from './article.js';
import {
  addTermPairs,
  createTermWeigher,
  isTermPair,
  extractIndexTerms,
} from './index-terms.js';

export interface ArticleMatch {
  article: Article;
  score: number;
  /** True when two adjacent terms of the question are also adjacent in the article. */
  hasPhraseMatch: boolean;
}

export interface SearchResult {
  /** Best first. */
  matches: ArticleMatch[];
  /** The score of the closest unrelated subject, or 0. */
  unrelatedScore: number;
}

/** `phrasings` holds all the wording that a user might type; `subject` repeats its core. */
const FIELD_BOOSTS = {phrasings: 1, subject: 0.6, answer: 0.3};

/** How much the score of an article's whole topic adds to its rank. */
const TOPIC_WEIGHT = 2;

const OVERVIEW_BOOST = 1.1;

/** A topic's document is long, so its term counts saturate later than BM25's default allows. */
const TOPIC_BM25 = {k: 6, b: 0.9, d: 0};

interface IndexEntry {
  article: Article;
  topic: string;
  subjectTerms: string[];
  phrasingTerms: string[];
}

function createEntry(article: Article, topic: string): IndexEntry {
  const subjectTerms = extractIndexTerms([
    article.title,
    ...splitWords(article.keywords),
  ]);
  const phrasingTerms = [
    ...subjectTerms,
    ...extractIndexTerms(article.questions),
  ];
  return {article, topic, subjectTerms, phrasingTerms};
}

export class ArticleIndex {
  private readonly entriesById = new Map<string, IndexEntry>();
  private readonly articleIndex = new MiniSearch({
    fields: Object.keys(FIELD_BOOSTS),
    tokenize: splitWords,
  });
  private readonly topicIndex = new MiniSearch({
    fields: ['phrasings'],
    tokenize: splitWords,
  });
  private readonly getTermWeight: (term: string) => number;

  constructor(
    articlesByTopic: Readonly<Record<string, readonly Article[]>>,
    unrelatedSubjects: Readonly<Record<string, string>>,
  ) {
    for (const [topic, articles] of Object.entries(articlesByTopic)) {
      this.addTopic(
        topic,
        articles.map(article => createEntry(article, topic)),
      );
    }
    for (const [id, vocabulary] of Object.entries(unrelatedSubjects)) {
      const terms = extractIndexTerms(splitWords(vocabulary)).join(' ');
      this.articleIndex.add({
        id,
        phrasings: terms,
        subject: terms,
        answer: terms,
      });
    }
    this.getTermWeight = createTermWeigher(
      [...this.entriesById.values()].map(entry => entry.phrasingTerms),
    );
  }

  searchArticles(terms: readonly string[]): SearchResult {
    const query = [...new Set(addTermPairs(terms))].join(' ');
    const topicScores = this.scoreTopics(query);
    const matches: (ArticleMatch & {rank: number})[] = [];
    let unrelatedScore = 0;
    for (const result of this.articleIndex.search(query, {
      boost: FIELD_BOOSTS,
      boostTerm: this.getTermWeight,
    })) {
      // MiniSearch multiplies by the number of matched terms, which in a long question lets many
      // incidental words outweigh the few that name the subject.
      const score = result.score / Math.sqrt(result.queryTerms.length);
      const entry = this.entriesById.get(result.id as string);
      if (entry) {
        const boost = entry.article.isOverview ? OVERVIEW_BOOST : 1;
        const rank =
          score * boost + TOPIC_WEIGHT * (topicScores.get(entry.topic) ?? 0);
        const hasPhraseMatch = result.queryTerms.some(isTermPair);
        matches.push({article: entry.article, score, hasPhraseMatch, rank});
      } else {
        unrelatedScore = Math.max(unrelatedScore, score);
      }
    }
    return {
      matches: matches.sort((left, right) => right.rank - left.rank),
      unrelatedScore,
    };
  }

  private addTopic(topic: string, entries: readonly IndexEntry[]): void {
    this.topicIndex.add({
      id: topic,
      phrasings: entries.flatMap(entry => entry.phrasingTerms).join(' '),
    });
    for (const entry of entries) {
      const {id, opening, steps} = entry.article;
      this.entriesById.set(id, entry);
      this.articleIndex.add({
        id,
        phrasings: entry.phrasingTerms.join(' '),
        subject: entry.subjectTerms.join(' '),
        answer: extractIndexTerms([opening, ...steps]).join(' '),
      });
    }
  }

  private scoreTopics(query: string): Map<string, number> {
    const results = this.topicIndex.search(query, {
      bm25: TOPIC_BM25,
      boostTerm: this.getTermWeight,
    });
    return new Map(
      results.map(({id, score, queryTerms}) => [
        id as string,
        score / queryTerms.length,
      ]),
    );
  }
}
