import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';
import { storage } from '@/lib/storage';

const restorers: (() => Promise<void> | void)[] = [];

/** State that outlives a restart. Awaiting its `setState` waits until the change is on disk. */
export function createSavedState<State extends object>(name: string, initial: State) {
  const useSaved = create<State>()(
    persist(() => initial, {
      name,
      storage: createJSONStorage(() => storage),
      merge: (saved) => ({ ...initial, ...(saved as Partial<State>) }),
    }),
  );
  restorers.push(useSaved.persist.rehydrate);
  return useSaved;
}

export const restoreSavedStates = (): Promise<unknown> => Promise.all(restorers.map((restore) => restore()));
