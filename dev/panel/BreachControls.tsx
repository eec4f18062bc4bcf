import type {ReactElement} from 'react';
import {Section} from '../../src/shared/components/Headings';
import type {DevEnvironment} from '../devEnvironment';

// HANDOVER
export function BreachControls(_props: {
  environment: DevEnvironment;
}): ReactElement {
  return <Section title="Breach" />;
}
