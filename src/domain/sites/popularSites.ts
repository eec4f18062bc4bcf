/** Offered before the user types. Each has an entry in `SIGN_IN_SITES`. */
export const POPULAR_SITE_DOMAINS = [
  'google.com',
  'apple.com',
  'microsoft.com',
  'yahoo.com',
  'amazon.com',
  'facebook.com',
  'paypal.com',
  'walmart.com',
  'chase.com',
  'netflix.com',
];
