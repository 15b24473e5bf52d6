export const shiftReviewRoutes = {};
