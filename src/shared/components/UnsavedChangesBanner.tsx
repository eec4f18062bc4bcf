import Save from 'lucide-react-native/icons/save';
import type {ReactElement} from 'react';
import {View} from 'react-native';
import {useStore} from 'zustand';
import {useAsyncAction} from '../hooks/useAsyncAction';
import {useRuntime} from '../hooks/useRuntime';
import {Notice} from './Notice';
import {TextLink} from './TextLink';

export function UnsavedChangesBanner(): ReactElement | null {
  const {store} = useRuntime();
  const hasUnsavedChanges = useStore(store, state => state.hasUnsavedChanges);
  const save = useAsyncAction(() => store.flush());
  if (!hasUnsavedChanges) {
    return null;
  }
  return (
    <View role="alert" className="px-4 py-2">
      <Notice
        tone="danger"
        icon={Save}
        title="Your latest changes aren't saved yet"
        text="Your phone may be out of space. Keep Porchlight open and try again.">
        <TextLink label="Save again" onPress={save.run} />
      </Notice>
    </View>
  );
}
