import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Card } from '@/components/atoms/Card/Card';
import { LabelledValue } from '@/components/atoms/LabelledValue/LabelledValue';
import { SkeletonRows } from '@/components/molecules/SkeletonRows/SkeletonRows';
import { Loaded } from '@/components/organisms/Loaded/Loaded';
import type { IconName } from '@/components/ui/Icon/Icon';
import { Text } from '@/components/ui/Text/Text';
import { useMe } from '@/src/hooks/useMe';

/** Names the chain as the one responsible, and says how to reach it. */
export function ChainCard({
  icon,
  topic,
}: {
  icon: IconName;
  topic: 'draw.sponsor' | 'privacy.who';
}): ReactNode {
  const { t } = useTranslation();
  const me = useMe();
  return (
    <Loaded query={me} skeleton={<SkeletonRows count={2} />}>
      {({ chain }) => (
        <Card icon={icon} title={t(topic)}>
          <Text variant="paragraph">{t(`${topic}Text`, { chain: chain.name })}</Text>
          {chain.contact !== '' && <LabelledValue label={t('draw.contact')} value={chain.contact} />}
        </Card>
      )}
    </Loaded>
  );
}
