import { setPin } from '@loyalty/contract/office/pins';
import { addStore } from '@loyalty/contract/office/stores';
import { addFavorite } from '@loyalty/contract/stores';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, screen } from '@testing-library/react-native';
import { Modal } from 'react-native';
import { launch, openTab, relaunch, tap } from './support/phone';
import { serverForFile } from './support/server';

const server = serverForFile();
let store;

beforeAll(async () => {
  const token = await server.officeToken();
  const body = { code: '001', name: '新宿店', address: '東京都新宿区見本1-2-3', lat: 35.69, lng: 139.7 };
  store = await server.ok(addStore, { token, body });
  await server.ok(setPin, { token, params: store, body: { pin: '4071' } });
});

async function openSheet() {
  await openTab('Vouchers');
  await tap(/¥500/);
  await tap('Use at store');
}

async function handOver() {
  const { ownerId, token } = await server.member();
  await server.ok(addFavorite, { token, params: store });
  await launch({ member: { id: ownerId, token } });
  await openSheet();
  await tap('Hand to staff');
  return ownerId;
}

async function enter(pin) {
  for (const digit of pin) await tap(digit);
}

test('the right PIN at the favorite branch brings the stamp, and is not saved', async () => {
  const ownerId = await handOver();
  await enter('49');
  await tap('Delete the last digit');
  await enter('071');
  await screen.findByText('Valid only while this clock is running');
  const [used] = await server.sql("select * from vouchers where owner_id = $1 and state = 'used'", [ownerId]);
  expect(used.usedStoreId).toBe(store.id);
  await screen.findAllByText(used.confirmationNumber);
  await tap('Done');
  await screen.findByRole('button', { name: 'Show the stamp' });
  expect(JSON.stringify(AsyncStorage.setItem.mock.calls)).not.toMatch(/"4071\\*"/);
});

test('five wrong PINs lock the sheet, which stays locked after a restart', async () => {
  await handOver();
  for (const left of [4, 3, 2, 1]) {
    await enter('9999');
    await screen.findByText(new RegExp(`^${left} tr.+ left. Is the branch right`));
  }
  await enter('9999');
  await screen.findByText('Locked after 5 wrong PINs');
  await relaunch();
  await openSheet();
  await screen.findByText('Locked after 5 wrong PINs');
});

test("Android's back button closes the sheet and stays on the voucher", async () => {
  await handOver();
  await screen.findByText('Enter the branch PIN');
  await act(async () => screen.UNSAFE_getByType(Modal).props.onRequestClose());
  expect(screen.queryByText('Enter the branch PIN')).toBeNull();
  await screen.findByRole('button', { name: 'Use at store' });
});
