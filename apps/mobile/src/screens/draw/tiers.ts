import { art, colors, type Tone } from '@loyalty/theme/tokens';
import type { StringKey } from '@/lib/i18n/i18n';

interface TierLook {
  name: StringKey;
  cheer: StringKey;
  tone: Tone;
  ball: string;
  /** The reveal's background, the rays on it, and its text. */
  ground: string;
  rays: string | null;
  ink: string;
  confetti: number;
  /** How often the drum turns before the ball drops. A better prize keeps you waiting. */
  turns: number;
}

// prettier-ignore
const LOOKS: Record<1 | 2 | 3 | 4, TierLook> = {
  1: { name: 'draw.tier1', cheer: 'draw.cheer1', tone: 'amber', ball: art.gold, ground: art.night, rays: colors.accent.mid, ink: art.gold, confetti: 44, turns: 4 },
  2: { name: 'draw.tier2', cheer: 'draw.cheer2', tone: 'purple', ball: art.silver, ground: colors.purple.fill, rays: art.lilac, ink: colors.purple.ink, confetti: 26, turns: 3 },
  3: { name: 'draw.tier3', cheer: 'draw.cheer3', tone: 'pink', ball: art.blush, ground: colors.pink.fill, rays: art.rose, ink: colors.pink.ink, confetti: 12, turns: 2 },
  4: { name: 'draw.tier4', cheer: 'draw.cheer4', tone: 'blue', ball: art.sky, ground: colors.blue.fill, rays: null, ink: colors.blue.ink, confetti: 0, turns: 2 },
};

export const lookOf = (tier: number): TierLook => LOOKS[tier as keyof typeof LOOKS];
