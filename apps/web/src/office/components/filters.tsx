import { date } from '@loyalty/contract/fields';
import type { JstDate } from '@loyalty/rules/jst';
import { Search } from 'lucide-react';
import { type ReactNode, useEffect, useEffectEvent, useState } from 'react';
import { CONTROL_CLASS } from '@/ui/Field';

const PAUSE_MS = 250;
const FILTER_CLASS = `${CONTROL_CLASS} !bg-surface`;

/** A row of filters and buttons above a table. */
export function Toolbar({ children }: { children: ReactNode }): ReactNode {
  return <div className="flex flex-wrap items-end gap-2 print:hidden">{children}</div>;
}

/** Reports what was typed once the typing pauses. */
export function SearchBox({
  label,
  onSearch,
}: {
  label: string;
  onSearch: (text: string) => void;
}): ReactNode {
  const [typed, setTyped] = useState('');
  const report = useEffectEvent(onSearch);
  useEffect(() => {
    const timer = setTimeout(() => report(typed.trim()), PAUSE_MS);
    return () => clearTimeout(timer);
  }, [typed]);

  return (
    <div className="relative min-w-0 grow">
      <Search size={18} className="pointer-events-none absolute left-3 top-1/2 -translate-y-1/2 text-quiet" />
      <input
        type="search"
        aria-label={label}
        placeholder={label}
        className={`${FILTER_CLASS} pl-10`}
        value={typed}
        onChange={({ target }) => setTyped(target.value)}
      />
    </div>
  );
}

interface FilterProps<Value> {
  label: string;
  value: Value;
  onChange: (value: Value) => void;
}

function Labelled({ label, children }: { label: string; children: ReactNode }): ReactNode {
  return (
    <label className="flex min-w-0 max-w-full flex-col gap-1">
      <span className="text-xs font-medium text-label">{label}</span>
      {children}
    </label>
  );
}

/** Reports only whole dates, so a half-typed one loads nothing. */
export function DateFilter({ label, value, onChange }: FilterProps<JstDate>): ReactNode {
  const [halfTyped, setHalfTyped] = useState<string | null>(null);
  return (
    <Labelled label={label}>
      <input
        type="date"
        max="2999-12-31"
        className={FILTER_CLASS}
        value={halfTyped ?? value}
        onBlur={() => setHalfTyped(null)}
        onChange={({ target }) => {
          const isWhole = date.safeParse(target.value).success;
          setHalfTyped(isWhole ? null : target.value);
          if (isWhole) onChange(target.value);
        }}
      />
    </Labelled>
  );
}

export function SelectFilter({
  label,
  value,
  onChange,
  options,
}: FilterProps<string> & { options: readonly { value: string; label: string }[] }): ReactNode {
  return (
    <Labelled label={label}>
      <select
        className={`${FILTER_CLASS} !w-72 max-w-full`}
        value={value}
        onChange={({ target }) => onChange(target.value)}
      >
        {options.map((option) => (
          <option key={option.value} value={option.value}>
            {option.label}
          </option>
        ))}
      </select>
    </Labelled>
  );
}
