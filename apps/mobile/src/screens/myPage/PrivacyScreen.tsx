import { CONTACT_KEPT_DAYS } from '@loyalty/rules/reservations/limits';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Card } from '@/components/atoms/Card/Card';
import { LabelledValue } from '@/components/atoms/LabelledValue/LabelledValue';
import { SkeletonRows } from '@/components/molecules/SkeletonRows/SkeletonRows';
import { Loaded } from '@/components/organisms/Loaded/Loaded';
import { ScreenFrame } from '@/components/templates/ScreenFrame/ScreenFrame';
import { Text } from '@/components/ui/Text/Text';
import { useMe } from '@/src/hooks/useMe';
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
  const me = useMe();
  return (
    <ScreenFrame>
      <Loaded query={me} skeleton={<SkeletonRows count={2} />}>
        {({ chain }) => (
          <Card icon="shield" title={t('privacy.who')}>
            <Text variant="paragraph">{t('privacy.whoText', { chain: chain.name })}</Text>
            {chain.contact !== '' && <LabelledValue label={t('draw.contact')} value={chain.contact} />}
          </Card>
        )}
      </Loaded>
      {TOPICS.map(([icon, topic]) => (
        <Card key={topic} icon={icon} title={t(`privacy.${topic}`)}>
          <Text variant="paragraph">{t(`privacy.${topic}Text`, { days: CONTACT_KEPT_DAYS })}</Text>
          {topic === 'deletion' && <WhatStays />}
        </Card>
      ))}
    </ScreenFrame>
  );
}
