import { art, colors } from '@loyalty/theme/tokens';
import type { ReactNode } from 'react';
import { Circle, Ellipse, G, Path } from 'react-native-svg';

export type Mood = 'smile' | 'joy' | 'sleep';

const SHAPE = 'M0-33C24-33 40-22 40 1C40 23 25 32 0 32C-25 32-40 23-40 1C-40-22-24-33 0-33Z';

const EYES: Record<Mood, ReactNode> = {
  smile: [-15, 15].map((x) => (
    <G key={x} stroke="none">
      <Ellipse cx={x} cy={5} rx={4.2} ry={5.2} fill={art.line} />
      <Circle cx={x + 1.3} cy={3} r={1.6} fill={colors.surface} />
    </G>
  )),
  joy: <Path d="M-21 7Q-15-2-9 7M9 7Q15-2 21 7" fill="none" />,
  sleep: <Path d="M-21 5Q-15 11-9 5M9 5Q15 11 21 5" fill="none" />,
};

const MOUTHS: Record<Mood, ReactNode> = {
  smile: <Path d="M-7 14Q-3.5 19 0 14Q3.5 19 7 14" fill="none" strokeWidth={2.4} />,
  joy: <Path d="M-7 13H7Q7 24 0 24Q-7 24-7 13Z" fill={art.vermilion} strokeWidth={2.4} />,
  sleep: <Ellipse cy={18} rx={2.6} ry={3} fill={art.vermilion} strokeWidth={2} />,
};

/** A glazed piece of chicken, 80 wide, centred on the origin. */
export function Head({ mood }: { mood: Mood }): ReactNode {
  return (
    <G>
      <Path d={SHAPE} fill={art.meat} stroke="none" />
      <Path
        d="M-39-6C-36-24-22-33 0-33C22-33 36-24 39-6C33-3 31-13 24-12C18-11 18-5 12-6C6-7 6-15-1-14C-8-13-10-8-16-9C-22-10-23-14-28-12C-33-10-33-4-39-6Z"
        fill={art.glaze}
        stroke="none"
      />
      <Path d="M-26-20Q-20-26-12-27" stroke={art.shine} strokeWidth={3.5} fill="none" />
      <Path d={SHAPE} fill="none" />
      <Ellipse cx={-26} cy={15} rx={6.5} ry={4.2} fill={art.blush} stroke="none" />
      <Ellipse cx={26} cy={15} rx={6.5} ry={4.2} fill={art.blush} stroke="none" />
      {EYES[mood]}
      {MOUTHS[mood]}
    </G>
  );
}

export function Headband(): ReactNode {
  return (
    <G fill={colors.surface} strokeWidth={2.6}>
      <Path d="M37-18Q42-34 53-33Q53-21 37-18ZM38-16Q54-20 58-10Q48-5 38-16Z" />
      <Path d="M-36-21Q0-30 36-21Q41-16 39-9Q0-18-39-9Q-41-16-36-21Z" />
      <Path d="M-28-14L-23-21M-14-16L-9-23M0-16L5-23M14-16L19-22M27-14L31-20" stroke={art.vermilion} />
      <Circle cx={38} cy={-16} r={4.5} />
    </G>
  );
}

export function Helmet(): ReactNode {
  return (
    <G>
      <Path d="M-36-22L-55 2Q-47 9-38 4ZM36-22L55 2Q47 9 38 4Z" fill={art.vermilion} />
      <Path d="M-41-12C-41-50 41-50 41-12Q0-21-41-12Z" fill={colors.accent.mid} />
      <Path d="M-43-9Q0-19 43-9L42-16Q0-26-42-16Z" fill={art.gold} strokeWidth={2.6} />
      <Path
        d="M0-24C-24-26-36-44-30-63C-22-47-14-39 0-37C14-39 22-47 30-63C36-44 24-26 0-24Z"
        fill={art.gold}
      />
      <Circle cy={-30} r={6.5} fill={art.vermilion} strokeWidth={2.6} />
    </G>
  );
}
