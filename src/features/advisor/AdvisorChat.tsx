import {useRef, type ReactElement} from 'react';
import {ScrollView, StyleSheet} from 'react-native';
import {getAdvisorQuota} from '../../domain/plans/advisorQuota';
import {Button} from '../../shared/components/Button';
import {LIST_CONTENT_STYLE, ScreenFrame} from '../../shared/components/Screen';
import {useAppData} from '../../shared/hooks/useAppData';
import type {AdvisorContext} from '../../shared/routes';
import {AdvisorHeader} from './AdvisorHeader';
import {AdvisorIntro} from './AdvisorIntro';
import {ClearHistoryButton} from './ClearHistoryButton';
import {Composer} from './composer/Composer';
import {DraftGuard} from './composer/DraftGuard';
import {Conversation} from './conversation/Conversation';
import {PlanOffer, QuotaNotice} from './QuotaOffers';
import {Suggestions} from './Suggestions';
import {useAdvisorForm} from './useAdvisorForm';
import {useAdvisorHistory} from './useAdvisorHistory';

type Props = {context: AdvisorContext; isTab: boolean};

export function AdvisorChat({context, isTab}: Props): ReactElement {
  const scrollRef = useRef<ScrollView>(null);
  const form = useAdvisorForm(context);
  const history = useAdvisorHistory(isTab);
  const quota = useAppData((data, now) =>
    getAdvisorQuota(data, now, Boolean(context.pasted)),
  );
  const {visibleMessages, hiddenCount} = history;
  const isExhausted = quota.remainingCount === 0;
  const needsPlan = quota.isFree && isExhausted;
  const isIdle = form.pendingQuestion === undefined && !form.failure;
  const isAtMonthlyLimit = !quota.isFree && isExhausted;
  const hasIntro =
    visibleMessages.length === 0 &&
    form.pendingQuestion === undefined &&
    !isAtMonthlyLimit;
  const clearButton = visibleMessages.length + hiddenCount > 0 && (
    <ClearHistoryButton onClear={history.clearMessages} />
  );

  return (
    <ScreenFrame
      isTab={isTab}
      title={isTab ? undefined : 'Advisor'}
      headerAction={clearButton}
      footer={
        needsPlan ? (
          <PlanOffer />
        ) : (
          <Composer
            form={form}
            context={context}
            canSend={!isExhausted || quota.hasUpgrade}
          />
        )
      }>
      <AdvisorHeader quota={quota} isTab={isTab} action={clearButton} />
      <ScrollView
        ref={scrollRef}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="on-drag"
        contentContainerStyle={styles.content}>
        {hiddenCount > 0 && (
          <Button
            variant="text"
            label="Show earlier questions"
            onPress={history.showEarlierMessages}
          />
        )}
        {hasIntro && (
          <AdvisorIntro needsPlan={needsPlan} pasted={context.pasted} />
        )}
        <Conversation
          messages={visibleMessages}
          form={form}
          pasted={context.pasted}
          scrollRef={scrollRef}
        />
        {isIdle && isAtMonthlyLimit && <QuotaNotice quota={quota} />}
        {isIdle && !isExhausted && (
          <Suggestions
            tab={context.tab}
            messages={visibleMessages}
            form={form}
          />
        )}
      </ScrollView>
      {!isTab && !needsPlan && <DraftGuard form={form} />}
    </ScreenFrame>
  );
}

const styles = StyleSheet.create({
  content: {...LIST_CONTENT_STYLE, flexGrow: 1, gap: 12},
});
