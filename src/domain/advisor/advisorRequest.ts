import {string} from 'yup';
import {maskSecrets} from '../masking/maskSecrets';
import {unwrapRedirects} from '../masking/unwrapRedirects';
import type {AdvisorRequest} from './advisorRecords';

const MAX_QUESTION_LENGTH = 2000;

/** Masking can lengthen a link, so the limit applies to the masked text. */
export const questionSchema = string()
  .trim()
  .required('Type a question first.')
  .test(
    'maxLength',
    'Please shorten your question to 2,000 characters or fewer.',
    question =>
      question.length <= MAX_QUESTION_LENGTH &&
      maskSecrets(question).length <= MAX_QUESTION_LENGTH,
  );

/** Returns exactly what is sent and saved. */
export function maskAdvisorRequest({
  question,
  tab,
  pasted,
}: AdvisorRequest): AdvisorRequest {
  const pastedText = pasted?.trim();
  return {
    question: maskSecrets(question.trim()),
    tab,
    pasted: pastedText ? maskSecrets(unwrapRedirects(pastedText)) : undefined,
  };
}
