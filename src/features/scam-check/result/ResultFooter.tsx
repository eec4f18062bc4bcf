import type {ReactElement} from 'react';
import {VERDICT_QUESTION} from '../../../domain/advisor/suggestedQuestions';
import {getScamOutcome} from '../../../domain/scam/scamOutcome';
import type {ScamCheck} from '../../../domain/scam/scamRecords';
import {getScamTaskRef} from '../../../domain/scam/scamTaskRules';
import {Button} from '../../../shared/components/Button';
import {useAppNavigation} from '../../../shared/hooks/useAppNavigation';
import {useOpenFix} from '../../../shared/hooks/useOpenFix';

type Props = {check: ScamCheck; maskedText: string | undefined};

export function ResultFooter({check, maskedText}: Props): ReactElement {
  const navigation = useAppNavigation();
  const openFix = useOpenFix();
  const outcome = getScamOutcome(check);
  return (
    <>
      {outcome === 'scam' || outcome === 'suspicious' ? (
        <Button
          label="See next steps"
          onPress={() => openFix(getScamTaskRef({checkId: check.id}))}
        />
      ) : (
        <Button
          label={outcome === 'safe' ? 'Done' : 'Go back and try again'}
          onPress={() => navigation.goBack()}
        />
      )}
      <Button
        variant="text"
        label="Ask advisor about this"
        onPress={() =>
          navigation.navigate('AdvisorChat', {
            tab: 'Scam',
            question: VERDICT_QUESTION,
            pasted: maskedText ?? check.excerpt,
          })
        }
      />
    </>
  );
}
