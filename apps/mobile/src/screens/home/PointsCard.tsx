import { cn } from '@gluestack-ui/utils/nativewind-utils';
import type { Member } from '@loyalty/contract/owner';
import { colors } from '@loyalty/theme/tokens';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';
import { Badge } from '@/components/atoms/Badge/Badge';
import { stageName } from '@/components/atoms/Mascot/Mascot';
import { PointFigure } from '@/components/atoms/PointFigure/PointFigure';
import { Waves } from '@/components/atoms/Waves/Waves';
import { DrawProgress } from '@/components/molecules/DrawProgress/DrawProgress';
import { MascotMoon } from '@/components/molecules/MascotMoon/MascotMoon';
import { Icon } from '@/components/ui/Icon/Icon';
import { Text } from '@/components/ui/Text/Text';
import { Touchable } from '@/components/ui/Touchable/Touchable';
import { useIsCramped } from '@/lib/cramped';

interface Props {
  balance: number | undefined;
  /** Undefined while a member's record has not loaded. Null for a guest. */
  member: Member | null | undefined;
  hasSpun: boolean;
}

export function PointsCard({ balance, member, hasSpun }: Props): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isCramped = useIsCramped();
  const moon = useWindowDimensions().width < 360 ? 104 : 128;
  const stage = member?.rankStage ?? 1;
  const name = t(stageName(stage));

  return (
    <View className="overflow-hidden rounded-dialog">
      <View className={`gap-2 px-4 pb-3 pt-4 ${isCramped ? '' : 'flex-row items-center'}`}>
        <Waves />
        <View className={`gap-2 ${isCramped ? '' : 'flex-1'}`}>
          <Text numberOfLines={2} className="font-bold text-surface">
            {member ? t('home.greeting', { name: member.nickname }) : t('home.welcome')}
          </Text>
          <Touchable
            aria-label={t('home.openHistory', { balance: balance ?? '–' })}
            onPress={() => navigation.navigate('PointHistory')}
          >
            <View className="flex-row items-center gap-0.5">
              <Text variant="meta" className="shrink font-semibold text-accent-tint">
                {t('points.balance')}
              </Text>
              <Icon name="chevron-right" size={14} color={colors.accent.tint} />
            </View>
            <PointFigure
              points={balance}
              size={(balance ?? 0) < 1000 ? 'text-5xl leading-[3.5rem]' : 'text-3xl leading-[3.5rem]'}
              color="text-surface"
            />
          </Touchable>
        </View>
        <Touchable
          aria-label={t('home.openRank', { name })}
          onPress={() => navigation.navigate('Rank')}
          aria-hidden={member === undefined}
          disabled={member === undefined}
          className={cn('items-center', !isCramped && 'max-w-[50%]', member === undefined && 'opacity-0')}
        >
          <MascotMoon stage={stage} size={moon} mood={hasSpun ? 'joy' : 'smile'} />
          <Badge tone="purple" label={name} className="-mt-2 self-center" />
        </Touchable>
      </View>
      <View className="rounded-b-dialog border-x border-b border-border bg-surface px-4 py-3">
        <DrawProgress balance={balance} onPress={() => navigation.navigate('Tabs', { screen: 'Draw' })} />
      </View>
    </View>
  );
}
