import BookOpen from 'lucide-react-native/icons/book-open';
import Info from 'lucide-react-native/icons/info';
import Sparkles from 'lucide-react-native/icons/sparkles';
import type {ComponentProps, ReactElement} from 'react';
import {View} from 'react-native';
import type {AdvisorMessage} from '../../../domain/advisor/advisorRecords';
import {parseAnswer} from '../../../domain/advisor/parseAnswer';
import {AppText} from '../../../shared/components/AppText';
import {Card} from '../../../shared/components/Card';
import {Pill} from '../../../shared/components/Pill';
import {NumberedSteps} from '../../../shared/components/Steps';

function getSourceLabel({
  isRefusal,
  answerSource,
}: AdvisorMessage): ComponentProps<typeof Pill> {
  if (isRefusal) {
    return {icon: Info, tone: 'muted', label: "This didn't use a question"};
  }
  return answerSource === 'knowledge_base'
    ? {icon: BookOpen, label: 'From our guides'}
    : {icon: Sparkles, label: 'Written by AI, which can be wrong'};
}

function renderParagraph(paragraph: string, index: number): ReactElement {
  return (
    <AppText key={index} selectable>
      {paragraph}
    </AppText>
  );
}

export function AnswerCard({message}: {message: AdvisorMessage}): ReactElement {
  const {opening, steps, closing} = parseAnswer(message.text);
  return (
    <Card className="gap-3 p-4">
      <View className="flex-row">
        <Pill {...getSourceLabel(message)} />
      </View>
      {message.guideTitle !== undefined && (
        <AppText variant="section" role="heading">
          {message.guideTitle}
        </AppText>
      )}
      {opening.map(renderParagraph)}
      {steps.length > 0 && (
        <NumberedSteps steps={steps.map(text => ({text}))} />
      )}
      {closing.map(renderParagraph)}
    </Card>
  );
}
