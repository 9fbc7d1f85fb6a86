import { LoaderCircle, type LucideIcon } from 'lucide-react';
import type { ComponentProps, ReactNode } from 'react';

const VARIANTS = {
  solid: 'border-transparent bg-accent text-surface hover:bg-accent-mid disabled:bg-accent-disabled',
  outline: 'bg-surface text-label hover:bg-tile disabled:opacity-50',
  danger: 'border-transparent bg-danger text-surface hover:bg-red-ink disabled:opacity-50',
  plain: 'border-transparent text-accent hover:bg-accent-tint disabled:opacity-50',
};
export type ButtonVariant = keyof typeof VARIANTS;

/** For a link that looks like a button. */
export const buttonClass = (variant: ButtonVariant): string =>
  `inline-flex min-h-touch min-w-touch items-center justify-center gap-2 rounded-button border px-3.5 py-1 text-center text-sm font-semibold transition active:scale-[0.97] disabled:pointer-events-none ${VARIANTS[variant]}`;

interface Props extends ComponentProps<'button'> {
  variant?: ButtonVariant;
  icon?: LucideIcon;
  /** Shows a spinner and ignores presses, but keeps the focus. */
  busy?: boolean;
}

export function Button({
  variant = 'solid',
  icon,
  busy,
  className = '',
  children,
  onClick,
  ...rest
}: Props): ReactNode {
  const Icon = busy ? LoaderCircle : icon;
  return (
    <button
      type="button"
      aria-disabled={busy || undefined}
      onClick={busy ? (event) => event.preventDefault() : onClick}
      className={`${buttonClass(variant)} ${children ? '' : '!px-0'} ${className}`}
      {...rest}
    >
      {Icon && <Icon size={18} className={`shrink-0 ${busy ? 'animate-spin' : ''}`} />}
      {children}
    </button>
  );
}
