export type ParsedAnswer = {
  opening: string[];
  steps: string[];
  closing: string[];
};

const STEP_NUMBER_PATTERN = /^\d{1,2}[.)]\s+/;

function isStepLine(line: string): boolean {
  return STEP_NUMBER_PATTERN.test(line);
}

/**
 * Splits plain text into paragraphs around its numbered steps. A line between
 * two steps continues the first. Text that is not numbered 1, 2, 3 stays as
 * paragraphs, because renumbering would join alternative lists into one.
 */
export function parseAnswer(text: string): ParsedAnswer {
  const lines = text
    .split('\n')
    .map(line => line.trim())
    .filter(line => line !== '');
  const isSingleList = lines
    .filter(isStepLine)
    .every((line, index) => parseInt(line, 10) === index + 1);
  if (!isSingleList) {
    return {opening: lines, steps: [], closing: []};
  }
  const opening: string[] = [];
  const steps: string[] = [];
  let trailingLines: string[] = [];
  for (const line of lines) {
    if (isStepLine(line)) {
      if (trailingLines.length > 0) {
        steps[steps.length - 1] += `\n${trailingLines.join('\n')}`;
      }
      trailingLines = [];
      steps.push(line.replace(STEP_NUMBER_PATTERN, ''));
    } else if (steps.length === 0) {
      opening.push(line);
    } else {
      trailingLines.push(line);
    }
  }
  return {opening, steps, closing: trailingLines};
}
