import { DRAW_COST } from '@loyalty/rules/draw';
import { SEGMENT_POINTS } from '@loyalty/rules/roulette';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Card } from '@/components/atoms/Card/Card';
import { LabelledValue } from '@/components/atoms/LabelledValue/LabelledValue';
import { VoucherConditions } from '@/components/molecules/VoucherConditions/VoucherConditions';
import { Loaded } from '@/components/organisms/Loaded/Loaded';
import { ScreenFrame } from '@/components/templates/ScreenFrame/ScreenFrame';
import { Text } from '@/components/ui/Text/Text';
import { useDrawTable } from '@/src/hooks/useDraw';
import { ChainCard } from '../ChainCard';
import { percent, PrizeList } from './PrizeList';

const ROULETTE_ODDS = [...new Set(SEGMENT_POINTS)].map((points) => ({
  points,
  share: SEGMENT_POINTS.filter((other) => other === points).length / SEGMENT_POINTS.length,
}));

export function DrawRulesScreen(): ReactNode {
  const { t } = useTranslation();
  const table = useDrawTable();
  return (
    <ScreenFrame>
      <ChainCard icon="award" topic="draw.sponsor" />
      <Card icon="gift" title={t('draw.entering')}>
        <Text variant="paragraph">{t('draw.enteringText', { cost: table.data?.cost ?? DRAW_COST })}</Text>
        <Text variant="paragraph">{t('draw.oddsText')}</Text>
      </Card>
      <Loaded query={table}>{({ tiers }) => <PrizeList tiers={tiers} />}</Loaded>
      <Card icon="sun" title={t('draw.rouletteOdds')}>
        <Text variant="paragraph">{t('draw.rouletteText')}</Text>
        {ROULETTE_ODDS.map(({ points, share }) => (
          <LabelledValue
            key={points}
            label={t('common.points', { count: points })}
            value={percent(share * 100)}
          />
        ))}
      </Card>
      <VoucherConditions />
    </ScreenFrame>
  );
}
