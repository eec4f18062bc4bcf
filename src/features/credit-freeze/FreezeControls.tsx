import {useState, type ReactElement} from 'react';
import {View} from 'react-native';
import type {Bureau} from '../../../core/records';
import {BUREAU_GUIDES} from '../../content/bureaus';
import {markFrozen, markNotFrozen} from '../../domain/freezes/freezeChanges';
import {AppText} from '../../shared/components/AppText';
import {Button} from '../../shared/components/Button';
import {ButtonRow} from '../../shared/components/ButtonRow';
import {ConfirmSheet} from '../../shared/components/ConfirmSheet';
import {formatDate} from '../../shared/formatting/dates';
import {useRuntime} from '../../shared/hooks/useRuntime';
import {LiftSheet} from './LiftSheet';

type Props = {
  bureau: Bureau;
  /** Defined while a lift is in force. */
  liftUntil: string | undefined;
};

/** The body of a bureau's card while it holds a freeze. */
export function FreezeControls({bureau, liftUntil}: Props): ReactElement {
  const {store} = useRuntime();
  const [openSheet, setOpenSheet] = useState<'lift' | 'undo'>();
  const {name, accessReminder, freezeTiming} = BUREAU_GUIDES[bureau];
  const closeSheet = (): void => setOpenSheet(undefined);
  return (
    <View className="gap-1 px-4 pb-2 pt-4">
      {liftUntil ? (
        <View className="gap-3">
          <AppText>
            Lenders can see your {name} report through {formatDate(liftUntil)}.
            Then it is frozen again by itself.
          </AppText>
          <AppText variant="secondary" color="muted">
            Change or end the lift at {name} first, then record it here.
          </AppText>
          <ButtonRow>
            <Button
              variant="secondary"
              label="Change date"
              className="grow"
              onPress={() => setOpenSheet('lift')}
            />
            <Button
              variant="secondary"
              label="End lift"
              className="grow"
              onPress={() =>
                store.update((draft, now) => markFrozen(draft, bureau, now))
              }
            />
          </ButtonRow>
        </View>
      ) : (
        <View className="gap-3">
          <AppText>{accessReminder}</AppText>
          <AppText variant="secondary" color="muted">
            Just asked for it? {freezeTiming}
          </AppText>
          <Button
            variant="secondary"
            label="Temporarily lift"
            onPress={() => setOpenSheet('lift')}
          />
        </View>
      )}
      <Button
        variant="text"
        label="Mark not frozen"
        onPress={() => setOpenSheet('undo')}
      />
      {openSheet === 'lift' && (
        <LiftSheet bureau={bureau} liftUntil={liftUntil} onClose={closeSheet} />
      )}
      <ConfirmSheet
        isVisible={openSheet === 'undo'}
        title={`Mark ${name} not frozen?`}
        text={`This clears the date saved here. It doesn't change anything at ${name}.`}
        confirmLabel="Yes, it's not frozen"
        onConfirm={() =>
          store.update((draft, now) => markNotFrozen(draft, bureau, now))
        }
        onClose={closeSheet}
      />
    </View>
  );
}
