import { colors } from '@loyalty/theme/tokens';
import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { SafeAreaInsetsContext, useSafeAreaInsets } from 'react-native-safe-area-context';
import { IconButton } from '@/components/atoms/IconButton/IconButton';
import { Icon } from '@/components/ui/Icon/Icon';
import { isWeb } from '@/lib/env';
import { useMe } from '@/src/hooks/useMe';
import { useRefresh } from '@/src/hooks/useRefresh';
import type { TabParams } from '@/src/screens/routes';
import { HeaderTitle } from './HeaderTitle';
import { ScreenBoundary } from './ScreenBoundary';
import { TABS } from './screens';

const Tab = createBottomTabNavigator<TabParams>();

const BAR_HEIGHT = 58;

/** A browser has no pull to refresh. */
function RefreshButton(): ReactNode {
  const { t } = useTranslation();
  const { refreshing, onRefresh } = useRefresh();
  return (
    <View className="pr-1.5">
      <IconButton icon="refresh-cw" label={t('common.refresh')} onPress={onRefresh} disabled={refreshing} />
    </View>
  );
}

function ChainName(): ReactNode {
  const { t } = useTranslation();
  return <HeaderTitle large title={useMe().data?.chain.name ?? t('common.tabHome')} />;
}

export function Tabs(): ReactNode {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  // The tab bar already stands clear of the home bar.
  const insetsAboveBar = { ...insets, bottom: 0 };
  return (
    <Tab.Navigator
      screenLayout={({ children }) => (
        <SafeAreaInsetsContext value={insetsAboveBar}>
          <ScreenBoundary>{children}</ScreenBoundary>
        </SafeAreaInsetsContext>
      )}
      screenOptions={{
        headerTitleAlign: 'left',
        headerRight: isWeb ? () => <RefreshButton /> : undefined,
        tabBarInactiveTintColor: colors.quiet,
        tabBarLabelPosition: 'below-icon',
        tabBarLabelStyle: {
          fontSize: 10,
          lineHeight: 14,
          fontWeight: '600',
          marginHorizontal: -5,
          maxWidth: 96,
        },
        tabBarAllowFontScaling: false,
        tabBarHideOnKeyboard: true,
        tabBarStyle: { height: BAR_HEIGHT + insets.bottom },
      }}
    >
      {Object.entries(TABS).map(([name, { title, icon, screen }]) => (
        <Tab.Screen
          key={name}
          name={name as keyof TabParams}
          component={screen}
          options={{
            title: t(title),
            headerTitle: () => (name === 'Home' ? <ChainName /> : <HeaderTitle large title={t(title)} />),
            tabBarAccessibilityLabel: t(title),
            tabBarIcon: ({ color, focused }) => (
              <View
                className={`h-7 w-11 items-center justify-center rounded-pill ${focused ? 'bg-accent-tint' : ''}`}
              >
                <Icon name={icon} color={color} />
              </View>
            ),
          }}
        />
      ))}
    </Tab.Navigator>
  );
}
