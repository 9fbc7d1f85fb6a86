import type { IconName } from '@/components/ui/Icon/Icon';
import type { StringKey } from '@/lib/i18n/i18n';
import { DrawScreen } from '@/src/screens/draw/DrawScreen';
import { HomeScreen } from '@/src/screens/home/HomeScreen';
import { RouletteScreen } from '@/src/screens/roulette/RouletteScreen';
import type { StackParams, TabParams } from '@/src/screens/routes';
import { VouchersScreen } from '@/src/screens/vouchers/VouchersScreen';
import { lazyScreen, type AnyScreen } from './lazyScreen';

interface Entry {
  /** Its link. The server keeps `api`, `office`, `book` and `account` for itself. */
  path: string;
  title: StringKey;
  screen: AnyScreen;
}

// prettier-ignore
export const TABS: Record<keyof TabParams, Entry & { icon: IconName }> = {
  Home: { path: '', title: 'common.tabHome', icon: 'home', screen: HomeScreen },
  News: { path: 'news', title: 'common.tabNews', icon: 'bell', screen: lazyScreen(() => import('@/src/screens/news/NewsScreen'), 'NewsScreen') },
  Draw: { path: 'draw', title: 'common.tabDraw', icon: 'gift', screen: DrawScreen },
  Vouchers: { path: 'vouchers', title: 'common.tabVouchers', icon: 'tag', screen: VouchersScreen },
  Stores: { path: 'stores', title: 'common.tabStores', icon: 'map-pin', screen: lazyScreen(() => import('@/src/screens/stores/StoresScreen'), 'StoresScreen') },
  MyPage: { path: 'my-page', title: 'common.tabMyPage', icon: 'user', screen: lazyScreen(() => import('@/src/screens/myPage/MyPageScreen'), 'MyPageScreen') },
};

// prettier-ignore
export const STACK: Record<Exclude<keyof StackParams, 'Tabs'>, Entry> = {
  Roulette: { path: 'roulette', title: 'roulette.title', screen: RouletteScreen },
  DrawRules: { path: 'draw/rules', title: 'draw.rules', screen: lazyScreen(() => import('@/src/screens/draw/DrawRulesScreen'), 'DrawRulesScreen') },
  SignIn: { path: 'sign-in', title: 'account.title', screen: lazyScreen(() => import('@/src/screens/account/SignInScreen'), 'SignInScreen') },
  EditProfile: { path: 'my-page/profile', title: 'account.editProfile', screen: lazyScreen(() => import('@/src/screens/account/EditProfileScreen'), 'EditProfileScreen') },
  ChangePassword: { path: 'my-page/password', title: 'account.changePassword', screen: lazyScreen(() => import('@/src/screens/account/ChangePasswordScreen'), 'ChangePasswordScreen') },
  Privacy: { path: 'privacy', title: 'privacy.title', screen: lazyScreen(() => import('@/src/screens/myPage/PrivacyScreen'), 'PrivacyScreen') },
  PointHistory: { path: 'points', title: 'points.history', screen: lazyScreen(() => import('@/src/screens/points/PointHistoryScreen'), 'PointHistoryScreen') },
  VoucherDetail: { path: 'vouchers/:id', title: 'vouchers.title', screen: lazyScreen(() => import('@/src/screens/vouchers/VoucherDetailScreen'), 'VoucherDetailScreen') },
  NewsDetail: { path: 'news/:id', title: 'common.tabNews', screen: lazyScreen(() => import('@/src/screens/news/NewsDetailScreen'), 'NewsDetailScreen') },
  Quests: { path: 'quests', title: 'home.quests', screen: lazyScreen(() => import('@/src/screens/quests/QuestsScreen'), 'QuestsScreen') },
  Rank: { path: 'rank', title: 'rank.title', screen: lazyScreen(() => import('@/src/screens/rank/RankScreen'), 'RankScreen') },
  ScanReceipt: { path: 'rank/scan', title: 'rank.scan', screen: lazyScreen(() => import('@/src/screens/rank/ScanReceiptScreen'), 'ScanReceiptScreen') },
  StoreDetail: { path: 'stores/:id', title: 'stores.detail', screen: lazyScreen(() => import('@/src/screens/stores/StoreDetailScreen'), 'StoreDetailScreen') },
};
