import type {ReactElement} from 'react';
import {App} from '../src/App';
import type {DevEnvironment} from './devEnvironment';
import {DeveloperPanel} from './panel/DeveloperPanel';

export function DevApp({
  environment,
}: {
  environment: DevEnvironment;
}): ReactElement {
  return (
    <>
      <App services={environment.runtime.services} />
      <DeveloperPanel environment={environment} />
    </>
  );
}
