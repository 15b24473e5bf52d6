import { PendingRecordsScreen } from './PendingRecordsScreen';

export const outboxRoutes = { PendingRecords: PendingRecordsScreen };
