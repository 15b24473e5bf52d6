import { createBottomTabNavigator, type BottomTabBarProps } from '@react-navigation/bottom-tabs';
import type { ReactElement } from 'react';

import { createTabIcon, TabBar } from '@/components/TabBar';
import { useToApproveCount } from '@/hooks/useRequests';
import { useIsEmployee, useIsManager } from '@/hooks/useServices';
import { t } from '@/i18n';
import { ApprovalsScreen } from '@/screens/approvals/ApprovalsScreen';
import { HomeScreen } from '@/screens/home/HomeScreen';
import { ProfileScreen } from '@/screens/profile/ProfileScreen';
import { ReportsScreen } from '@/screens/reports/ReportsScreen';
import { RequestListScreen } from '@/screens/requests/RequestListScreen';
import { StaffListScreen } from '@/screens/staff/StaffListScreen';
import { WorkScreen } from '@/screens/work/WorkScreen';

function BadgedTabBar(props: BottomTabBarProps): ReactElement {
  const toApproveCount = useToApproveCount();
  return (
    <TabBar
      {...props}
      badgeCounts={{ ApprovalsTab: toApproveCount, RequestsTab: toApproveCount }}
    />
  );
}

export const Tabs = createBottomTabNavigator({
  tabBar: (props) => <BadgedTabBar {...props} />,
  screenOptions: { headerShown: false },
  screens: {
    HomeTab: {
      screen: HomeScreen,
      options: { title: t('tabs.home'), tabBarIcon: createTabIcon('home') },
    },
    RequestsTab: {
      if: useIsEmployee,
      screen: RequestListScreen,
      options: { title: t('tabs.requests'), tabBarIcon: createTabIcon('document-text') },
    },
    ApprovalsTab: {
      if: useIsManager,
      screen: ApprovalsScreen,
      options: { title: t('tabs.approvals'), tabBarIcon: createTabIcon('checkmark-done') },
    },
    StaffTab: {
      if: useIsManager,
      screen: StaffListScreen,
      options: { title: t('tabs.staff'), tabBarIcon: createTabIcon('people') },
    },
    WorkTab: {
      screen: WorkScreen,
      options: { title: t('tabs.work'), tabBarIcon: createTabIcon('briefcase') },
    },
    ReportsTab: {
      if: useIsManager,
      screen: ReportsScreen,
      options: { title: t('tabs.reports'), tabBarIcon: createTabIcon('stats-chart') },
    },
    ProfileTab: {
      if: useIsEmployee,
      screen: ProfileScreen,
      options: { title: t('tabs.profile'), tabBarIcon: createTabIcon('person') },
    },
  },
});
