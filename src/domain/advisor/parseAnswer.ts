export type ParsedAnswer = {
  opening: string[];
  steps: string[];
  closing: string[];
};

const STEP_NUMBER_PATTERN = /^\d{1,2}[.)]\s+/;

/** Splits plain text into paragraphs around its numbered steps. A line between two steps continues the first. */
export function parseAnswer(text: string): ParsedAnswer {
  const opening: string[] = [];
  const stepLines: string[][] = [];
  for (const line of text.split('\n').map(rawLine => rawLine.trim())) {
    if (STEP_NUMBER_PATTERN.test(line)) {
      stepLines.push([line.replace(STEP_NUMBER_PATTERN, '')]);
    } else if (line !== '') {
      (stepLines[stepLines.length - 1] ?? opening).push(line);
    }
  }
  const closing = stepLines[stepLines.length - 1]?.splice(1) ?? [];
  return {opening, steps: stepLines.map(lines => lines.join('\n')), closing};
}
