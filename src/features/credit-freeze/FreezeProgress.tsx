import {clsx} from 'clsx';
import type {ReactElement} from 'react';
import {View} from 'react-native';
import {BUREAUS} from '../../../core/records';
import type {FreezeStates} from '../../domain/freezes/freezeStates';
import {PageTitle} from '../../shared/components/Headings';
import {useAnnouncement} from '../../shared/hooks/useAnnouncement';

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
            ? 'Well done. Applying for a loan or a card? Tap a bureau to lift its freeze.'
            : "Free, and it doesn't affect your credit score."
        }
      />
      <View aria-hidden className="flex-row gap-1.5">
        {BUREAUS.map(bureau => (
          <View
            key={bureau}
            className={clsx(
              'h-2 flex-1 rounded-full',
              states[bureau] === 'frozen' ? 'bg-success' : 'bg-border',
            )}
          />
        ))}
      </View>
    </View>
  );
}
