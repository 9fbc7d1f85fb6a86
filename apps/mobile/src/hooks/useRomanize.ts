import type { Romanize } from '@loyalty/rules/storeSearch';
import { useEffect, useState } from 'react';

// Two screens search, and what two screens import would join the web build's first load.
const loadRomanize = async (): Promise<Romanize> => (await import('wanakana')).toRomaji;

/** Undefined until its code has loaded. A search goes without romaji for that long. */
export function useRomanize(): Romanize | undefined {
  const [romanize, setRomanize] = useState<Romanize>();
  useEffect(() => {
    loadRomanize().then(
      (loaded) => setRomanize(() => loaded),
      () => {},
    );
  }, []);
  return romanize;
}
