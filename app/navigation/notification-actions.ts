import { CommonActions, type NavigationAction } from '@react-navigation/native';
import {
  NOTIFICATION_KINDS,
  type NotificationKind,
  type NotificationSubject,
} from '@vanity/core/rules/notifications';
import type { StackRoutes } from './routes.ts';

function createNavigateAction<Name extends keyof StackRoutes>(
  name: Name,
  params: StackRoutes[Name],
): NavigationAction {
  return CommonActions.navigate(name, params, { pop: name === 'Tabs' });
}

const ACTIONS_BY_SUBJECT: Record<NotificationSubject, (id: string) => NavigationAction> = {
  listing: (id) => createNavigateAction('Listing', { id }),
  order: (id) => createNavigateAction('Order', { id }),
  conversation: (id) => createNavigateAction('Conversation', { id }),
  saved_search: (id) => createNavigateAction('SavedSearch', { id }),
  expired_listings: () => createNavigateAction('MyListings', { status: 'expired' }),
  own_listings: () => createNavigateAction('MyListings', undefined),
  earnings: () => createNavigateAction('Earnings', undefined),
  account: () => createNavigateAction('Tabs', { screen: 'Account' }),
};

export function getNotificationAction({
  kind,
  refId,
}: {
  kind: NotificationKind;
  refId: string;
}): NavigationAction {
  return ACTIONS_BY_SUBJECT[NOTIFICATION_KINDS[kind].subject](refId);
}
