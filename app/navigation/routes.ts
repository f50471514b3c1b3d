import { useNavigation, type NavigatorScreenParams } from '@react-navigation/native';
import type {
  NativeStackNavigationProp,
  NativeStackScreenProps,
} from '@react-navigation/native-stack';
import type { SearchQuery } from '@vanity/core/rules/search';
import type { NumberFields } from '../state/drafts.ts';
import type { CurrentUser } from '../state/session.ts';

/** Parameters come from addresses too, so each is unchecked text. */
export type SearchParams = Partial<Record<keyof SearchQuery | 'focus', string>>;
export type NumberParams = Partial<Record<keyof NumberFields, string>>;

export type TabRoutes = {
  Home: undefined;
  Search: SearchParams | undefined;
  Sell: undefined;
  Chats: undefined;
  Account: undefined;
};

export type StackRoutes = {
  Tabs: NavigatorScreenParams<TabRoutes> | undefined;
  SignIn: undefined;
  ResetPassword: undefined;
  Listing: { id: string };
  BidHistory: { id: string };
  EditListing: { id: string };
  MyListings: { status?: string } | undefined;
  Import: undefined;
  Ownership: NumberParams | undefined;
  PriceGuide: NumberParams | undefined;
  MyBids: undefined;
  Checkout: { id: string; returned?: string };
  Orders: { role?: string } | undefined;
  Order: { id: string };
  Receipt: { id: string };
  Earnings: undefined;
  Conversation: { id: string };
  Wishlist: { kind?: string } | undefined;
  SavedSearch: { id: string };
  Notifications: undefined;
  Profile: { id: string };
  Settings: undefined;
  BlockedUsers: undefined;
  Moderation: { queue?: string } | undefined;
  DisputeChat: { id: string };
  NotFound: undefined;
};

export type ScreenProps<Name extends keyof StackRoutes> = NativeStackScreenProps<StackRoutes, Name>;
export type UserScreenProps<Name extends keyof StackRoutes> = ScreenProps<Name> & {
  user: CurrentUser;
};

export function findOption<Option extends string | number>(
  options: readonly Option[],
  param: string | undefined,
): Option | undefined {
  return options.find((option) => String(option) === param);
}

export function useAppNavigation(): NativeStackNavigationProp<StackRoutes> {
  return useNavigation<NativeStackNavigationProp<StackRoutes>>();
}

export function useGoBack(): () => void {
  const navigation = useAppNavigation();
  return () => (navigation.canGoBack() ? navigation.goBack() : navigation.replace('Tabs'));
}

export function useOpenTab(): (tab: NavigatorScreenParams<TabRoutes>) => void {
  const navigation = useAppNavigation();
  return (tab) => navigation.navigate('Tabs', tab, { pop: true });
}
