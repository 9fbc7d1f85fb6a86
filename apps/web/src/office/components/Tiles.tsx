import type { ReactNode } from 'react';

/** A row of figures, each under a small label. */
export function Tiles({
  tiles,
}: {
  tiles: readonly (readonly [label: string, value: ReactNode])[];
}): ReactNode {
  return (
    <dl className="grid grid-cols-fit-narrow gap-2">
      {tiles.map(([label, value]) => (
        <div key={label} className="rounded-button border bg-surface px-4 py-3 print:py-1">
          <dt className="text-xs text-quiet">{label}</dt>
          <dd className="mt-0.5 font-semibold tabular-nums">{value}</dd>
        </div>
      ))}
    </dl>
  );
}
