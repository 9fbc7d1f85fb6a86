import type { ComponentProps, ReactNode } from 'react';

export function Chip({
  selected,
  className = '',
  ...rest
}: { selected: boolean } & ComponentProps<'button'>): ReactNode {
  const look = selected
    ? 'border-accent bg-accent-tint font-semibold text-accent'
    : 'bg-surface text-label hover:bg-tile disabled:border-transparent disabled:bg-tile disabled:text-quiet';
  return (
    <button
      type="button"
      aria-pressed={selected}
      className={`min-h-touch min-w-touch rounded-pill border text-sm transition enabled:active:scale-[0.97] ${look} ${className}`}
      {...rest}
    />
  );
}

interface Props<Value> {
  label: string;
  options: readonly { value: Value; label: string }[];
  value: Value;
  onChange: (value: Value) => void;
}

export function Chips<Value>({ label, options, value, onChange }: Props<Value>): ReactNode {
  return (
    <div role="group" aria-label={label} className="flex flex-wrap gap-2">
      {options.map((option) => (
        <Chip
          key={String(option.value)}
          selected={option.value === value}
          onClick={() => onChange(option.value)}
          className="px-4"
        >
          {option.label}
        </Chip>
      ))}
    </div>
  );
}
