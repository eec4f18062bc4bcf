import {useRef, useState, type ReactElement} from 'react';
import type {ScrollView} from 'react-native';
import {getSignInAdvice} from '../../content/sign-in/signInSteps';
import type {SignInMethod, WatchedSite} from '../../domain/records';
import {
  getGuideSteps,
  getTaskMethod,
  recordGuideResult,
  toggleGuideStep,
} from '../../domain/sign-in/signInGuide';
import {getSignInTaskRef} from '../../domain/sign-in/signInTaskRules';
import {findTask} from '../../domain/tasks/taskRecord';
import {AppText} from '../../shared/components/AppText';
import {Button} from '../../shared/components/Button';
import {PageTitle, Section} from '../../shared/components/Headings';
import {MissingRecordScreen} from '../../shared/components/MissingRecordScreen';
import {ProgressBar} from '../../shared/components/ProgressBar';
import {Screen} from '../../shared/components/Screen';
import {SignInMethodSheet} from '../../shared/components/SignInMethodSheet';
import {StepChecklist} from '../../shared/components/Steps';
import {formatCount} from '../../shared/formatting/counts';
import {useAppData} from '../../shared/hooks/useAppData';
import {useRuntime} from '../../shared/hooks/useRuntime';
import type {ScreenProps} from '../../shared/routes';
import {GuideNotes} from './GuideNotes';
import {MethodPicker} from './MethodPicker';
import {NextAccountSection} from './NextAccountSection';
import {RecordedMethodCard} from './RecordedMethodCard';

const TITLE = 'Stronger sign-in';

function SignInGuide({site}: {site: WatchedSite}): ReactElement {
  const {store} = useRuntime();
  const scrollRef = useRef<ScrollView>(null);
  const task = useAppData(data => findTask(data, getSignInTaskRef(site.id)));
  const [method, setMethod] = useState(() => getTaskMethod(site, task));
  const [isAskingMethod, setIsAskingMethod] = useState(false);
  const [hasJustRecorded, setHasJustRecorded] = useState(false);
  const steps = getGuideSteps(site, task, method);
  const doneCount = steps.filter(step => step.done).length;
  const progress = `${doneCount} of ${formatCount(steps.length, 'step')}`;
  const recordedMethod =
    site.signInMethod === 'none' ? undefined : site.signInMethod;
  const isMethodRecorded = method === recordedMethod;

  function toggleStep(stepIndex: number): void {
    store.update((draft, now) =>
      toggleGuideStep(draft, site.id, method, stepIndex, now),
    );
    const isLastOpenStep =
      doneCount === steps.length - 1 && !steps[stepIndex]?.done;
    setIsAskingMethod(isLastOpenStep && !isMethodRecorded);
  }

  function recordMethod(result: SignInMethod): void {
    store.update((draft, now) =>
      recordGuideResult(draft, site.id, result, now),
    );
    setIsAskingMethod(false);
    setHasJustRecorded(true);
    scrollRef.current?.scrollTo({y: 0});
  }

  return (
    <Screen
      title={TITLE}
      scrollRef={scrollRef}
      footer={
        <Button
          variant={recordedMethod ? 'secondary' : 'primary'}
          label={recordedMethod ? 'Change what I use' : 'I turned it on'}
          onPress={() => setIsAskingMethod(true)}
        />
      }>
      <PageTitle title={site.label} subtitle={getSignInAdvice(site).summary} />
      {recordedMethod && (
        <RecordedMethodCard
          method={recordedMethod}
          recordedAt={site.mfaUpdatedAt ?? site.addedAt}
        />
      )}
      {hasJustRecorded && recordedMethod && <NextAccountSection />}
      <Section title="How to turn it on">
        <MethodPicker site={site} method={method} onChange={setMethod} />
        {!isMethodRecorded && (
          <>
            <AppText variant="secondary" color="muted">
              {progress}
            </AppText>
            <ProgressBar
              label={progress}
              value={doneCount}
              maximum={steps.length}
            />
          </>
        )}
        <StepChecklist steps={steps} onToggle={toggleStep} />
      </Section>
      <GuideNotes />
      <SignInMethodSheet
        isVisible={isAskingMethod}
        title="Which one did you turn on?"
        value={recordedMethod}
        onSelect={recordMethod}
        onClose={() => setIsAskingMethod(false)}
      />
    </Screen>
  );
}

export function SignInGuideScreen({
  route,
}: ScreenProps<'SignInGuide'>): ReactElement {
  const site = useAppData(data => data.sites[route.params.siteId]);
  return site ? (
    <SignInGuide key={site.id} site={site} />
  ) : (
    <MissingRecordScreen title={TITLE} />
  );
}
