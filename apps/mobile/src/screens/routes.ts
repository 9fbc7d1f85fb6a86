import type { NavigatorScreenParams, RouteProp } from '@react-navigation/native';

export type TabParams = {
  Home: undefined;
  News: undefined;
  Draw: undefined;
  Vouchers: undefined;
  Stores: undefined;
  MyPage: undefined;
};

export type SignInReason = 'voucher' | 'expired' | 'returning' | 'forgot' | 'quests' | 'rank';

export type StackParams = {
  Tabs: NavigatorScreenParams<TabParams> | undefined;
  Roulette: undefined;
  DrawRules: undefined;
  PointHistory: undefined;
  VoucherDetail: { id: string };
  NewsDetail: { id: string };
  Quests: undefined;
  Rank: undefined;
  ScanReceipt: undefined;
  StoreDetail: { id: string };
  EditProfile: undefined;
  ChangePassword: undefined;
  Privacy: undefined;
  SignIn: { reason?: SignInReason } | undefined;
};

/** The props of a screen in the stack. */
export interface ScreenProps<Name extends keyof StackParams> {
  route: RouteProp<StackParams, Name>;
}

declare global {
  namespace ReactNavigation {
    // eslint-disable-next-line @typescript-eslint/no-empty-object-type
    interface RootParamList extends StackParams {}
  }
}
