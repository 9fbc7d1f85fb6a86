import type { Member } from '@loyalty/contract/owner';
import { formatMonth } from '@loyalty/rules/format';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Badge } from '@/components/atoms/Badge/Badge';
import { Card } from '@/components/atoms/Card/Card';
import { LabelledValue } from '@/components/atoms/LabelledValue/LabelledValue';
import { Mascot, stageName } from '@/components/atoms/Mascot/Mascot';
import { Button } from '@/components/ui/Button/Button';
import { Text } from '@/components/ui/Text/Text';
import { useIsCramped } from '@/lib/cramped';
import { useFormat } from '@/lib/format';

export function MemberCard({ member, onEdit }: { member: Member; onEdit: () => void }): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const isCramped = useIsCramped();
  const month = formatMonth(member.birthMonth, format.language);
  return (
    <Card>
      <View className={`gap-4 ${isCramped ? '' : 'flex-row items-center'}`}>
        <View className="self-start overflow-hidden rounded-dialog bg-accent-tint p-1">
          <Mascot stage={member.rankStage} size={72} />
        </View>
        <View className="shrink items-start gap-1.5">
          <Text role="heading" variant="heading">
            {t('myPage.nickname', { nickname: member.nickname })}
          </Text>
          <Badge tone="purple" label={t(stageName(member.rankStage))} />
        </View>
      </View>
      <View className="gap-2 border-t border-divider pt-3">
        <LabelledValue label={t('account.email')} value={member.authSubject} />
        <LabelledValue
          label={t('account.birthMonth')}
          value={member.birthYear ? t('myPage.monthOfYear', { month, year: member.birthYear }) : month}
        />
        <LabelledValue label={t('myPage.memberSince')} value={format.date(member.createdAt)} />
      </View>
      <Button variant="outline" icon="edit-2" label={t('account.editProfile')} onPress={onEdit} />
    </Card>
  );
}
