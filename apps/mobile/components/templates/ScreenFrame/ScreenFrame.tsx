import { colors } from '@loyalty/theme/tokens';
import type { ReactNode } from 'react';
import { RefreshControl, ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { BarText } from '@/components/ui/Text/Text';
import { isWeb } from '@/lib/env';

interface Props {
  /** Stays above the content, such as the offline banner or a row of chips. */
  header?: ReactNode;
  /** Stays below the content: the screen's main action. */
  footer?: ReactNode;
  /** False when the child scrolls by itself, as a FlashList does. The gutter is then the child's. */
  scroll?: boolean;
  refreshing?: boolean;
  onRefresh?: () => void;
  children: ReactNode;
}

export function ScreenFrame(props: Props): ReactNode {
  const { header, footer, scroll = true, refreshing = false, onRefresh, children } = props;
  const { bottom } = useSafeAreaInsets();
  const pull =
    onRefresh && !isWeb ? (
      <RefreshControl refreshing={refreshing} onRefresh={onRefresh} tintColor={colors.accent.DEFAULT} />
    ) : undefined;
  return (
    <View className="flex-1 bg-page" style={{ paddingBottom: footer ? 0 : bottom }}>
      {header && (
        <View className="gap-2 px-4 pt-3">
          <BarText>{header}</BarText>
        </View>
      )}
      {scroll ? (
        <ScrollView
          tabIndex={isWeb ? 0 : undefined}
          contentContainerClassName="grow gap-4 p-4"
          keyboardShouldPersistTaps="handled"
          automaticallyAdjustKeyboardInsets
          refreshControl={pull}
        >
          {children}
        </ScrollView>
      ) : (
        <View className="flex-1">{children}</View>
      )}
      {footer && (
        <View
          className="gap-2 border-t border-border bg-surface px-4 pt-3"
          style={{ paddingBottom: bottom + 12 }}
        >
          <BarText>{footer}</BarText>
        </View>
      )}
    </View>
  );
}
