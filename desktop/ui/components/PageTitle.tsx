import type {ReactElement, ReactNode} from 'react';

function focusElement(element: HTMLElement | null): void {
  element?.focus({preventScroll: true});
}

/** Takes focus when it appears, so that a screen reader announces the new view. */
export function PageTitle({children}: {children: ReactNode}): ReactElement {
  return (
    <h1
      ref={focusElement}
      tabIndex={-1}
      className="text-title font-extrabold tracking-tight">
      {children}
    </h1>
  );
}
