import type {ReactElement} from 'react';
import {View} from 'react-native';
import type {
  AdvisorMessage,
  AdvisorTab,
} from '../../domain/advisor/advisorRecords';
import {SUGGESTED_QUESTIONS} from '../../domain/advisor/suggestedQuestions';
import {AppText} from '../../shared/components/AppText';
import {SpringPressable} from '../../shared/components/SpringPressable';
import {useHasTypedText, type AdvisorForm} from './useAdvisorForm';

type Props = {
  tab: AdvisorTab;
  messages: AdvisorMessage[];
  form: AdvisorForm;
};

/** A suggestion only fills the field, so a stray tap uses no question. It never replaces typed text. */
export function Suggestions({tab, messages, form}: Props): ReactElement | null {
  const hasTypedText = useHasTypedText(form);
  const questions = SUGGESTED_QUESTIONS[tab].filter(
    question => !messages.some(({text}) => text === question),
  );
  if (questions.length === 0 || hasTypedText) {
    return null;
  }
  return (
    <View className="gap-2">
      <AppText variant="secondaryStrong" color="muted">
        {messages.length === 0
          ? 'You could ask'
          : 'Ask something else. Each question stands alone.'}
      </AppText>
      {questions.map(question => (
        <SpringPressable
          key={question}
          accessibilityHint="Fills in your question"
          onPress={() => form.setQuestion(question)}>
          <View className="min-h-12 justify-center rounded-button border border-border bg-surface px-4 py-2.5">
            <AppText variant="secondaryStrong" color="accent">
              {question}
            </AppText>
          </View>
        </SpringPressable>
      ))}
    </View>
  );
}
