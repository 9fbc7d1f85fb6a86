import { addStore } from '@loyalty/contract/office/stores';
import { addTillKey, sendReceipts } from '@loyalty/contract/office/tills';
import { focusManager } from '@tanstack/react-query';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { Camera } from 'expo-camera';
import { Linking } from 'react-native';
import * as receipts from '@/src/services/receipts';
import { launch, tap } from './support/phone';
import { serverForFile } from './support/server';

jest.mock('expo-camera', () => ({
  Camera: { getCameraPermissionsAsync: jest.fn(), requestCameraPermissionsAsync: jest.fn() },
  CameraView: (props) => jest.requireActual('react').createElement('View', { ...props, testID: 'camera' }),
}));

const server = serverForFile();
const sent = jest.spyOn(receipts, 'sendReceipt');
let tillKey;
let lastCode = 1_000_000_000_000_000;

beforeAll(async () => {
  const token = await server.officeToken();
  const body = { code: '001', name: '新宿店', address: '東京都新宿区1', lat: 35.69, lng: 139.7, hours: '' };
  await server.ok(addStore, { token, body });
  tillKey = (await server.ok(addTillKey, { token, body: { name: 'Till' } })).key;
});

async function printReceipt(skewers) {
  const code = `0${String(++lastCode).slice(1)}`;
  const receipt = { code, store: '001', skewers, visitedAt: new Date(Date.now() - 60_000).toISOString() };
  await server.ok(sendReceipts, { token: tillKey, body: { receipts: [receipt] } });
  return code;
}

function allowCamera(granted) {
  Camera.getCameraPermissionsAsync.mockResolvedValue({ granted });
  Camera.requestCameraPermissionsAsync.mockResolvedValue({ granted });
}

async function openScanner({ granted = true } = {}) {
  sent.mockClear();
  allowCamera(granted);
  const { ownerId, token } = await server.member();
  await launch({ member: { id: ownerId, token } });
  await tap(/^Rank:/);
  await tap('Scan receipt');
}

/** A camera reports a code on every frame, and goes on a little after it is closed. */
async function holdUp(data, type = 'qr') {
  const { onBarcodeScanned } = (await screen.findByTestId('camera')).props;
  const burst = () => act(async () => Array.from({ length: 20 }, () => onBarcodeScanned({ type, data })));
  await burst();
  return burst;
}

test('a code in view is sent once, whether it is taken or refused', async () => {
  const code = await printReceipt(31);
  await openScanner();
  const lateFrames = await holdUp(code);
  await screen.findByText('Your mascot grew!');
  await lateFrames();
  expect(sent).toHaveBeenCalledTimes(1);

  await tap('Add another receipt');
  const moreFrames = await holdUp(code);
  await screen.findByText(/already used/);
  await moreFrames();
  expect(sent).toHaveBeenCalledTimes(2);

  await tap('Scan with the camera');
  await holdUp(`A${await printReceipt(4)}B`, 'codabar');
  await screen.findByText('4 skewers added');
  await tap('Done');
  await screen.findByText('+4 skewers');
  await screen.findByText('35 skewers');
});

test("another code on the receipt is not sent, and the camera goes on to read the receipt's own", async () => {
  await openScanner();
  await holdUp('https://example.com/survey');
  await screen.findByText("That code isn't a receipt code");
  expect(sent).not.toHaveBeenCalled();

  await holdUp(await printReceipt(6), 'code128');
  await screen.findByText('6 skewers added');
});

test('a refused camera leaves typing, and opens once it is allowed in Settings', async () => {
  const openSettings = jest.spyOn(Linking, 'openSettings').mockResolvedValue();
  await openScanner({ granted: false });
  await screen.findByText(/^The camera is not allowed/);
  expect(screen.queryByTestId('camera')).toBeNull();
  fireEvent.changeText(screen.getByLabelText('Receipt code'), await printReceipt(3));
  await tap('Add skewers');
  await screen.findByText('3 skewers added');

  await tap('Add another receipt');
  await tap(/^The camera is not allowed/);
  expect(openSettings).toHaveBeenCalled();
  allowCamera(true);
  await act(async () => [false, true].forEach((isFocused) => focusManager.setFocused(isFocused)));
  await screen.findByTestId('camera');
});

test('a scan whose answer is lost keeps its code, and sending it again counts once', async () => {
  await openScanner();
  sent.mockImplementationOnce(async (code, key) => {
    await receipts.sendReceipt(code, key);
    throw new Error('The answer was lost.');
  });
  await holdUp(await printReceipt(7));
  await screen.findByText('Something went wrong, try again');
  await tap('Add skewers');
  await screen.findByText('7 skewers added');
  await screen.findByText('23 more to Apprentice');
});
