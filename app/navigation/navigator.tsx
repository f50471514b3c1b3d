import {
  DefaultTheme,
  NavigationContainer,
  useNavigationContainerRef,
} from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useState } from 'react';
import { EarningsScreen } from '../features/account/earnings-screen.tsx';
import { MyBidsScreen } from '../features/account/my-bids-screen.tsx';
import { ResetPasswordScreen } from '../features/auth/reset-password-screen.tsx';
import { SignInScreen } from '../features/auth/sign-in-screen.tsx';
import { ConversationScreen } from '../features/chat/conversation-screen.tsx';
import { ImportScreen } from '../features/import/import-screen.tsx';
import { BidHistoryScreen } from '../features/listing/bid-history-screen.tsx';
import { ListingScreen } from '../features/listing/listing-screen.tsx';
import { DisputeChatScreen } from '../features/moderation/dispute-chat-screen.tsx';
import { ModerationScreen } from '../features/moderation/moderation-screen.tsx';
import { NotificationsScreen } from '../features/notifications/notifications-screen.tsx';
import { CheckoutScreen } from '../features/orders/checkout-screen.tsx';
import { OrderScreen } from '../features/orders/order-screen.tsx';
import { OrdersScreen } from '../features/orders/orders-screen.tsx';
import { ReceiptScreen } from '../features/orders/receipt-screen.tsx';
import { OwnershipScreen } from '../features/ownership/ownership-screen.tsx';
import { PriceGuideScreen } from '../features/price-guide/price-guide-screen.tsx';
import { ProfileScreen } from '../features/profile/profile-screen.tsx';
import { SavedSearchScreen } from '../features/search/saved-search-screen.tsx';
import { WishlistScreen } from '../features/search/wishlist-screen.tsx';
import { EditListingScreen } from '../features/sell/edit-listing-screen.tsx';
import { BlockedUsersScreen } from '../features/settings/blocked-users-screen.tsx';
import { SettingsScreen } from '../features/settings/settings-screen.tsx';
import { NotFoundScreen } from '../features/shell/not-found-screen.tsx';
import { MyListingsScreen } from '../features/stock/my-listings-screen.tsx';
import { getDevice } from '../state/current-device.ts';
import { useTranslator } from '../state/preferences.ts';
import { usePalette } from '../ui/theme.ts';
import { createLinking } from './linking.ts';
import type { StackRoutes } from './routes.ts';
import { Tabs } from './tabs.tsx';
import { useNotificationRouting } from './use-notification-routing.ts';

const Stack = createNativeStackNavigator<StackRoutes>();

/** Gives each entity its own screen instance, so that one's state never carries over to another. */
function getEntityId({ params }: { params: { id: string } }): string {
  return params.id;
}

export function Navigator() {
  const { primary, background, surface, text, line, urgent } = usePalette();
  const { translate, isRightToLeft } = useTranslator();
  const navigation = useNavigationContainerRef<StackRoutes>();
  const [linking] = useState(() => createLinking(getDevice().serverUrl));
  const [isReady, setIsReady] = useState(false);
  useNotificationRouting(navigation, isReady);

  return (
    <NavigationContainer
      ref={navigation}
      linking={linking}
      direction={isRightToLeft ? 'rtl' : 'ltr'}
      theme={{
        ...DefaultTheme,
        colors: { primary, background, card: surface, text, border: line, notification: urgent },
      }}
      documentTitle={{
        formatter: (options) =>
          [options?.['title'], translate('number.appName')].filter(Boolean).join(' | '),
      }}
      onReady={() => setIsReady(true)}
    >
      <Stack.Navigator screenOptions={{ headerShown: false }}>
        <Stack.Screen name="Tabs" component={Tabs} />
        <Stack.Screen name="SignIn" component={SignInScreen} />
        <Stack.Screen name="ResetPassword" component={ResetPasswordScreen} />
        <Stack.Screen name="Listing" component={ListingScreen} getId={getEntityId} />
        <Stack.Screen name="BidHistory" component={BidHistoryScreen} getId={getEntityId} />
        <Stack.Screen name="EditListing" component={EditListingScreen} getId={getEntityId} />
        <Stack.Screen name="MyListings" component={MyListingsScreen} />
        <Stack.Screen name="Import" component={ImportScreen} />
        <Stack.Screen name="Ownership" component={OwnershipScreen} />
        <Stack.Screen name="PriceGuide" component={PriceGuideScreen} />
        <Stack.Screen name="MyBids" component={MyBidsScreen} />
        <Stack.Screen name="Checkout" component={CheckoutScreen} getId={getEntityId} />
        <Stack.Screen name="Orders" component={OrdersScreen} />
        <Stack.Screen name="Order" component={OrderScreen} getId={getEntityId} />
        <Stack.Screen name="Receipt" component={ReceiptScreen} getId={getEntityId} />
        <Stack.Screen name="Earnings" component={EarningsScreen} />
        <Stack.Screen name="Conversation" component={ConversationScreen} getId={getEntityId} />
        <Stack.Screen name="Wishlist" component={WishlistScreen} />
        <Stack.Screen name="SavedSearch" component={SavedSearchScreen} getId={getEntityId} />
        <Stack.Screen name="Notifications" component={NotificationsScreen} />
        <Stack.Screen name="Profile" component={ProfileScreen} getId={getEntityId} />
        <Stack.Screen name="Settings" component={SettingsScreen} />
        <Stack.Screen name="BlockedUsers" component={BlockedUsersScreen} />
        <Stack.Screen name="Moderation" component={ModerationScreen} />
        <Stack.Screen name="DisputeChat" component={DisputeChatScreen} getId={getEntityId} />
        <Stack.Screen name="NotFound" component={NotFoundScreen} />
      </Stack.Navigator>
    </NavigationContainer>
  );
}
