import { RECEIPT_CODE_DIGITS } from '@loyalty/rules/receipt';
import { art, colors } from '@loyalty/theme/tokens';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Svg, { G, Path, Rect } from 'react-native-svg';
import { Mascot } from '@/components/atoms/Mascot/Mascot';
import { Text } from '@/components/ui/Text/Text';

const PAPER = `M14 8h92v124${'l-5.75 6l-5.75-6'.repeat(8)}z`;

/** Shows where on a receipt its code is. */
export function ReceiptGuide(): ReactNode {
  const { t } = useTranslation();
  return (
    <View className="items-center gap-2 rounded-dialog p-4" style={{ backgroundColor: art.shine }}>
      <View aria-hidden className="flex-row items-end">
        <Svg width={120} height={146} viewBox="0 0 120 146">
          <G rotation={-4} origin="60, 73" fill="none" stroke={art.line} strokeLinejoin="round">
            <Path d={PAPER} fill={colors.surface} strokeWidth={2.5} />
            <Path d="M44 23h32" strokeWidth={5} strokeLinecap="round" />
            <Path
              d="M26 40h38m18 0h12M26 51h28m28 0h12M26 62h44m12 0h12"
              stroke={art.silver}
              strokeWidth={4}
              strokeLinecap="round"
            />
            <Path d="M28 86h64" strokeWidth={20} strokeDasharray="3 2 1 2 4 1 1 3 2 1" />
            <Path d="M25 113h70" strokeWidth={6} strokeDasharray="2.5 1.3 2.5 1.3 2.5 1.3 2.5 4.8" />
            <Rect x={7} y={102} width={106} height={22} rx={11} stroke={art.vermilion} strokeWidth={3} />
          </G>
        </Svg>
        <Mascot stage={2} size={112} />
      </View>
      <Text variant="label" className="text-center text-amber-ink">
        {t('rank.whereCode', { digits: RECEIPT_CODE_DIGITS })}
      </Text>
    </View>
  );
}
