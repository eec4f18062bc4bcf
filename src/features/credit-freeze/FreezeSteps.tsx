import type {ReactElement} from 'react';
import {View} from 'react-native';
import type {Bureau} from '../../../core/records';
import {BUREAU_GUIDES} from '../../content/bureaus';
import {markFrozen} from '../../domain/freezes/freezeChanges';
import {getFreezeTaskRef} from '../../domain/freezes/freezeTask';
import {startTask} from '../../domain/tasks/taskTransitions';
import {AppText} from '../../shared/components/AppText';
import {BrowserFailureText} from '../../shared/components/BrowserFailureText';
import {Button} from '../../shared/components/Button';
import {ButtonRow} from '../../shared/components/ButtonRow';
import {NumberedSteps} from '../../shared/components/Steps';
import {useAsyncAction} from '../../shared/hooks/useAsyncAction';
import {useRuntime} from '../../shared/hooks/useRuntime';

/** The body of a bureau's card while it holds no freeze. */
export function FreezeSteps({bureau}: {bureau: Bureau}): ReactElement {
  const {services, store} = useRuntime();
  const {name, url, freezeSteps} = BUREAU_GUIDES[bureau];
  const openSite = useAsyncAction(() => {
    store.update((draft, now) =>
      startTask(draft, getFreezeTaskRef(bureau), now),
    );
    return services.linkOpener.openUrl(url);
  });
  // "Open site" replaces the steps' own link.
  const steps = freezeSteps.map(({text, phone}) => ({text, phone}));
  return (
    <View className="gap-4 p-4">
      <NumberedSteps steps={steps} />
      <ButtonRow>
        <Button label="Open site" className="grow" onPress={openSite.run} />
        <Button
          variant="secondary"
          label="Mark frozen"
          className="grow"
          onPress={() =>
            store.update((draft, now) => markFrozen(draft, bureau, now))
          }
        />
      </ButtonRow>
      {openSite.failure && <BrowserFailureText url={url} />}
      <AppText variant="secondary" color="muted">
        "Mark frozen" only records what you did at {name}.
      </AppText>
    </View>
  );
}
