import type { StaticParamList } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';

import { organizationRoutes } from '@/screens/organization/routes';
import { outboxRoutes } from '@/screens/outbox/routes';
import { pointRoutes } from '@/screens/points/routes';
import { profileRoutes } from '@/screens/profile/routes';
import { scheduleRoutes } from '@/screens/schedule/routes';
import { shiftRoutes } from '@/screens/shifts/routes';
import { staffRoutes } from '@/screens/staff/routes';

import { Tabs } from './Tabs';

/** Each area lists its screens in its `routes.ts`; a screen's props declare its parameters. */
export const RootStack = createNativeStackNavigator({
  screenOptions: { headerShown: false },
  screens: {
    Tabs,
    ...organizationRoutes,
    ...outboxRoutes,
    ...pointRoutes,
    ...profileRoutes,
    ...scheduleRoutes,
    ...shiftRoutes,
    ...staffRoutes,
  },
});

declare global {
  namespace ReactNavigation {
    // eslint-disable-next-line @typescript-eslint/no-empty-object-type -- declaration merging needs an interface
    interface RootParamList extends StaticParamList<typeof RootStack> {}
  }
}
