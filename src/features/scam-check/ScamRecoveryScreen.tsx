import {yupResolver} from '@hookform/resolvers/yup';
import type {ReactElement} from 'react';
import {useController, useForm} from 'react-hook-form';
import {array, mixed, object} from 'yup';
import {
  INCIDENT_GROUP_TITLES,
  INCIDENT_IDS,
  INCIDENTS,
  type IncidentId,
} from '../../content/scam/incidents';
import {
  discardFinishedRecovery,
  getScamTaskRef,
} from '../../domain/scam/scamTaskRules';
import {getTaskId} from '../../domain/tasks/taskRecord';
import {startTask} from '../../domain/tasks/taskTransitions';
import {AppText} from '../../shared/components/AppText';
import {Button} from '../../shared/components/Button';
import {ListCard} from '../../shared/components/Card';
import {ChoiceRow} from '../../shared/components/ChoiceRow';
import {PageTitle, Section} from '../../shared/components/Headings';
import {Screen} from '../../shared/components/Screen';
import {useAnnouncement} from '../../shared/hooks/useAnnouncement';
import {useRuntime} from '../../shared/hooks/useRuntime';
import type {ScreenProps} from '../../shared/routes';

const resolver = yupResolver(
  object({
    incidentIds: array(mixed<IncidentId>().required())
      .required()
      .min(1, 'Choose at least one thing that happened.'),
  }),
);

export function ScamRecoveryScreen({
  route,
  navigation,
}: ScreenProps<'ScamRecovery'>): ReactElement {
  const {store} = useRuntime();
  const {control, handleSubmit} = useForm({
    resolver,
    defaultValues: {incidentIds: []},
  });
  const {field, fieldState} = useController({control, name: 'incidentIds'});
  useAnnouncement(fieldState.error?.message);

  function toggleIncident(id: IncidentId): void {
    field.onChange(
      field.value.includes(id)
        ? field.value.filter(other => other !== id)
        : [...field.value, id],
    );
  }

  const submitForm = handleSubmit(({incidentIds}) => {
    const ref = getScamTaskRef({checkId: route.params?.checkId, incidentIds});
    store.update((draft, now) => {
      discardFinishedRecovery(draft, ref);
      startTask(draft, ref, now);
    });
    navigation.replace('FixDetail', {taskId: getTaskId(ref)});
  });

  const footer = (
    <>
      {fieldState.error && (
        <AppText
          variant="secondary"
          color="danger"
          className="pb-1 text-center">
          {fieldState.error.message}
        </AppText>
      )}
      <Button label="Show me what to do" onPress={() => void submitForm()} />
    </>
  );

  return (
    <Screen title="Scam help" footer={footer}>
      <PageTitle
        title="What happened?"
        subtitle="It's not your fault, and acting now helps. Choose all that apply."
      />
      {Object.entries(INCIDENT_GROUP_TITLES).map(([group, title]) => (
        <Section key={group} title={title}>
          <ListCard>
            {INCIDENT_IDS.filter(id => INCIDENTS[id].group === group).map(
              id => (
                <ChoiceRow
                  key={id}
                  role="checkbox"
                  title={INCIDENTS[id].label}
                  isChecked={field.value.includes(id)}
                  onPress={() => toggleIncident(id)}
                />
              ),
            )}
          </ListCard>
        </Section>
      ))}
    </Screen>
  );
}
