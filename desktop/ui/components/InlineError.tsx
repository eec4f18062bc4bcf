import {CircleAlert} from 'lucide-react';
import type {ReactElement, ReactNode} from 'react';

export const SAVE_ERROR_TEXT = 'That change wasn’t saved. Try again.';

export function InlineError({
  id,
  children,
}: {
  id?: string;
  children: ReactNode;
}): ReactElement {
  return (
    <p id={id} role="alert" className="flex gap-2 text-secondary text-danger">
      <CircleAlert size={16} className="mt-0.5 shrink-0" />
      {children}
    </p>
  );
}
