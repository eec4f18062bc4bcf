import Share from 'lucide-react-native/icons/share';
import {useEffect, useRef, useState, type ReactElement} from 'react';
import type {ScrollView} from 'react-native';
import type {FixTask, SignInMethod} from '../../domain/records';
import {getScore} from '../../domain/score/score';
import {setSignInMethod} from '../../domain/sign-in/signInMethod';
import {formatChecklist} from '../../domain/tasks/formatChecklist';
import {
  requiresSignInMethod,
  setTaskDone,
  toggleTaskStep,
} from '../../domain/tasks/taskTransitions';
import {AREAS} from '../../shared/areas';
import {BreachCredit} from '../../shared/components/BreachCredit';
import {Button} from '../../shared/components/Button';
import {ButtonRow} from '../../shared/components/ButtonRow';
import {IconButton} from '../../shared/components/IconButton';
import {MissingRecordScreen} from '../../shared/components/MissingRecordScreen';
import {Notice} from '../../shared/components/Notice';
import {Screen} from '../../shared/components/Screen';
import {SignInMethodSheet} from '../../shared/components/SignInMethodSheet';
import {StepChecklist} from '../../shared/components/Steps';
import {useAppData} from '../../shared/hooks/useAppData';
import {useAppNavigation} from '../../shared/hooks/useAppNavigation';
import {useAsyncAction} from '../../shared/hooks/useAsyncAction';
import {useRuntime} from '../../shared/hooks/useRuntime';
import type {ScreenProps} from '../../shared/routes';
import {selectPenalty} from '../../store/selectors';
import {FixCompletion} from './FixCompletion';
import {FixHeading} from './FixHeading';
import {FixProgress} from './FixProgress';

function FixDetail({task}: {task: FixTask}): ReactElement {
  const {store, services} = useRuntime();
  const navigation = useAppNavigation();
  const scrollRef = useRef<ScrollView>(null);
  const [isAskingMethod, setIsAskingMethod] = useState(false);
  const [openScore, setOpenScore] = useState<number>();
  const score = useAppData((data, now) => getScore(selectPenalty(data, now)));
  const share = useAsyncAction(() =>
    services.shareSheet.shareText({
      title: task.title,
      message: formatChecklist(task),
    }),
  );
  const isDone = task.state === 'done';

  useEffect(() => {
    if (isDone) {
      scrollRef.current?.scrollTo({y: 0});
    } else {
      setOpenScore(score);
    }
  }, [isDone, score]);

  function toggleStep(stepIndex: number): void {
    store.update((draft, now) =>
      toggleTaskStep(draft, task.id, stepIndex, now),
    );
    const isLastOpenStep = task.steps.every(
      (step, index) => step.done === (index !== stepIndex),
    );
    setIsAskingMethod(isLastOpenStep && !isDone && requiresSignInMethod(task));
  }

  function setDone(value: boolean): void {
    store.update((draft, now) => setTaskDone(draft, task.id, value, now));
    setIsAskingMethod(value && requiresSignInMethod(task));
  }

  function recordMethod(method: SignInMethod): void {
    store.update((draft, now) =>
      setSignInMethod(draft, task.refId, method, now),
    );
    setIsAskingMethod(false);
  }

  const {advisorTab, advisorQuestion} = AREAS[task.area];
  const footer = isDone ? (
    <ButtonRow>
      <Button
        key="reopen"
        variant="secondary"
        label="Reopen"
        className="grow"
        onPress={() => setDone(false)}
      />
      <Button
        key="close"
        label="Close"
        className="grow"
        onPress={() => navigation.goBack()}
      />
    </ButtonRow>
  ) : (
    <ButtonRow>
      <Button
        variant="secondary"
        label="Ask advisor"
        className="grow"
        onPress={() =>
          navigation.navigate('AdvisorChat', {
            tab: advisorTab,
            question: advisorQuestion,
          })
        }
      />
      <Button
        label="Mark done"
        className="grow"
        onPress={() => setDone(true)}
      />
    </ButtonRow>
  );

  return (
    <Screen
      title="Fix"
      scrollRef={scrollRef}
      headerAction={
        <IconButton
          icon={Share}
          label="Share this checklist"
          onPress={share.run}
        />
      }
      footer={footer}>
      {share.failure && (
        <Notice tone="danger" text="Sharing didn't open. Please try again." />
      )}
      <FixHeading task={task} />
      {isDone ? (
        <FixCompletion openScore={openScore} />
      ) : (
        <FixProgress task={task} />
      )}
      {task.area === 'broker' && !isDone && (
        <Button
          variant="secondary"
          label="Search links and email draft"
          onPress={() =>
            navigation.navigate('BrokerDetail', {brokerKey: task.refId})
          }
        />
      )}
      <StepChecklist steps={task.steps} onToggle={toggleStep} />
      {(task.area === 'email' || task.area === 'site') && <BreachCredit />}
      <SignInMethodSheet
        isVisible={isAskingMethod}
        title="Which one did you turn on?"
        onSelect={recordMethod}
        onClose={() => setIsAskingMethod(false)}
      />
    </Screen>
  );
}

export function FixDetailScreen({
  route,
}: ScreenProps<'FixDetail'>): ReactElement {
  const task = useAppData(data => data.tasks[route.params.taskId]);
  return task ? (
    <FixDetail key={task.id} task={task} />
  ) : (
    <MissingRecordScreen title="Fix" />
  );
}
