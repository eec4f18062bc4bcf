export const VERDICTS = ['scam', 'suspicious', 'safe'] as const;

export const CATEGORIES = [
  'parcel',
  'toll',
  'bank_alert',
  'account_suspension',
  'tax_benefits',
  'prize_survey',
  'job_task',
  'wrong_number_romance',
  'family_emergency',
  'investment',
  'invoice_callback',
  'tech_support',
  'sextortion',
  'advance_fee',
  'other',
  'none',
] as const;

export const SIGNAL_KINDS = ['risk', 'reassurance', 'limitation'] as const;

/** The prefix of a code names its group, so a client can choose one icon per group. */
export const SIGNAL_CODES = [
  'link_brand_mismatch',
  'link_lookalike',
  'link_punycode',
  'link_userinfo',
  'link_ip_address',
  'link_throwaway_domain',
  'link_random_domain',
  'link_official_sounding',
  'link_shortener',
  'link_shared_host',
  'link_label_mismatch',
  'link_unverified',
  'link_filter_bypass',
  'sender_brand_mismatch',
  'sender_lookalike',
  'sender_free_mailbox',
  'sender_unusual_address',
  'sender_reply_to_mismatch',
  'sender_authentication_failed',
  'request_fee',
  'request_payment',
  'request_money',
  'request_gift_card',
  'request_crypto',
  'request_code',
  'request_credentials',
  'request_personal_details',
  'request_remote_access',
  'request_callback',
  'request_chat_app',
  'request_attachment',
  'request_favor',
  'pressure_deadline',
  'pressure_threat',
  'pressure_secrecy',
  'pretext_parcel',
  'pretext_toll',
  'pretext_bank_alert',
  'pretext_account_problem',
  'pretext_mailbox',
  'pretext_shared_document',
  'pretext_government',
  'pretext_refund',
  'pretext_prize',
  'pretext_job',
  'pretext_wrong_number',
  'pretext_romance',
  'pretext_family',
  'pretext_investment',
  'pretext_invoice',
  'pretext_tech_support',
  'pretext_sextortion',
  'pretext_advance_fee',
  'pretext_unsolicited_offer',
  'wording_obfuscated',
  'wording_generic_greeting',
  'wording_resembles_scams',
  'reassurance_official_link',
  'reassurance_official_sender',
  'reassurance_official_phone',
  'reassurance_consistent_sender',
  'reassurance_code_delivery',
  'reassurance_account_digits',
  'reassurance_no_strong_signs',
  'limitation_too_short',
  'limitation_language',
] as const;

export type Verdict = (typeof VERDICTS)[number];
export type Category = (typeof CATEGORIES)[number];
export type SignalKind = (typeof SIGNAL_KINDS)[number];
export type SignalCode = (typeof SIGNAL_CODES)[number];

export interface Signal {
  code: SignalCode;
  kind: SignalKind;
  title: string;
  detail: string;
  /** Exact substrings of the submitted text. */
  matchedSubstrings: string[];
}

export interface ScamAnalysis {
  verdict: Verdict;
  /** False when the text is too short or not in English. The verdict is then never `safe`. */
  isConclusive: boolean;
  category: Category;
  /** `signals` in sentence form, in the same order. */
  reasons: string[];
  signals: Signal[];
}
