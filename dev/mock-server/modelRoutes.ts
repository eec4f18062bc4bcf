import {createJsonResponse, getStringField, type Route} from './route';

export const MODEL_BASE_PATH = '/v1';
const CHAT_COMPLETIONS_PATH = `${MODEL_BASE_PATH}/chat/completions`;

const DEFAULT_TEXT =
  'This is a sample answer from the mock model. Change the password on that site first, then turn on two-factor sign-in.';

/** `truncated` ends with finish_reason "length"; `empty` has null content. */
export type ModelReply = {kind: 'text' | 'truncated' | 'empty'; text?: string};

export function parseModelReply(body: unknown): ModelReply {
  if (!['text', 'truncated', 'empty'].includes(getStringField(body, 'kind'))) {
    throw new TypeError('kind must be "text", "truncated" or "empty"');
  }
  return body as ModelReply;
}

/** The chat-completions protocol, without streaming. */
export function createModelRoutes(state: {modelReply: ModelReply}): Route[] {
  return [
    {
      method: 'POST',
      path: new RegExp(`^${CHAT_COMPLETIONS_PATH}$`),
      handle({body}) {
        const {kind, text = DEFAULT_TEXT} = state.modelReply;
        return createJsonResponse({
          id: 'chatcmpl-mock',
          object: 'chat.completion',
          created: Math.floor(Date.now() / 1000),
          model: getStringField(body, 'model'),
          choices: [
            {
              index: 0,
              message: {
                role: 'assistant',
                content: kind === 'empty' ? null : text,
                refusal: null,
              },
              logprobs: null,
              finish_reason: kind === 'truncated' ? 'length' : 'stop',
            },
          ],
        });
      },
    },
  ];
}
