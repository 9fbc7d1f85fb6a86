import { CONTACT_KEPT_DAYS } from '@loyalty/rules/reservations/limits';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Card } from '@/components/atoms/Card/Card';
import { ScreenFrame } from '@/components/templates/ScreenFrame/ScreenFrame';
import { Text } from '@/components/ui/Text/Text';
import { ChainCard } from '../ChainCard';
import { WhatStays } from './WhatStays';

const TOPICS = [
  ['smartphone', 'guest'],
  ['user', 'member'],
  ['map-pin', 'device'],
  ['calendar', 'bookings'],
  ['trash-2', 'deletion'],
] as const;

export function PrivacyScreen(): ReactNode {
  const { t } = useTranslation();
  return (
    <ScreenFrame>
      <ChainCard icon="shield" topic="privacy.who" />
      {TOPICS.map(([icon, topic]) => (
        <Card key={topic} icon={icon} title={t(`privacy.${topic}`)}>
          <Text variant="paragraph">{t(`privacy.${topic}Text`, { days: CONTACT_KEPT_DAYS })}</Text>
          {topic === 'deletion' && <WhatStays />}
        </Card>
      ))}
    </ScreenFrame>
  );
}
