import type {ComponentProps, ReactElement, ReactNode} from 'react';
import {Illustration} from './Illustration';
import {PageTitle} from './PageTitle';

type FullPageMessageProps = ComponentProps<typeof Illustration> & {
  title: string;
  description: string;
  children?: ReactNode;
};

export function FullPageMessage({
  title,
  description,
  children,
  ...illustration
}: FullPageMessageProps): ReactElement {
  return (
    <div className="m-auto flex w-full max-w-xl flex-col items-center gap-6 py-6">
      <Illustration {...illustration} />
      <div className="space-y-2 text-center">
        <PageTitle>{title}</PageTitle>
        <p className="text-balance text-muted">{description}</p>
      </div>
      {children}
    </div>
  );
}
