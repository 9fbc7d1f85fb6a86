import { addStore } from '@loyalty/contract/office/stores';
import { getStateFromPath } from '@react-navigation/native';
import { act, screen } from '@testing-library/react-native';
import { Linking } from 'react-native';
import { linking } from '@/app/navigation/linking';
import { STACK, TABS } from '@/app/navigation/screens';
import { launch } from './support/phone';
import { serverForFile } from './support/server';

const server = serverForFile();

const routesFor = (path) => getStateFromPath(path.replace(':id', 'abc'), linking.config).routes;

test.each(Object.entries(TABS))('the link of the %s tab opens it', (name, { path }) => {
  expect(routesFor(path)).toMatchObject([{ name: 'Tabs', state: { routes: [{ name }] } }]);
});

test.each(Object.entries(STACK))('the link of %s opens it above the tabs', (name, { path }) => {
  const params = path.includes(':id') ? { params: { id: 'abc' } } : {};
  expect(routesFor(path)).toMatchObject([{ name: 'Tabs' }, { name, ...params }]);
});

test("no link starts with one of the server's own paths", () => {
  const paths = Object.values({ ...TABS, ...STACK }).map(({ path }) => path);
  expect(paths.filter((path) => /^(api|office|book|account|pages|assets)(\/|$)/.test(path))).toEqual([]);
});

test('a link opens its screen, whether it starts the app or finds it running', async () => {
  const body = { code: '001', name: '新宿店', address: '東京都新宿区1', lat: 35.69, lng: 139.7, hours: '' };
  const { id } = await server.ok(addStore, { token: await server.officeToken(), body });
  jest.spyOn(Linking, 'getInitialURL').mockResolvedValueOnce(`loyalty://stores/${id}`);
  const listen = jest.spyOn(Linking, 'addEventListener');
  await launch();
  await screen.findByRole('heading', { name: '新宿店' });

  const [, onLink] = listen.mock.calls.findLast(([event]) => event === 'url');
  await act(async () => onLink({ url: 'loyalty://roulette' }));
  await screen.findByRole('button', { name: 'Spin' });
});

test('a link to nowhere opens Home', async () => {
  jest.spyOn(Linking, 'getInitialURL').mockResolvedValueOnce('loyalty://no/such/%E0%A4%A');
  await launch();
  await screen.findByRole('button', { name: "Spin today's roulette" });
});
