import { cn } from '@gluestack-ui/utils/nativewind-utils';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Icon, type IconName } from '@/components/ui/Icon/Icon';
import { Text } from '@/components/ui/Text/Text';

interface Props {
  title?: string;
  icon?: IconName;
  /** Stands at the right of the title. */
  aside?: ReactNode;
  className?: string;
  children: ReactNode;
}

export function Card({ title, icon, aside, className, children }: Props): ReactNode {
  return (
    <View className={cn('gap-3 rounded-card border border-border bg-surface p-4', className)}>
      {title && (
        <View className="flex-row flex-wrap items-center gap-2">
          <View className="max-w-full grow flex-row items-center gap-2">
            {icon && <Icon name={icon} />}
            <Text role="heading" className="shrink font-bold">
              {title}
            </Text>
          </View>
          {aside}
        </View>
      )}
      {children}
    </View>
  );
}
