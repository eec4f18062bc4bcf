import Check from 'lucide-react-native/icons/check';
import type {ReactElement} from 'react';
import {View} from 'react-native';
import {getScore} from '../../domain/score/score';
import {AppText} from '../../shared/components/AppText';
import {Card} from '../../shared/components/Card';
import {Entrance} from '../../shared/components/Entrance';
import {FixItemRow} from '../../shared/components/FixItemRow';
import {Section} from '../../shared/components/Headings';
import {IconTile} from '../../shared/components/IconTile';
import {formatCount, formatFixProgress} from '../../shared/formatting/counts';
import {useAnnouncement} from '../../shared/hooks/useAnnouncement';
import {useAppData} from '../../shared/hooks/useAppData';
import {
  selectDoneItems,
  selectOpenItems,
  selectPenalty,
} from '../../store/selectors';

/** `openScore` is the score when this screen last showed the task unfinished. */
export function FixCompletion({
  openScore,
}: {
  openScore: number | undefined;
}): ReactElement {
  const score = useAppData((data, now) => getScore(selectPenalty(data, now)));
  const nextItem = useAppData((data, now) => selectOpenItems(data, now)[0]);
  const progress = useAppData((data, now) =>
    formatFixProgress(
      selectDoneItems(data, now).length,
      selectOpenItems(data, now).length,
    ),
  );
  const gain = score - (openScore ?? score);
  const text =
    gain > 0
      ? `You gained ${formatCount(gain, 'point')}. Your score is now ${score}.`
      : `${progress}.`;
  useAnnouncement(`This fix is done. ${text}`);
  return (
    <Entrance>
      <View className="gap-3">
        <Card tone="success" className="flex-row items-center gap-3 p-4">
          <IconTile icon={Check} tone="success" fill="solid" />
          <View className="flex-1">
            <AppText variant="heading" color="success">
              This fix is done
            </AppText>
            <AppText>{text}</AppText>
          </View>
        </Card>
        {nextItem && (
          <Section title="Do this next">
            <Card>
              <FixItemRow item={nextItem} />
            </Card>
          </Section>
        )}
        <Section title="Steps" />
      </View>
    </Entrance>
  );
}
