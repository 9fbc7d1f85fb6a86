import { weekdayOf } from '@loyalty/rules/jst';
import type { SpinWeek } from '@loyalty/rules/spinWeek';
import { art, colors } from '@loyalty/theme/tokens';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';
import { Text } from '@/components/ui/Text/Text';
import { useFormat } from '@/lib/format';

const SIZE = 34;
/** No two stamps are pressed at quite the same angle. */
const TILTS = [-10, 6, -4, 11, -8, 3, -12];

function Stamp({ points, tilt }: { points: number; tilt: number }): ReactNode {
  return (
    <View className="items-center justify-center" style={{ transform: [{ rotate: `${tilt}deg` }] }}>
      <Svg width={SIZE} height={SIZE} viewBox="-17 -17 34 34">
        <Circle r={15.5} fill={colors.red.fill} stroke={art.vermilion} strokeWidth={2.2} />
        <Circle r={12.3} fill="none" stroke={art.vermilion} strokeWidth={0.8} />
      </Svg>
      <Text allowFontScaling={false} className="absolute text-[14px] font-extrabold text-red-ink">
        {points}
      </Text>
    </View>
  );
}

function Blank({ isToday }: { isToday: boolean }): ReactNode {
  return (
    <Svg width={SIZE} height={SIZE} viewBox="-17 -17 34 34">
      <Circle
        r={15.5}
        fill={isToday ? colors.accent.tint : colors.field}
        stroke={isToday ? colors.accent.mid : colors.accent.disabled}
        strokeWidth={isToday ? 2 : 1.2}
        strokeDasharray="4 3.5"
      />
    </Svg>
  );
}

export function WeekStamps({ week }: { week: SpinWeek }): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  return (
    <View className="flex-row justify-between">
      {week.days.map(({ date, points }, index) => {
        const day = format.day(date);
        const isToday = date === week.today;
        const label = points
          ? t('roulette.dayWon', { day, points: t('common.points', { count: points }) })
          : t('roulette.dayOpen', { day });
        return (
          <View key={date} accessible role="img" aria-label={label} className="items-center gap-1">
            <Text
              allowFontScaling={false}
              variant="meta"
              className={`text-[12px] ${isToday ? 'font-bold text-accent' : ''}`}
            >
              {format.weekday(weekdayOf(date))}
            </Text>
            {points ? <Stamp points={points} tilt={TILTS[index] ?? 0} /> : <Blank isToday={isToday} />}
          </View>
        );
      })}
    </View>
  );
}
