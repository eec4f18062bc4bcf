import type {ReactElement} from 'react';
import {Section} from '../../src/shared/components/Headings';
import type {DevEnvironment} from '../devEnvironment';

// HANDOVER
export function DesktopControls(_props: {
  environment: DevEnvironment;
}): ReactElement {
  return <Section title="Desktop" />;
}
