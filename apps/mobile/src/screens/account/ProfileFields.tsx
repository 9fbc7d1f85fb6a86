import type { profile } from '@loyalty/contract/accounts';
import { formatMonth } from '@loyalty/rules/format';
import { plainDigits } from '@loyalty/rules/text';
import type { ReactNode } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { z } from 'zod';
import { Chip } from '@/components/atoms/Chip/Chip';
import { FieldNote } from '@/components/molecules/Field/Field';
import { Text } from '@/components/ui/Text/Text';
import { useIsCramped } from '@/lib/cramped';
import { isWeb } from '@/lib/env';
import { useFormat } from '@/lib/format';
import { BoundField } from './fields';
import type { CheckedForm } from './useCheckedForm';

type Props = { form: CheckedForm<z.output<typeof profile>> };

const MONTHS = Array.from({ length: 12 }, (_, index) => index + 1);

/** What is no year is kept as typed, for the schema to refuse. */
function readYear(typed: string): number | string | null {
  const digits = plainDigits(typed);
  return /^[1-9]\d{0,3}$/.test(digits) ? Number(digits) : typed || null;
}

function MonthPicker({ form }: Props): ReactNode {
  const { t } = useTranslation();
  const { language } = useFormat();
  const isCramped = useIsCramped();
  const { field, fieldState } = useController({ control: form.control, name: 'birthMonth' });
  return (
    <View className="gap-1">
      <Text variant="label" aria-hidden>
        {t('account.birthMonth')}
      </Text>
      <View role="radiogroup" aria-label={t('account.birthMonth')} className="-mx-1 flex-row flex-wrap">
        {MONTHS.map((month) => (
          <View key={month} className={`px-1 ${isCramped ? 'w-1/3' : 'w-1/4'}`}>
            <Chip
              snug
              label={formatMonth(month, language)}
              selected={field.value === month}
              onPress={() => field.onChange(month)}
            />
          </View>
        ))}
      </View>
      <FieldNote
        error={fieldState.error && t('account.birthMonthInvalid')}
        hint={t('account.birthMonthHint')}
      />
    </View>
  );
}

export function ProfileFields({ form }: Props): ReactNode {
  const { t } = useTranslation();
  return (
    <>
      <BoundField
        form={form}
        name="nickname"
        label={t('account.nickname')}
        hint={t('account.nicknameHint')}
        invalid="account.nicknameInvalid"
        autoComplete="nickname"
      />
      <MonthPicker form={form} />
      <BoundField
        form={form}
        name="birthYear"
        label={t('account.birthYear')}
        hint={t('account.birthYearHint')}
        invalid="account.birthYearInvalid"
        inputMode="numeric"
        autoComplete={isWeb ? 'off' : 'birthdate-year'}
        toValue={readYear}
      />
    </>
  );
}
