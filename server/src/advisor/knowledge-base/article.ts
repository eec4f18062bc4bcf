/** One knowledge-base guide. `opening` and `steps` are shown to the user; the rest is only indexed. */
export interface Article {
  readonly id: string;
  /** A topic's general article, which wins a close ranking because it fits a vague question best. */
  readonly isOverview?: boolean;
  readonly title: string;
  /** Lay phrasings of the questions that the article answers. */
  readonly questions: readonly string[];
  /** Space-separated terms that distinguish this subject from its neighbors. */
  readonly keywords: string;
  readonly opening: string;
  readonly steps: readonly string[];
}

export function formatAnswer(
  content: Pick<Article, 'opening' | 'steps'>,
): string {
  const numberedSteps = content.steps.map(
    (step, index) => `${index + 1}. ${step}`,
  );
  return [content.opening, '', ...numberedSteps].join('\n');
}
