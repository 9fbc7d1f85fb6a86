import { LogOut } from 'lucide-react';
import type { ReactNode } from 'react';
import { Link, useLocation } from 'wouter';
import { useLanguage } from '@/lib/i18n';
import { useOfficeText } from '@/locales/office';
import { Button } from '@/ui/Button';
import { LanguageSwitch } from '@/ui/LanguageSwitch';
import { type ConsolePage, MENU_GROUPS } from './consolePage';
import { signOut, useOfficeUser } from './session';

export function SideMenu({ pages, onChoose }: { pages: ConsolePage[]; onChoose?: () => void }): ReactNode {
  const t = useOfficeText();
  const language = useLanguage();
  const user = useOfficeUser();
  const [location] = useLocation();
  const groups = MENU_GROUPS.filter((group) => pages.some((page) => page.group === group));

  return (
    <>
      <nav aria-label={t('menu')} className="flex flex-1 flex-col gap-3">
        {groups.map((group) => (
          <div key={group}>
            <p className="px-3 py-1 text-xs font-semibold uppercase tracking-wide text-quiet">{t(group)}</p>
            {pages
              .filter((page) => page.group === group)
              .map(({ path, title, icon: Icon }) => (
                <Link
                  key={path}
                  href={path}
                  onClick={onChoose}
                  aria-current={`${location}/`.startsWith(`${path}/`) ? 'page' : undefined}
                  className="flex min-h-touch items-center gap-3 rounded-button px-3 text-sm text-label hover:bg-tile active:bg-accent-tint aria-[current]:bg-accent-tint aria-[current]:font-semibold aria-[current]:text-accent"
                >
                  <Icon size={18} className="shrink-0" />
                  {title[language]}
                </Link>
              ))}
          </div>
        ))}
      </nav>
      <div className="border-t py-2">
        <p className="px-3 text-sm font-medium">{user.storeName ?? t('headOffice')}</p>
        <p className="mb-1 px-3 text-xs text-quiet">{user.email}</p>
        <div className="flex flex-wrap justify-between px-1 *:!px-2">
          <LanguageSwitch />
          <Button variant="plain" icon={LogOut} onClick={signOut}>
            {t('signOut')}
          </Button>
        </div>
      </div>
    </>
  );
}
