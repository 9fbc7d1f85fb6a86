import { focusManager, onlineManager } from '@tanstack/react-query';
import * as SplashScreen from 'expo-splash-screen';
import { useEffect, useState } from 'react';
import { AppState } from 'react-native';
import { watchConnection } from '@/lib/connection';
import { isWeb } from '@/lib/env';
import { applyLanguage } from '@/lib/i18n/i18n';
import { keepCacheSaved, restoreCache } from '@/src/hooks/cache/savedCache';
import { keepFavoritesSent } from '@/src/hooks/useFavorites';
import { usePreferences } from '@/src/state/preferences';
import { restoreSavedStates } from '@/src/state/savedState';
import { restoreSession } from '@/src/state/session';
import { preloadScreens } from './navigation/lazyScreen';

type Stage = 'restoring' | 'ready' | 'failed';

const PRELOAD_AFTER_MS = 300;

void SplashScreen.preventAutoHideAsync();
onlineManager.setEventListener(watchConnection);
focusManager.setEventListener((setFocused) => {
  const subscription = AppState.addEventListener('change', (state) => setFocused(state === 'active'));
  return () => subscription.remove();
});

async function restore(): Promise<void> {
  await Promise.all([restoreSession(), restoreSavedStates()]);
  await Promise.all([restoreCache(), applyLanguage(usePreferences.getState().language)]);
}

/** Reads what the phone has saved, behind the splash screen. Nothing here waits for the network. */
export function useLaunch(): { stage: Stage; retry: () => void } {
  const [stage, setStage] = useState<Stage>('restoring');

  useEffect(() => {
    if (stage === 'restoring') {
      restore().then(
        () => setStage('ready'),
        () => setStage('failed'),
      );
      return;
    }
    SplashScreen.hide();
    if (stage === 'failed') return;
    const stopSaving = keepCacheSaved();
    const stopSending = keepFavoritesSent();
    const preload = isWeb ? setTimeout(preloadScreens, PRELOAD_AFTER_MS) : undefined;
    return () => {
      stopSaving();
      stopSending();
      clearTimeout(preload);
    };
  }, [stage]);

  return { stage, retry: () => setStage('restoring') };
}
