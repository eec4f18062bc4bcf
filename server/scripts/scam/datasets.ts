import {readdirSync, readFileSync} from 'node:fs';
import {z} from 'zod';

const exampleSchema = z.object({
  text: z.string(),
  label: z.enum(['scam', 'legitimate', 'spam']),
  channel: z.string().default('unknown'),
  source: z.string().default('unknown'),
  category: z.string().nullish(),
  substituted_url: z.boolean().optional(),
});

export type Example = z.infer<typeof exampleSchema>;

export const AUTHORED_SOURCE_PREFIX = 'model-labelled';
const EXAMPLES_DIRECTORY = new URL('examples/', import.meta.url);
const STANDARD_INPUT = 0;

/** Reads a JSON Lines file, or standard input when `path` is "-". */
export function readJsonLines(path: string): Example[] {
  return readFileSync(path === '-' ? STANDARD_INPUT : path, 'utf8')
    .split('\n')
    .flatMap((line, index) => {
      if (line.trim() === '') {
        return [];
      }
      try {
        return [exampleSchema.parse(JSON.parse(line))];
      } catch (cause) {
        throw new Error(
          `Line ${index + 1} of ${path} is not a JSON object with text and label.`,
          {cause},
        );
      }
    });
}

/** A file is named `<label>-<channel>.txt` and has one message per line, "\n" for a line break and "# category" headings. */
function readExampleFile(batch: string, fileName: string): Example[] {
  const [label, channel] = fileName.split(/[-.]/);
  const lines = readFileSync(
    new URL(`${batch}/${fileName}`, EXAMPLES_DIRECTORY),
    'utf8',
  ).split('\n');
  const examples: Example[] = [];
  let category: string | undefined;
  for (const line of lines) {
    if (line.startsWith('# ')) {
      category = line.slice(2);
    } else if (line !== '') {
      const source = `${AUTHORED_SOURCE_PREFIX}/${batch}`;
      examples.push(
        exampleSchema.parse({
          text: line.replaceAll('\\n', '\n'),
          label,
          channel,
          category,
          source,
        }),
      );
    }
  }
  return examples;
}

/** Reads the fictional, model-labelled examples. Each directory is one batch and counts as one source. */
export function readAuthoredExamples(): Example[] {
  return readdirSync(EXAMPLES_DIRECTORY)
    .sort()
    .flatMap(batch =>
      readdirSync(new URL(`${batch}/`, EXAMPLES_DIRECTORY))
        .sort()
        .flatMap(fileName => readExampleFile(batch, fileName)),
    );
}

export function groupBy<Item>(
  items: Item[],
  getKey: (item: Item) => string,
): Map<string, Item[]> {
  const groups = new Map<string, Item[]>();
  for (const item of items) {
    const group = groups.get(getKey(item)) ?? [];
    group.push(item);
    groups.set(getKey(item), group);
  }
  return groups;
}
