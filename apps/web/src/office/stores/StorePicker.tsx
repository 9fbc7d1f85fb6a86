import type { OfficeStore } from '@loyalty/contract/office/stores';
import { type ReactNode, useState } from 'react';
import { useStoresText } from '@/locales/stores';
import { Button } from '@/ui/Button';
import { Empty } from '@/ui/Loaded';
import { Checkbox } from '../components/fields';
import { SearchBox } from '../components/filters';
import { matching } from './matching';

interface Props {
  stores: OfficeStore[];
  /** Null is all of them. */
  value: string[] | null;
  onChange: (value: string[] | null) => void;
  hasError: boolean;
}

export function StorePicker({ stores, value, onChange, hasError }: Props): ReactNode {
  const t = useStoresText();
  const [search, setSearch] = useState('');
  const found = matching(stores, search);
  const chosen = new Set(value);
  const choose = (ids: string[]): void => onChange([...new Set([...chosen, ...ids])]);

  return (
    <fieldset className="mb-2 flex min-w-0 flex-col gap-2">
      <legend className="text-sm font-medium text-label">{t('title')}</legend>
      <Checkbox
        label={t('allBranches', { count: stores.length })}
        checked={!value}
        onChange={(all) => onChange(all ? null : [])}
      />
      {value && (
        <>
          <SearchBox label={t('search')} onSearch={setSearch} />
          <div className="h-56 overflow-y-auto rounded-field border px-3">
            {found.length === 0 && <Empty>{t('noMatch')}</Empty>}
            {found.map(({ id, code, name }) => (
              <Checkbox
                key={id}
                label={`${code} ${name}`}
                checked={chosen.has(id)}
                onChange={(checked) =>
                  checked ? choose([id]) : onChange(value.filter((other) => other !== id))
                }
              />
            ))}
          </div>
          <div className="flex flex-wrap items-center gap-x-2">
            <p aria-live="polite" className={`grow text-sm ${hasError ? 'text-danger' : 'text-quiet'}`}>
              {hasError ? t('chooseSome') : t('chosen', { count: value.length })}
            </p>
            <Button variant="plain" onClick={() => onChange([])}>
              {t('chooseNone')}
            </Button>
            <Button variant="plain" onClick={() => choose(found.map(({ id }) => id))}>
              {t('chooseShown', { count: found.length })}
            </Button>
          </div>
        </>
      )}
    </fieldset>
  );
}
