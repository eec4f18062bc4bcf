import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type {ReactElement} from 'react';
import type {BrokerGroup} from '../../content/brokers/types';
import {toggleBrokerStep} from '../../domain/brokers/brokerSteps';
import {getBrokerTaskRef} from '../../domain/brokers/brokerTask';
import {findTask} from '../../domain/tasks/taskRecord';
import {AppText} from '../../shared/components/AppText';
import {Section} from '../../shared/components/Headings';
import {Notice} from '../../shared/components/Notice';
import {StepChecklist} from '../../shared/components/Steps';
import {useAppData} from '../../shared/hooks/useAppData';
import {useRuntime} from '../../shared/hooks/useRuntime';

export function OptOutSection({broker}: {broker: BrokerGroup}): ReactElement {
  const {store} = useRuntime();
  const task = useAppData(data => findTask(data, getBrokerTaskRef(broker.key)));
  return (
    <Section title="2. If you're listed, ask for removal">
      {broker.warning !== undefined && (
        <Notice tone="warning" icon={TriangleAlert} text={broker.warning} />
      )}
      <StepChecklist
        steps={
          task?.steps ?? broker.steps.map(step => ({...step, done: false}))
        }
        onToggle={stepIndex =>
          store.update((draft, now) =>
            toggleBrokerStep(draft, broker.key, stepIndex, now),
          )
        }
      />
      {broker.removalTime !== undefined && (
        <AppText variant="secondary" color="muted">
          {broker.name} says removal takes {broker.removalTime}.
        </AppText>
      )}
    </Section>
  );
}
