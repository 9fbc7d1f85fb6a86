import AsyncStorage from '@react-native-async-storage/async-storage';
import { register } from '@loyalty/contract/accounts';
import { addStore } from '@loyalty/contract/office/stores';
import { listFavorites } from '@loyalty/contract/stores';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import Constants from 'expo-constants';
import { File, Paths } from 'expo-file-system';
import { openURL } from 'expo-linking';
import * as Location from 'expo-location';
import { openBrowserAsync } from 'expo-web-browser';
import { Linking, Platform } from 'react-native';
import { enterMember } from '@/src/hooks/memberSession';
import * as storeCalls from '@/src/services/stores';
import { launch, openTab, relaunch, setOnline, signOut, tap } from './support/phone';
import { serverForFile } from './support/server';

jest.mock('expo-constants', () => ({ __esModule: true, default: { expoConfig: { extra: {} } } }));
jest.mock('expo-web-browser', () => ({ openBrowserAsync: jest.fn(async () => ({})) }));
jest.mock('expo-location', () => ({
  Accuracy: {},
  getForegroundPermissionsAsync: jest.fn(),
  requestForegroundPermissionsAsync: jest.fn(),
  getLastKnownPositionAsync: async () => null,
  getCurrentPositionAsync: async () => ({ coords: { latitude: 35.01, longitude: 135.77 } }),
}));

const server = serverForFile();
const BANNER = 'Enable location to sort by distance';
const savedList = new File(Paths.document, 'stores.json');
let kyoto;

beforeAll(async () => {
  const token = await server.officeToken();
  const add = (body) => server.ok(addStore, { token, body: { hours: '24時間営業', ...body } });
  await add({
    code: '001',
    name: '新宿(東)店',
    kana: 'シンジュクヒガシテン',
    address: '東京都新宿区1',
    lat: 35.69,
    lng: 139.7,
    phone: '03(0000)0001',
  });
  kyoto = await add({
    code: '002',
    name: '京都店',
    address: '京都府京都市2',
    lat: 35,
    lng: 135.77,
    bookingSeats: 8,
  });
});

beforeEach(() => {
  jest.clearAllMocks();
  Constants.expoConfig.extra.hasAndroidMapsKey = false;
  if (savedList.exists) savedList.delete();
  permit({ granted: false, canAskAgain: true });
});

function permit(now, whenAsked = now) {
  Location.getForegroundPermissionsAsync.mockResolvedValue(now);
  Location.requestForegroundPermissionsAsync.mockResolvedValue(whenAsked);
}

async function openStores(as) {
  await launch(as);
  await openTab('Stores');
  await screen.findByText('2 branches');
}

test('the map is offered on iOS, and on Android only with a key', async () => {
  await openStores();
  expect(screen.queryByRole('button', { name: 'Map' }) !== null).toBe(Platform.OS === 'ios');
  expect(screen.queryByTestId('map')).toBeNull();
});

test('pins follow the search and open their branch', async () => {
  Constants.expoConfig.extra.hasAndroidMapsKey = true;
  await openStores();
  await tap('Map');
  expect(screen.getAllByTestId('pin')).toHaveLength(2);
  // Showing it would make the map ask for the permission by itself.
  expect(screen.getByTestId('map').props.showsUserLocation).toBe(false);

  fireEvent.changeText(screen.getByLabelText('Search by name or area'), 'kyoto');
  const pin = await screen.findByTestId('pin');
  expect(pin.props).toMatchObject({
    title: '京都店',
    description: 'Open 24 hours',
    coordinate: { latitude: 35, longitude: 135.77 },
  });
  fireEvent(pin, 'calloutPress');
  await screen.findByRole('heading', { name: '京都店' });
});

test('a branch is found by the romaji of its name', async () => {
  await openStores();
  fireEvent.changeText(screen.getByLabelText('Search by name or area'), 'shinjuku');
  await screen.findByText('1 branch');
  expect(screen.getByText('新宿(東)店')).toBeOnTheScreen();
});

test('only a tap on the banner asks for location', async () => {
  permit({ granted: false, canAskAgain: true }, { granted: true });
  await openStores();
  await screen.findByText(BANNER);
  expect(Location.requestForegroundPermissionsAsync).not.toHaveBeenCalled();
  await tap(BANNER);
  await screen.findByText('1.1 km');
  expect(screen.queryByText(BANNER)).toBeNull();
});

test('once the system will not ask again, the banner leads to Settings', async () => {
  const openSettings = jest.spyOn(Linking, 'openSettings').mockResolvedValue();
  permit({ granted: false, canAskAgain: false });
  await openStores();
  await tap(BANNER);
  await tap('Open Settings');
  expect(openSettings).toHaveBeenCalledTimes(1);
});

test('Navigate, the phone number and a reservation by phone hand over to the right app', async () => {
  await openStores();
  await tap(/^新宿/);
  await tap('Navigate');
  await tap('Phone 03(0000)0001');
  await tap('Reserve');
  await screen.findByText('Reserve by phone');
  fireEvent.press(screen.getAllByText('Call', { includeHiddenElements: true }).at(-1));
  const directions = {
    ios: 'https://maps.apple.com/?daddr=35.69,139.7',
    android: `geo:35.69,139.7?q=35.69,139.7(${encodeURIComponent('新宿 東 店')})`,
  };
  expect(openURL.mock.calls.flat()).toEqual([directions[Platform.OS], 'tel:0300000001', 'tel:0300000001']);
  expect(openBrowserAsync).not.toHaveBeenCalled();
});

test('a reservation link that is not http or https is passed over for our own page', async () => {
  await openStores();
  savedList.write(
    savedList.textSync().replaceAll('"reservationUrl":null', '"reservationUrl":"intent://pay"'),
  );
  const origin = process.env.EXPO_PUBLIC_API_URL;
  const outage = jest.spyOn(storeCalls, 'fetchStores').mockRejectedValue(new Error('down'));
  await relaunch();
  await openTab('Stores');
  await tap(/^京都店/);
  await tap('Reserve');
  outage.mockRestore();
  expect(savedList.textSync()).toContain('intent://pay');
  expect(openBrowserAsync.mock.calls.map(([url]) => url)).toEqual([`${origin}/book/002?lang=en`]);
});

test('the list is saved outside AsyncStorage, and a damaged copy is replaced', async () => {
  savedList.write('{"format":"1","list":{"ite');
  await openStores();
  await relaunch();
  expect(JSON.parse(savedList.textSync()).list.items).toHaveLength(2);
  expect(await AsyncStorage.getItem('cache')).not.toContain('京都店');
});

test('a guest takes both sent and unsent stars into registration', async () => {
  const guest = await server.guest();
  const starredBy = async ({ token }) => (await server.ok(listFavorites, { token })).items;
  await openStores(guest);
  await tap('Favorite: 京都店', 'checkbox');
  await waitFor(async () => expect(await starredBy(guest)).toMatchObject([{ storeId: kyoto.id }]));

  await setOnline(false);
  await tap('Favorite: 新宿(東)店', 'checkbox');
  const form = { email: 'star@example.com', password: 'long enough', nickname: 'star', birthMonth: 6 };
  const member = await server.ok(register, { body: { ...form, deviceId: guest.deviceId } });
  await act(() => enterMember(member, { guestMerged: true }));
  await setOnline(true);

  await waitFor(async () => expect(await starredBy(member)).toHaveLength(2));
  await waitFor(() => expect(screen.getAllByRole('checkbox', { checked: true })).toHaveLength(2));
});

test('signing out warns of a star that could not be sent, and sends it first', async () => {
  const { ownerId, token } = await server.member();
  await openStores({ member: { id: ownerId, token } });
  const outage = jest.spyOn(storeCalls, 'saveFavorite').mockRejectedValue(new Error('down'));
  await tap('Favorite: 京都店', 'checkbox');
  await signOut(async () => {
    await screen.findByText(/^Your latest favorites aren't saved yet/);
    outage.mockRestore();
  });
  expect((await server.ok(listFavorites, { token })).items).toMatchObject([{ storeId: kyoto.id }]);
});
