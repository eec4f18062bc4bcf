import type {ReactElement} from 'react';
import type {BrokerGroup} from '../../content/brokers/types';
import {findNextBroker} from '../../domain/brokers/brokerProgress';
import {toDay} from '../../domain/dates';
import {BrowserFailureText} from '../../shared/components/BrowserFailureText';
import {Button} from '../../shared/components/Button';
import {ButtonRow} from '../../shared/components/ButtonRow';
import {useAppData} from '../../shared/hooks/useAppData';
import {useAppNavigation} from '../../shared/hooks/useAppNavigation';
import {useAsyncAction} from '../../shared/hooks/useAsyncAction';
import {useRuntime} from '../../shared/hooks/useRuntime';
import {useBrokerRecord} from './useBrokerRecord';

function NextBrokerButton(): ReactElement {
  const navigation = useAppNavigation();
  const nextBroker = useAppData((data, now) =>
    findNextBroker(data, toDay(now)),
  );
  return nextBroker ? (
    <Button
      label={`Next: ${nextBroker.name}`}
      onPress={() =>
        navigation.replace('BrokerDetail', {brokerKey: nextBroker.key})
      }
    />
  ) : (
    <Button label="Done" onPress={() => navigation.goBack()} />
  );
}

type Props = {broker: BrokerGroup; onListed: () => void};

/** "Mark requested" is not where the `listed` answer was, so a double tap cannot record a request. */
export function BrokerActions({broker, onListed}: Props): ReactElement {
  const {services} = useRuntime();
  const {status, isDue, setStatus} = useBrokerRecord(broker.key);
  const openOptOut = useAsyncAction(() =>
    services.linkOpener.openUrl(broker.optOutUrl),
  );

  if (status === 'listed') {
    return (
      <>
        {openOptOut.failure && <BrowserFailureText url={broker.optOutUrl} />}
        <ButtonRow>
          <Button
            variant="secondary"
            label="Mark requested"
            className="grow"
            onPress={() => setStatus('requested')}
          />
          <Button
            label="Open in browser"
            className="grow"
            onPress={openOptOut.run}
          />
        </ButtonRow>
      </>
    );
  }
  if (status === 'unchecked' || isDue) {
    return (
      <ButtonRow>
        <Button
          variant="secondary"
          label={isDue ? 'Removed' : 'Not listed'}
          className="grow"
          onPress={() => setStatus(isDue ? 'removed' : 'notListed')}
        />
        <Button
          label={isDue ? 'Still listed' : "I'm listed"}
          className="grow"
          onPress={() => {
            setStatus('listed');
            onListed();
          }}
        />
      </ButtonRow>
    );
  }
  return <NextBrokerButton />;
}
