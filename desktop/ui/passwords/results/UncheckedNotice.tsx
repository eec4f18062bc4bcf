import {CloudOff, RotateCw} from 'lucide-react';
import type {ReactElement} from 'react';
import {Button} from '../../components/Button';
import {Notice} from '../../components/Notice';
import {formatCount} from '../../formatting';
import {retryUnchecked, showView, useScanSession} from '../../scan/scanSession';

export function UncheckedNotice({
  uncheckedCount,
}: {
  uncheckedCount: number;
}): ReactElement {
  const canRetry = useScanSession(session => session.canRetry);
  return (
    <Notice
      tone="danger"
      icon={CloudOff}
      title={`${formatCount(uncheckedCount, 'login')} not checked for breaches`}
      actions={
        <Button
          variant="outlined"
          icon={RotateCw}
          onClick={() =>
            canRetry ? void retryUnchecked() : showView({name: 'welcome'})
          }>
          {canRetry ? 'Try again' : 'Scan again'}
        </Button>
      }>
      The breach database didn’t answer. Check your connection.
    </Notice>
  );
}
