/** The day (YYYY-MM-DD) on which each guide set was last compared with its sources. */
export const REVIEW_DATES = {
  dataClasses: '2027-01-10',
  bureaus: '2027-01-10',
  scam: '2027-01-10',
  signIn: '2027-01-10',
  brokers: '2027-01-10',
} as const;
