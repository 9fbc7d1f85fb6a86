import { screen } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';
import { launch, openTab, relaunch, setOnline, tap } from './support/phone';
import { serverForFile } from './support/server';

const server = serverForFile();

beforeEach(() => server.setTime('2027-01-06T12:00:00+09:00'));

const balanceOf = (points) => screen.findByRole('button', { name: new RegExp(`^Your points: ${points}\\.`) });

test('a new guest spins, plays the draw and holds a voucher for 30 days', async () => {
  await launch();
  await balanceOf(0);

  await server.rig(7);
  await tap("Spin today's roulette");
  await tap('Spin');
  await screen.findByText('You won 10 points!');
  expect(screen.getByRole('button', { name: 'Come back tomorrow' })).toBeDisabled();

  await server.rig(0, 0);
  await tap('You can play the draw once');
  await tap('Play · 10 pt');
  await tap('Skip');
  await screen.findByText('Jackpot!');
  await tap('Close');
  await screen.findByText('10 more points to play the draw');

  await openTab('Vouchers');
  await screen.findByText(/^Until Fri, Feb 5, 2027 12:0/);
  await openTab('Home');
  await balanceOf(0);
});

test('Play is disabled at 9 points, and the way to the roulette is offered', async () => {
  await launch(await server.guest({ points: 9 }));
  await balanceOf(9);
  await openTab('Draw');
  await screen.findByText('Prizes and odds');
  expect(screen.getByRole('button', { name: 'Play · 10 pt' })).toBeDisabled();
  await tap(/^1 more point to play the draw\sSpin today's roulette/);
  await screen.findByRole('button', { name: 'Spin' });
});

test('a screen reader hears the result with no show, and the spin is back after midnight', async () => {
  jest.mocked(AccessibilityInfo.isScreenReaderEnabled).mockResolvedValueOnce(true);
  await server.setTime('2027-01-06T23:58:00+09:00');
  await launch();
  await server.rig(4);
  await tap("Spin today's roulette");
  await tap('Spin');
  await screen.findByText('You won 3 points!');
  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith('You won 3 points!');

  await server.setTime('2027-01-07T00:01:00+09:00');
  await relaunch();
  await screen.findByRole('button', { name: "Spin today's roulette", disabled: false });
  jest.mocked(AccessibilityInfo.isScreenReaderEnabled).mockResolvedValueOnce(true);
  await tap("Spin today's roulette");
  await tap('Spin');
  await screen.findByText(/^You won/);
  await screen.findByText('2-day streak', { includeHiddenElements: true });
});

test('offline, a relaunch shows what was saved and takes no spin', async () => {
  await launch(await server.guest({ points: 12 }));
  await balanceOf(12);
  await setOnline(false);
  await relaunch();
  await balanceOf(12);
  expect(screen.getByText('Connect to spin')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: "Spin today's roulette" })).toBeDisabled();
});
