import type { StaticParamList } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';

import { accidentRoutes } from '@/screens/accidents/routes';
import { announcementRoutes } from '@/screens/announcements/routes';
import { assetRoutes } from '@/screens/assets/routes';
import { companyRoutes } from '@/screens/company/routes';
import { employmentRoutes } from '@/screens/employment/routes';
import { importRoutes } from '@/screens/imports/routes';
import { inspectionRoutes } from '@/screens/inspections/routes';
import { leaveRoutes } from '@/screens/leave/routes';
import { notificationRoutes } from '@/screens/notifications/routes';
import { organizationRoutes } from '@/screens/organization/routes';
import { outboxRoutes } from '@/screens/outbox/routes';
import { patrolRoutes } from '@/screens/patrols/routes';
import { pointRoutes } from '@/screens/points/routes';
import { profileRoutes } from '@/screens/profile/routes';
import { requestRoutes } from '@/screens/requests/routes';
import { scheduleRoutes } from '@/screens/schedule/routes';
import { shiftReviewRoutes } from '@/screens/shiftReviews/routes';
import { shiftRoutes } from '@/screens/shifts/routes';
import { staffRoutes } from '@/screens/staff/routes';
import { taskRoutes } from '@/screens/tasks/routes';
import { timesheetRoutes } from '@/screens/timesheets/routes';
import { workflowRoutes } from '@/screens/workflows/routes';

import { Tabs } from './Tabs';

/** Each area lists its screens in its `routes.ts`; a screen's props declare its parameters. */
export const RootStack = createNativeStackNavigator({
  screenOptions: { headerShown: false },
  screens: {
    Tabs,
    ...accidentRoutes,
    ...announcementRoutes,
    ...assetRoutes,
    ...companyRoutes,
    ...employmentRoutes,
    ...importRoutes,
    ...inspectionRoutes,
    ...leaveRoutes,
    ...notificationRoutes,
    ...organizationRoutes,
    ...outboxRoutes,
    ...patrolRoutes,
    ...pointRoutes,
    ...profileRoutes,
    ...requestRoutes,
    ...scheduleRoutes,
    ...shiftReviewRoutes,
    ...shiftRoutes,
    ...staffRoutes,
    ...taskRoutes,
    ...timesheetRoutes,
    ...workflowRoutes,
  },
});

declare global {
  namespace ReactNavigation {
    // eslint-disable-next-line @typescript-eslint/no-empty-object-type -- declaration merging needs an interface
    interface RootParamList extends StaticParamList<typeof RootStack> {}
  }
}
