import { Image } from 'expo-image';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

export interface PictureProps {
  uri: string;
  onError: () => void;
  /** Gives its width over its height. */
  onLoad?: (ratio: number) => void;
}

/** Fills its parent, as decoration. It is kept on disk, so it shows offline. */
export function Picture({ uri, onError, onLoad }: PictureProps): ReactNode {
  return (
    <Image
      source={uri}
      recyclingKey={uri}
      cachePolicy="memory-disk"
      style={StyleSheet.absoluteFill}
      onError={onError}
      onLoad={({ source }) => onLoad?.(source.width / source.height)}
    />
  );
}
