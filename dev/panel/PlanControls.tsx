import type {ReactElement} from 'react';
import {Section} from '../../src/shared/components/Headings';
import type {DevEnvironment} from '../devEnvironment';

// HANDOVER
export function PlanControls(_props: {
  environment: DevEnvironment;
}): ReactElement {
  return <Section title="Plan" />;
}
