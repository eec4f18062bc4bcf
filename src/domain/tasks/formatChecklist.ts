import type {FixTask} from '../records';

/** Returns a task as plain text to share. It leaves out `subject`, which can be an email address. */
export function formatChecklist({title, summary, steps}: FixTask): string {
  const lines = steps.flatMap(({text, done, link, phone}, index) => [
    `${index + 1}. ${text}${done ? ' (done)' : ''}`,
    ...(link ? [`   ${link.url}`] : []),
    ...(phone ? [`   Call ${phone}`] : []),
  ]);
  return [title, summary, '', ...lines, '', 'Shared from Porchlight'].join(
    '\n',
  );
}
