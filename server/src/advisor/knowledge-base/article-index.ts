import MiniSearch from 'minisearch';
import {splitWords} from '../text/normalize-text.js';
import type {Article} from './article.js';
import {
  addTermPairs,
  createTermWeigher,
  extractIndexTerms,
} from './index-terms.js';

export interface ArticleMatch {
  article: Article;
  /** How well the article alone matches. */
  score: number;
  /** `score` plus the score of the article's topic, which decides the order. */
  rankingScore: number;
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

  constructor(articlesByTopic: Readonly<Record<string, readonly Article[]>>) {
    for (const [topic, articles] of Object.entries(articlesByTopic)) {
      this.addTopic(
        topic,
        articles.map(article => createEntry(article, topic)),
      );
    }
    this.getTermWeight = createTermWeigher(
      [...this.entriesById.values()].map(entry => entry.phrasingTerms),
    );
  }

  /** Best first. */
  searchArticles(terms: readonly string[]): ArticleMatch[] {
    const query = [...new Set(addTermPairs(terms))].join(' ');
    const topicScores = this.scoreTopics(query);
    return this.articleIndex
      .search(query, {boost: FIELD_BOOSTS, boostTerm: this.getTermWeight})
      .map(result => {
        const {article, topic} = this.entriesById.get(result.id as string)!;
        // MiniSearch multiplies by the number of matched terms, which in a long question lets many
        // incidental words outweigh the few that name the subject.
        const score = result.score / Math.sqrt(result.queryTerms.length);
        const boost = article.isOverview ? OVERVIEW_BOOST : 1;
        const topicScore = topicScores.get(topic) ?? 0;
        return {
          article,
          score,
          rankingScore: score * boost + TOPIC_WEIGHT * topicScore,
        };
      })
      .sort((left, right) => right.rankingScore - left.rankingScore);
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
