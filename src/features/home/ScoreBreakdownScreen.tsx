import type {ReactElement} from 'react';
import type {TaskArea} from '../../../core/records';
import {isUnstartedBreach} from '../../domain/score/fixItems';
import {
  getPenalty,
  MAXIMUM_SCORE,
  POINTS_BY_FACTOR,
  SCORE_FACTORS,
  type ScoreFactor,
} from '../../domain/score/score';
import {AREAS} from '../../shared/areas';
import {ListCard} from '../../shared/components/Card';
import {Section} from '../../shared/components/Headings';
import {IconTile} from '../../shared/components/IconTile';
import {ListRow} from '../../shared/components/ListRow';
import {Notice} from '../../shared/components/Notice';
import {Pill} from '../../shared/components/Pill';
import {Screen} from '../../shared/components/Screen';
import {TextLink} from '../../shared/components/TextLink';
import {formatCount, formatNumber} from '../../shared/formatting/counts';
import {useAppData} from '../../shared/hooks/useAppData';
import type {ScreenProps} from '../../shared/routes';
import {selectFactorCounts, selectOpenItems} from '../../store/selectors';
import {ScoreCard} from './ScoreCard';

const FACTOR_DISPLAYS: Record<ScoreFactor, {title: string; area: TaskArea}> = {
  breachTasks: {title: 'Open breach fixes', area: 'email'},
  unfrozenBureaus: {title: 'Bureaus not frozen', area: 'freeze'},
  findings: {title: 'Password problems', area: 'password'},
  brokerListings: {title: 'Data broker listings', area: 'broker'},
  weakSignIns: {title: 'Password-only accounts', area: 'mfa'},
};

export function ScoreBreakdownScreen({
  navigation,
}: ScreenProps<'ScoreBreakdown'>): ReactElement {
  const counts = useAppData(selectFactorCounts);
  const unstartedCount = useAppData(
    (data, now) => selectOpenItems(data, now).filter(isUnstartedBreach).length,
  );
  const penalty = getPenalty(counts);
  return (
    <Screen title="How it adds up">
      <ScoreCard />
      {unstartedCount > 0 && (
        <Notice
          tone="warning"
          title={`${formatCount(unstartedCount, 'breach is', 'breaches are')} not in your score yet`}
          text="A breach counts from when you start its fix until you finish it.">
          <TextLink
            label="See what to fix"
            onPress={() =>
              navigation.popTo('Tabs', {
                screen: 'Fixes',
                params: {area: 'email'},
              })
            }
          />
        </Notice>
      )}
      <Section title={`You start at ${MAXIMUM_SCORE}`}>
        <ListCard>
          {SCORE_FACTORS.map(factor => {
            const {title, area} = FACTOR_DISPLAYS[factor];
            const count = counts[factor];
            const points = POINTS_BY_FACTOR[factor];
            // Breach fixes span two areas, so that row opens the whole list.
            const params = {area: factor === 'breachTasks' ? undefined : area};
            return (
              <ListRow
                key={factor}
                leading={
                  <IconTile
                    icon={AREAS[area].icon}
                    tone={count > 0 ? AREAS[area].tone : 'muted'}
                  />
                }
                title={title}
                subtitle={
                  count > 0
                    ? `${formatNumber(count)} at ${points} points each`
                    : `None counted · ${points} points each`
                }
                badge={
                  count > 0 ? (
                    <Pill
                      tone="danger"
                      label={`−${formatNumber(count * points)}`}
                    />
                  ) : undefined
                }
                onPress={
                  count > 0
                    ? () => navigation.popTo('Tabs', {screen: 'Fixes', params})
                    : undefined
                }
              />
            );
          })}
        </ListCard>
      </Section>
      {penalty > MAXIMUM_SCORE && (
        <Notice
          title="Every fix still counts"
          text={`The score stops at 0. It starts to rise once you win back more than ${formatNumber(penalty - MAXIMUM_SCORE)} points.`}
        />
      )}
      <Notice
        tone="muted"
        text="The score only knows what you have checked. A high score doesn't mean nothing has leaked."
      />
    </Screen>
  );
}
