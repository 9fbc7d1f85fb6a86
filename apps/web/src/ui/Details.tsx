import type { ReactNode } from 'react';

/** Label on the left, value on the right. A row with no value is left out. */
export function Details({
  rows,
}: {
  rows: readonly (readonly [label: string, value: ReactNode])[];
}): ReactNode {
  return (
    <dl className="divide-y divide-divider text-sm">
      {rows
        .filter(([, value]) => value || value === 0)
        .map(([label, value]) => (
          <div key={label} className="flex flex-wrap items-baseline gap-x-4 py-2.5">
            <dt className="text-quiet">{label}</dt>
            <dd className="min-w-0 grow basis-36 whitespace-pre-line text-right font-semibold">{value}</dd>
          </div>
        ))}
    </dl>
  );
}
