import axios from 'axios';
import pRetry from 'p-retry';
import {useState, type ReactElement} from 'react';
import * as v from 'valibot';
import {breachSchema} from '../../src/domain/records';
import {AppText} from '../../src/shared/components/AppText';
import {Button} from '../../src/shared/components/Button';
import {FailureNotice} from '../../src/shared/components/FailureNotice';
import {Section} from '../../src/shared/components/Headings';
import {TextField} from '../../src/shared/components/TextField';
import {formatCount} from '../../src/shared/formatting/counts';
import {useAsyncAction} from '../../src/shared/hooks/useAsyncAction';
import {runBackgroundTask} from '../../src/store/actions/lifecycle';
import {getWatchProgressStore} from '../../src/store/watchProgress';
import type {DevEnvironment} from '../devEnvironment';

/** The development server reads the mock provider once a second. */
const POLL_OPTIONS = {retries: 20, factor: 1, minTimeout: 500};

/** Resolves when the server's catalogue lists the breach. */
async function publishBreach(
  {mockServerUrl, runtime}: DevEnvironment,
  domain: string,
): Promise<void> {
  const {data} = await axios.post<unknown>(
    `${mockServerUrl}/control/breaches`,
    {domain},
  );
  const {id} = v.parse(breachSchema, data);
  await pRetry(async () => {
    const {content} = await runtime.services.breachSource.catalogue();
    if (!content?.breaches.some(breach => breach.id === id)) {
      throw new Error(`The server's catalogue does not list breach ${id}`);
    }
  }, POLL_OPTIONS);
}

export function BreachControls({
  environment,
}: {
  environment: DevEnvironment;
}): ReactElement {
  const {runtime} = environment;
  const [domain, setDomain] = useState(
    () =>
      Object.values(runtime.store.getData().sites).find(site => site.domain)
        ?.domain ?? 'example-shop.test',
  );
  const [outcome, setOutcome] = useState<string>();
  const countAlerts = (): number =>
    Object.keys(runtime.store.getData().alerts).length;

  const publish = useAsyncAction(async () => {
    setOutcome(undefined);
    await publishBreach(environment, domain);
    setOutcome(`Published a breach of ${domain}.`);
  });

  const runTask = useAsyncAction(async () => {
    const initialCount = countAlerts();
    await runBackgroundTask(runtime);
    const {failure} = getWatchProgressStore(runtime).getState();
    setOutcome(
      failure
        ? `The catalogue request failed (${failure.kind}).`
        : `The task raised ${formatCount(countAlerts() - initialCount, 'alert')}.`,
    );
  });

  return (
    <Section title="Site breaches">
      <TextField
        label="Breached domain"
        autoCapitalize="none"
        autoCorrect={false}
        value={domain}
        onChangeText={setDomain}
      />
      <Button
        variant="secondary"
        label="Publish a breach"
        isLoading={publish.isPending}
        onPress={publish.run}
      />
      <Button
        variant="secondary"
        label="Run the background task"
        isLoading={runTask.isPending}
        onPress={runTask.run}
      />
      {publish.failure && (
        <FailureNotice
          failure={publish.failure}
          consequence="The breach did not reach the server's catalogue."
        />
      )}
      {outcome !== undefined && (
        <AppText variant="secondary" color="muted">
          {outcome}
        </AppText>
      )}
    </Section>
  );
}
