import type {ReactElement} from 'react';
import {AppText} from './AppText';

/** Shown when `linkOpener` rejects. The address can be selected and copied. */
export function BrowserFailureText({url}: {url: string}): ReactElement {
  return (
    <AppText selectable role="alert" variant="secondary" color="danger">
      We couldn't open your browser. Go to {url}
    </AppText>
  );
}
