import type { LucideIcon } from 'lucide-react';
import type { ReactNode } from 'react';

interface Props {
  title: string;
  icon: LucideIcon;
  /** Beside the title. */
  aside?: string;
  children: ReactNode;
}

export function Step({ title, icon: Icon, aside, children }: Props): ReactNode {
  return (
    <div role="group" aria-label={title} className="flex flex-col gap-2">
      <div className="flex flex-wrap items-center gap-x-2">
        <Icon size={20} className="text-accent" />
        <h2 className="grow font-bold">{title}</h2>
        <p className="text-xs text-quiet">{aside}</p>
      </div>
      {children}
    </div>
  );
}
