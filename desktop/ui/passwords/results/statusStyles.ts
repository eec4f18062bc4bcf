import {Check, CircleHelp, Copy, ShieldAlert, ShieldCheck} from 'lucide-react';
import type {PillProps} from '../../components/Pill';
import type {RowStatus} from './accountRows';

export const STATUS_STYLES: Record<RowStatus, Required<PillProps>> = {
  breached: {label: 'Breached', tone: 'danger', icon: ShieldAlert},
  reused: {label: 'Reused', tone: 'warning', icon: Copy},
  unchecked: {label: 'Not checked', tone: 'muted', icon: CircleHelp},
  fixed: {label: 'Fixed', tone: 'success', icon: Check},
  clean: {label: 'No problem found', tone: 'success', icon: ShieldCheck},
};

const SAMPLE_CLEAN_STYLE: Required<PillProps> = {
  label: 'Sample only',
  tone: 'muted',
  icon: CircleHelp,
};

export function getStatusStyle(
  status: RowStatus,
  isSample: boolean,
): Required<PillProps> {
  return isSample && status === 'clean'
    ? SAMPLE_CLEAN_STYLE
    : STATUS_STYLES[status];
}
