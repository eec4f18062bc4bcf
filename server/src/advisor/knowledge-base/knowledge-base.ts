import {analyzeMessage} from '../../scam/engine/analyze-message.js';
import type {ScamAnalysis} from '../../scam/engine/scam-analysis.js';
import type {
  AdvisorReply,
  AdvisorRequest,
  AdvisorTab,
  RefusalReason,
} from '../advisor.schemas.js';
import {createRefusal} from '../refusals.js';
import {isHarmfulRequest} from '../screening/harmful-requests.js';
import {classifyTopic} from '../screening/topic.js';
import {extractTerms} from '../text/extract-terms.js';
import {limitWords} from '../text/limit-words.js';
import {normalizeText, splitWords} from '../text/normalize-text.js';
import {SpellingCorrector} from '../text/spelling-corrector.js';
import {STOP_WORDS} from '../text/stop-words.js';
import {SYNONYMS} from '../text/synonyms.js';
import {type Article, formatAnswer} from './article.js';
import {ArticleIndex, type ArticleMatch} from './article-index.js';
import {ARTICLES} from './articles/index.js';
import {ARTICLE_ID_BY_CATEGORY, explainAnalysis} from './explain-analysis.js';

export interface Lookup {
  /** The reply when no model is used. */
  reply: AdvisorReply;
  /** The articles that ground a model's answer, best first. */
  articles: Article[];
  /** Of the pasted item. */
  analysis?: ScamAnalysis;
}

const GROUNDING_ARTICLE_COUNT = 3;

/** The score from which an article fits a question that names a security subject. */
const MIN_SECURITY_SCORE = 10;

/** The score from which an article shows that a question in everyday words is about security. */
const MIN_EVERYDAY_SCORE = 45;

/** Answers a question with no subject of its own, such as "where do I start?". */
const ARTICLE_ID_BY_TAB: Record<AdvisorTab, string> = {
  Home: 'app-score',
  Checks: 'app-checks',
  Fixes: 'app-score',
  Advisor: 'security-basics',
  Settings: 'app-privacy',
  Email: 'breach-first-steps',
  Scam: 'scam-warning-signs',
  Sites: 'app-watched-sites',
  Passwords: 'breach-password-warning',
  Brokers: 'broker-opt-out',
  Freeze: 'freeze-how-to',
  'Sign-in': 'two-factor-setup',
};

export function getArticle(articleId: string): Article {
  const article = ARTICLES.find(({id}) => id === articleId);
  if (!article) {
    throw new RangeError(`Unknown articleId "${articleId}"`);
  }
  return article;
}

function collectVocabulary(): string[] {
  const articleTexts = ARTICLES.flatMap(
    ({title, questions, keywords, opening, steps}) => [
      title,
      keywords,
      opening,
      ...questions,
      ...steps,
    ],
  );
  const texts = [...articleTexts, ...Object.values(SYNONYMS), ...STOP_WORDS];
  return splitWords(normalizeText(texts.join(' ')));
}

function createRefusalLookup(reason: RefusalReason): Lookup {
  return {reply: createRefusal(reason, 'knowledge_base'), articles: []};
}

function createAnswerLookup(
  article: Article,
  matches: ArticleMatch[],
  analysis?: ScamAnalysis,
): Lookup {
  const opening = analysis ? explainAnalysis(analysis) : article.opening;
  const articles = new Set([article, ...matches.map(match => match.article)]);
  return {
    reply: {
      answer: limitWords(formatAnswer({opening, steps: article.steps})),
      answerSource: 'knowledge_base',
      guideTitle: article.title,
      isRefusal: false,
    },
    articles: [...articles].slice(0, GROUNDING_ARTICLE_COUNT),
    analysis,
  };
}

/** Screens a question and finds the articles that answer it. Holds no state between questions. */
export class KnowledgeBase {
  private readonly index = new ArticleIndex(ARTICLES);
  private readonly corrector = new SpellingCorrector(collectVocabulary());

  lookUpQuestion({question, tab, pasted}: AdvisorRequest): Lookup {
    const typedText = normalizeText(question);
    const correctedText = this.corrector.correctText(typedText);
    if (isHarmfulRequest(typedText) || isHarmfulRequest(correctedText)) {
      return createRefusalLookup('harmful');
    }
    const topic = classifyTopic(correctedText);
    if (topic === 'unrelated') {
      return createRefusalLookup('off_topic');
    }

    const matches = this.index.searchArticles(extractTerms(correctedText));
    const minScore =
      topic === 'security' ? MIN_SECURITY_SCORE : MIN_EVERYDAY_SCORE;
    const bestArticle = matches.find(({score}) => score >= minScore)?.article;

    if (pasted) {
      return this.explainPastedItem(pasted, matches);
    }
    if (topic === 'unspecific') {
      return createAnswerLookup(getArticle(ARTICLE_ID_BY_TAB[tab]), []);
    }
    if (topic === 'unknown' || !bestArticle) {
      return createRefusalLookup(
        topic === 'unknown' ? 'off_topic' : 'no_match',
      );
    }
    return createAnswerLookup(bestArticle, matches);
  }

  private explainPastedItem(pasted: string, matches: ArticleMatch[]): Lookup {
    const analysis = analyzeMessage(pasted);
    return createAnswerLookup(
      getArticle(ARTICLE_ID_BY_CATEGORY[analysis.category]),
      matches,
      analysis,
    );
  }
}
