export const CONFIRM_EMAIL =
  "Open the email they send and tap its link. Check your spam folder if you don't see it.";

export const CONFIRM_EMAIL_WITHIN_DAY =
  'Open the email they send and follow its link within 24 hours. Finish any form it opens.';

export const ENTER_EMAILED_CODE =
  'They email you a code. Type it into the form to finish.';

export const STATE_LIMIT_WARNING =
  'This site may refuse if your state has no privacy law. It is still worth asking.';
