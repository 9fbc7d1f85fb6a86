import type { PersistedClient, Persister } from '@tanstack/react-query-persist-client';
import { storage } from '@/lib/storage';
import { wait } from '@/lib/wait';

const KEY = 'cache';
const PAUSE_MS = 250;

let unsaved: PersistedClient | null = null;
let isSaving = false;

/** React Query's own persister pauses by the phone's clock, and so stops saving when that is set back. */
export const persister: Persister = {
  async persistClient(client: PersistedClient): Promise<void> {
    unsaved = client;
    if (isSaving) return;
    isSaving = true;
    while (unsaved) {
      const text = JSON.stringify(unsaved);
      unsaved = null;
      // The next change tries again, and the server holds all of it.
      await storage.setItem(KEY, text).catch(() => {});
      await wait(PAUSE_MS);
    }
    isSaving = false;
  },

  async restoreClient(): Promise<PersistedClient | undefined> {
    const text = await storage.getItem(KEY);
    return text === null ? undefined : JSON.parse(text);
  },

  removeClient: () => storage.removeItem(KEY),
};
