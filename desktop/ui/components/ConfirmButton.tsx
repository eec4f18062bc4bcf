import {useMutation} from '@tanstack/react-query';
import type {LucideIcon} from 'lucide-react';
import {useId, useRef} from 'react';
import type {ReactElement} from 'react';
import {Button} from './Button';
import {InlineError} from './InlineError';

type ConfirmButtonProps = {
  label: string;
  icon: LucideIcon;
  question: string;
  consequence: string;
  onConfirm: () => Promise<void>;
};

/** A button whose destructive action runs after confirmation in a modal dialog. */
export function ConfirmButton({
  label,
  icon,
  question,
  consequence,
  onConfirm,
}: ConfirmButtonProps): ReactElement {
  const dialog = useRef<HTMLDialogElement>(null);
  const id = useId();
  const action = useMutation({
    mutationFn: onConfirm,
    onSuccess: () => dialog.current?.close(),
  });

  return (
    <>
      <Button
        variant="outlined"
        icon={icon}
        onClick={() => dialog.current?.showModal()}>
        {label}
      </Button>
      <dialog
        ref={dialog}
        aria-labelledby={`${id}-question`}
        aria-describedby={`${id}-consequence`}
        onClose={action.reset}
        className="w-[440px] space-y-3 rounded-hero border bg-surface p-6 text-text shadow-2xl backdrop:bg-black/50">
        <h2 id={`${id}-question`} className="text-heading font-bold">
          {question}
        </h2>
        <p id={`${id}-consequence`} className="text-muted">
          {consequence}
        </p>
        {action.isError && (
          <InlineError>That didn’t work. Try again.</InlineError>
        )}
        <div className="flex justify-end gap-2 pt-3">
          <Button variant="outlined" onClick={() => dialog.current?.close()}>
            Cancel
          </Button>
          <Button
            variant="danger"
            isBusy={action.isPending}
            onClick={() => action.mutate()}>
            {label}
          </Button>
        </div>
      </dialog>
    </>
  );
}
