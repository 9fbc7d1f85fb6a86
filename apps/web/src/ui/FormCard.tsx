import { getChain } from '@loyalty/contract/chain';
import type { ReactNode } from 'react';
import { useCall } from '@/api/hooks';
import { useTitle } from '@/lib/useTitle';
import { LanguageSwitch } from './LanguageSwitch';

interface Props {
  title: string;
  lead?: ReactNode;
  children: ReactNode;
}

/** A whole page that is one centred card, under the chain's name. */
export function FormCard({ title, lead, children }: Props): ReactNode {
  const chain = useCall(getChain, {});
  useTitle(title);
  return (
    <div className="mx-auto flex max-w-[27rem] flex-col gap-2 pb-10 pt-2 min-[344px]:px-3 sm:pt-[8vh]">
      <header className="flex flex-wrap items-center justify-between gap-x-2 pl-4">
        <p className="min-w-0 font-bold text-accent">{chain.data?.name}</p>
        <LanguageSwitch />
      </header>
      <main className="flex flex-col gap-5 rounded-pill bg-surface px-4 py-6 shadow-[0_4px_16px] shadow-shade/[0.08] min-[380px]:px-5 sm:px-7 sm:py-8">
        <div>
          <h1 className="text-[min(1.5rem,11vw)] font-bold leading-snug">{title}</h1>
          {lead && <p className="mt-1 text-sm text-quiet">{lead}</p>}
        </div>
        {children}
      </main>
    </div>
  );
}
