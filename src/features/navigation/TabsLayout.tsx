import { Tabs, type BottomTabNavigationOptions } from 'expo-router/js-tabs';
import type { LucideIcon } from 'lucide-react-native';
import BookHeart from 'lucide-react-native/icons/book-heart';
import CalendarHeart from 'lucide-react-native/icons/calendar-heart';
import CircleDotDashed from 'lucide-react-native/icons/circle-dot-dashed';
import Heart from 'lucide-react-native/icons/heart';
import { useTranslation } from 'react-i18next';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { TabBarHeightContext } from '../../context/TabBarHeightContext';
import { useTheme } from '../../hooks/useTheme';
import { useUnreadCount } from '../partner/useUnreadCount';
import { TAB_BAR_HEIGHT, TabBar } from './TabBar';

function buildTabOptions(
  title: string,
  Icon: LucideIcon,
  unreadCount?: number,
): BottomTabNavigationOptions {
  return {
    title,
    tabBarBadge: unreadCount,
    tabBarIcon: ({ color, size }) => <Icon color={color} size={size} strokeWidth={1.75} />,
  };
}

export function TabsLayout() {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const unreadCount = useUnreadCount();
  return (
    <TabBarHeightContext value={TAB_BAR_HEIGHT + insets.bottom}>
      <Tabs
        tabBar={(props) => <TabBar {...props} />}
        screenOptions={{ headerShown: false, sceneStyle: { backgroundColor: colors.background } }}
      >
        <Tabs.Screen
          name="index"
          options={buildTabOptions(t('common.tabs.home'), CircleDotDashed)}
        />
        <Tabs.Screen name="story" options={buildTabOptions(t('common.tabs.story'), BookHeart)} />
        <Tabs.Screen
          name="plans"
          options={buildTabOptions(t('common.tabs.plans'), CalendarHeart)}
        />
        <Tabs.Screen
          name="partner"
          options={buildTabOptions(t('common.tabs.partner'), Heart, unreadCount)}
        />
      </Tabs>
    </TabBarHeightContext>
  );
}
