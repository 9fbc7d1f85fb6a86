import { ArrowLeft } from 'lucide-react';
import type { ReactNode } from 'react';
import { Link } from 'wouter';
import { useTitle } from '@/lib/useTitle';
import { useOfficeText } from '@/locales/office';
import { buttonClass } from '@/ui/Button';

interface Props {
  title: string;
  lead?: ReactNode;
  /** The path of the page above this one. */
  back?: string;
  actions?: ReactNode;
  children: ReactNode;
}

export function Page({ title, lead, back, actions, children }: Props): ReactNode {
  const t = useOfficeText();
  useTitle(title);
  return (
    <div className="mx-auto flex max-w-6xl flex-col gap-4">
      <div className="flex flex-wrap items-center gap-x-2 gap-y-3">
        {back && (
          <Link
            href={back}
            aria-label={t('back')}
            className={`${buttonClass('plain')} -ml-2 !px-0 print:hidden`}
          >
            <ArrowLeft size={20} />
          </Link>
        )}
        <div className="min-w-0 flex-1 basis-56">
          <h1 className="text-[min(1.5rem,11vw)] font-bold leading-snug">{title}</h1>
          {lead && <p className="mt-1 text-sm text-quiet">{lead}</p>}
        </div>
        {actions && <div className="flex flex-wrap gap-2 print:hidden">{actions}</div>}
      </div>
      {children}
    </div>
  );
}
