import type { Voucher } from '@loyalty/contract/vouchers';
import { lastValidInstant } from '@loyalty/rules/wallet';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Card } from '@/components/atoms/Card/Card';
import { LabelledValue } from '@/components/atoms/LabelledValue/LabelledValue';
import { VoucherConditions } from '@/components/molecules/VoucherConditions/VoucherConditions';
import { Ticket } from '@/components/organisms/Ticket/Ticket';
import { Text } from '@/components/ui/Text/Text';
import { useFormat } from '@/lib/format';

export function VoucherFacts({ voucher, now }: { voucher: Voucher; now: number }): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const { usedAt, usedStoreName, confirmationNumber, minSpendYen } = voucher;
  return (
    <>
      <Ticket voucher={voucher} now={now} />
      <Card>
        {usedAt && <LabelledValue label={t('vouchers.usedAt')} value={format.dateTime(usedAt)} />}
        {usedStoreName && <LabelledValue label={t('vouchers.usedStore')} value={usedStoreName} />}
        {confirmationNumber && (
          <LabelledValue label={t('vouchers.confirmation')} value={confirmationNumber} />
        )}
        <LabelledValue label={t('vouchers.validUntil')} value={format.dateTime(lastValidInstant(voucher))} />
        <LabelledValue label={t('vouchers.issued')} value={format.dateTime(voucher.issuedAt)} />
        <Text variant="meta">{t('vouchers.japanTime')}</Text>
      </Card>
      <VoucherConditions
        first={
          minSpendYen ? t('vouchers.minSpend', { amount: format.yen(minSpendYen) }) : t('vouchers.noMinSpend')
        }
      />
    </>
  );
}
