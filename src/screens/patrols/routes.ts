import { IncompletePatrolsScreen } from './IncompletePatrolsScreen';
import { MissedPatrolsScreen } from './MissedPatrolsScreen';
import { PatrolReportScreen } from './PatrolReportScreen';
import { PatrolRouteScreen } from './PatrolRouteScreen';
import { PatrolRunDetailScreen } from './PatrolRunDetailScreen';
import { PatrolRouteFormScreen } from './routeForm/PatrolRouteFormScreen';
import { ActivePatrolScreen } from './run/ActivePatrolScreen';
import { ScheduledPatrolScreen } from './ScheduledPatrolScreen';

export const patrolRoutes = {
  ActivePatrol: ActivePatrolScreen,
  IncompletePatrols: IncompletePatrolsScreen,
  MissedPatrols: MissedPatrolsScreen,
  PatrolReport: PatrolReportScreen,
  PatrolRoute: PatrolRouteScreen,
  PatrolRouteForm: PatrolRouteFormScreen,
  PatrolRunDetail: PatrolRunDetailScreen,
  ScheduledPatrolDetail: ScheduledPatrolScreen,
};
