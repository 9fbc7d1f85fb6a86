import { DRAW_COST, prizePercent } from './draw';
import { SEGMENT_POINTS } from './roulette';

const DAYS_IN_A_MONTH = 30;

const sum = (values: readonly number[]): number => values.reduce((total, value) => total + value, 0);

/** The face value that one play wins on average. */
export const yenPerPlay = (
  prizes: readonly { tier: number; weight: number; faceValueYen: number }[],
): number => sum(prizes.map((prize) => prizePercent(prize, prizes) * prize.faceValueYen)) / 100;

/** For someone who spins every day, and spends every point on the draw. */
export const PLAYS_IN_A_MONTH = ((sum(SEGMENT_POINTS) / SEGMENT_POINTS.length) * DAYS_IN_A_MONTH) / DRAW_COST;
