import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import type { TextKey } from '@vanity/core/locales/texts';
import { useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useUnreadBadges } from '../api/unread.ts';
import { AccountScreen } from '../features/account/account-screen.tsx';
import { ChatListScreen } from '../features/chat/chat-list-screen.tsx';
import { HomeScreen } from '../features/home/home-screen.tsx';
import { SearchScreen } from '../features/search/search-screen.tsx';
import { SellScreen } from '../features/sell/sell-screen.tsx';
import { useTranslator } from '../state/preferences.ts';
import { Icon, type IconName } from '../ui/icon.tsx';
import { FONTS, GRID_WIDTH, usePalette } from '../ui/theme.ts';
import type { TabRoutes } from './routes.ts';

const TAB_BAR_HEIGHT = 60;

const Tab = createBottomTabNavigator<TabRoutes>();

export function Tabs() {
  const palette = usePalette();
  const { translate, isRightToLeft } = useTranslator();
  const { bottom } = useSafeAreaInsets();
  const badges = useUnreadBadges();
  const hasSideBar = useWindowDimensions().width >= GRID_WIDTH;
  const sideBarPosition = isRightToLeft ? 'right' : 'left';

  const getOptions = (labelKey: TextKey, icon: IconName, badge?: string) => ({
    tabBarLabel: translate(labelKey),
    tabBarAccessibilityLabel: badge ? `${badge} ${translate(labelKey)}` : translate(labelKey),
    tabBarIcon: ({ focused }: { focused: boolean }) => (
      <Icon name={icon} color={focused ? 'primary' : 'quiet'} />
    ),
    tabBarBadge: badge,
  });

  return (
    <Tab.Navigator
      backBehavior="history"
      screenOptions={{
        headerShown: false,
        tabBarHideOnKeyboard: true,
        // Scaled labels overflow TAB_BAR_HEIGHT. This is already the default on iOS.
        tabBarAllowFontScaling: false,
        tabBarPosition: hasSideBar ? sideBarPosition : 'bottom',
        tabBarLabelPosition: hasSideBar ? 'beside-icon' : 'below-icon',
        tabBarActiveTintColor: palette.primary,
        tabBarInactiveTintColor: palette.quiet,
        tabBarActiveBackgroundColor: hasSideBar ? palette.quietBackground : undefined,
        tabBarStyle: hasSideBar ? { minWidth: 200 } : { height: TAB_BAR_HEIGHT + bottom },
        tabBarLabelStyle: {
          fontFamily: FONTS.semiBold,
          fontWeight: 'normal',
          fontSize: hasSideBar ? 15 : 11,
          lineHeight: hasSideBar ? 24 : 18,
        },
        tabBarBadgeStyle: {
          fontFamily: FONTS.semiBold,
          backgroundColor: palette.urgent,
          color: palette.surface,
        },
      }}
    >
      <Tab.Screen
        name="Home"
        component={HomeScreen}
        options={getOptions('common.homeTab', 'home')}
      />
      <Tab.Screen
        name="Search"
        component={SearchScreen}
        options={getOptions('common.searchTab', 'search')}
      />
      <Tab.Screen
        name="Sell"
        component={SellScreen}
        options={getOptions('common.sellTab', 'sell')}
      />
      <Tab.Screen
        name="Chats"
        component={ChatListScreen}
        options={getOptions('common.chatsTab', 'chat', badges.conversations)}
      />
      <Tab.Screen
        name="Account"
        component={AccountScreen}
        options={getOptions('common.accountTab', 'account')}
      />
    </Tab.Navigator>
  );
}
