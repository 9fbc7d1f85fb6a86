import { lazy, type ComponentType } from 'react';

// Each screen has props of its own, which the stack's params already type.
export type AnyScreen = ComponentType<any>;

const loaders: (() => Promise<unknown>)[] = [];

/** A screen that the web build leaves out of its first load. */
export function lazyScreen<Name extends string>(
  load: () => Promise<Record<NoInfer<Name>, AnyScreen>>,
  name: Name,
): AnyScreen {
  loaders.push(load);
  return lazy(async () => ({ default: (await load())[name] }));
}

/** Fetches the rest while the network is there, so that they open at once and offline. */
export const preloadScreens = (): Promise<unknown> => Promise.allSettled(loaders.map((load) => load()));
