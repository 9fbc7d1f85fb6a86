import { colors } from '@loyalty/theme/tokens';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '@/components/ui/Button/Button';
import { Icon } from '@/components/ui/Icon/Icon';
import { Text } from '@/components/ui/Text/Text';

/** Offline there is no button, since loading resumes by itself. */
export function LoadFailure({ onRetry, offline }: { onRetry: () => void; offline?: boolean }): ReactNode {
  const { t } = useTranslation();
  return (
    <View role="alert" className="items-center gap-3 px-4 py-8">
      <Icon name={offline ? 'wifi-off' : 'alert-circle'} size={28} color={colors.quiet} />
      <Text variant="label" className="text-center">
        {t(offline ? 'common.loadOffline' : 'common.loadFailed')}
      </Text>
      {!offline && <Button variant="outline" icon="refresh-cw" label={t('common.retry')} onPress={onRetry} />}
    </View>
  );
}
