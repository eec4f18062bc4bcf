import type {Category} from '../../scam/engine/scam-analysis.js';
import type {AdvisorTab} from '../advisor.schemas.js';
import type {Article} from './article.js';
import type {ArticleMatch} from './article-index.js';
import {ARTICLES} from './articles/index.js';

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

const ARTICLE_ID_BY_CATEGORY: Record<Category, string> = {
  parcel: 'scam-delivery-or-toll',
  toll: 'scam-delivery-or-toll',
  bank_alert: 'scam-bank-impersonation',
  account_suspension: 'scam-warning-signs',
  tax_benefits: 'scam-government-impersonation',
  prize_survey: 'scam-prize',
  job_task: 'scam-job',
  wrong_number_romance: 'scam-wrong-number',
  family_emergency: 'scam-family-emergency',
  investment: 'scam-investment',
  invoice_callback: 'scam-fake-invoice',
  tech_support: 'scam-virus-popup',
  sextortion: 'scam-bluff-blackmail-email',
  advance_fee: 'scam-prize',
  other: 'scam-warning-signs',
  none: 'scam-verifying-a-message',
};

/** What "is this real?" matches. The category's article says more about a given message. */
const GENERAL_ARTICLE_IDS = [
  'scam-warning-signs',
  'scam-verifying-a-message',
  'app-checks',
  'app-score',
];

/** From this score, a question asks something of its own, such as "I already clicked the link". */
const MIN_SPECIFIC_QUESTION_SCORE = 30;

function getArticle(articleId: string): Article {
  const article = ARTICLES.find(({id}) => id === articleId);
  if (!article) {
    throw new RangeError(`Unknown articleId "${articleId}"`);
  }
  return article;
}

/** For a question with no subject of its own, such as "where do I start?". */
export function getArticleForTab(tab: AdvisorTab): Article {
  return getArticle(ARTICLE_ID_BY_TAB[tab]);
}

export function chooseArticleForPastedItem(
  category: Category,
  questionMatch: ArticleMatch | undefined,
): Article {
  const isQuestionSpecific =
    questionMatch !== undefined &&
    questionMatch.score >= MIN_SPECIFIC_QUESTION_SCORE &&
    !GENERAL_ARTICLE_IDS.includes(questionMatch.article.id);
  return isQuestionSpecific
    ? questionMatch.article
    : getArticle(ARTICLE_ID_BY_CATEGORY[category]);
}
