import type { Store } from '@loyalty/contract/stores';
import type { Holidays } from '@loyalty/rules/hours/schedule';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Card } from '@/components/atoms/Card/Card';
import { Text } from '@/components/ui/Text/Text';
import { useFormat } from '@/lib/format';
import { hoursTable, type HoursLine } from './hoursTable';
import { rangeWords } from './hoursWords';

const JAPAN_OFFSET_MINUTES = -9 * 60;
const MARKS = { today: 'stores.today', lastNight: 'stores.openNow' } as const;

function Line({ label, closed, ranges, mark }: HoursLine & { label: string; closed: string }): ReactNode {
  const wording = useTranslation();
  const weight = mark ? 'font-bold' : '';
  return (
    <View
      accessible
      testID="hours-line"
      className={`-mx-2 flex-row flex-wrap items-start gap-x-3 rounded-field px-2 py-1.5 ${mark === 'today' ? 'bg-accent-tint' : ''}`}
    >
      <View className="shrink flex-row flex-wrap items-center gap-x-2">
        <Text variant="row" className={`shrink text-label ${weight}`}>
          {label}
        </Text>
        {mark && (
          <Text variant="meta" className={`font-bold ${mark === 'today' ? 'text-accent' : 'text-teal-ink'}`}>
            {wording.t(MARKS[mark])}
          </Text>
        )}
      </View>
      <View className="shrink grow items-end">
        {ranges.length === 0 && (
          <Text variant="row" className={`text-red-ink ${weight}`}>
            {closed}
          </Text>
        )}
        {ranges.map((range) => {
          const { times, lastOrder } = rangeWords(range, wording);
          return (
            <View key={range.open} className="max-w-full items-end">
              <Text
                variant="row"
                className={`text-right ${weight}`}
                style={{ fontVariant: ['tabular-nums'] }}
              >
                {times}
              </Text>
              {lastOrder && <Text variant="meta">{lastOrder}</Text>}
            </View>
          );
        })}
      </View>
    </View>
  );
}

export function HoursCards(props: { store: Store; holidays: Holidays; now: number }): ReactNode {
  const { store, holidays, now } = props;
  const { t } = useTranslation();
  const format = useFormat();
  const { regular, special } = hoursTable(store, holidays, now);
  const isAbroad = new Date(now).getTimezoneOffset() !== JAPAN_OFFSET_MINUTES;
  return (
    <>
      <Card
        title={t('stores.hours')}
        icon="clock"
        aside={isAbroad && <Text variant="meta">{t('stores.japanTime')}</Text>}
      >
        <View>
          {regular.length === 0 && <Text variant="quiet">{t('stores.askForHours')}</Text>}
          {regular.map(({ rule, ...line }) => (
            <Line
              key={rule}
              {...line}
              closed={t('stores.dayOff')}
              label={
                typeof rule === 'number'
                  ? t('stores.weekday', { weekday: format.weekday(rule) })
                  : t(`stores.${rule}`)
              }
            />
          ))}
        </View>
      </Card>
      {special.length > 0 && (
        <Card title={t('stores.specialDates')} icon="calendar">
          <View>
            {special.map(({ from, to, ...line }) => (
              <Line
                key={from}
                {...line}
                closed={t('stores.shut')}
                label={
                  from === to
                    ? format.day(from)
                    : t('stores.span', { from: format.day(from), to: format.day(to) })
                }
              />
            ))}
          </View>
        </Card>
      )}
    </>
  );
}
