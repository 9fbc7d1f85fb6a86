import type { Store } from '@loyalty/contract/stores';
import type { Voucher } from '@loyalty/contract/vouchers';
import { colors } from '@loyalty/theme/tokens';
import { useEffect, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, ScrollView, View } from 'react-native';
import { IconButton } from '@/components/atoms/IconButton/IconButton';
import { Waves } from '@/components/atoms/Waves/Waves';
import { BarText, Text } from '@/components/ui/Text/Text';
import { announce } from '@/lib/announce';
import { useFormat } from '@/lib/format';
import { haptics } from '@/lib/haptics';
import { useIsOnline } from '@/src/hooks/useIsOnline';
import type { Redemption } from '@/src/hooks/useRedemption';
import { Keypad } from './Keypad';
import { SheetHeader } from './Sheet';

interface Props {
  voucher: Voucher;
  branch: Store;
  redemption: Redemption;
  languageSwitch: ReactNode;
  onBack: () => void;
}

/** What staff check against the bill, readable at arm's length. */
function Terms({ voucher, branch }: Pick<Props, 'voucher' | 'branch'>): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const { faceValueYen, minSpendYen } = voucher;
  return (
    <View className="grow justify-center overflow-hidden rounded-dialog px-3 py-2">
      <Waves />
      <Text variant="heading" className="text-center text-surface">
        {branch.name}
      </Text>
      <Text
        maxFontSizeMultiplier={1.1}
        className="text-center text-5xl font-extrabold leading-tight text-surface"
      >
        {format.yen(faceValueYen)}
      </Text>
      <Text variant="value" className="text-center text-surface">
        {minSpendYen ? t('vouchers.minSpend', { amount: format.yen(minSpendYen) }) : t('vouchers.noMinSpend')}
      </Text>
      <Text variant="value" className="text-center text-surface">
        {t('vouchers.onePerBill')}
      </Text>
    </View>
  );
}

function Prompt({ redemption, isOnline }: Pick<Props, 'redemption'> & { isOnline: boolean }): ReactNode {
  const { t } = useTranslation();
  const { verdict, isPending } = redemption;

  function problemNow(): [title: string, detail?: string] | null {
    if (!isOnline) return [t('vouchers.connect')];
    if (verdict?.kind === 'notReady') return [t('redeem.notReady'), t('redeem.notUsed')];
    if (verdict?.kind === 'stillUsable') return [t('redeem.notUsed'), t('redeem.stillUsable')];
    if (verdict?.kind !== 'wrongPin' || verdict.attemptsLeft === 0) return null;
    return [t('redeem.wrongPin'), t('redeem.triesLeft', { count: verdict.attemptsLeft })];
  }

  const problem = problemNow();
  const [title, detail] = problem ?? [t(isPending ? 'redeem.sending' : 'redeem.enterPin')];
  const spoken = problem?.join('. ');
  useEffect(() => {
    if (!spoken) return;
    haptics.error();
    announce(spoken);
  }, [spoken]);

  const tone = verdict?.kind === 'wrongPin' ? colors.red : colors.amber;
  const ink = { color: problem ? tone.ink : colors.label };
  return (
    <View
      className="min-h-[56px] items-center justify-center rounded-button px-2 py-1"
      style={{ backgroundColor: problem ? tone.fill : colors.surface }}
    >
      <View className="flex-row items-center gap-2">
        {isPending && <ActivityIndicator aria-hidden color={colors.accent.DEFAULT} />}
        <Text variant="value" className="shrink text-center" style={ink}>
          {title}
        </Text>
      </View>
      {detail && (
        <Text variant="row" className="text-center" style={ink}>
          {detail}
        </Text>
      )}
    </View>
  );
}

export function StaffStep({ voucher, branch, redemption, languageSwitch, onBack }: Props): ReactNode {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const { isPending, redeem } = redemption;
  return (
    <>
      <SheetHeader
        title={t('redeem.forStaff')}
        leading={
          <IconButton
            icon="chevron-left"
            label={t('redeem.changeBranch')}
            disabled={isPending}
            onPress={onBack}
          />
        }
        trailing={languageSwitch}
      />
      <ScrollView contentContainerClassName="grow gap-2 px-4 pb-3">
        {/* Staff read this part, and need the terms and the keypad in one view. */}
        <BarText>
          <Terms {...{ voucher, branch }} />
          <Prompt {...{ redemption, isOnline }} />
        </BarText>
        <Keypad busy={isPending} disabled={!isOnline} onComplete={(pin) => void redeem(branch.id, pin)} />
      </ScrollView>
    </>
  );
}
