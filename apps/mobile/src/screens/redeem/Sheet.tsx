import BottomSheet, { useBottomSheet } from '@gorhom/bottom-sheet';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { IconButton } from '@/components/atoms/IconButton/IconButton';
import { BarText, Text } from '@/components/ui/Text/Text';
import { useTextScale } from '@/lib/textScale';

const TALLEST = 720;
const WIDEST = 480;

// The library's own handle and background call themselves sliders, in English.
function Handle(): ReactNode {
  return (
    <View className="items-center rounded-t-sheet bg-surface pb-1 pt-2.5">
      <View className="h-[4px] w-[64px] rounded-pill bg-border" />
    </View>
  );
}

function Backdrop(): ReactNode {
  const { t } = useTranslation();
  const { forceClose } = useBottomSheet();
  return (
    <Pressable
      role="button"
      aria-label={t('common.cancel')}
      onPress={() => forceClose()}
      className="absolute inset-0 bg-shade/50"
    />
  );
}

/** One height for every step, so that nothing moves under a finger. Only its handle drags it. */
export function Sheet({ onClose, children }: { onClose: () => void; children: ReactNode }): ReactNode {
  const { height, width } = useWindowDimensions();
  const textScale = useTextScale();
  const { top, bottom } = useSafeAreaInsets();
  return (
    <BottomSheet
      accessible={false}
      accessibilityRole={null}
      accessibilityLabel={null}
      snapPoints={[Math.min(TALLEST * Math.max(1, textScale) + bottom, height - top - 8)]}
      enableDynamicSizing={false}
      enablePanDownToClose
      enableContentPanningGesture={false}
      enableOverDrag={false}
      handleComponent={Handle}
      backgroundComponent={null}
      backdropComponent={Backdrop}
      // Otherwise it sits in a clipping box, which a browser scrolls to whatever takes the focus.
      detached
      style={{ marginHorizontal: Math.max(0, (width - WIDEST) / 2) }}
      onClose={onClose}
    >
      <View className="flex-1 bg-surface" style={{ paddingBottom: bottom }}>
        {children}
      </View>
    </BottomSheet>
  );
}

interface HeaderProps {
  title: string;
  leading?: ReactNode;
  trailing?: ReactNode;
}

export function SheetHeader({ title, leading, trailing }: HeaderProps): ReactNode {
  const { t } = useTranslation();
  const { forceClose } = useBottomSheet();
  return (
    <View className={`flex-row items-center pr-1 ${leading ? 'pl-1' : 'pl-4'}`}>
      {leading}
      <BarText>
        <Text role="heading" variant="subheading" className="flex-1">
          {title}
        </Text>
        {trailing}
      </BarText>
      <IconButton icon="x" label={t('common.close')} onPress={forceClose} />
    </View>
  );
}
