import { LANGUAGES } from '@loyalty/rules/format';
import type { Member } from '@loyalty/contract/owner';
import { colors } from '@loyalty/theme/tokens';
import { useMutation } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Switch, View } from 'react-native';
import { Chip } from '@/components/atoms/Chip/Chip';
import { ListRow } from '@/components/molecules/ListRow/ListRow';
import { isWeb } from '@/lib/env';
import { saveProfile } from '@/src/hooks/account';
import { chooseLanguage, usePreferences } from '@/src/state/preferences';
import { notifyFailure } from '@/src/state/toast';

// Each in its own language, for someone who cannot read the current one.
const LANGUAGE_NAMES = { ja: '日本語', en: 'English' };

// A browser's switch is small, and green unless told otherwise.
const WEB_SWITCH = { activeThumbColor: colors.surface, style: { height: 24, width: 48 } };

export function NotificationRow({ member }: { member: Member }): ReactNode {
  const { t } = useTranslation();
  const { mutate, isPending, variables } = useMutation({
    mutationFn: (notificationsOn: boolean) => saveProfile({ notificationsOn }),
    onError: notifyFailure,
    // Quick taps are saved in the order in which they were made.
    scope: { id: 'notifications' },
  });
  return (
    <ListRow
      icon="bell"
      title={t('myPage.notifications')}
      detail={member.pushToken ? undefined : t('myPage.notificationsIdle')}
      trailing={
        <Switch
          aria-label={t('myPage.notifications')}
          value={isPending ? variables : member.notificationsOn}
          onValueChange={(isOn) => mutate(isOn)}
          trackColor={{ true: colors.accent.DEFAULT, false: colors.quiet }}
          thumbColor={colors.surface}
          hitSlop={10}
          {...(isWeb && WEB_SWITCH)}
        />
      }
    />
  );
}

export function LanguageRow(): ReactNode {
  const { t } = useTranslation();
  const chosen = usePreferences(({ language }) => language);
  return (
    <View className="pb-2">
      <ListRow icon="globe" title={t('myPage.language')} />
      <View
        role="radiogroup"
        aria-label={t('myPage.language')}
        className="-mt-3 flex-row flex-wrap gap-x-2 px-4 min-[360px]:pl-12"
      >
        {[null, ...LANGUAGES].map((language) => (
          <Chip
            key={language}
            label={language ? LANGUAGE_NAMES[language] : t('myPage.deviceLanguage')}
            selected={chosen === language}
            onPress={() => void chooseLanguage(language)}
          />
        ))}
      </View>
    </View>
  );
}
