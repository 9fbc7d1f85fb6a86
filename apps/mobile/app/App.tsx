import { OverlayProvider } from '@gluestack-ui/core/overlay/creator';
import { colors } from '@loyalty/theme/tokens';
import { DefaultTheme, NavigationContainer, type Theme } from '@react-navigation/native';
import { QueryClientProvider } from '@tanstack/react-query';
import { StatusBar } from 'expo-status-bar';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { LoadFailure } from '@/components/molecules/LoadFailure/LoadFailure';
import { Toast } from '@/components/molecules/Toast/Toast';
import { queryClient } from '@/src/hooks/cache/queryClient';
import { useToast } from '@/src/state/toast';
import { AccountWatch } from './AccountWatch';
import { linking } from './navigation/linking';
import { RootStack } from './navigation/RootStack';
import { useLaunch } from './useLaunch';

const theme: Theme = {
  ...DefaultTheme,
  // The same face as the screens' own text, also in a browser.
  fonts: {
    regular: { fontFamily: 'System', fontWeight: '400' },
    medium: { fontFamily: 'System', fontWeight: '500' },
    bold: { fontFamily: 'System', fontWeight: '600' },
    heavy: { fontFamily: 'System', fontWeight: '700' },
  },
  colors: {
    primary: colors.accent.DEFAULT,
    background: colors.page,
    card: colors.surface,
    text: colors.strong,
    border: colors.border,
    notification: colors.danger,
  },
};

function ToastHost(): ReactNode {
  const { toast } = useToast();
  return toast && <Toast {...toast} />;
}

export function App(): ReactNode {
  const { stage, retry } = useLaunch();
  return (
    <SafeAreaProvider style={{ backgroundColor: colors.page }}>
      <StatusBar style="dark" />
      {stage === 'failed' && (
        <View className="flex-1 justify-center">
          <LoadFailure onRetry={retry} />
        </View>
      )}
      {stage === 'ready' && (
        <QueryClientProvider client={queryClient}>
          <NavigationContainer theme={theme} linking={linking}>
            <OverlayProvider>
              <View testID="app" role="main" className="w-full flex-1 self-center web:max-w-[480px]">
                <RootStack />
                <AccountWatch />
              </View>
            </OverlayProvider>
          </NavigationContainer>
          <ToastHost />
        </QueryClientProvider>
      )}
    </SafeAreaProvider>
  );
}
