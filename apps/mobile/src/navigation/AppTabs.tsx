import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import type { ReactElement } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Icon, { type IconName } from '@/components/Icon';
import { TAB_ROOTS, type TabRoot, type Tabs } from '@/hooks/useAppNavigation';
import { useUnread } from '@/hooks/useUnread';
import { joinDetails } from '@/i18n/format';
import { t } from '@/i18n/i18n';
import { useFeed } from '@/store/feed';
import { useColors } from '@/theme/styles';
import { usePreloadedScreens } from './deferred-screens';
import SharedStack from './SharedStack';
import TabScene from './TabScene';

const Tab = createBottomTabNavigator<Tabs>();

const BAR_HEIGHT = 56;
const LOOKS = {
  Timeline: { icon: 'newspaper-outline', title: 'timeline' },
  Speakers: { icon: 'people-outline', title: 'speakers' },
  Keywords: { icon: 'pricetags-outline', title: 'keywords' },
  Archive: { icon: 'archive-outline', title: 'archive' },
  Settings: { icon: 'options-outline', title: 'settings' },
} as const satisfies Record<TabRoot, { icon: IconName; title: string }>;

export default function AppTabs(): ReactElement {
  usePreloadedScreens();
  const colors = useColors();
  const { bottom } = useSafeAreaInsets();
  const follows = useFeed((state) => state.follows);
  const unread: Partial<Record<TabRoot, number>> = {
    Timeline: useUnread(follows).size,
    Speakers: useUnread(follows.filter(({ kind }) => kind === 'speaker')).size,
    Keywords: useUnread(follows.filter(({ kind }) => kind === 'keyword')).size,
  };
  return (
    <Tab.Navigator
      screenOptions={{
        headerShown: false,
        tabBarHideOnKeyboard: true,
        // Five enlarged labels would each be cut to a letter or two.
        tabBarAllowFontScaling: false,
        tabBarActiveTintColor: colors.current,
        tabBarInactiveTintColor: colors.muted,
        tabBarStyle: { height: BAR_HEIGHT + bottom },
        tabBarLabelPosition: 'below-icon',
        // タイムライン needs its tab's padding too, on a small phone.
        tabBarLabelStyle: { lineHeight: 15, marginHorizontal: -5, maxWidth: 96 },
        tabBarBadgeStyle: { backgroundColor: colors.current, color: colors.onCurrent, fontSize: 11 },
      }}
    >
      {TAB_ROOTS.map((root) => {
        const count = unread[root] ?? 0;
        const title = t(LOOKS[root].title);
        return (
          <Tab.Screen
            key={root}
            name={`${root}Tab`}
            options={{
              title,
              tabBarButtonTestID: `tab-${LOOKS[root].title}`,
              tabBarAccessibilityLabel: joinDetails(title, count > 0 && t('unreadCount', { count })),
              tabBarBadge: count > 99 ? '99+' : count || undefined,
              tabBarIcon: ({ focused }) => (
                <Icon name={LOOKS[root].icon} size={24} color={focused ? 'current' : 'muted'} />
              ),
            }}
          >
            {() => (
              <TabScene>
                <SharedStack root={root} />
              </TabScene>
            )}
          </Tab.Screen>
        );
      })}
    </Tab.Navigator>
  );
}
