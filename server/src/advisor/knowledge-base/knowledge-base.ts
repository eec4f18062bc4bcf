import {analyzeMessage} from '../../scam/engine/analyze-message.js';
import type {ScamAnalysis} from '../../scam/engine/scam-analysis.js';
import type {
  AdvisorReply,
  AdvisorRequest,
  RefusalReason,
} from '../advisor.schemas.js';
import {createRefusal} from '../refusals.js';
import {
  isHarmfulRequest,
  isOffTopicRequest,
} from '../screening/screen-question.js';
import {hasUnrelatedTerm} from '../screening/subject-features.js';
import {extractTerms} from '../text/extract-terms.js';
import {limitWords} from '../text/limit-words.js';
import {normalizeText} from '../text/normalize-text.js';
import {SpellingCorrector} from '../text/spelling-corrector.js';
import {appendAlternativeGuide} from './alternative-guide.js';
import {type Article, formatAnswer} from './article.js';
import {ArticleIndex, type ArticleMatch} from './article-index.js';
import {ARTICLES_BY_TOPIC} from './articles/index.js';
import {
  chooseArticleForPastedItem,
  getArticleForTab,
} from './default-articles.js';
import {explainAnalysis} from './explain-analysis.js';
import {isUnspecificQuestion} from './is-unspecific.js';
import {collectVocabulary} from './vocabulary.js';

export interface Lookup {
  /** The reply when no model is used. */
  reply: AdvisorReply;
  /** The articles that ground a model's answer, best first. */
  articles: Article[];
  /** Of the pasted item. */
  analysis?: ScamAnalysis;
}

const GROUNDING_ARTICLE_COUNT = 3;

/** Below this score, the best article shares only an incidental word with the question. */
const MIN_MATCH_SCORE = 10;

function createRefusalLookup(reason: RefusalReason): Lookup {
  return {reply: createRefusal(reason, 'knowledge_base'), articles: []};
}

function createAnswerLookup(
  article: Article,
  answer: string,
  matches: readonly ArticleMatch[],
): Lookup {
  const articles = new Set([article, ...matches.map(match => match.article)]);
  return {
    reply: {
      answer: limitWords(answer),
      answerSource: 'knowledge_base',
      guideTitle: article.title,
      isRefusal: false,
    },
    articles: [...articles].slice(0, GROUNDING_ARTICLE_COUNT),
  };
}

function explainPastedItem(
  pasted: string,
  matches: readonly ArticleMatch[],
): Lookup {
  const analysis = analyzeMessage(pasted);
  const article = chooseArticleForPastedItem(analysis.category, matches[0]);
  const answer = formatAnswer({
    opening: explainAnalysis(analysis),
    steps: article.steps,
  });
  return {...createAnswerLookup(article, answer, matches), analysis};
}

function answerFromBestMatch(matches: readonly ArticleMatch[]): Lookup {
  const [bestMatch] = matches;
  if (!bestMatch || bestMatch.score < MIN_MATCH_SCORE) {
    return createRefusalLookup('no_match');
  }
  const answer = appendAlternativeGuide(
    formatAnswer(bestMatch.article),
    matches,
  );
  return createAnswerLookup(bestMatch.article, answer, matches);
}

/** Screens a question and finds the articles that answer it. Keeps nothing between questions. */
export class KnowledgeBase {
  private readonly index = new ArticleIndex(ARTICLES_BY_TOPIC);
  private readonly corrector = new SpellingCorrector(collectVocabulary());

  lookUpQuestion({question, tab, pasted}: AdvisorRequest): Lookup {
    const text = this.corrector.correctText(normalizeText(question));
    if (isHarmfulRequest(text)) {
      return createRefusalLookup('harmful');
    }
    const matches = this.index.searchArticles(extractTerms(text));
    const isUnspecific = isUnspecificQuestion(text);
    // A pasted item supplies the subject, so "why?" is enough.
    const isSubjectImplied = pasted ? !hasUnrelatedTerm(text) : isUnspecific;
    if (!isSubjectImplied && isOffTopicRequest(text, matches[0]?.score ?? 0)) {
      return createRefusalLookup('off_topic');
    }
    if (pasted) {
      return explainPastedItem(pasted, matches);
    }
    if (isUnspecific) {
      const article = getArticleForTab(tab);
      return createAnswerLookup(article, formatAnswer(article), []);
    }
    return answerFromBestMatch(matches);
  }
}

let sharedKnowledgeBase: KnowledgeBase | undefined;

/** Indexing is the slowest part of startup, so the applications of one process share it. */
export function getKnowledgeBase(): KnowledgeBase {
  return (sharedKnowledgeBase ??= new KnowledgeBase());
}
