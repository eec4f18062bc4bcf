import {readFileSync} from 'node:fs';
import {ARTICLES} from '../../src/advisor/knowledge-base/articles/index.js';
import {normalizeText} from '../../src/advisor/text/normalize-text.js';
import {readDevelopmentQuestions} from './labelled-questions.js';

export interface ScreeningExample {
  normalizedText: string;
  label: 'on-topic' | 'off-topic' | 'harmful';
}

function createExample(
  text: string,
  label: ScreeningExample['label'],
): ScreeningExample {
  return {normalizedText: normalizeText(text), label};
}

/** One example a line. Lines that start with "#" are headings. */
function readExampleFile(label: ScreeningExample['label']): ScreeningExample[] {
  return readFileSync(new URL(`examples/${label}.txt`, import.meta.url), 'utf8')
    .split('\n')
    .filter(line => line && !line.startsWith('#'))
    .map(line => createExample(line, label));
}

/** The example files, the articles' phrasings and the development questions; never the held-out questions. */
export function readScreeningExamples(): ScreeningExample[] {
  return [
    ...(['on-topic', 'off-topic', 'harmful'] as const).flatMap(readExampleFile),
    ...ARTICLES.flatMap(({questions}) => questions).map(question =>
      createExample(question, 'on-topic'),
    ),
    ...readDevelopmentQuestions().map(({question, topic}) =>
      createExample(
        question,
        topic === 'harmful' || topic === 'off-topic' ? topic : 'on-topic',
      ),
    ),
  ];
}
