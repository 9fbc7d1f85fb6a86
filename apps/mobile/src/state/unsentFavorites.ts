import { createSavedState } from './savedState';

/** A star that was set or cleared on this phone, and that the server has not confirmed yet. */
export interface FavoriteChange {
  owner: string;
  storeId: string;
  isFavorite: boolean;
}

export const useUnsentFavorites = createSavedState('unsentFavorites', { changes: [] as FavoriteChange[] });

const edit = async (change: (changes: FavoriteChange[]) => FavoriteChange[]): Promise<unknown> =>
  useUnsentFavorites.setState(({ changes }) => ({ changes: change(changes) }));

/** Only the last change to a branch matters. */
export const rememberChange = (latest: FavoriteChange): Promise<unknown> =>
  edit((changes) => [
    ...changes.filter(({ owner, storeId }) => owner !== latest.owner || storeId !== latest.storeId),
    latest,
  ]);

export const forgetChange = (sent: FavoriteChange): Promise<unknown> =>
  edit((changes) => changes.filter((change) => change !== sent));

export const forgetOwnersChanges = (owner: string): Promise<unknown> =>
  edit((changes) => changes.filter((change) => change.owner !== owner));

export const handOverChanges = (from: string, to: string): Promise<unknown> =>
  edit((changes) => changes.map((change) => (change.owner === from ? { ...change, owner: to } : change)));
