import { WorkflowFormScreen } from './WorkflowFormScreen';
import { WorkflowsScreen } from './WorkflowsScreen';

export const workflowRoutes = {
  Workflows: WorkflowsScreen,
  WorkflowForm: WorkflowFormScreen,
};
