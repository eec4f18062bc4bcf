import Trash from 'lucide-react-native/icons/trash-2';
import {useState, type ReactElement} from 'react';
import {ConfirmSheet} from '../../shared/components/ConfirmSheet';
import {IconButton} from '../../shared/components/IconButton';

export function ClearHistoryButton({
  onClear,
}: {
  onClear: () => void;
}): ReactElement {
  const [isConfirming, setIsConfirming] = useState(false);
  return (
    <>
      <IconButton
        icon={Trash}
        color="muted"
        label="Clear history"
        onPress={() => setIsConfirming(true)}
      />
      <ConfirmSheet
        isVisible={isConfirming}
        title="Clear advisor history?"
        text="This erases every question and answer from this phone. It doesn't give questions back."
        confirmLabel="Clear"
        onConfirm={() => {
          setIsConfirming(false);
          onClear();
        }}
        onClose={() => setIsConfirming(false)}
      />
    </>
  );
}
