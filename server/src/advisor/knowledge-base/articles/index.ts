import type {Article} from '../article.js';
import {ACCOUNT_PROBLEMS_ARTICLES} from './account-problems.js';
import {APP_FEATURES_ARTICLES} from './app-features.js';
import {APP_PLANS_AND_PRIVACY_ARTICLES} from './app-plans-and-privacy.js';
import {BREACH_BASICS_ARTICLES} from './breach-basics.js';
import {BREACH_RESPONSE_ARTICLES} from './breach-response.js';
import {CREDIT_FREEZES_ARTICLES} from './credit-freezes.js';
import {CREDIT_PROTECTION_ARTICLES} from './credit-protection.js';
import {DATA_BROKERS_ARTICLES} from './data-brokers.js';
import {DEVICES_ARTICLES} from './devices.js';
import {HACKED_ACCOUNTS_ARTICLES} from './hacked-accounts.js';
import {IDENTITY_DISPUTES_ARTICLES} from './identity-disputes.js';
import {IDENTITY_EXPOSURE_ARTICLES} from './identity-exposure.js';
import {IDENTITY_THEFT_ARTICLES} from './identity-theft.js';
import {LOST_PHONES_ARTICLES} from './lost-phones.js';
import {PASSKEYS_ARTICLES} from './passkeys.js';
import {PASSWORD_CHOICE_ARTICLES} from './password-choice.js';
import {PASSWORD_HANDLING_ARTICLES} from './password-handling.js';
import {PASSWORD_MANAGERS_ARTICLES} from './password-managers.js';
import {SCAM_EXTORTION_ARTICLES} from './scam-extortion.js';
import {SCAM_IMPERSONATION_ARTICLES} from './scam-impersonation.js';
import {SCAM_LOST_MONEY_ARTICLES} from './scam-lost-money.js';
import {SCAM_MARKETPLACES_ARTICLES} from './scam-marketplaces.js';
import {SCAM_MESSAGES_ARTICLES} from './scam-messages.js';
import {SCAM_OFFERS_ARTICLES} from './scam-offers.js';
import {SCAM_PAYMENTS_ARTICLES} from './scam-payments.js';
import {SCAM_SALES_PITCHES_ARTICLES} from './scam-sales-pitches.js';
import {SCAM_SHARED_DETAILS_ARTICLES} from './scam-shared-details.js';
import {SCAM_TECH_SUPPORT_ARTICLES} from './scam-tech-support.js';
import {SIM_SWAPS_ARTICLES} from './sim-swaps.js';
import {SPAM_ARTICLES} from './spam.js';
import {TWO_FACTOR_ARTICLES} from './two-factor.js';

export const ARTICLES_BY_TOPIC: Readonly<Record<string, readonly Article[]>> = {
  accounts: [...ACCOUNT_PROBLEMS_ARTICLES, ...HACKED_ACCOUNTS_ARTICLES],
  app: [...APP_FEATURES_ARTICLES, ...APP_PLANS_AND_PRIVACY_ARTICLES],
  breaches: [...BREACH_BASICS_ARTICLES, ...BREACH_RESPONSE_ARTICLES],
  credit: [...CREDIT_FREEZES_ARTICLES, ...CREDIT_PROTECTION_ARTICLES],
  dataBrokers: DATA_BROKERS_ARTICLES,
  devices: DEVICES_ARTICLES,
  identity: [
    ...IDENTITY_DISPUTES_ARTICLES,
    ...IDENTITY_EXPOSURE_ARTICLES,
    ...IDENTITY_THEFT_ARTICLES,
  ],
  lostPhones: LOST_PHONES_ARTICLES,
  passkeys: PASSKEYS_ARTICLES,
  passwords: [
    ...PASSWORD_CHOICE_ARTICLES,
    ...PASSWORD_HANDLING_ARTICLES,
    ...PASSWORD_MANAGERS_ARTICLES,
  ],
  scams: [
    ...SCAM_EXTORTION_ARTICLES,
    ...SCAM_IMPERSONATION_ARTICLES,
    ...SCAM_LOST_MONEY_ARTICLES,
    ...SCAM_MARKETPLACES_ARTICLES,
    ...SCAM_MESSAGES_ARTICLES,
    ...SCAM_OFFERS_ARTICLES,
    ...SCAM_PAYMENTS_ARTICLES,
    ...SCAM_SALES_PITCHES_ARTICLES,
    ...SCAM_SHARED_DETAILS_ARTICLES,
    ...SCAM_TECH_SUPPORT_ARTICLES,
    ...SPAM_ARTICLES,
  ],
  simSwaps: SIM_SWAPS_ARTICLES,
  twoFactor: TWO_FACTOR_ARTICLES,
};

export const ARTICLES: readonly Article[] =
  Object.values(ARTICLES_BY_TOPIC).flat();
