import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Card } from '@/components/atoms/Card/Card';
import { Mascot } from '@/components/atoms/Mascot/Mascot';
import { Button } from '@/components/ui/Button/Button';
import { Icon } from '@/components/ui/Icon/Icon';
import { Text } from '@/components/ui/Text/Text';
import { useIsCramped } from '@/lib/cramped';

const BENEFITS = [
  ['tag', 'myPage.inviteVouchers'],
  ['gift', 'myPage.inviteGifts'],
  ['award', 'myPage.inviteRank'],
  ['smartphone', 'myPage.inviteSafe'],
] as const;

export function Invitation(props: { onRegister: () => void; onSignIn: () => void }): ReactNode {
  const { t } = useTranslation();
  const isCramped = useIsCramped();
  return (
    <Card>
      <View className={`gap-3 ${isCramped ? '' : 'flex-row items-center'}`}>
        <Mascot stage={2} size={72} mood="joy" />
        <View className="shrink gap-1">
          <Text role="heading" variant="subheading">
            {t('myPage.inviteTitle')}
          </Text>
          <Text variant="quiet">{t('myPage.inviteLead')}</Text>
        </View>
      </View>
      <View className="gap-2.5 rounded-button bg-accent-tint p-3">
        {BENEFITS.map(([icon, text]) => (
          <View key={icon} className="flex-row items-center gap-2.5">
            <Icon name={icon} size={18} />
            <Text variant="label" className="flex-1 text-accent">
              {t(text)}
            </Text>
          </View>
        ))}
      </View>
      <View className="flex-row flex-wrap gap-3">
        <Button variant="outline" className="grow" label={t('account.signIn')} onPress={props.onSignIn} />
        <Button className="grow" label={t('account.register')} onPress={props.onRegister} />
      </View>
    </Card>
  );
}
