import { formatNumber } from '@loyalty/rules/format';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Text } from '@/components/ui/Text/Text';

interface Props {
  /** A dash stands in while it is not known. */
  points: number | undefined;
  /** The number's size, and the colour of both number and unit. */
  size: string;
  color?: string;
}

export function PointFigure({ points, size, color = 'text-accent' }: Props): ReactNode {
  const { t } = useTranslation();
  return (
    <Text variant="display" className={`font-bold ${size} ${color}`}>
      {points === undefined ? '–' : formatNumber(points)}
      <Text className={`font-semibold ${color}`}> {t('common.pointUnit')}</Text>
    </Text>
  );
}
