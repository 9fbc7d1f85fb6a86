import { colors } from '@loyalty/theme/tokens';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Svg, { Ellipse } from 'react-native-svg';
import type { StringKey } from '@/lib/i18n/i18n';
import { Figure } from './Figure';
import type { Mood } from './Head';

export const stageName = (stage: number): StringKey => `common.stage${stage as 1 | 2 | 3 | 4 | 5}`;

interface Props {
  /** 1 to 5. Later stages fill more of the same square. */
  stage: number;
  size: number;
  mood?: Mood;
}

export function Mascot({ stage, size, mood = 'smile' }: Props): ReactNode {
  const { t } = useTranslation();
  return (
    <View accessible role="img" aria-label={t('common.mascot', { stage, name: t(stageName(stage)) })}>
      <Svg width={size} height={size} viewBox="-100 0 200 200">
        <Ellipse cy={190} rx={24 + stage * 7} ry={6} fill={colors.shade} opacity={0.1} />
        <Figure stage={stage} mood={mood} />
      </Svg>
    </View>
  );
}
