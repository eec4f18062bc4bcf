import type {Article} from '../article.js';
import {APP_ARTICLES} from './app.js';
import {BREACH_ARTICLES} from './breaches.js';
import {CREDIT_FREEZE_ARTICLES} from './credit-freezes.js';
import {DATA_BROKER_ARTICLES} from './data-brokers.js';
import {DEVICE_ARTICLES} from './devices.js';
import {HACKED_ACCOUNT_ARTICLES} from './hacked-accounts.js';
import {IDENTITY_THEFT_ARTICLES} from './identity-theft.js';
import {PASSWORD_MANAGER_ARTICLES} from './password-managers.js';
import {PASSWORD_ARTICLES} from './passwords.js';
import {PHONE_ARTICLES} from './phones.js';
import {SCAM_DEAL_ARTICLES} from './scam-deals.js';
import {SCAM_IMPERSONATION_ARTICLES} from './scam-impersonation.js';
import {SCAM_MESSAGE_ARTICLES} from './scam-messages.js';
import {SCAM_RECOVERY_ARTICLES} from './scam-recovery.js';
import {TWO_FACTOR_ARTICLES} from './two-factor.js';

export const ARTICLES: readonly Article[] = [
  ...APP_ARTICLES,
  ...BREACH_ARTICLES,
  ...CREDIT_FREEZE_ARTICLES,
  ...DATA_BROKER_ARTICLES,
  ...DEVICE_ARTICLES,
  ...HACKED_ACCOUNT_ARTICLES,
  ...IDENTITY_THEFT_ARTICLES,
  ...PASSWORD_MANAGER_ARTICLES,
  ...PASSWORD_ARTICLES,
  ...PHONE_ARTICLES,
  ...SCAM_DEAL_ARTICLES,
  ...SCAM_IMPERSONATION_ARTICLES,
  ...SCAM_MESSAGE_ARTICLES,
  ...SCAM_RECOVERY_ARTICLES,
  ...TWO_FACTOR_ARTICLES,
];
