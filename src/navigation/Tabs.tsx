import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';

import { createTabIcon, TabBar } from '@/components/TabBar';
import { useIsEmployee, useIsManager } from '@/hooks/useServices';
import { t } from '@/i18n';
import { HomeScreen } from '@/screens/home/HomeScreen';
import { ProfileScreen } from '@/screens/profile/ProfileScreen';
import { StaffListScreen } from '@/screens/staff/StaffListScreen';

export const Tabs = createBottomTabNavigator({
  tabBar: (props) => <TabBar {...props} />,
  screenOptions: { headerShown: false },
  screens: {
    HomeTab: {
      screen: HomeScreen,
      options: { title: t('tabs.home'), tabBarIcon: createTabIcon('home') },
    },
    StaffTab: {
      if: useIsManager,
      screen: StaffListScreen,
      options: { title: t('tabs.staff'), tabBarIcon: createTabIcon('people') },
    },
    ProfileTab: {
      if: useIsEmployee,
      screen: ProfileScreen,
      options: { title: t('tabs.profile'), tabBarIcon: createTabIcon('person') },
    },
  },
});
