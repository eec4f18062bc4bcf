import type {ReactElement} from 'react';
import {View} from 'react-native';
import {
  getOutcomeGuide,
  getScamOutcome,
} from '../../../domain/scam/scamOutcome';
import type {ScamCheck} from '../../../domain/scam/scamRecords';
import {AppText} from '../../../shared/components/AppText';
import {Card} from '../../../shared/components/Card';
import {IconTile} from '../../../shared/components/IconTile';
import {useAnnouncement} from '../../../shared/hooks/useAnnouncement';
import {OUTCOME_DISPLAYS} from '../outcomeDisplays';

export function VerdictCard({check}: {check: ScamCheck}): ReactElement {
  const outcome = getScamOutcome(check);
  const {headline, icon, tone} = OUTCOME_DISPLAYS[outcome];
  const advice =
    outcome === 'inconclusive'
      ? 'It could still be a scam.'
      : getOutcomeGuide(check).whatToDo;
  useAnnouncement(`${headline}. ${advice}`);
  return (
    <Card tone={tone} className="flex-row items-center gap-3 p-4">
      <IconTile icon={icon} tone={tone} fill="solid" />
      <View className="flex-1">
        <AppText
          variant="heading"
          role="heading"
          color={tone === 'muted' ? 'text' : tone}>
          {headline}
        </AppText>
        <AppText>{advice}</AppText>
      </View>
    </Card>
  );
}
