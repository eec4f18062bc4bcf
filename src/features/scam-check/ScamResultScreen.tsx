import Trash from 'lucide-react-native/icons/trash-2';
import {useState, type ReactElement} from 'react';
import {getOutcomeGuide, getScamOutcome} from '../../domain/scam/scamOutcome';
import type {ScamInputType} from '../../domain/scam/scamRecords';
import {AppText} from '../../shared/components/AppText';
import {Card} from '../../shared/components/Card';
import {Entrance} from '../../shared/components/Entrance';
import {Section} from '../../shared/components/Headings';
import {IconButton} from '../../shared/components/IconButton';
import {MissingRecordScreen} from '../../shared/components/MissingRecordScreen';
import {ScamRecoveryRow} from '../../shared/components/ScamRecoveryRow';
import {Screen} from '../../shared/components/Screen';
import {NumberedSteps} from '../../shared/components/Steps';
import {formatRecentDate} from '../../shared/formatting/dates';
import {useAppData, useToday} from '../../shared/hooks/useAppData';
import type {ScreenProps} from '../../shared/routes';
import {DeleteCheckSheet} from './result/DeleteCheckSheet';
import {MessageCard} from './result/MessageCard';
import {ReasonList} from './result/ReasonList';
import {ResultFooter} from './result/ResultFooter';
import {VerdictCard} from './result/VerdictCard';

const COVERAGE_NOTES: Record<ScamInputType, string> = {
  text: "We don't open links.",
  image: "We read only the photo's text, not QR codes.",
  email: "We don't open links, pictures or attachments.",
};

export function ScamResultScreen({
  route,
}: ScreenProps<'ScamResult'>): ReactElement {
  const {checkId, maskedText} = route.params;
  const check = useAppData(data => data.scamChecks[checkId]);
  const today = useToday();
  const [isConfirmingDelete, setIsConfirmingDelete] = useState(false);
  if (!check) {
    return <MissingRecordScreen title="Scam check" />;
  }
  const outcome = getScamOutcome(check);
  return (
    <Screen
      title="Scam check"
      headerAction={
        <IconButton
          icon={Trash}
          label="Delete this check"
          onPress={() => setIsConfirmingDelete(true)}
        />
      }
      footer={<ResultFooter check={check} maskedText={maskedText} />}>
      <Entrance>
        <VerdictCard check={check} />
      </Entrance>
      <MessageCard check={check} maskedText={maskedText} />
      <ReasonList check={check} />
      {(outcome === 'safe' || outcome === 'inconclusive') && (
        <Section title="Before you act">
          <Card className="p-4">
            <NumberedSteps steps={getOutcomeGuide(check).nextSteps} />
          </Card>
        </Section>
      )}
      <ScamRecoveryRow checkId={checkId} />
      <AppText variant="secondary" color="muted" className="px-2 text-center">
        {outcome === 'inconclusive'
          ? "This didn't use up a check."
          : `Checked ${formatRecentDate(check.createdAt, today)}. ${COVERAGE_NOTES[check.inputType]}`}
      </AppText>
      <DeleteCheckSheet
        checkId={checkId}
        isVisible={isConfirmingDelete}
        onClose={() => setIsConfirmingDelete(false)}
      />
    </Screen>
  );
}
