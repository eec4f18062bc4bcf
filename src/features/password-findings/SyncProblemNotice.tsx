import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type {ReactElement} from 'react';
import {FailureNotice} from '../../shared/components/FailureNotice';
import {Notice} from '../../shared/components/Notice';
import {TextLink} from '../../shared/components/TextLink';
import {useAsyncAction} from '../../shared/hooks/useAsyncAction';
import {useRuntime} from '../../shared/hooks/useRuntime';
import {useSyncStatus} from '../../shared/hooks/useSyncStatus';
import {syncWithDesktop} from '../../store/actions/syncActions';

const WARNINGS = {
  keychain: {
    title: "Sync didn't start",
    text: "We couldn't open this phone's secure storage. If it keeps failing, restart your phone.",
  },
  missingCode: {
    title: 'Pair your computer again',
    text: 'This phone no longer has its pairing code, so nothing syncs. End this pairing, then get a new code.',
  },
  invalidMessage: {
    title: 'An update was ignored',
    text: "It didn't pass our security check, so results may be out of date. Your computer's next change replaces it.",
  },
  newerVersion: {
    title: 'Update Porchlight on this phone',
    text: "Your computer has a newer version. We can't read its latest results until you update.",
  },
};

/** Renders nothing when the latest sync succeeded. `consequence` describes a failed request. */
export function SyncProblemNotice({
  consequence,
}: {
  consequence: string;
}): ReactElement | null {
  const runtime = useRuntime();
  const {problem} = useSyncStatus();
  const retry = useAsyncAction(() => syncWithDesktop(runtime));
  const retryLink = (
    <TextLink
      label={retry.isPending ? 'Syncing…' : 'Try again'}
      onPress={retry.run}
    />
  );
  switch (problem) {
    case undefined:
      return null;
    case 'offline':
    case 'busy':
    case 'failed':
      return (
        <FailureNotice failure={{kind: problem}} consequence={consequence}>
          {retryLink}
        </FailureNotice>
      );
    default:
      return (
        <Notice tone="warning" icon={TriangleAlert} {...WARNINGS[problem]}>
          {problem === 'keychain' && retryLink}
        </Notice>
      );
  }
}
