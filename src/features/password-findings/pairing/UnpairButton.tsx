import {useState, type ReactElement} from 'react';
import {Button} from '../../../shared/components/Button';
import {ConfirmSheet} from '../../../shared/components/ConfirmSheet';
import {useRuntime} from '../../../shared/hooks/useRuntime';
import {unpairDesktop} from '../../../store/actions/syncActions';

type Props = {
  label: string;
  /** Tells the user what unpairing removes. */
  text: string;
};

export function UnpairButton({label, text}: Props): ReactElement {
  const runtime = useRuntime();
  const [isConfirming, setIsConfirming] = useState(false);

  function confirmUnpair(): void {
    setIsConfirming(false);
    void unpairDesktop(runtime);
  }

  return (
    <>
      <Button
        variant="dangerText"
        label={label}
        onPress={() => setIsConfirming(true)}
      />
      <ConfirmSheet
        isVisible={isConfirming}
        title="Unpair your computer?"
        text={text}
        confirmLabel="Yes, unpair"
        onConfirm={confirmUnpair}
        onClose={() => setIsConfirming(false)}
      />
    </>
  );
}
