import { createModal } from '@gluestack-ui/core/modal/creator';
import { Motion } from '@legendapp/motion';
import type { ReactNode } from 'react';
import { Pressable, ScrollView, View } from 'react-native';
import { isWeb } from '@/lib/env';
import { BarText, Text } from '../Text/Text';

const Base = createModal({
  Root: View,
  Backdrop: Pressable,
  Content: View,
  Header: View,
  Body: View,
  Footer: View,
  CloseButton: Pressable,
});

interface Props {
  isOpen: boolean;
  onClose: () => void;
  title: string;
  /** Its buttons, which stay in view while the rest scrolls. */
  actions: ReactNode;
  children: ReactNode;
}

export function Dialog({ isOpen, onClose, title, actions, children }: Props): ReactNode {
  return (
    <Base
      isOpen={isOpen}
      onClose={onClose}
      avoidKeyboard
      className="h-full w-full items-center justify-center px-6 py-12"
    >
      <Base.Backdrop aria-hidden tabIndex={-1} className="absolute inset-0 bg-shade/50" />
      <Base.Content aria-label={title} className="w-full max-w-[400px] shrink web:outline-none">
        <Motion.View
          initial={{ scale: 0.9 }}
          animate={{ scale: 1 }}
          transition={{ type: 'spring', damping: 18, stiffness: 260 }}
          style={{ flexShrink: 1 }}
        >
          <View className="shrink overflow-hidden rounded-dialog bg-surface">
            <ScrollView
              tabIndex={isWeb ? 0 : undefined}
              className="web:outline-none"
              contentContainerClassName="gap-4 px-6 pb-2 pt-6"
              keyboardShouldPersistTaps="handled"
            >
              <Text role="heading" variant="subheading">
                {title}
              </Text>
              {children}
            </ScrollView>
            <View className="flex-row flex-wrap gap-3 px-6 pb-6 pt-2">
              <BarText>{actions}</BarText>
            </View>
          </View>
        </Motion.View>
      </Base.Content>
    </Base>
  );
}
