import {analyzeMessage} from '../../scam/engine/analyze-message.js';
import type {ScamAnalysis} from '../../scam/engine/scam-analysis.js';
import type {
  AdvisorReply,
  AdvisorRequest,
  RefusalReason,
} from '../advisor.schemas.js';
import {createRefusal} from '../refusals.js';
import {isHarmfulRequest} from '../screening/harmful-requests.js';
import {classifyScope} from '../screening/scope.js';
import {UNRELATED_SUBJECTS} from '../screening/unrelated-subjects.js';
import {extractTerms} from '../text/extract-terms.js';
import {limitWords} from '../text/limit-words.js';
import {normalizeText} from '../text/normalize-text.js';
import {SpellingCorrector} from '../text/spelling-corrector.js';
import {type Article, formatAnswer} from './article.js';
import {ArticleIndex, type ArticleMatch} from './article-index.js';
import {isClearlyUnrelated, judgeFit} from './article-fit.js';
import {ARTICLES_BY_TOPIC} from './articles/index.js';
import {
  chooseArticleForPastedItem,
  getArticleForTab,
} from './default-articles.js';
import {explainAnalysis} from './explain-analysis.js';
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

/** Screens a question and finds the articles that answer it. Keeps nothing between questions. */
export class KnowledgeBase {
  private readonly index = new ArticleIndex(
    ARTICLES_BY_TOPIC,
    UNRELATED_SUBJECTS,
  );
  private readonly corrector = new SpellingCorrector(collectVocabulary());

  lookUpQuestion({question, tab, pasted}: AdvisorRequest): Lookup {
    const typedText = normalizeText(question);
    const correctedText = this.corrector.correctText(typedText);
    if (isHarmfulRequest(typedText) || isHarmfulRequest(correctedText)) {
      return createRefusalLookup('harmful');
    }
    const scope = classifyScope(correctedText);
    if (scope === 'unrelated') {
      return createRefusalLookup('off_topic');
    }
    const searchResult = this.index.searchArticles(extractTerms(correctedText));
    const {matches} = searchResult;

    if (pasted) {
      if (isClearlyUnrelated(searchResult)) {
        return createRefusalLookup('off_topic');
      }
      const analysis = analyzeMessage(pasted);
      return createAnswerLookup(
        chooseArticleForPastedItem(analysis.category, matches[0]),
        matches,
        analysis,
      );
    }
    if (scope === 'unspecific') {
      return createAnswerLookup(getArticleForTab(tab), []);
    }
    const fit = judgeFit(searchResult, scope, correctedText);
    return fit.article
      ? createAnswerLookup(fit.article, matches)
      : createRefusalLookup(fit.refusalReason);
  }
}

let sharedKnowledgeBase: KnowledgeBase | undefined;

/** Indexing is the slowest part of startup, so it happens on first use and once per process. */
export function getKnowledgeBase(): KnowledgeBase {
  return (sharedKnowledgeBase ??= new KnowledgeBase());
}
