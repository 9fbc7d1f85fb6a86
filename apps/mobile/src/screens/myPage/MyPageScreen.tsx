import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ListRow } from '@/components/molecules/ListRow/ListRow';
import { OfflineBanner } from '@/components/molecules/OfflineBanner/OfflineBanner';
import { SkeletonRows } from '@/components/molecules/SkeletonRows/SkeletonRows';
import { Loaded } from '@/components/organisms/Loaded/Loaded';
import { ScreenFrame } from '@/components/templates/ScreenFrame/ScreenFrame';
import { useIsOnline } from '@/src/hooks/useIsOnline';
import { useMe } from '@/src/hooks/useMe';
import { useRefresh } from '@/src/hooks/useRefresh';
import { useIsMember } from '@/src/state/session';
import { AccountRows } from './AccountRows';
import { Invitation } from './Invitation';
import { MemberCard } from './MemberCard';
import { RowGroup } from './RowGroup';
import { LanguageRow, NotificationRow } from './settingRows';

export function MyPageScreen(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isMember = useIsMember();
  const isOnline = useIsOnline();
  const refresh = useRefresh();
  const me = useMe();
  const member = me.data?.member;
  return (
    // Signing in or out starts the page from its top.
    <ScreenFrame key={String(isMember)} {...refresh} banner={!isOnline && member && <OfflineBanner />}>
      {isMember ? (
        <Loaded query={me} skeleton={<SkeletonRows count={3} />}>
          {() => member && <MemberCard member={member} onEdit={() => navigation.navigate('EditProfile')} />}
        </Loaded>
      ) : (
        <Invitation
          onRegister={() => navigation.navigate('SignIn')}
          onSignIn={() => navigation.navigate('SignIn', { reason: 'returning' })}
        />
      )}
      <RowGroup title={t('myPage.settings')}>
        {member && <NotificationRow member={member} />}
        <LanguageRow />
      </RowGroup>
      <RowGroup title={t('myPage.about')}>
        <ListRow
          icon="clock"
          title={t('points.history')}
          onPress={() => navigation.navigate('PointHistory')}
        />
        <ListRow icon="file-text" title={t('draw.rules')} onPress={() => navigation.navigate('DrawRules')} />
        <ListRow icon="shield" title={t('privacy.title')} onPress={() => navigation.navigate('Privacy')} />
      </RowGroup>
      {isMember && <AccountRows />}
    </ScreenFrame>
  );
}
