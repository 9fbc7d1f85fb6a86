import AsyncStorage from '@react-native-async-storage/async-storage';
import { register } from '@loyalty/contract/accounts';
import { DAY_MS } from '@loyalty/rules/jst';
import { act, render, screen } from '@testing-library/react-native';
import { App } from '@/app/App';
import { enterMember, leaveMember } from '@/src/hooks/memberSession';
import { useSession } from '@/src/state/session';
import { keychain, launch, relaunch, setOnline, tap } from './support/phone';
import { serverForFile } from './support/server';

const server = serverForFile();

const balanceOf = (points) => screen.findByRole('button', { name: new RegExp(`^Your points: ${points}\\.`) });

async function newMember(nickname, points) {
  const body = { email: `${nickname}@example.com`, password: 'long enough', nickname, birthMonth: 6 };
  const reply = await server.ok(register, { body });
  await server.grantPoints(reply.member.id, points);
  return reply;
}

test('a first launch offline shows 0 and the banner', async () => {
  await setOnline(false);
  await launch();
  await balanceOf(0);
  expect(screen.getByText('Connect to spin')).toBeOnTheScreen();
});

test("after sign-out the guest's points are back and nothing of the member is on the phone, even offline", async () => {
  await launch(await server.guest({ points: 4 }));
  await balanceOf(4);
  const reply = await newMember('hanako', 31);
  await act(() => enterMember(reply, { guestMerged: false }));
  await balanceOf(31);
  await relaunch();
  await balanceOf(31);

  await setOnline(false);
  await act(leaveMember);
  await balanceOf(4);
  await relaunch();
  await balanceOf(4);
  const saved = JSON.stringify(await AsyncStorage.multiGet(await AsyncStorage.getAllKeys()));
  expect(saved).toContain('pointBalance');
  expect(saved).not.toMatch(new RegExp(`hanako|${reply.member.id}`));
  expect(keychain.size).toBe(0);
});

test('a token that the keychain kept through a reinstall is dropped', async () => {
  keychain.set('memberToken', (await newMember('taro', 31)).token);
  await launch();
  await balanceOf(0);
  expect(keychain.size).toBe(0);
});

test('storage that cannot be read never costs the guest their device id', async () => {
  const guest = await server.guest({ points: 6 });
  await AsyncStorage.setItem('deviceId', guest.deviceId);
  jest.mocked(AsyncStorage.getItem).mockRejectedValueOnce(new Error('The disk is busy.'));
  render(<App />);
  await tap('Try again');
  await balanceOf(6);
});

test("after 90 days a guest gets a new token unseen, and a member's session ends", async () => {
  const guest = await server.guest({ points: 8 });
  await launch(guest);
  await balanceOf(8);
  const { guestToken } = useSession.getState();
  const reply = await newMember('jiro', 31);
  await act(() => enterMember(reply, { guestMerged: false }));
  await balanceOf(31);

  await server.grantPoints(guest.ownerId, 1);
  await server.advance(91 * DAY_MS);
  await relaunch();
  await screen.findByLabelText(/^Your points: 9\./, { includeHiddenElements: true });
  expect(useSession.getState().member).toBeNull();
  expect(useSession.getState().guestToken).not.toBe(guestToken);
});

// Last, since the clock stays ahead: set back, it would stall the timer that saves the cache.
test("a phone's clock that jumps a year ahead signs no one out", async () => {
  const { ownerId, token } = await server.member({ points: 12 });
  await launch({ member: { id: ownerId, token } });
  await balanceOf(12);
  await server.grantPoints(ownerId, 1);
  const rightNow = Date.now;
  jest.spyOn(Date, 'now').mockImplementation(() => rightNow() + 365 * DAY_MS);
  await relaunch();
  await balanceOf(13);
  expect(useSession.getState().member?.id).toBe(ownerId);
});
