import { randomUUID } from 'expo-crypto';
import { createSavedState } from './savedState';

type KeysBySlot = Record<string, string>;

/** The `Idempotency-Key` of each action whose outcome is not known yet, by owner and slot. */
export const useActionKeys = createSavedState<{ byOwner: Record<string, KeysBySlot> }>('actionKeys', {
  byOwner: {},
});

export const keysOf = (owner: string): KeysBySlot => useActionKeys.getState().byOwner[owner] ?? {};

async function saveKeys(owner: string, keys: KeysBySlot): Promise<void> {
  await useActionKeys.setState(({ byOwner }) => ({ byOwner: { ...byOwner, [owner]: keys } }));
}

/** The slot's key, which is on disk by the time this resolves. `isRetry` says that it was sent before. */
export async function holdKey(owner: string, slot: string): Promise<{ key: string; isRetry: boolean }> {
  const saved = keysOf(owner)[slot];
  const key = saved ?? randomUUID();
  await saveKeys(owner, { ...keysOf(owner), [slot]: key });
  return { key, isRetry: saved !== undefined };
}

export async function dropKey(owner: string, slot: string): Promise<void> {
  const { [slot]: dropped, ...kept } = keysOf(owner);
  if (dropped) await saveKeys(owner, kept);
}

export async function dropOwnersKeys(owner: string): Promise<void> {
  const { [owner]: dropped, ...byOwner } = useActionKeys.getState().byOwner;
  if (dropped) await useActionKeys.setState({ byOwner });
}
