import type { Store } from '@loyalty/contract/stores';
import { batchesOf } from '@loyalty/rules/batches';
import { prepareSearch, searchStores, type Romanize } from '@loyalty/rules/storeSearch';
import { useEffect, useState } from 'react';
import { wait } from '@/lib/wait';

const STORES_PER_SLICE = 50;

// Two screens search, and what two screens import would join the web build's first load.
const loadRomanize = async (): Promise<Romanize> => (await import('wanakana')).toRomaji;

/** Undefined until its code has loaded. A search goes without romaji for that long. */
function useRomanize(): Romanize | undefined {
  const [romanize, setRomanize] = useState<Romanize>();
  useEffect(() => {
    loadRomanize().then(
      (loaded) => setRomanize(() => loaded),
      () => {},
    );
  }, []);
  return romanize;
}

interface StoreSearch {
  search: (stores: Store[], typed: string) => Store[];
  /** Call it when the box gains focus. It works in slices, so that a long list does not hold up the keyboard. */
  prepare: (stores: Store[]) => Promise<void>;
}

export function useStoreSearch(): StoreSearch {
  const romanize = useRomanize();
  return {
    search: (stores, typed) => searchStores(stores, typed, romanize),
    async prepare(stores: Store[]): Promise<void> {
      for (const slice of batchesOf(stores, STORES_PER_SLICE)) {
        prepareSearch(slice, romanize);
        await wait(0);
      }
    },
  };
}
