import type {ReactElement, RefObject} from 'react';
import {View, type ScrollView} from 'react-native';
import type {AdvisorMessage} from '../../../domain/advisor/advisorRecords';
import {FailureNotice} from '../../../shared/components/FailureNotice';
import {ScrollAnchor} from '../../../shared/components/ScrollAnchor';
import {SkeletonRows} from '../../../shared/components/SkeletonRows';
import {TextLink} from '../../../shared/components/TextLink';
import type {AdvisorForm} from '../useAdvisorForm';
import {AnswerCard} from './AnswerCard';
import {QuestionBubble} from './QuestionBubble';

const UNCONFIRMED_PURCHASE_TEXT =
  'We couldn\'t confirm your subscription. Open your plan in Settings and choose "Restore purchases".';

const FAILURE_CONSEQUENCES: Partial<Record<string, string>> = {
  invalid_month_key: "Check that your phone's date is right, then try again.",
  purchase_expired: UNCONFIRMED_PURCHASE_TEXT,
  purchases_unavailable: UNCONFIRMED_PURCHASE_TEXT,
  receipt_invalid: UNCONFIRMED_PURCHASE_TEXT,
};

type Props = {
  messages: AdvisorMessage[];
  form: AdvisorForm;
  pasted: string | undefined;
  scrollRef: RefObject<ScrollView | null>;
};

/** Scrolls to the latest question, so that a long answer is read from its start. */
export function Conversation({
  messages,
  form,
  pasted,
  scrollRef,
}: Props): ReactElement {
  const {pendingQuestion, failure} = form;
  const latestQuestion = messages[messages.length - 2];
  return (
    <>
      {messages.map(message =>
        message.role === 'user' ? (
          <ScrollAnchor
            key={message.id}
            scrollRef={scrollRef}
            isEnabled={message === latestQuestion}>
            <QuestionBubble
              text={message.text}
              pastedExcerpt={message.pastedExcerpt}
            />
          </ScrollAnchor>
        ) : (
          <AnswerCard key={message.id} message={message} />
        ),
      )}
      {pendingQuestion !== undefined && (
        <ScrollAnchor scrollRef={scrollRef}>
          <View className="gap-3">
            <QuestionBubble text={pendingQuestion} pastedExcerpt={pasted} />
            <SkeletonRows label="Finding your answer" rowCount={2} />
          </View>
        </ScrollAnchor>
      )}
      {failure && (
        <ScrollAnchor scrollRef={scrollRef}>
          <FailureNotice
            failure={failure}
            consequence={
              FAILURE_CONSEQUENCES[failure.code ?? ''] ??
              "Your question is still below, and it wasn't counted."
            }>
            <TextLink label="Try again" onPress={form.submitQuestion} />
          </FailureNotice>
        </ScrollAnchor>
      )}
    </>
  );
}
