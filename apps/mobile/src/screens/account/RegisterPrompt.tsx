import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui/Button/Button';
import { Text } from '@/components/ui/Text/Text';

/** A screen's footer for a guest, where a member has the main action. */
export function RegisterPrompt({ reason }: { reason: 'quests' | 'rank' }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <>
      <Text variant="label" className="text-center">
        {t(`account.${reason}`)}
      </Text>
      <Button large label={t('account.register')} onPress={() => navigation.navigate('SignIn', { reason })} />
    </>
  );
}
