import {clsx} from 'clsx';
import type {ReactElement, ReactNode} from 'react';
import {View} from 'react-native';
import type {AppData} from '../../domain/appData';
import {getItemGain} from '../../domain/score/fixItems';
import {getScore} from '../../domain/score/score';
import type {ScoreStanding} from '../../domain/score/scoreStanding';
import {AppText} from '../../shared/components/AppText';
import {BrandGradient} from '../../shared/components/BrandGradient';
import {formatCount, formatFixProgress} from '../../shared/formatting/counts';
import {useAppData} from '../../shared/hooks/useAppData';
import {useIsLargeText} from '../../shared/hooks/useIsLargeText';
import {
  selectDoneItems,
  selectOpenItems,
  selectPenalty,
  selectStanding,
} from '../../store/selectors';
import {ScoreGauge} from './ScoreGauge';

const STANDING_TITLES: Record<ScoreStanding, string> = {
  urgent: 'Act now',
  notChecked: 'Not checked yet',
  needsAttention: 'Needs attention',
  improving: 'Getting safer',
  notFullyChecked: 'Not fully checked',
  good: 'All fixes done',
};

function getExplanation(data: AppData, now: Date): string {
  const standing = selectStanding(data, now);
  if (standing === 'notChecked') {
    return 'This starting score only counts your credit freezes.';
  }
  const openItems = selectOpenItems(data, now);
  const progress = `${formatFixProgress(selectDoneItems(data, now).length, openItems.length)}.`;
  if (standing === 'notFullyChecked') {
    return `${progress} Check your email for breaches next.`;
  }
  const gain = openItems[0]
    ? getItemGain(openItems[0], selectPenalty(data, now))
    : 0;
  return gain > 0
    ? `${progress} The next one adds ${formatCount(gain, 'point')}.`
    : progress;
}

export function ScoreCard({children}: {children?: ReactNode}): ReactElement {
  const score = useAppData((data, now) => getScore(selectPenalty(data, now)));
  const isLargeText = useIsLargeText();
  const standing = useAppData(selectStanding);
  const explanation = useAppData(getExplanation);
  return (
    <View className="flex-row flex-wrap items-center justify-center gap-4 overflow-hidden rounded-hero bg-brand p-4">
      <BrandGradient />
      <ScoreGauge score={score} />
      <View
        className={clsx(
          'shrink grow gap-1',
          isLargeText ? 'basis-full' : 'basis-32',
        )}>
        <AppText variant="heading" color="white">
          {STANDING_TITLES[standing]}
        </AppText>
        <AppText variant="secondary" color="white">
          {explanation}
        </AppText>
        {children}
      </View>
    </View>
  );
}
