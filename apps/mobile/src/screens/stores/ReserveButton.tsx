import type { Store } from '@loyalty/contract/stores';
import type { Language } from '@loyalty/rules/format';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ConfirmDialog } from '@/components/organisms/ConfirmDialog/ConfirmDialog';
import { Button } from '@/components/ui/Button/Button';
import { serverOrigin } from '@/lib/env';
import { useFormat } from '@/lib/format';
import { dial, openDirections, openPage } from '@/lib/outsideLinks';
import { useIsOnline } from '@/src/hooks/useIsOnline';
import { notifyFailure } from '@/src/state/toast';

/** The branch's own page, else ours. Any other scheme could run a script or start another app. */
function bookingPage({ reservationUrl, bookingSeats, code }: Store, language: Language): string | null {
  if (reservationUrl && /^https?:\/\//i.test(reservationUrl)) return reservationUrl;
  return bookingSeats ? `${serverOrigin()}/book/${encodeURIComponent(code)}?lang=${language}` : null;
}

/** Always does something: with no page to open it offers a call, and with no phone the way there. */
export function ReserveButton({ store }: { store: Store }): ReactNode {
  const { t } = useTranslation();
  const page = bookingPage(store, useFormat().language);
  const isOnline = useIsOnline();
  const [isOffering, setIsOffering] = useState(false);
  const { phone } = store;

  function reserve(): void {
    if (page && (isOnline || !phone)) openPage(page).catch(notifyFailure);
    else setIsOffering(true);
  }

  function accept(): void {
    setIsOffering(false);
    (phone ? dial(phone) : openDirections(store)).catch(notifyFailure);
  }

  return (
    <>
      <Button large icon="calendar" label={t('stores.reserve')} onPress={reserve} />
      <ConfirmDialog
        isOpen={isOffering}
        title={phone ? t('stores.reserveByPhone') : store.name}
        message={
          phone ? t(page ? 'stores.phoneWhileOffline' : 'stores.phoneOnly', { phone }) : t('stores.walkIn')
        }
        confirmLabel={t(phone ? 'stores.call' : 'stores.navigate')}
        onConfirm={accept}
        onClose={() => setIsOffering(false)}
      />
    </>
  );
}
