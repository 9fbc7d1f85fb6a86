import type { ReactNode } from 'react';
import { Text } from '@/components/ui/Text/Text';

/** A header has one height, so its title grows with the reader's text only as far as fits. */
export function HeaderTitle({ title, large }: { title: string; large?: boolean }): ReactNode {
  return (
    <Text
      role="heading"
      aria-level={1}
      variant={large ? 'heading' : 'subheading'}
      numberOfLines={1}
      maxFontSizeMultiplier={1.3}
    >
      {title}
    </Text>
  );
}
