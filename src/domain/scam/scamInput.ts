import {mixed, object, string, type InferType, type StringSchema} from 'yup';
import {decodeEmail, isEmailSource} from '../email-decoding/decodeEmail';
import {formatEmail} from '../email-decoding/email';
import {maskSecrets} from '../masking/maskSecrets';
import {unwrapRedirects} from '../masking/unwrapRedirects';
import {SCAM_INPUT_TYPES, type ScamInputType} from './scamRecords';

/** The server's limit, which applies after decoding and masking. */
const MAX_TEXT_LENGTH = 50_000;
const MAX_SOURCE_LENGTH = 2_000_000;

const INPUT_ERRORS = {
  empty: 'Paste or type the message first.',
  textTooLong:
    'This is too long. We can check up to 50,000 characters, so paste a shorter part.',
  sourceTooLong:
    'This is too large. The limit is 2 million characters, so copy just the sender and the message.',
  noEmailBody:
    'This email has no text we can read, so it was not checked. If it is a picture, take a screenshot and choose Photo.',
  undecodable:
    "We couldn't read this email, so it was not checked. Copy just the sender and the message instead.",
};

function createFieldSchema(inputType: ScamInputType): StringSchema<string> {
  return string()
    .defined()
    .when('inputType', {
      is: inputType,
      then: schema =>
        schema
          .matches(/\S/, INPUT_ERRORS.empty)
          .max(MAX_SOURCE_LENGTH, INPUT_ERRORS.sourceTooLong),
    });
}

/** Each input keeps its own draft, and only the selected one is validated. */
export const scamFormSchema = object({
  inputType: mixed<ScamInputType>().oneOf(SCAM_INPUT_TYPES).required(),
  text: createFieldSchema('text'),
  image: createFieldSchema('image'),
  email: createFieldSchema('email'),
});
export type ScamFormValues = InferType<typeof scamFormSchema>;

export type PreparedInput =
  | {status: 'ready'; inputType: ScamInputType; maskedText: string}
  | {status: 'invalid'; message: string};

function maskInput(inputType: ScamInputType, text: string): PreparedInput {
  const maskedText = maskSecrets(unwrapRedirects(text));
  return maskedText.length > MAX_TEXT_LENGTH
    ? {status: 'invalid', message: INPUT_ERRORS.textTooLong}
    : {status: 'ready', inputType, maskedText};
}

/** Decodes, then masks. Input that cannot be checked whole is refused, never truncated. */
export async function prepareScamInput(
  inputType: ScamInputType,
  source: string,
): Promise<PreparedInput> {
  if (inputType !== 'email' && !isEmailSource(source)) {
    return maskInput(inputType, source.trim());
  }
  const email = await decodeEmail(source).catch(() => undefined);
  if (!email) {
    return {status: 'invalid', message: INPUT_ERRORS.undecodable};
  }
  return email.body.trim() === ''
    ? {status: 'invalid', message: INPUT_ERRORS.noEmailBody}
    : maskInput('email', formatEmail(email));
}
