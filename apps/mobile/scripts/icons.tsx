import { art, colors } from '@loyalty/theme/tokens';
import { mkdirSync } from 'node:fs';
import type { ReactNode } from 'react';
import { renderToStaticMarkup } from 'react-dom/server';
import sharp from 'sharp';
import { Figure } from '../components/atoms/Mascot/Figure';

// Draws the icons and the splash image from the mascot and the tokens: `npm run icons -w apps/mobile`.

/** The mascot on a moon whose radius is `radius` of the canvas's 100. */
const emblem = (radius: number): ReactNode => (
  <g transform={`scale(${radius / 80})`}>
    <circle r={80} fill={art.shine} />
    <g transform="translate(-1 -119)">
      <Figure stage={2} mood="smile" />
    </g>
  </g>
);

const ground = <rect x={-100} y={-100} width={200} height={200} fill={colors.accent.DEFAULT} />;

const PICTURES: Record<string, { pixels: number; isOpaque?: boolean; drawing: ReactNode }> = {
  icon: {
    pixels: 1024,
    isOpaque: true,
    drawing: (
      <>
        {ground}
        {emblem(84)}
      </>
    ),
  },
  // Android may mask anything outside the middle two thirds of these two.
  'adaptive-icon': { pixels: 1024, drawing: emblem(56) },
  splash: { pixels: 1024, drawing: emblem(64) },
  favicon: { pixels: 96, drawing: emblem(100) },
};

mkdirSync('assets', { recursive: true });
for (const [name, { pixels, isOpaque, drawing }] of Object.entries(PICTURES)) {
  const svg = renderToStaticMarkup(
    <svg xmlns="http://www.w3.org/2000/svg" width={pixels} height={pixels} viewBox="-100 -100 200 200">
      {drawing}
    </svg>,
  );
  const image = sharp(Buffer.from(svg));
  // The App Store refuses an icon with an alpha channel.
  void (isOpaque ? image.removeAlpha() : image).png({ compressionLevel: 9 }).toFile(`assets/${name}.png`);
}
