import { useState, type ReactNode } from 'react';
import { KeyboardAvoidingView, Platform, ScrollView, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Text } from '@/components/ui/Text/Text';

interface Props {
  title: string;
  lead?: string;
  /** Stands above the title. */
  art?: ReactNode;
  children: ReactNode;
}

/** A whole screen: one centred card that stays usable with the keyboard open. */
export function FormCard({ title, lead, art, children }: Props): ReactNode {
  const { bottom } = useSafeAreaInsets();
  const window = useWindowDimensions();
  const [height, setHeight] = useState(window.height);
  return (
    <View className="flex-1 bg-page" onLayout={(event) => setHeight(event.nativeEvent.layout.height)}>
      {/* iOS insets the scroll view itself. Android draws edge to edge, so the keyboard would cover it. */}
      <KeyboardAvoidingView
        enabled={Platform.OS === 'android'}
        behavior="padding"
        keyboardVerticalOffset={Math.max(0, window.height - height)}
        className="flex-1"
      >
        <ScrollView
          contentContainerClassName="grow items-center justify-center p-4 min-[360px]:p-6"
          keyboardShouldPersistTaps="handled"
          automaticallyAdjustKeyboardInsets
        >
          <View
            className="w-full max-w-[400px] gap-3 rounded-pill bg-surface px-5 py-8 shadow-lg shadow-shade/10 min-[360px]:px-7"
            style={{ marginBottom: bottom }}
          >
            <View className="items-center gap-2 pb-2">
              {art}
              <Text role="heading" variant="title" className="text-center">
                {title}
              </Text>
              {lead && (
                <Text variant="quiet" className="text-center">
                  {lead}
                </Text>
              )}
            </View>
            {children}
          </View>
        </ScrollView>
      </KeyboardAvoidingView>
    </View>
  );
}
