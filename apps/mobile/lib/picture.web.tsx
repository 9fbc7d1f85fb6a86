import type { ReactNode } from 'react';
import type { PictureProps } from './picture';

// A browser caches and defers pictures by itself, so expo-image stays out of the first load.
export function Picture({ uri, onError, onLoad }: PictureProps): ReactNode {
  return (
    <img
      key={uri}
      src={uri}
      alt=""
      loading="lazy"
      decoding="async"
      style={{ position: 'absolute', width: '100%', height: '100%', objectFit: 'cover' }}
      onError={onError}
      onLoad={({ currentTarget }) => onLoad?.(currentTarget.naturalWidth / currentTarget.naturalHeight)}
    />
  );
}
