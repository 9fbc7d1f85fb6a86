import type { RegularHours } from '@loyalty/rules/hours/schedule';
import { writeHours } from '@loyalty/rules/hours/write';
import type { ReactNode } from 'react';
import { useLanguage } from '@/lib/i18n';
import { useStoresText } from '@/locales/stores';

/** Hours as they were understood, whatever words they were typed in. */
export function HoursLines({ regular, note }: { regular: RegularHours; note?: string | null }): ReactNode {
  const t = useStoresText();
  const { hours, closed } = writeHours(regular, useLanguage());
  return (
    <div className="whitespace-pre-line text-sm tabular-nums">
      {hours ? <p>{hours}</p> : <p className="text-quiet">{t('noHours')}</p>}
      {closed && <p>{t('closedOn', { days: closed })}</p>}
      {note && <p className="text-xs text-quiet">{note}</p>}
    </div>
  );
}
