import {Logger} from '@nestjs/common';
import OpenAI from 'openai';
import {z} from 'zod';
import type {Configuration} from '../../configuration/configuration.js';
import {ApiError} from '../../http/api-error.js';
import {type Completion, LanguageModel, type Prompt} from './language-model.js';

/** 300 words need about 450 tokens. A reasoning model spends part of this budget before it writes. */
const MAX_COMPLETION_TOKENS = 2000;

// The client does not validate replies, and a compatible server can send any shape.
const choiceSchema = z.object({
  finish_reason: z.string().nullish(),
  message: z.object({
    content: z.string().nullish(),
    refusal: z.string().nullish(),
  }),
});
const responseSchema = z.object({
  choices: z.tuple([choiceSchema], z.unknown()),
});

interface ModelSettings {
  baseUrl: string;
  apiKey: string | undefined;
  name: string;
  timeoutMs: number;
}

class ChatCompletionsModel extends LanguageModel {
  private readonly logger = new Logger(ChatCompletionsModel.name);
  private readonly client: OpenAI;

  constructor(private readonly settings: ModelSettings) {
    super();
    // Explicit values keep the client from reading the OPENAI_* variables.
    this.client = new OpenAI({
      baseURL: settings.baseUrl,
      // The client requires a key; a null header omits it for servers that take none.
      apiKey: settings.apiKey ?? 'unused',
      defaultHeaders: settings.apiKey ? {} : {Authorization: null},
      organization: null,
      project: null,
      // Debug logging prints request bodies.
      logLevel: 'off',
      // The phone waits 20 s in total and offers the retry.
      maxRetries: 0,
    });
  }

  async completePrompt(
    prompt: Prompt,
    signal: AbortSignal,
  ): Promise<Completion> {
    const response = responseSchema.safeParse(
      await this.sendPrompt(prompt, signal),
    );
    if (!response.success) {
      throw this.reportFailure('malformed_reply');
    }
    const [{finish_reason: finishReason, message}] = response.data.choices;
    if (message.refusal || finishReason === 'content_filter') {
      return {kind: 'refusal'};
    }
    // A reply that was cut off can lack the step that matters most.
    if (finishReason === 'length') {
      throw this.reportFailure('truncated_reply');
    }
    if (!message.content?.trim()) {
      throw this.reportFailure('empty_reply');
    }
    return {kind: 'text', text: message.content};
  }

  private async sendPrompt(
    {instructions, input}: Prompt,
    signal: AbortSignal,
  ): Promise<unknown> {
    // The client's own `timeout` ends with the response headers; a signal also covers the body.
    const timeoutSignal = AbortSignal.timeout(this.settings.timeoutMs);
    try {
      const response = await this.client.chat.completions
        .create(
          {
            model: this.settings.name,
            max_completion_tokens: MAX_COMPLETION_TOKENS,
            messages: [
              {role: 'system', content: instructions},
              {role: 'user', content: input},
            ],
          },
          {signal: AbortSignal.any([signal, timeoutSignal])},
        )
        .asResponse();
      return await response.json();
    } catch (error) {
      if (timeoutSignal.aborted) {
        this.logger.warn('model_failure', {reason: 'timeout'});
        throw new ApiError(
          504,
          'model_timeout',
          `The model did not reply within ${this.settings.timeoutMs} ms.`,
        );
      }
      // A 429 with `insufficient_quota` is the operator's billing, so waiting does not help.
      if (
        error instanceof OpenAI.RateLimitError &&
        error.code !== 'insufficient_quota'
      ) {
        this.logger.warn('model_failure', {reason: 'rate_limited'});
        throw new ApiError(
          429,
          'model_busy',
          'The model is busy. Retry in a minute.',
        );
      }
      // The error's message can quote the prompt, so only the status is reported.
      const status =
        error instanceof OpenAI.APIError ? error.status : undefined;
      throw this.reportFailure(status ? `status_${status}` : 'no_reply');
    }
  }

  private reportFailure(reason: string): ApiError {
    this.logger.warn('model_failure', {reason});
    return new ApiError(
      502,
      'model_failed',
      `The model call failed: ${reason}.`,
    );
  }
}

export function createLanguageModel({
  modelBaseUrl,
  modelApiKey,
  modelName,
  modelTimeoutMs,
}: Configuration): LanguageModel | null {
  if (!modelBaseUrl || !modelName) {
    return null;
  }
  return new ChatCompletionsModel({
    baseUrl: modelBaseUrl,
    apiKey: modelApiKey,
    name: modelName,
    timeoutMs: modelTimeoutMs,
  });
}
