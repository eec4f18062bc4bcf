import type {ReactElement, ReactNode} from 'react';
import {PageTitle} from './PageTitle';

export function PageHeader({
  title,
  subtitle,
  children,
}: {
  title: string;
  subtitle: string;
  children?: ReactNode;
}): ReactElement {
  return (
    <header className="mb-1 flex flex-wrap items-center gap-2">
      <div className="min-w-0 flex-1 basis-72">
        <PageTitle>{title}</PageTitle>
        <p className="text-muted">{subtitle}</p>
      </div>
      {children}
    </header>
  );
}
