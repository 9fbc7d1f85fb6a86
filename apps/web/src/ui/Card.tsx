import type { LucideIcon } from 'lucide-react';
import type { ReactNode } from 'react';

interface Props {
  title?: string;
  icon?: LucideIcon;
  actions?: ReactNode;
  children: ReactNode;
}

export function Card({ title, icon: Icon, actions, children }: Props): ReactNode {
  return (
    <section className="flex min-w-0 flex-col gap-3 rounded-card border bg-surface p-4 sm:p-5">
      {title && (
        <div className="flex flex-wrap items-center gap-2">
          {Icon && <Icon size={20} className="shrink-0 text-accent" />}
          <h2 className="min-w-0 grow basis-20 font-bold">{title}</h2>
          {actions}
        </div>
      )}
      {children}
    </section>
  );
}
