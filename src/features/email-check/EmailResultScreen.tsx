import FlaskConical from 'lucide-react-native/icons/flask-conical';
import MailQuestionMark from 'lucide-react-native/icons/mail-question-mark';
import MailSearch from 'lucide-react-native/icons/mail-search';
import Trash from 'lucide-react-native/icons/trash-2';
import {useState, type ReactElement} from 'react';
import {
  getCheckBreaches,
  getUnfixedBreaches,
} from '../../domain/email/checkBreaches';
import {getEmailTaskRef} from '../../domain/email/emailTaskRules';
import type {EmailCheck} from '../../domain/records';
import {startTask} from '../../domain/tasks/taskTransitions';
import {AskAdvisorRow} from '../../shared/components/AskAdvisorRow';
import {BreachCredit} from '../../shared/components/BreachCredit';
import {Button} from '../../shared/components/Button';
import {Entrance} from '../../shared/components/Entrance';
import {PageTitle} from '../../shared/components/Headings';
import {IconButton} from '../../shared/components/IconButton';
import {MissingRecordScreen} from '../../shared/components/MissingRecordScreen';
import {Notice} from '../../shared/components/Notice';
import {Screen} from '../../shared/components/Screen';
import {StateView} from '../../shared/components/StateView';
import {formatCount} from '../../shared/formatting/counts';
import {formatRecentDate} from '../../shared/formatting/dates';
import {useAnnouncement} from '../../shared/hooks/useAnnouncement';
import {useAppData, useToday} from '../../shared/hooks/useAppData';
import {useAppNavigation} from '../../shared/hooks/useAppNavigation';
import {useOpenFix} from '../../shared/hooks/useOpenFix';
import {useRuntime} from '../../shared/hooks/useRuntime';
import type {ScreenProps} from '../../shared/routes';
import {BreachCard} from './BreachCard';
import {CoverageCard} from './CoverageCard';
import {DeleteCheckSheet} from './DeleteCheckSheet';
import {WatchSitesCard} from './WatchSitesCard';

type CheckProps = {check: EmailCheck};

function useCheckSubtitle({email, checkedAt}: EmailCheck): string {
  return `${email} · checked ${formatRecentDate(checkedAt, useToday())}`;
}

function NotChecked({check}: CheckProps): ReactElement {
  const text =
    'This server has sample data only, so your address was not checked';
  useAnnouncement(text);
  return (
    <StateView
      icon={MailQuestionMark}
      title={text}
      text={`${check.email} may still be in a breach. This didn't use up a check.`}
    />
  );
}

function NotFound({check}: CheckProps): ReactElement {
  const title = `Not in the ${formatCount(check.coverage.breachCount, 'breach', 'breaches')} we can search`;
  useAnnouncement(title);
  return (
    <StateView
      icon={MailSearch}
      size={148}
      title={title}
      text={useCheckSubtitle(check)}
    />
  );
}

function Found({check}: CheckProps): ReactElement {
  const breaches = useAppData(data => getCheckBreaches(data, check));
  const firstUnfixedId = useAppData(
    data => getUnfixedBreaches(data, check)[0]?.id,
  );
  const missingCount = check.breachIds.length - breaches.length;
  const title = `Found in ${formatCount(check.breachIds.length, 'breach', 'breaches')}`;
  useAnnouncement(title);
  return (
    <>
      <PageTitle title={title} subtitle={useCheckSubtitle(check)} />
      {check.coverage.isSample && (
        <Notice
          tone="warning"
          icon={FlaskConical}
          text="This result includes sample data. Those breaches are made up."
        />
      )}
      {missingCount > 0 && (
        <Notice
          tone="danger"
          text={`We couldn't open the details of ${formatCount(missingCount, 'breach', 'breaches')}. Connect and reopen Porchlight to get them back.`}
        />
      )}
      {breaches.map((breach, index) => (
        <Entrance key={breach.id} index={index}>
          <BreachCard
            email={check.email}
            breach={breach}
            isInitiallyExpanded={breach.id === firstUnfixedId}
          />
        </Entrance>
      ))}
      <WatchSitesCard breaches={breaches} />
    </>
  );
}

function ResultFooter({check}: CheckProps): ReactElement {
  const {store} = useRuntime();
  const navigation = useAppNavigation();
  const openFix = useOpenFix();
  const unfixedBreaches = useAppData(data => getUnfixedBreaches(data, check));
  const refs = unfixedBreaches.map(breach =>
    getEmailTaskRef(check.email, breach.id),
  );
  const [firstRef] = refs;
  if (!firstRef) {
    return (
      <Button
        label="See what to do next"
        onPress={() => navigation.popTo('Tabs', {screen: 'Home'})}
      />
    );
  }
  const fixAll = (): void => {
    store.update((draft, now) =>
      refs.forEach(ref => startTask(draft, ref, now)),
    );
    openFix(firstRef);
  };
  const allLabel = refs.length === 1 ? 'Fix it now' : `Fix all ${refs.length}`;
  return (
    <Button
      label={
        refs.length === check.breachIds.length
          ? allLabel
          : `Fix the remaining ${refs.length}`
      }
      onPress={fixAll}
    />
  );
}

export function EmailResultScreen({
  route,
}: ScreenProps<'EmailResult'>): ReactElement {
  const check = useAppData(data => data.emailChecks[route.params.checkId]);
  const [isConfirmingDelete, setIsConfirmingDelete] = useState(false);
  if (!check) {
    return <MissingRecordScreen title="Email check" />;
  }
  return (
    <Screen
      title="Email check"
      headerAction={
        <IconButton
          icon={Trash}
          label="Delete this check"
          onPress={() => setIsConfirmingDelete(true)}
        />
      }
      footer={<ResultFooter check={check} />}>
      {check.status === 'error' ? (
        <NotChecked check={check} />
      ) : (
        <>
          {check.breachIds.length > 0 ? (
            <Found check={check} />
          ) : (
            <NotFound check={check} />
          )}
          <CoverageCard coverage={check.coverage} />
          <AskAdvisorRow tab="Email" />
          <BreachCredit />
        </>
      )}
      <DeleteCheckSheet
        check={check}
        isVisible={isConfirmingDelete}
        onClose={() => setIsConfirmingDelete(false)}
      />
    </Screen>
  );
}
