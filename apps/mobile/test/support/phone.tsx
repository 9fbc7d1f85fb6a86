import AsyncStorage from '@react-native-async-storage/async-storage';
import { onlineManager } from '@tanstack/react-query';
import {
  act,
  cleanupAsync,
  fireEvent,
  render,
  screen,
  userEvent,
  waitFor,
} from '@testing-library/react-native';
import * as SecureStore from 'expo-secure-store';
import { App } from '@/app/App';
import { preloadScreens } from '@/app/navigation/lazyScreen';
import { queryClient } from '@/src/hooks/cache/queryClient';
import { dismissToast } from '@/src/state/toast';

/** Longer than the cache waits between two writes to disk. */
const CACHE_WRITE_MS = 600;

export const keychain: Map<string, string> = (SecureStore as any).keychain;

const pause = (ms: number) => act(() => new Promise((resolve) => setTimeout(resolve, ms)));

export const setOnline = (isOnline: boolean) => act(async () => onlineManager.setOnline(isOnline));

async function quit() {
  await waitFor(() => expect(queryClient.isFetching()).toBe(0));
  await pause(CACHE_WRITE_MS);
  await cleanupAsync();
  dismissToast();
}

/** Starts the app on what the phone has saved, optionally as a given guest or member. */
export async function launch({
  deviceId,
  member,
}: { deviceId?: string; member?: { id: string; token: string } } = {}) {
  if (deviceId) await AsyncStorage.setItem('deviceId', deviceId);
  if (member) {
    await AsyncStorage.setItem('memberId', member.id);
    keychain.set('memberToken', member.token);
  }
  render(<App />);
  await screen.findByTestId('app');
}

export async function relaunch() {
  await quit();
  await launch();
}

/** Waits until the button is there and enabled, and presses it. */
export async function tap(name: string | RegExp, role = 'button') {
  await userEvent.press(await screen.findByRole(role, { name, disabled: false }));
}

export async function openTab(name: string) {
  // On a busy machine, `userEvent`'s press lasts long enough for a tab to take it as a long press.
  const tab = await screen.findByLabelText(name);
  await act(async () => fireEvent.press(tab));
}

export async function signOut(whileAsked = async () => {}) {
  await openTab('My Page');
  await tap('Sign out');
  await screen.findByText('Sign out?');
  await whileAsked();
  fireEvent.press(screen.getAllByRole('button', { name: 'Sign out' }).at(-1));
  await screen.findByText("You're browsing as a guest");
}

// With an empty cache, compiling a screen takes longer than a test waits for it.
beforeAll(preloadScreens);

// Each test gets a new phone.
afterEach(async () => {
  await quit();
  onlineManager.setOnline(true);
  await AsyncStorage.clear();
  keychain.clear();
});
