export interface Prompt {
  /** Trusted text: the rules and the guides. */
  instructions: string;
  /** Untrusted text from the user. */
  input: string;
}

export type Completion = {kind: 'text'; text: string} | {kind: 'refusal'};

/** The provider is null when no model is configured. */
export abstract class LanguageModel {
  /** Rejects with an ApiError unless the model gave a whole reply. */
  abstract completePrompt(
    prompt: Prompt,
    signal: AbortSignal,
  ): Promise<Completion>;
}
