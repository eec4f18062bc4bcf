import {clsx} from 'clsx';
import type {ReactElement} from 'react';
import {View} from 'react-native';
import {BUREAUS, type FreezeState} from '../../../core/records';
import type {FreezeStates} from '../../domain/freezes/freezeStates';
import {PageTitle} from '../../shared/components/Headings';
import {useAnnouncement} from '../../shared/hooks/useAnnouncement';

const SEGMENT_CLASSES: Record<FreezeState, string> = {
  frozen: 'bg-success',
  lifted: 'bg-accent',
  notFrozen: 'bg-border',
};

export function FreezeProgress({states}: {states: FreezeStates}): ReactElement {
  const frozenCount = BUREAUS.filter(
    bureau => states[bureau] === 'frozen',
  ).length;
  const title = `${frozenCount} of ${BUREAUS.length} frozen`;
  useAnnouncement(title);
  return (
    <View className="gap-3 pb-1">
      <PageTitle
        title={title}
        subtitle={
          frozenCount === BUREAUS.length
            ? 'Well done. Lift a freeze before you apply for a loan or a card.'
            : "Free, and it doesn't affect your credit score."
        }
      />
      <View aria-hidden className="flex-row gap-1.5">
        {BUREAUS.map(bureau => (
          <View
            key={bureau}
            className={clsx(
              'h-2 flex-1 rounded-full',
              SEGMENT_CLASSES[states[bureau]],
            )}
          />
        ))}
      </View>
    </View>
  );
}
