import clsx from 'clsx';
import {LoaderCircle} from 'lucide-react';
import type {LucideIcon} from 'lucide-react';
import type {ComponentProps, ReactElement} from 'react';

const VARIANT_CLASSES = {
  filled: 'bg-accent text-on-accent hover:brightness-95',
  soft: 'bg-accent-soft text-accent hover:ring-1 hover:ring-accent',
  outlined: 'border bg-surface text-text hover:border-outline',
  plain: 'text-text hover:underline',
  danger: 'bg-danger text-surface hover:brightness-95',
};

type ButtonProps = ComponentProps<'button'> & {
  variant?: keyof typeof VARIANT_CLASSES;
  icon?: LucideIcon;
  /** Shows a spinner and ignores clicks, but unlike `disabled` keeps the focus. */
  isBusy?: boolean;
};

export function Button({
  variant = 'filled',
  icon,
  isBusy = false,
  className,
  children,
  onClick,
  ...props
}: ButtonProps): ReactElement {
  const Icon = isBusy ? LoaderCircle : icon;
  return (
    <button
      type="button"
      aria-disabled={isBusy || undefined}
      onClick={event => (isBusy ? event.preventDefault() : onClick?.(event))}
      className={clsx(
        'inline-flex min-h-11 shrink-0 items-center justify-center gap-2 rounded-icon px-4 text-[15px] font-semibold motion-safe:transition-transform motion-safe:active:scale-[0.97]',
        VARIANT_CLASSES[variant],
        className,
      )}
      {...props}>
      {Icon && (
        <Icon
          size={18}
          className={clsx(isBusy && 'motion-safe:animate-spin')}
        />
      )}
      {children}
    </button>
  );
}
