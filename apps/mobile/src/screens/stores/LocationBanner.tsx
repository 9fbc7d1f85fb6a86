import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Notice } from '@/components/atoms/Notice/Notice';
import { ConfirmDialog } from '@/components/organisms/ConfirmDialog/ConfirmDialog';
import { openLocationSettings } from '@/lib/location';
import { locate } from '@/src/hooks/usePosition';
import { notify, notifyFailure } from '@/src/state/toast';

/** Leads to the system's prompt or, once that will no longer show, to the settings. */
export function LocationBanner({ isBlocked }: { isBlocked: boolean }): ReactNode {
  const { t } = useTranslation();
  const [isExplaining, setIsExplaining] = useState(false);

  async function enable(): Promise<void> {
    const obstacle = await locate({ mayPrompt: true });
    if (obstacle === 'unavailable') notify(t('stores.noPosition'), 'error');
    // Someone who has just said no to the prompt is not asked a second time.
    if (obstacle === 'blocked' && isBlocked) setIsExplaining(true);
  }

  function proceed(): void {
    setIsExplaining(false);
    (openLocationSettings ?? enable)().catch(notifyFailure);
  }

  return (
    <>
      <Notice icon="navigation" message={t('stores.enableLocation')} onPress={() => void enable()} />
      <ConfirmDialog
        isOpen={isExplaining}
        title={t('stores.locationOff')}
        message={t(openLocationSettings ? 'stores.allowInSettings' : 'stores.allowInBrowser')}
        confirmLabel={t(openLocationSettings ? 'stores.openSettings' : 'stores.checkAgain')}
        onConfirm={proceed}
        onClose={() => setIsExplaining(false)}
      />
    </>
  );
}
