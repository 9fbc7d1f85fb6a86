import { art, colors } from '@loyalty/theme/tokens';
import type { ReactNode } from 'react';
import { Circle, G, Path, Rect } from 'react-native-svg';

// Each part is drawn around x = 0, on a canvas 200 high whose ground is at 190.

export const Stick = ({ top }: { top: number }): ReactNode => (
  <Path d={`M-4.5 186V${top + 14}L0 ${top}L4.5 ${top + 14}V186Q0 191-4.5 186Z`} fill={art.bamboo} />
);

export const Leek = ({ y }: { y: number }): ReactNode => (
  <G transform={`translate(0 ${y})`}>
    <Rect x={-29} y={-12} width={58} height={24} rx={9} fill={art.leek} />
    <Path d="M-18-3H4M-6 4H18" stroke={art.leekDeep} strokeWidth={2.6} />
  </G>
);

export const Meat = ({ y }: { y: number }): ReactNode => (
  <G transform={`translate(0 ${y})`}>
    <Rect x={-31} y={-16} width={62} height={32} rx={15} fill={art.meat} />
    <Path d="M-16 6L-10-6M-3 6L3-6M10 6L16-6" stroke={art.glaze} strokeWidth={4} />
  </G>
);

/** One arm rests and the other waves. */
export const Arms = ({ y, reach }: { y: number; reach: number }): ReactNode => (
  <G transform={`translate(0 ${y})`} fill={art.meat}>
    <Path d={`M0 0Q${-reach + 8}-2 ${-reach} 8M0 0Q${reach - 4} 6 ${reach + 4}-8`} fill="none" />
    <Circle cx={-reach} cy={8} r={6} />
    <Circle cx={reach + 4} cy={-8} r={6} />
  </G>
);

/** The round fan that keeps the charcoal going. The origin is its grip. */
export const Fan = ({ x, y, gilded }: { x: number; y: number; gilded?: boolean }): ReactNode => (
  <G transform={`translate(${x} ${y}) rotate(20)`}>
    <Path d="M0 10V-12" strokeWidth={4} />
    <Circle cy={-27} r={18} fill={gilded ? art.gold : art.vermilion} />
    <G stroke={gilded ? art.vermilion : colors.surface} strokeWidth={2.4} fill="none">
      <Path d="M-6-36H6V-30H-6ZM-8-25H8V-19H-8ZM0-40V-14" />
    </G>
  </G>
);

export const Coat = ({ y, trim }: { y: number; trim: string }): ReactNode => (
  <G transform={`translate(0 ${y})`}>
    <Path d="M-24 0L-48 14L-41 32L-31 27L-33 52Q0 59 33 52L31 27L43 29L47 9L24 0Z" fill={colors.accent.mid} />
    <Path d="M-17 0L0 26L17 0Z" fill={art.leek} stroke="none" />
    <Path d="M-15 2L4 33M15 2L-2 30" stroke={trim} strokeWidth={6} />
    <Rect x={-33} y={32} width={66} height={10} rx={3} fill={art.vermilion} strokeWidth={2.6} />
  </G>
);

export const Cape = (): ReactNode => (
  <Path
    d="M-28 98Q-64 122-70 172Q-52 165-36 175Q0 166 36 175Q52 165 70 172Q64 122 28 98Z"
    fill={art.vermilion}
  />
);

const FLAME = 'M0 0C-15 0-20-14-13-26C-11-21-8-20-6-21C-8-32-3-41 5-46C4-34 17-29 16-15C16-6 9 0 0 0Z';

export const Flames = (): ReactNode =>
  [-1, 1].map((side) => (
    <G key={side} transform={`translate(${side * 54} 188) scale(${side * 0.9} 0.9)`} stroke="none">
      <Path d={FLAME} fill={art.flame} />
      <Path d={FLAME} transform="scale(0.55)" fill={art.gold} />
    </G>
  ));

export const Sparkle = ({ x, y, size }: { x: number; y: number; size: number }): ReactNode => (
  <Path
    d="M0-1Q.15-.15 1 0Q.15 .15 0 1Q-.15 .15-1 0Q-.15-.15 0-1Z"
    transform={`translate(${x} ${y}) scale(${size})`}
    fill={art.gold}
    stroke="none"
  />
);
