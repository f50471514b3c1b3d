import type { LinkingOptions } from '@react-navigation/native';
import type { StackRoutes, TabRoutes } from './routes.ts';

export const TAB_PATHS: Record<keyof TabRoutes, string> = {
  Home: '',
  Search: 'search',
  Sell: 'sell',
  Chats: 'chats',
  Account: 'account',
};

export const STACK_PATHS: Record<Exclude<keyof StackRoutes, 'Tabs'>, string> = {
  SignIn: 'sign-in',
  ResetPassword: 'reset-password',
  Listing: 'listings/:id',
  BidHistory: 'listings/:id/bids',
  EditListing: 'listings/:id/edit',
  MyListings: 'my-listings',
  Import: 'import',
  Ownership: 'ownership',
  PriceGuide: 'price-guide',
  MyBids: 'my-bids',
  Checkout: 'checkout/:id',
  Orders: 'orders',
  Order: 'orders/:id',
  Receipt: 'orders/:id/receipt',
  Earnings: 'earnings',
  Conversation: 'chats/:id',
  Wishlist: 'wishlist',
  SavedSearch: 'wishlist/:id',
  Notifications: 'notifications',
  Profile: 'users/:id',
  Settings: 'settings',
  BlockedUsers: 'settings/blocked',
  Moderation: 'moderation',
  DisputeChat: 'moderation/disputes/:id',
  NotFound: '*',
};

export function createLinking(serverUrl: string): LinkingOptions<StackRoutes> {
  return {
    prefixes: [serverUrl, 'vanity-numbers://'],
    config: { initialRouteName: 'Tabs', screens: { Tabs: { screens: TAB_PATHS }, ...STACK_PATHS } },
  };
}
