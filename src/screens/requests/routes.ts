import { RequestDetailScreen } from './detail/RequestDetailScreen';
import { RequestFormScreen } from './forms/RequestFormScreen';
import { RequestListScreen } from './RequestListScreen';
import { ToApproveScreen } from './ToApproveScreen';

export const requestRoutes = {
  Requests: RequestListScreen,
  RequestDetail: RequestDetailScreen,
  RequestForm: RequestFormScreen,
  ToApprove: ToApproveScreen,
};
