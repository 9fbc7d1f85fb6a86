import { getChain } from '@loyalty/contract/chain';
import { Menu } from 'lucide-react';
import { type ReactNode, useState } from 'react';
import { Redirect, Route, Switch } from 'wouter';
import { useCall } from '@/api/hooks';
import { useOfficeText } from '@/locales/office';
import { Button } from '@/ui/Button';
import { Dialog } from '@/ui/Dialog';
import { pages } from './pages';
import { useOfficeUser } from './session';
import { SideMenu } from './SideMenu';

export function Shell(): ReactNode {
  const t = useOfficeText();
  const { storeId } = useOfficeUser();
  const chainName = useCall(getChain, {}).data?.name;
  const [isMenuOpen, setMenuOpen] = useState(false);
  const allowed = pages.filter((page) => !storeId || page.forBranches);
  const closeMenu = (): void => setMenuOpen(false);

  return (
    <div className="lg:flex print:block">
      <aside className="sticky top-0 hidden h-dvh w-64 max-w-[30vw] shrink-0 flex-col gap-3 overflow-y-auto border-r bg-surface px-3 pt-3 lg:flex print:!hidden">
        <p className="min-h-10 shrink-0 px-3 pt-2 text-lg font-bold text-accent">{chainName}</p>
        <SideMenu pages={allowed} />
      </aside>
      <header className="flex items-center gap-1 border-b bg-surface px-2 py-1 lg:hidden print:hidden">
        <Button variant="plain" icon={Menu} aria-label={t('menu')} onClick={() => setMenuOpen(true)} />
        <p className="min-w-0 font-bold text-accent">{chainName}</p>
      </header>
      {isMenuOpen && (
        <Dialog title={t('menu')} onClose={closeMenu}>
          <SideMenu pages={allowed} onChoose={closeMenu} />
        </Dialog>
      )}
      <main className="min-w-0 flex-1 p-4 sm:p-6 lg:p-8 print:!p-0.5">
        <Switch>
          {allowed.map(({ path, component: Content }) => (
            <Route key={path} path={`${path}/*?`}>
              <Content />
            </Route>
          ))}
          {allowed[0] && <Redirect to={allowed[0].path} replace />}
        </Switch>
      </main>
    </div>
  );
}
