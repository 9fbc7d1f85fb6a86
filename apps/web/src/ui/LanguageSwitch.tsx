import { Globe } from 'lucide-react';
import type { ReactNode } from 'react';
import { chooseLanguage, useLanguage } from '@/lib/i18n';
import { Button } from './Button';

const NAMES = { ja: '日本語', en: 'English' };

export function LanguageSwitch(): ReactNode {
  const other = useLanguage() === 'ja' ? 'en' : 'ja';
  return (
    <Button
      variant="plain"
      icon={Globe}
      lang={other}
      className="shrink-0"
      onClick={() => chooseLanguage(other)}
    >
      {NAMES[other]}
    </Button>
  );
}
