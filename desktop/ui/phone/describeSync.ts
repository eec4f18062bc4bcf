import {
  CircleAlert,
  CircleCheck,
  CirclePause,
  Clock,
  CloudOff,
  RefreshCw,
  Unlink,
} from 'lucide-react';
import type {LucideIcon} from 'lucide-react';
import type {PairingStatus, SyncProblem} from '../../launcherApi';
import type {Tone} from '../components/tones';
import {formatTimestamp} from '../formatting';

export type SyncDescription = {
  tone: Tone;
  icon: LucideIcon;
  title: string;
  detail: string;
};

const PROBLEM_TEXTS: Record<SyncProblem, {title: string; detail: string}> = {
  offline: {
    title: 'You’re offline',
    detail: 'Your changes are saved here and will sync when you’re connected.',
  },
  busy: {
    title: 'Sync is busy',
    detail: 'Your changes are saved here. We’ll retry in a minute.',
  },
  failed: {
    title: 'Sync didn’t work',
    detail: 'Your changes are saved here. We’ll keep trying.',
  },
  credentialStore: {
    title: 'Keychain is locked',
    detail: 'Unlock this computer’s keychain, then choose Sync now.',
  },
  missingCode: {
    title: 'Pair again',
    detail:
      'The pairing code is no longer in this computer’s keychain. Unpair, then enter a new code.',
  },
  invalidMessage: {
    title: 'Update ignored',
    detail:
      'An update didn’t pass our security check, so nothing changed. Your phone’s next change replaces it.',
  },
  newerVersion: {
    title: 'Update needed',
    detail:
      'Your phone has a newer Porchlight. Update it on this computer to keep syncing.',
  },
};

export function describeSync(pairing: PairingStatus | null): SyncDescription {
  if (!pairing) {
    return {tone: 'muted', icon: Unlink, title: 'No phone paired', detail: ''};
  }
  const {problem, lastReceivedAt, lastSyncedAt, isSharingFindings} = pairing;
  if (problem) {
    const icon = problem === 'offline' ? CloudOff : CircleAlert;
    return {tone: 'warning', icon, ...PROBLEM_TEXTS[problem]};
  }
  if (!lastReceivedAt) {
    return {
      tone: 'accent',
      icon: Clock,
      title: 'Waiting for phone',
      detail:
        'Open Porchlight on your phone. If it shows a different code, unpair and enter that one.',
    };
  }
  if (!isSharingFindings) {
    return {
      tone: 'warning',
      icon: CirclePause,
      title: 'Results not sent',
      detail:
        'Freezes and fixes are syncing. Your password results need your OK.',
    };
  }
  const detail = `The last update from your phone arrived ${formatTimestamp(lastReceivedAt)}.`;
  return lastSyncedAt
    ? {tone: 'success', icon: CircleCheck, title: 'Sync is on', detail}
    : {tone: 'accent', icon: RefreshCw, title: 'Connecting', detail};
}
