import type { LinkingOptions } from '@react-navigation/native';
import { createURL } from 'expo-linking';
import type { StackParams } from '@/src/screens/routes';
import { STACK, TABS } from './screens';

const pathsOf = (table: Record<string, { path: string }>): Record<string, string> =>
  Object.fromEntries(Object.entries(table).map(([name, { path }]) => [name, path]));

export const linking: LinkingOptions<StackParams> = {
  prefixes: [createURL('/')],
  // A link opens its screen above the tabs, so that Back has somewhere to go.
  config: { initialRouteName: 'Tabs', screens: { Tabs: { screens: pathsOf(TABS) }, ...pathsOf(STACK) } },
};
