import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Skeleton } from '@/components/ui/Skeleton/Skeleton';
import { ListFrame } from '../ListFrame/ListFrame';

export function SkeletonRows({ count = 4 }: { count?: number }): ReactNode {
  return (
    <ListFrame>
      {Array.from({ length: count }, (_, index) => (
        <View key={index} className="min-h-16 justify-center gap-2 px-4">
          <Skeleton className="h-4 w-2/3" />
          <Skeleton className="h-3 w-1/3" />
        </View>
      ))}
    </ListFrame>
  );
}
