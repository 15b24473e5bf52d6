import { InspectionDetailScreen } from './InspectionDetailScreen';
import { InspectionPlanScreen } from './InspectionPlanScreen';
import { InspectionRunScreen } from './InspectionRunScreen';
import { PlanFormScreen } from './PlanFormScreen';

export const inspectionRoutes = {
  InspectionDetail: InspectionDetailScreen,
  InspectionPlan: InspectionPlanScreen,
  InspectionPlanForm: PlanFormScreen,
  InspectionRun: InspectionRunScreen,
};
