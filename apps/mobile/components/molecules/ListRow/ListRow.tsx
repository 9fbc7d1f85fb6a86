import { colors } from '@loyalty/theme/tokens';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Icon, type IconName } from '@/components/ui/Icon/Icon';
import { Text } from '@/components/ui/Text/Text';
import { Touchable } from '@/components/ui/Touchable/Touchable';
import { useIsCramped } from '@/lib/cramped';

interface Props {
  title: string;
  detail?: string;
  icon?: IconName;
  /** Stands at the right: a value, a badge, a switch. */
  trailing?: ReactNode;
  /** Makes the row a button, with a chevron. */
  onPress?: () => void;
  danger?: boolean;
}

const ROW = 'min-h-16 flex-row items-center gap-3 px-4 py-2.5';

export function ListRow({ title, detail, icon, trailing, onPress, danger }: Props): ReactNode {
  const isCramped = useIsCramped();
  const content = (
    <>
      {icon && <Icon name={icon} color={danger ? colors.danger : undefined} />}
      <View className="flex-1 flex-row flex-wrap items-center gap-x-3 gap-y-1">
        <View className={`gap-0.5 ${isCramped ? 'w-full' : 'min-w-[45%] flex-1'}`}>
          <Text variant="name" className={danger ? 'text-danger' : undefined}>
            {title}
          </Text>
          {detail && <Text variant="meta">{detail}</Text>}
        </View>
        {trailing && <View className="max-w-full">{trailing}</View>}
      </View>
      {onPress && <Icon name="chevron-right" size={18} color={colors.quiet} />}
    </>
  );
  return onPress ? (
    <Touchable onPress={() => onPress()} className={ROW}>
      {content}
    </Touchable>
  ) : (
    <View className={ROW}>{content}</View>
  );
}
