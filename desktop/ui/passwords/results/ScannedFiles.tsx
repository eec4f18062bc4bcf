import type {ReactElement} from 'react';
import type {FileResult} from '../../../scanner/types';
import {formatCount, formatNumber} from '../../formatting';

function describeFile({
  name,
  format,
  loginCount,
  skippedCounts,
}: FileResult): string {
  const skippedParts = [
    {count: skippedCounts.noPassword, label: 'without a password'},
    {count: skippedCounts.notLogin, label: 'that aren’t logins'},
    {count: skippedCounts.deleted, label: 'in the trash'},
  ]
    .filter(({count}) => count > 0)
    .map(({count, label}) => `items ${label} (${formatNumber(count)})`);
  const skippedText =
    skippedParts.length > 0 ? ` Skipped ${skippedParts.join(', ')}.` : '';
  return `${name}: ${formatCount(loginCount, 'login')} from ${format}.${skippedText}`;
}

export function ScannedFiles({
  files,
  isSample,
}: {
  files: FileResult[];
  isSample: boolean;
}): ReactElement {
  return (
    <footer className="-mb-2 break-words px-1 text-label text-muted">
      {files.map(file => `${describeFile(file)} `)}
      Breach data:{' '}
      {isSample ? 'samples' : 'Pwned Passwords, from Have I Been Pwned'}.
    </footer>
  );
}
