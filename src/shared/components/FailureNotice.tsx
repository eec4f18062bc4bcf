import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Hourglass from 'lucide-react-native/icons/hourglass';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import type {ReactElement, ReactNode} from 'react';
import type {RequestFailure} from '../../services/requestFailure';
import {useAnnouncement} from '../hooks/useAnnouncement';
import {Notice} from './Notice';

const FAILURE_DISPLAYS = {
  offline: {
    icon: WifiOff,
    tone: 'warning',
    title: "You're offline. Try again when connected",
  },
  busy: {icon: Hourglass, tone: 'warning', title: 'Busy, retry in a minute'},
  failed: {
    icon: CircleAlert,
    tone: 'danger',
    title: "That didn't work. Please try again",
  },
} as const;

type Props = {
  failure: RequestFailure;
  /** What did not happen, such as "Your address was not checked." */
  consequence: string;
  children?: ReactNode;
};

export function FailureNotice({
  failure,
  consequence,
  children,
}: Props): ReactElement {
  const display = FAILURE_DISPLAYS[failure.kind];
  useAnnouncement(`${display.title}. ${consequence}`);
  return (
    <Notice {...display} text={consequence}>
      {children}
    </Notice>
  );
}
