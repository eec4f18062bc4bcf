import type {ReactElement} from 'react';
import {Pill} from '../../shared/components/Pill';

// HANDOVER
export function PlanPill(): ReactElement {
  return <Pill label="PlanPill" />;
}
