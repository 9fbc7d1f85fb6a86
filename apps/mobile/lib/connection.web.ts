// NetInfo listens to Chromium's `connection` object, which does not report every return of the network.
export function watchConnection(onChange: (isOnline: boolean) => void): () => void {
  const report = (): void => onChange(navigator.onLine);
  report();
  addEventListener('online', report);
  addEventListener('offline', report);
  return () => {
    removeEventListener('online', report);
    removeEventListener('offline', report);
  };
}
