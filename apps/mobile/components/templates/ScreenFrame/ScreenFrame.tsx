import { colors } from '@loyalty/theme/tokens';
import type { ReactNode } from 'react';
import { RefreshControl, ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { BarText } from '@/components/ui/Text/Text';
import { isWeb } from '@/lib/env';

interface Props {
  /** Stays above the content, such as a row of chips. */
  header?: ReactNode;
  /** A banner that comes and goes with the network. It lies below the content, so that nothing moves. */
  banner?: ReactNode;
  /** Stays below the content: the screen's main action. */
  footer?: ReactNode;
  /** False when the child scrolls by itself, as a FlashList does. The gutter is then the child's. */
  scroll?: boolean;
  refreshing?: boolean;
  onRefresh?: () => void;
  children: ReactNode;
}

export function ScreenFrame(props: Props): ReactNode {
  const { header, banner, footer, scroll = true, refreshing = false, onRefresh, children } = props;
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
      <BarText>{banner}</BarText>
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
