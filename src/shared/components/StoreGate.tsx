import Download from 'lucide-react-native/icons/download';
import HardDrive from 'lucide-react-native/icons/hard-drive';
import {useEffect, type ReactNode} from 'react';
import {View} from 'react-native';
import {useStore} from 'zustand';
import {useAsyncAction} from '../hooks/useAsyncAction';
import {useRuntime} from '../hooks/useRuntime';
import {Button} from './Button';
import {Logo} from './Logo';
import {Screen} from './Screen';
import {StateView} from './StateView';

/** Shows its children only over loaded data, so a failed read never looks like an empty, clean install. */
export function StoreGate({children}: {children: ReactNode}): ReactNode {
  const {store} = useRuntime();
  const loadStatus = useStore(store, state => state.loadStatus);
  const retry = useAsyncAction(() => store.load());
  useEffect(() => {
    void store.load();
  }, [store]);

  switch (loadStatus) {
    case 'ready':
      return children;
    case 'loading':
      return (
        <View className="flex-1 items-center justify-center bg-background">
          <Logo size={96} />
        </View>
      );
    case 'failed':
      return (
        <Screen
          footer={
            <Button
              label="Try again"
              isLoading={retry.isPending}
              onPress={retry.run}
            />
          }>
          <StateView
            icon={HardDrive}
            title="We couldn't open your results"
            text="Nothing was changed or deleted. If this keeps happening, restart your phone."
          />
        </Screen>
      );
    case 'newerFormat':
      return (
        <Screen>
          <StateView
            icon={Download}
            title="Please update Porchlight"
            text="A newer version saved your results. Update the app from your app store to open them."
          />
        </Screen>
      );
  }
}
