import { configure } from '@testing-library/react-native';
import 'react-native-gesture-handler/jestSetup';
import { setUpTests } from 'react-native-reanimated';

// Stand-ins for what only a phone has. Everything above them is the app's own code.
jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock('@react-native-community/netinfo', () =>
  jest.requireActual('@react-native-community/netinfo/jest/netinfo-mock'),
);
jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);
jest.mock('expo-crypto', () => ({ randomUUID: jest.requireActual('node:crypto').randomUUID }));
jest.mock('expo-linking', () => ({
  createURL: (path) => `loyalty://${path}`,
  openURL: jest.fn(async () => true),
}));
jest.mock('expo-secure-store', () => {
  const keychain = new Map();
  return {
    keychain,
    getItemAsync: async (key) => keychain.get(key) ?? null,
    setItemAsync: async (key, value) => void keychain.set(key, value),
    deleteItemAsync: async (key) => void keychain.delete(key),
  };
});
jest.mock('react-native-maps', () => {
  const { Component, createElement } = jest.requireActual('react');
  class MapView extends Component {
    animateToRegion() {}
    render() {
      return createElement('View', { ...this.props, testID: 'map' });
    }
  }
  const Marker = (props) => createElement('View', { ...props, testID: 'pin' });
  return { __esModule: true, default: MapView, Marker };
});
jest.mock('@shopify/flash-list/dist/recyclerview/utils/measureLayout', () => {
  const box = (height) => () => ({ x: 0, y: 0, width: 390, height });
  return {
    ...jest.requireActual('@shopify/flash-list/dist/recyclerview/utils/measureLayout'),
    measureParentSize: box(900),
    measureFirstChildLayout: box(900),
    measureItemLayout: box(100),
  };
});

// The phone starts on a fixed day, and its server with it, so that no test meets a real birth month or midnight.
const realNow = Date.now;
const aheadMs = Date.parse('2027-01-06T12:00:00+09:00') - realNow();
Date.now = () => realNow() + aheadMs;

setUpTests();
configure({ asyncUtilTimeout: 60_000 });

// Real replies and timers arrive whenever they like, which is what React's `act` warning is about.
const reportError = console.error;
console.error = (...args) => (String(args[0]).includes('act(...)') ? undefined : reportError(...args));
