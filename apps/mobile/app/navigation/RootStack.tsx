import { colors } from '@loyalty/theme/tokens';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton } from '@/components/atoms/IconButton/IconButton';
import { isWeb } from '@/lib/env';
import type { StackParams } from '@/src/screens/routes';
import { HeaderTitle } from './HeaderTitle';
import { ScreenBoundary } from './ScreenBoundary';
import { STACK } from './screens';
import { Tabs } from './Tabs';

const Stack = createNativeStackNavigator<StackParams>();

export function RootStack(): ReactNode {
  const { t } = useTranslation();
  return (
    <Stack.Navigator
      screenLayout={({ children }) => <ScreenBoundary>{children}</ScreenBoundary>}
      screenOptions={({ navigation }) => ({
        headerTintColor: colors.accent.DEFAULT,
        headerTitleAlign: 'center',
        headerTitleStyle: { color: colors.strong, fontSize: 17, fontWeight: '700' },
        headerTitle: isWeb ? ({ children }) => <HeaderTitle title={children} /> : undefined,
        headerBackButtonDisplayMode: 'minimal',
        headerBackTitle: t('common.back'),
        // The library's own button on the web is small, and named in English only.
        headerLeft: isWeb
          ? () => <IconButton icon="chevron-left" label={t('common.back')} onPress={navigation.goBack} />
          : undefined,
      })}
    >
      <Stack.Screen name="Tabs" component={Tabs} options={{ headerShown: false }} />
      {Object.entries(STACK).map(([name, { title, screen }]) => (
        <Stack.Screen
          key={name}
          name={name as keyof StackParams}
          component={screen}
          options={{ title: t(title) }}
        />
      ))}
    </Stack.Navigator>
  );
}
