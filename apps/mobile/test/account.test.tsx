import AsyncStorage from '@react-native-async-storage/async-storage';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { push } from '@/lib/push';
import { keychain, launch, openTab, relaunch, signOut, tap } from './support/phone';
import { serverForFile } from './support/server';

const server = serverForFile();

afterEach(() => jest.restoreAllMocks());

const plainStorage = async () => JSON.stringify(await AsyncStorage.multiGet(await AsyncStorage.getAllKeys()));
const pushTokenOf = async (ownerId) =>
  (await server.sql('select push_token from members where owner_id = $1', [ownerId]))[0].pushToken;
const type = async (label, text) => fireEvent.changeText(await screen.findByLabelText(label), text);

test('the token lives only in the secure store, from sign-in to sign-out', async () => {
  const { email, password, ownerId } = await server.member({ points: 21 });
  await launch();
  await openTab('My Page');
  await tap('Sign in');
  await type('Email', email);
  await type('Password', password);
  await tap('Sign in');
  await screen.findByText(email);

  await relaunch();
  await screen.findByRole('button', { name: /^Your points: 21\./ });
  expect(keychain.get('memberToken')).toMatch(/^ey/);
  expect(await plainStorage()).not.toContain(keychain.get('memberToken'));
  expect(await plainStorage()).not.toContain(password);

  await signOut();
  await relaunch();
  expect(keychain.size).toBe(0);
  expect(await plainStorage()).not.toContain(ownerId);
});

test('the toggle is saved, and a push token is sent only when there is one', async () => {
  const { ownerId, token } = await server.member();
  await server.sql('update members set notifications_on = true where owner_id = $1', [ownerId]);
  const saved = async () =>
    (await server.sql('select push_token, notifications_on from members where owner_id = $1', [ownerId]))[0];
  const setEnabled = jest.spyOn(push, 'setEnabled');
  await launch({ member: { id: ownerId, token } });
  await openTab('My Page');
  await screen.findByText(/^This version sends none/);
  expect(await saved()).toEqual({ pushToken: null, notificationsOn: true });

  jest.spyOn(push, 'register').mockResolvedValue('token-of-this-phone');
  await relaunch();
  await waitFor(async () => expect((await saved()).pushToken).toBe('token-of-this-phone'));
  expect(setEnabled).toHaveBeenLastCalledWith(true);

  await openTab('My Page');
  fireEvent(await screen.findByLabelText('Notifications'), 'valueChange', false);
  await waitFor(() => expect(setEnabled).toHaveBeenLastCalledWith(false));
  expect((await saved()).notificationsOn).toBe(false);
});

test.each([
  ['this phone', null],
  ['another phone', 'another phone'],
])('signing out with the push token of %s on the server leaves %s', async (latest, left) => {
  const { ownerId, token } = await server.member();
  await server.sql('update members set notifications_on = true where owner_id = $1', [ownerId]);
  jest.spyOn(push, 'register').mockResolvedValue('this phone');
  await launch({ member: { id: ownerId, token } });
  await waitFor(async () => expect(await pushTokenOf(ownerId)).toBe('this phone'));
  await server.sql('update members set push_token = $2 where owner_id = $1', [ownerId, latest]);
  await signOut();
  expect(await pushTokenOf(ownerId)).toBe(left);
});

test("after a password change the server holds this phone's push token alone", async () => {
  const { ownerId, token, password } = await server.member();
  await server.sql('update members set notifications_on = true where owner_id = $1', [ownerId]);
  jest.spyOn(push, 'register').mockResolvedValue('this phone');
  await launch({ member: { id: ownerId, token } });
  await waitFor(async () => expect(await pushTokenOf(ownerId)).toBe('this phone'));
  await server.sql(`update members set push_token = 'a lost phone' where owner_id = $1`, [ownerId]);

  await openTab('My Page');
  await tap('Change password');
  await type('Current password', password);
  await type('New password', 'a-new-password');
  await tap('Save');
  await waitFor(async () => expect(await pushTokenOf(ownerId)).toBe('this phone'));
});
