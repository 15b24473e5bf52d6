import { CorrectionRequestScreen } from './CorrectionRequestScreen';
import { CorrectionScreen } from './CorrectionScreen';
import { LateReportScreen } from './LateReportScreen';

export const shiftReviewRoutes = {
  CorrectionRequest: CorrectionRequestScreen,
  LateReport: LateReportScreen,
  ShiftCorrection: CorrectionScreen,
};
