import { art, colors } from '@loyalty/theme/tokens';
import type { ReactNode } from 'react';
import { G } from 'react-native-svg';
import { Head, Headband, Helmet, type Mood } from './Head';
import { Arms, Cape, Coat, Fan, Flames, Leek, Meat, Sparkle, Stick } from './parts';

interface Stage {
  body: ReactNode;
  headY: number;
  headScale: number;
  hat?: ReactNode;
}

const STAGES: Stage[] = [
  {
    headY: 128,
    headScale: 1,
    body: (
      <>
        <Stick top={72} />
        <Arms y={140} reach={45} />
      </>
    ),
  },
  {
    headY: 106,
    headScale: 1.03,
    hat: <Headband />,
    body: (
      <>
        <Stick top={50} />
        <Arms y={148} reach={42} />
        <Leek y={149} />
      </>
    ),
  },
  {
    headY: 82,
    headScale: 1.06,
    hat: <Headband />,
    body: (
      <>
        <Stick top={25} />
        <Fan x={50} y={124} />
        <Arms y={130} reach={46} />
        <Meat y={152} />
        <Leek y={126} />
      </>
    ),
  },
  {
    headY: 68,
    headScale: 1.1,
    hat: <Headband />,
    body: (
      <>
        <Flames />
        <Stick top={8} />
        <Meat y={161} />
        <Fan x={56} y={112} />
        <Arms y={119} reach={52} />
        <Coat y={97} trim={colors.surface} />
      </>
    ),
  },
  {
    headY: 75,
    headScale: 1.14,
    hat: <Helmet />,
    body: (
      <>
        <Sparkle x={-74} y={44} size={13} />
        <Sparkle x={-84} y={104} size={8} />
        <Sparkle x={70} y={30} size={10} />
        <Cape />
        <Stick top={6} />
        <Meat y={166} />
        <Fan x={62} y={120} gilded />
        <Arms y={127} reach={56} />
        <Coat y={104} trim={art.gold} />
      </>
    ),
  },
];

/** The mascot as SVG shapes around x = 0 and from y = 0 to 190, for use inside another drawing. */
export function Figure({ stage, mood }: { stage: number; mood: Mood }): ReactNode {
  const look = STAGES[stage - 1];
  return (
    look && (
      <G stroke={art.line} strokeWidth={3} strokeLinecap="round" strokeLinejoin="round">
        {look.body}
        <G transform={`translate(0 ${look.headY}) scale(${look.headScale})`}>
          <Head mood={mood} />
          {look.hat}
        </G>
      </G>
    )
  );
}
