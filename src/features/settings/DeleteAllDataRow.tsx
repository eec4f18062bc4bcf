import Trash from 'lucide-react-native/icons/trash-2';
import {useState, type ReactElement} from 'react';
import {ConfirmSheet} from '../../shared/components/ConfirmSheet';
import {IconTile} from '../../shared/components/IconTile';
import {ListRow} from '../../shared/components/ListRow';
import {Notice} from '../../shared/components/Notice';
import {useAppNavigation} from '../../shared/hooks/useAppNavigation';
import {useAsyncAction} from '../../shared/hooks/useAsyncAction';
import {useRuntime} from '../../shared/hooks/useRuntime';
import {deleteAllData} from '../../store/actions/deleteAllData';

export function DeleteAllDataRow(): ReactElement {
  const runtime = useRuntime();
  const navigation = useAppNavigation();
  const [isConfirming, setIsConfirming] = useState(false);
  const deletion = useAsyncAction(async () => {
    await deleteAllData(runtime);
    setIsConfirming(false);
    // A reset also drops text that other tabs hold in memory, such as a draft question.
    navigation.getParent()?.reset({routes: [{name: 'Tabs'}]});
  });
  return (
    <>
      <ListRow
        leading={<IconTile icon={Trash} tone="danger" />}
        title="Delete all data"
        subtitle="Erase your results from this phone"
        onPress={() => setIsConfirming(true)}
      />
      <ConfirmSheet
        isVisible={isConfirming}
        title="Delete all data?"
        text="This erases your checks, fixes, sites, freezes, broker details and advisor history, and unpairs your computer. It can't be undone."
        confirmLabel="Delete everything"
        isConfirming={deletion.isPending}
        onConfirm={deletion.run}
        onClose={() => setIsConfirming(false)}>
        <Notice
          tone="muted"
          text="Your plan, its usage counts and your settings stay, and you won't see the welcome cards again. This doesn't cancel a subscription."
        />
        {deletion.failure && (
          <Notice
            tone="danger"
            title="Not everything was erased"
            text="Please try again. If it keeps failing, restart your phone first."
          />
        )}
      </ConfirmSheet>
    </>
  );
}
