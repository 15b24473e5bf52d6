import type { ShiftReviewsHome } from '@/services/generated/api';

export const emptyShiftReviewsHome: ShiftReviewsHome = { pendingCount: 0 };
